import { z } from 'zod';

import { createRouteApp } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError } from '../../http/errors';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { defineCollection } from '../../state/providerState';
import type { PlanId } from '../../state/zoneFixtures';
import { getZone } from '../../state/zones';

const CONFIGURATION_PATH = '/zones/:zoneId/bot_management';
const INVALID_REQUEST_CODE = 10400;

const PRO_FIELDS = {
  sbfm_definitely_automated: 'managed_challenge',
  sbfm_verified_bots: 'allow',
  sbfm_static_resource_protection: false,
  optimize_wordpress: false,
  enable_js: true,
};
const FIELDS_BY_PLAN: Record<PlanId, object> = {
  free: { fight_mode: false, enable_js: false },
  pro: PRO_FIELDS,
  business: { ...PRO_FIELDS, sbfm_likely_automated: 'allow' },
  enterprise: { auto_update_model: true, suppress_session_score: false, enable_js: true },
};

const aiActionSchema = z.enum(['disabled', 'block', 'only_on_ad_pages']);
const botActionSchema = z.enum(['allow', 'block', 'managed_challenge']);
const updateSchema = z
  .looseObject({
    fight_mode: z.boolean(),
    enable_js: z.boolean(),
    sbfm_definitely_automated: botActionSchema,
    sbfm_likely_automated: botActionSchema,
    sbfm_verified_bots: z.enum(['allow', 'block']),
    sbfm_static_resource_protection: z.boolean(),
    optimize_wordpress: z.boolean(),
    auto_update_model: z.boolean(),
    ai_training: z.enum([...aiActionSchema.options, 'disallow']),
    ai_search: aiActionSchema,
    ai_user: aiActionSchema,
    ai_bots_protection: aiActionSchema,
    bot_preference_sync_enabled: z.boolean(),
    crawler_protection: z.enum(['enabled', 'disabled']),
    using_latest_model: z.never('using_latest_model is read-only'),
    stale_zone_configuration: z.never('stale_zone_configuration is read-only'),
  })
  .partial()
  .refine(fields => !fields.fight_mode || fields.enable_js, 'fight_mode requires enable_js');

/** Keyed by zone id. */
export const botConfigurations = defineCollection((zoneId, state): Record<string, unknown> => ({
  ...FIELDS_BY_PLAN[getZone(state, zoneId).plan.legacy_id],
  ai_training: 'block',
  ai_search: 'disabled',
  ai_user: 'disabled',
  ai_bots_protection: 'disabled',
  bot_preference_sync_enabled: true,
  is_robots_txt_managed: false,
  crawler_protection: 'disabled',
  using_latest_model: true,
  stale_zone_configuration: {},
}));

export const botManagementRoutes = createRouteApp();

botManagementRoutes.get(CONFIGURATION_PATH, requirePermission('Bot Management Read'), context =>
  sendResult(context, botConfigurations.get(context.var.state, context.var.zone.id)),
);

botManagementRoutes.put(
  CONFIGURATION_PATH,
  requirePermission('Bot Management Write'),
  async context => {
    const fields = await parseBody(context, updateSchema, INVALID_REQUEST_CODE);
    const configuration = botConfigurations.get(context.var.state, context.var.zone.id);
    const unavailableField = Object.keys(fields).find(name => !(name in configuration));
    if (unavailableField !== undefined) {
      throw new ApiError(400, {
        code: INVALID_REQUEST_CODE,
        message: `zone not entitled to enable '${unavailableField}'`,
      });
    }
    return sendResult(context, Object.assign(configuration, fields));
  },
);
