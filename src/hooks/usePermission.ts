import { shallowEqual } from 'react-redux';

import type { ChangeAvailability } from '../core/change/changeAvailability';
import { setAccessLevel, type Permission } from '../core/permissions/permission';
import type { PermissionState } from '../core/permissions/resolvePermission';
import type { ProviderScope } from '../core/scope/providerScope';
import { selectChangeBlocker } from '../store/changes/selectChangeBlocker';
import { selectPermissionState } from '../store/permissions/permissionSelectors';
import { recheckPermissions } from '../store/permissions/recheckPermissions';
import type { QueryResult } from './useProviderQuery';
import { useAppDispatch, useAppSelector } from './useStore';

export function usePermissionState(scope: ProviderScope, permission: Permission): PermissionState {
  return useAppSelector(state => selectPermissionState(state, scope, permission), shallowEqual);
}

export function useChangeAvailability(
  scope: ProviderScope,
  permission: Permission,
): ChangeAvailability {
  return {
    permission,
    blocker: useAppSelector(state => selectChangeBlocker(state, scope, permission)),
  };
}

/**
 * Returns a screen's pull-to-refresh handler. It refetches `queries`, and rechecks the edit level of
 * their permissions as well as `otherPermissions`.
 */
export function useRefresh(
  scope: ProviderScope,
  queries: readonly QueryResult[],
  otherPermissions: readonly Permission[] = [],
): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  const editPermissions = queries.flatMap(({ permission }) =>
    permission === null ? [] : setAccessLevel(permission, 'edit'),
  );
  return () =>
    Promise.all([
      dispatch(recheckPermissions(scope, [...editPermissions, ...otherPermissions])),
      ...queries.map(query => query.refetch()),
    ]);
}
