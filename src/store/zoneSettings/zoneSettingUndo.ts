import type { ZoneScope } from '../../core/scope/providerScope';
import { getZoneSetting } from '../../services/provider/zoneSettings';
import { assertUnchanged, defineUndoHandler } from '../changes/undoHandler';
import { applySettingTransition } from './applySettingTransition';
import { zoneSettingQuery } from './zoneSettingQuery';

interface ZoneSettingUndoPayload {
  settingId: string;
  before: unknown;
  after: unknown;
}

export const zoneSettingUndo = defineUndoHandler(
  'zoneSetting',
  ({ settingId, before, after }: ZoneSettingUndoPayload, scope: ZoneScope) => ({
    permission: 'zoneSettings.edit',
    invalidates: [zoneSettingQuery],
    async sendRequest(client, dispatch) {
      assertUnchanged(after, (await getZoneSetting(client, scope.zoneId, settingId)).value);
      return dispatch(
        applySettingTransition(client, scope, { settingId, before: after, after: before }),
      );
    },
  }),
);
