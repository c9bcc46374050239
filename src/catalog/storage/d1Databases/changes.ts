import type { FormChange } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import {
  createD1Database,
  deleteD1Database,
  restoreD1Database,
  type D1Database,
  type D1RestorePoint,
  type D1RestoreResult,
} from '../../../services/provider/d1Databases';
import { DEFAULT_JURISDICTION } from '../../../services/provider/r2Buckets';
import type { Change } from '../../../store/changes/change';
import { getLocationHint, type Placement } from '../shared/placement';
import { d1BookmarkQuery, d1DatabaseQuery, d1DatabasesQuery } from './queries';

const t = getTranslator('d1Databases');

export function buildDatabaseCreation(
  scope: AccountScope,
  { name, ...placement }: Placement & { name: string },
): FormChange {
  const jurisdiction =
    placement.jurisdiction === DEFAULT_JURISDICTION ? undefined : placement.jurisdiction;
  return {
    summary: t('activity.create', { name }),
    invalidates: [d1DatabasesQuery],
    sendRequest: client =>
      createD1Database(client, scope, {
        name,
        jurisdiction,
        primary_location_hint: getLocationHint(placement),
      }),
  };
}

export function buildDatabaseRestore(
  scope: AccountScope,
  { uuid, name }: D1Database,
  restorePoint: D1RestorePoint,
): FormChange<D1RestoreResult> {
  return {
    summary: t('activity.restore', { name }),
    invalidates: [d1DatabasesQuery, d1DatabaseQuery, d1BookmarkQuery],
    sendRequest: client => restoreD1Database(client, { ...scope, databaseId: uuid }, restorePoint),
  };
}

export function buildDatabaseDeletion(scope: AccountScope, { uuid, name }: D1Database): Change {
  return {
    scope,
    permission: 'd1.edit',
    summary: t('activity.delete', { name }),
    invalidates: [d1DatabasesQuery],
    sendRequest: client => deleteD1Database(client, { ...scope, databaseId: uuid }),
  };
}
