import type { FormChange } from '../../../containers';
import type { UndoRecord } from '../../../core/activity/activityEntry';
import type { ProviderClient } from '../../../services/provider/client';
import {
  getZoneSetting,
  updateZoneSetting,
  type ZoneSetting,
} from '../../../services/provider/zoneSettings';
import type { QueryReference } from '../../../store/queries/defineProviderQuery';
import { zoneSettingQuery } from '../../../store/zoneSettings/zoneSettingQuery';
import { zoneSettingUndo } from '../../../store/zoneSettings/zoneSettingUndo';
import { formatEdits, formatSettingValue, type CreateSettingChanges } from './settingGroup';

export interface SettingTransition {
  settingId: string;
  before: unknown;
  after: unknown;
}

/** An API that reads and writes one setting per request. */
interface SettingEndpoint {
  query: QueryReference;
  getSetting: (client: ProviderClient, zoneId: string, settingId: string) => Promise<ZoneSetting>;
  updateSetting: (
    client: ProviderClient,
    zoneId: string,
    settingId: string,
    value: unknown,
  ) => Promise<ZoneSetting>;
  createUndoRecord: (transition: SettingTransition) => UndoRecord;
}

/** Returns a `createChanges` with one change, and so one activity entry and undo, per edit. */
export function defineSettingChanges({
  query,
  getSetting,
  updateSetting,
  createUndoRecord,
}: SettingEndpoint): CreateSettingChanges {
  return ({ zoneId }, edits, mergeRemoteValues) =>
    edits.map((edit): FormChange<SettingTransition> => {
      const { setting, after } = edit;
      return {
        summary: formatEdits([edit]),
        fieldChanges: [
          {
            label: setting.label,
            before: formatSettingValue(setting, edit.before),
            after: formatSettingValue(setting, after),
          },
        ],
        invalidates: [query],
        async sendRequest(client) {
          const { value: before } = await getSetting(client, zoneId, setting.id);
          // Throws when the remote value is neither `edit.before` nor `after`.
          mergeRemoteValues({ [setting.id]: before });
          if (before !== after) {
            await updateSetting(client, zoneId, setting.id, after);
          }
          return { settingId: setting.id, before, after };
        },
        createUndo: transition =>
          transition.before === after ? undefined : createUndoRecord(transition),
      };
    });
}

export const createZoneSettingChanges = defineSettingChanges({
  query: zoneSettingQuery,
  getSetting: getZoneSetting,
  updateSetting: updateZoneSetting,
  createUndoRecord: zoneSettingUndo.createRecord,
});
