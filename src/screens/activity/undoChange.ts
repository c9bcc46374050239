import { findUndoHandler } from '../../catalog/registry';
import type { ActivityEntry } from '../../core/activity/activityEntry';
import { getTranslator } from '../../i18n';
import type { Change } from '../../store/changes/change';

const t = getTranslator('activity');

/** Returns the change that reverses `entry`, or `null` when it has no undo or no known handler. */
export function buildUndoChange(entry: ActivityEntry): Change | null {
  const { connectionId, accountId, zoneId, undo } = entry;
  const scope = { connectionId, accountId, zoneId };
  const request = undo && findUndoHandler(undo.kind)?.createRequest(undo.payload, scope);
  if (request === undefined) {
    return null;
  }
  return {
    ...request,
    scope,
    action: request.action ?? entry.action,
    itemKey: entry.itemKey,
    summary: t('undo.summary', { summary: entry.summary }),
    fieldChanges: entry.fieldChanges.map(field => ({
      ...field,
      before: field.after,
      after: field.before,
    })),
    undoneEntryId: entry.id,
  };
}
