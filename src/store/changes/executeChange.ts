import { nanoid } from '@reduxjs/toolkit';

import type { ActivityEntry } from '../../core/activity/activityEntry';
import type { ChangeBlocker } from '../../core/change/changeAvailability';
import { redactFieldChanges } from '../../core/change/fieldChanges';
import {
  toProviderError,
  type ProviderError,
  type ProviderErrorKind,
} from '../../core/errors/providerError';
import { getTranslator } from '../../i18n';
import { entryAdded, entryUpdated, selectActivityEntries } from '../activity/activitySlice';
import { writeActivityPage } from '../activity/activityStorage';
import { loadActivity } from '../activity/loadActivity';
import { createConnectionClient } from '../connections/connectionClient';
import { selectConnection } from '../connections/connectionsSlice';
import { recordPermissionOutcome } from '../permissions/recordPermissionOutcome';
import { storageWriteFailed } from '../persistence/storageStatusSlice';
import { invalidateQueries } from '../queries/defineProviderQuery';
import type { AppThunk, RootState } from '../storeTypes';
import { selectAccount, selectZone } from '../zones/zoneSelectors';
import type { Change, ChangeOutcome } from './change';
import { selectChangeBlocker } from './selectChangeBlocker';

const t = getTranslator('errors');

const BLOCKER_ERROR_KINDS: Record<ChangeBlocker, ProviderErrorKind> = {
  locked: 'changeBlocked',
  readOnly: 'changeBlocked',
  tokenInactive: 'tokenInvalid',
  denied: 'permissionDenied',
  offline: 'offline',
};

function createPendingEntry(state: RootState, change: Change, currentTime: number): ActivityEntry {
  const { connectionId, accountId, zoneId } = change.scope;
  return {
    id: nanoid(),
    sequenceNumber: (selectActivityEntries(state)[0]?.sequenceNumber ?? -1) + 1,
    connectionId,
    connectionLabel: selectConnection(state, connectionId)?.label ?? '',
    accountId,
    accountName: selectAccount(state, connectionId, accountId)?.name,
    zoneId,
    zoneName: selectZone(state, connectionId, zoneId)?.displayName,
    action: change.action ?? 'workspace_change',
    itemKey: change.itemKey,
    summary: change.summary,
    result: 'pending',
    at: new Date(currentTime).toISOString(),
    fieldChanges: redactFieldChanges(change.fieldChanges ?? []),
    purge: change.purge,
    undoneEntryId: change.undoneEntryId,
  };
}

/** The provider's message can quote the value that it rejects. */
function redactError(
  error: ProviderError,
  { hasSensitiveValue, fieldChanges }: Change,
): ProviderError {
  const isSensitive = hasSensitiveValue || fieldChanges?.some(field => field.isSensitive);
  return isSensitive && error.message ? { ...error, message: t('reasonNotStored') } : error;
}

function completeEntry<Result>(
  entry: ActivityEntry,
  change: Change<Result>,
  outcome: ChangeOutcome<Result>,
): ActivityEntry {
  if (outcome.status === 'success') {
    return { ...entry, result: 'success', undo: change.createUndo?.(outcome.result) };
  }
  return {
    ...entry,
    result: 'failure',
    error: redactError(outcome.error, change),
    missingPermission: outcome.error.kind === 'permissionDenied' ? change.permission : undefined,
    isOutcomeUnknown: outcome.error.isOutcomeUnknown,
  };
}

/** Resolves whether `entry` was written. */
function persistEntry(entry: ActivityEntry): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storage }) => {
    try {
      await writeActivityPage(storage, selectActivityEntries(getState()), entry);
      return true;
    } catch {
      dispatch(storageWriteFailed());
      return false;
    }
  };
}

function sendChange<Result>(change: Change<Result>): AppThunk<Promise<ChangeOutcome<Result>>> {
  return async dispatch => {
    const { scope, permission, invalidates } = change;
    const { client, isTokenCurrent, hasWritten } = dispatch(
      createConnectionClient(scope.connectionId),
    );
    let outcome: ChangeOutcome<Result>;
    try {
      outcome = { status: 'success', result: await change.sendRequest(client, dispatch) };
    } catch (caughtError) {
      const error = toProviderError(caughtError);
      // An accepted write proves `permission`, so a later denial concerns another one.
      const isOtherDenial = error.kind === 'permissionDenied' && hasWritten();
      outcome = {
        status: 'failure',
        error: isOtherDenial ? { ...error, kind: 'unauthorized', isOutcomeUnknown: true } : error,
      };
    }
    // A change that succeeds without a write proves only read access.
    if (isTokenCurrent() && (outcome.status === 'failure' || hasWritten())) {
      dispatch(
        recordPermissionOutcome(
          scope,
          permission,
          outcome.status === 'failure' ? outcome.error : null,
        ),
      );
    }
    // A rejection often means that the cached data is outdated, so a failure refetches too, unless
    // the provider has asked for fewer requests.
    if (
      outcome.status === 'success' ||
      !['rateLimited', 'lockedOut'].includes(outcome.error.kind)
    ) {
      dispatch(invalidateQueries(scope.connectionId, invalidates));
    }
    return outcome;
  };
}

/**
 * The only path for a write. It logs the attempt before sending it, so a change interrupted by a
 * process kill still appears in the log. It is a plain thunk because the arguments of an RTK Query
 * mutation, secrets included, would appear in actions.
 */
export function executeChange<Result>(
  change: Change<Result>,
): AppThunk<Promise<ChangeOutcome<Result>>> {
  return async (dispatch, getState, { services }) => {
    await dispatch(loadActivity());
    if (getState().activity.status !== 'loaded') {
      return { status: 'failure', error: { kind: 'storageFailed' } };
    }
    const blocker = selectChangeBlocker(getState(), change.scope, change.permission);
    if (blocker !== null) {
      return { status: 'failure', error: { kind: BLOCKER_ERROR_KINDS[blocker] } };
    }

    const pendingEntry = createPendingEntry(getState(), change, services.clock.getTime());
    dispatch(entryAdded(pendingEntry));
    const outcome: ChangeOutcome<Result> = (await dispatch(persistEntry(pendingEntry)))
      ? await dispatch(sendChange(change))
      : { status: 'failure', error: { kind: 'storageFailed' } };

    const completedEntry = completeEntry(pendingEntry, change, outcome);
    dispatch(entryUpdated(completedEntry));
    await dispatch(persistEntry(completedEntry));
    return outcome;
  };
}
