import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { requireItem } from '../../http/errors';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { defineCollection } from '../../state/providerState';
import { getTimestamp } from '../../state/timestamps';
import type { ZoneSetting } from '../../state/zoneSettings';

const PRODUCTS_BY_SETTING_ID = {
  tiered_caching: 'argo',
  tiered_cache_smart_topology_enable: 'cache',
};

const updateSchema = z.object({ value: z.enum(['on', 'off']) });

/** Keyed by zone id. */
export const tieredCacheSettings = defineCollection((): ZoneSetting[] =>
  Object.keys(PRODUCTS_BY_SETTING_ID).map(id => ({
    id,
    value: 'off',
    editable: true,
    modified_on: getTimestamp({ days: -90 }),
  })),
);

export const tieredCacheRoutes = createRouteApp();

for (const [settingId, product] of Object.entries(PRODUCTS_BY_SETTING_ID)) {
  const path = `/zones/:zoneId/${product}/${settingId}`;
  const requireSetting = ({ var: { state, zone } }: ProviderContext): ZoneSetting =>
    requireItem(tieredCacheSettings.get(state, zone.id), settingId);

  tieredCacheRoutes.get(path, requirePermission('Zone Settings Read'), context =>
    sendResult(context, requireSetting(context)),
  );

  tieredCacheRoutes.patch(path, requirePermission('Zone Settings Write'), async context => {
    const fields = { ...(await parseBody(context, updateSchema)), modified_on: getTimestamp() };
    return sendResult(context, Object.assign(requireSetting(context), fields));
  });
}
