import type { ActivityAction, ActivityEntry, UndoRecord } from '../../core/activity/activityEntry';
import type { FieldChange } from '../../core/change/fieldChanges';
import type { ProviderError } from '../../core/errors/providerError';
import type { Permission } from '../../core/permissions/permission';
import type { ProviderScope } from '../../core/scope/providerScope';
import type { ProviderClient } from '../../services/provider/client';
import type { QueryReference } from '../queries/defineProviderQuery';
import type { AppDispatch } from '../storeTypes';

/** One write to the provider, and how the activity log describes it. */
export interface Change<Result = unknown> extends Pick<
  ActivityEntry,
  'itemKey' | 'purge' | 'undoneEntryId'
> {
  /** The connection, account and zone that the user confirmed. */
  scope: ProviderScope;
  permission: Permission;
  /** Defaults to `workspace_change`. */
  action?: ActivityAction;
  /** Imperative, so that it reads correctly for a failure too: "Block 203.0.113.7". */
  summary: string;
  fieldChanges?: FieldChange[];
  /** The request holds a sensitive value, also where `fieldChanges` does not list it. */
  hasSensitiveValue?: boolean;
  invalidates: readonly QueryReference[];
  sendRequest(client: ProviderClient, dispatch: AppDispatch): Promise<Result>;
  createUndo?(result: Result): UndoRecord | undefined;
}

export type ChangeOutcome<Result = unknown> =
  { status: 'success'; result: Result } | { status: 'failure'; error: ProviderError };
