import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError } from '../../http/errors';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { getTimestamp } from '../../state/timestamps';
import { hasPlan, type Zone } from '../../state/zones';
import {
  getDevelopmentModeSeconds,
  isValidSettingValue,
  zoneSettings,
  type ZoneSetting,
} from '../../state/zoneSettings';

const SETTING_PATH = '/zones/:zoneId/settings/:settingId';

const updateSchema = z.object({ value: z.unknown() });

function requireSetting(context: ProviderContext, errorCode: number): ZoneSetting {
  const { state, zone } = context.var;
  const settingId = context.req.param('settingId');
  const setting = zoneSettings.get(state, zone.id).find(({ id }) => id === settingId);
  if (!setting) {
    throw new ApiError(400, { code: errorCode, message: 'Unrecognized zone setting name' });
  }
  return setting;
}

function isAllowedByPlan(zone: Zone, setting: ZoneSetting, value: unknown): boolean {
  const needsEnterprise = setting.id === 'security_level' && value === 'off';
  return setting.editable && (!needsEnterprise || hasPlan(zone, 'enterprise'));
}

function sendSetting(context: ProviderContext, setting: ZoneSetting): Response {
  if (setting.id !== 'development_mode') {
    return sendResult(context, setting);
  }
  const remainingSeconds = getDevelopmentModeSeconds(context.var.state, context.var.zone.id);
  const value = remainingSeconds > 0 ? 'on' : 'off';
  return sendResult(context, { ...setting, value, time_remaining: remainingSeconds });
}

export const zoneSettingRoutes = createRouteApp();

zoneSettingRoutes.get(SETTING_PATH, requirePermission('Zone Settings Read'), context =>
  sendSetting(context, requireSetting(context, 1003)),
);

zoneSettingRoutes.patch(SETTING_PATH, requirePermission('Zone Settings Write'), async context => {
  const setting = requireSetting(context, 1006);
  const { value } = await parseBody(context, updateSchema, 1007);
  if (!isValidSettingValue(setting.id, value)) {
    throw new ApiError(400, {
      code: 1007,
      message: `Invalid value for zone setting ${setting.id}`,
    });
  }
  if (!isAllowedByPlan(context.var.zone, setting, value)) {
    throw new ApiError(400, {
      code: 1015,
      message: `Not allowed to edit zone setting ${setting.id}`,
    });
  }
  Object.assign(setting, { value, modified_on: getTimestamp() });
  return sendSetting(context, setting);
});
