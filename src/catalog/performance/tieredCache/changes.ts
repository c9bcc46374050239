import type { ZoneScope } from '../../../core/scope/providerScope';
import {
  getTieredCacheSetting,
  updateTieredCacheSetting,
} from '../../../services/provider/tieredCache';
import { assertUnchanged, defineUndoHandler } from '../../../store/changes/undoHandler';
import { defineSettingChanges, type SettingTransition } from '../../shared/settings';
import { tieredCacheSettingQuery } from './queries';

export const tieredCacheUndo = defineUndoHandler(
  'tieredCacheSetting',
  ({ settingId, before, after }: SettingTransition, { zoneId }: ZoneScope) => ({
    permission: 'zoneSettings.edit',
    invalidates: [tieredCacheSettingQuery],
    async sendRequest(client) {
      assertUnchanged(after, (await getTieredCacheSetting(client, zoneId, settingId)).value);
      return updateTieredCacheSetting(client, zoneId, settingId, before);
    },
  }),
);

export const createTieredCacheChanges = defineSettingChanges({
  query: tieredCacheSettingQuery,
  getSetting: getTieredCacheSetting,
  updateSetting: updateTieredCacheSetting,
  createUndoRecord: tieredCacheUndo.createRecord,
});
