import type { ChangeBlocker } from '../../core/change/changeAvailability';
import { PLAN_LIMITS } from '../../core/entitlement/planLimits';
import type { Permission } from '../../core/permissions/permission';
import type { ProviderScope } from '../../core/scope/providerScope';
import { selectConnection, selectConnections } from '../connections/connectionsSlice';
import { selectIsOffline } from '../connectivity/connectivitySlice';
import { selectPlanName } from '../entitlement/entitlementSlice';
import { selectIsLocked } from '../lock/lockSlice';
import { selectPermissionState } from '../permissions/permissionSelectors';
import type { RootState } from '../storeTypes';

/** After a downgrade, the connections beyond the plan's limit are read-only; the oldest is not. */
export function selectIsConnectionReadOnly(state: RootState, connectionId: string): boolean {
  const index = selectConnections(state).findIndex(connection => connection.id === connectionId);
  return index >= PLAN_LIMITS[selectPlanName(state)].connections;
}

/** The one rule behind both a disabled `ChangeButton` and a refusal by `executeChange`. */
export function selectChangeBlocker(
  state: RootState,
  scope: ProviderScope,
  permission: Permission,
): ChangeBlocker | null {
  if (selectIsLocked(state)) {
    return 'locked';
  }
  if (selectConnection(state, scope.connectionId)?.tokenStatus !== 'active') {
    return 'tokenInactive';
  }
  if (selectIsConnectionReadOnly(state, scope.connectionId)) {
    return 'readOnly';
  }
  if (selectPermissionState(state, scope, permission).status === 'denied') {
    return 'denied';
  }
  return selectIsOffline(state) ? 'offline' : null;
}
