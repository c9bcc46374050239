import type { Permission } from '../../core/permissions/permission';
import {
  getCheckKey,
  resolvePermission,
  type PermissionState,
} from '../../core/permissions/resolvePermission';
import type { ProviderScope } from '../../core/scope/providerScope';
import type { RootState } from '../storeTypes';
import { selectZone } from '../zones/zoneSelectors';
import type { Restriction } from './permissionsSlice';

export function selectPermissionState(
  state: RootState,
  scope: ProviderScope,
  permission: Permission,
): PermissionState {
  const { checks = {}, policies = null } = state.permissions[scope.connectionId] ?? {};
  const zoneEntries = selectZone(state, scope.connectionId, scope.zoneId)?.permissionEntries ?? [];
  return resolvePermission({ checks, policies, zoneEntries }, permission, scope);
}

export function selectRestriction(
  state: RootState,
  scope: ProviderScope,
  permission: Permission,
): Restriction | undefined {
  return state.permissions[scope.connectionId]?.restrictions[getCheckKey(permission, scope)];
}
