import type { ZoneScope } from '../../core/scope/providerScope';
import { getZoneSetting, updateZoneSetting } from '../../services/provider/zoneSettings';
import { assertUnchanged, defineUndoHandler } from '../changes/undoHandler';
import { zoneSettingQuery } from './zoneSettingQuery';

interface ZoneSettingUndoPayload {
  settingId: string;
  before: unknown;
  after: unknown;
}

export const zoneSettingUndo = defineUndoHandler(
  'zoneSetting',
  ({ settingId, before, after }: ZoneSettingUndoPayload, { zoneId }: ZoneScope) => ({
    permission: 'zoneSettings.edit',
    invalidates: [zoneSettingQuery],
    async sendRequest(client) {
      assertUnchanged(after, (await getZoneSetting(client, zoneId, settingId)).value);
      return updateZoneSetting(client, zoneId, settingId, before);
    },
  }),
);
