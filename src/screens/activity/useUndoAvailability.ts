import type { ActivityEntry } from '../../core/activity/activityEntry';
import { useAppSelector, useConnectionId } from '../../hooks';
import { selectUndoAttempt } from '../../store/activity/activitySelectors';
import type { Change } from '../../store/changes/change';
import { selectConnection } from '../../store/connections/connectionsSlice';
import { buildUndoChange } from './undoChange';

type UndoBlocker =
  'undone' | 'purge' | 'sensitive' | 'unsupported' | 'connectionDeleted' | 'otherConnection';

/** Both fields are absent for an entry that did not succeed, which has nothing to undo. */
interface UndoAvailability {
  change?: Change;
  blocker?: UndoBlocker;
}

export function useUndoAvailability(entry: ActivityEntry): UndoAvailability {
  const activeConnectionId = useConnectionId();
  const connection = useAppSelector(state => selectConnection(state, entry.connectionId));
  const undoAttempt = useAppSelector(state => selectUndoAttempt(state, entry.id));

  if (entry.result !== 'success') {
    return {};
  }
  if (undoAttempt?.result === 'success') {
    return { blocker: 'undone' };
  }
  if (entry.action === 'cache_purge') {
    return { blocker: 'purge' };
  }
  const change = buildUndoChange(entry);
  if (change === null) {
    const isSensitive = entry.fieldChanges.some(field => field.isSensitive);
    return { blocker: isSensitive ? 'sensitive' : 'unsupported' };
  }
  if (connection === undefined) {
    return { blocker: 'connectionDeleted' };
  }
  return connection.id === activeConnectionId ? { change } : { blocker: 'otherConnection' };
}
