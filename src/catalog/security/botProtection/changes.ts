import type { FormChange } from '../../../containers';
import {
  getBotConfiguration,
  replaceBotConfiguration,
  type BotConfiguration,
} from '../../../services/provider/botManagement';
import { assertUnchanged, defineUndoHandler } from '../../../store/changes/undoHandler';
import { formatEdits, type CreateSettingChanges } from '../../shared/settings';
import { botConfigurationQuery } from './queries';

/** Holds the changed fields only, so a later change to another field does not prevent the undo. */
interface UndoPayload {
  before: BotConfiguration;
  after: BotConfiguration;
}

const invalidates = [botConfigurationQuery];

function pickFields(configuration: BotConfiguration, fieldNames: string[]): BotConfiguration {
  return Object.fromEntries(fieldNames.map(name => [name, configuration[name]]));
}

export const botProtectionUndo = defineUndoHandler(
  'botProtection',
  ({ before, after }: UndoPayload, { zoneId }) => ({
    permission: 'botManagement.edit',
    invalidates,
    async sendRequest(client) {
      const configuration = await getBotConfiguration(client, zoneId);
      assertUnchanged(after, pickFields(configuration, Object.keys(after)));
      return replaceBotConfiguration(client, zoneId, { ...configuration, ...before });
    },
  }),
);

/** All bot settings are one resource, so every edit goes into one request. */
export const createBotChanges: CreateSettingChanges = ({ zoneId }, edits, mergeRemoteValues) => {
  const change: FormChange<UndoPayload> = {
    summary: formatEdits(edits),
    invalidates,
    async sendRequest(client) {
      const configuration = await getBotConfiguration(client, zoneId);
      const after = Object.fromEntries(edits.map(edit => [edit.setting.id, edit.after]));
      // Throws when an edited field has changed remotely.
      mergeRemoteValues(pickFields(configuration, Object.keys(after)));
      // The API rejects `fight_mode` without `enable_js`.
      if ({ ...configuration, ...after }.fight_mode === true) {
        after.enable_js = true;
      }
      await replaceBotConfiguration(client, zoneId, { ...configuration, ...after });
      return { before: pickFields(configuration, Object.keys(after)), after };
    },
    createUndo: botProtectionUndo.createRecord,
  };
  return [change];
};
