import type { FieldChange } from '../change/fieldChanges';
import type { ProviderError } from '../errors/providerError';
import type { Permission } from '../permissions/permission';
import type { PurgeRequest } from '../purge/purgeRequest';

export const MAX_ACTIVITY_ENTRY_COUNT = 10_000;

export type ActivityAction =
  | 'dns_create'
  | 'dns_update'
  | 'dns_delete'
  | 'cache_purge'
  | 'setting_change'
  | 'workspace_change';

/** What the undo handler of `kind` needs to reverse a change. `payload` is JSON without secrets. */
export interface UndoRecord {
  kind: string;
  payload: unknown;
}

/** One change attempt. It holds names beside ids, so it stays readable without its connection. */
export interface ActivityEntry {
  id: string;
  /** Increases by one per entry, and determines the entry's storage chunk. */
  sequenceNumber: number;
  connectionId: string;
  connectionLabel: string;
  accountId: string;
  accountName?: string;
  zoneId?: string;
  zoneName?: string;
  action: ActivityAction;
  /** The workspace item that made the change. */
  itemKey?: string;
  summary: string;
  result: 'pending' | 'success' | 'failure';
  /** ISO 8601. */
  at: string;
  fieldChanges: FieldChange[];
  error?: ProviderError;
  /** Set when `error` is a permission denial. */
  missingPermission?: Permission;
  isOutcomeUnknown?: boolean;
  purge?: PurgeRequest;
  undo?: UndoRecord;
  /** The entry that this change reversed. */
  undoneEntryId?: string;
}
