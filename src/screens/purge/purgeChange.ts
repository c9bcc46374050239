import { diffFieldValues } from '../../core/change/fieldChanges';
import type { Permission } from '../../core/permissions/permission';
import type { PurgeRequest } from '../../core/purge/purgeRequest';
import type { ZoneScope } from '../../core/scope/providerScope';
import { purgeCache } from '../../services/provider/purge';
import type { Change } from '../../store/changes/change';
import { describeVariant, formatPurgeAction } from './presentation';

export const PURGE_PERMISSION: Permission = 'cachePurge.edit';

export function createPurgeChange(scope: ZoneScope, request: PurgeRequest): Change<void> {
  return {
    scope,
    permission: PURGE_PERMISSION,
    action: 'cache_purge',
    summary: formatPurgeAction(request),
    fieldChanges: diffFieldValues([], describeVariant(request.variant)),
    purge: request,
    invalidates: [],
    sendRequest: client => purgeCache(client, scope.zoneId, request),
  };
}
