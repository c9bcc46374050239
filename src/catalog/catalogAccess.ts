import { getPermissionGroup, type Permission } from '../core/permissions/permission';
import type { PermissionStatus } from '../core/permissions/resolvePermission';
import type { ProviderScope } from '../core/scope/providerScope';
import { hasMinimumPlan, UNKNOWN_ACCOUNT_ID } from '../core/zone/zone';
import { selectConnection } from '../store/connections/connectionsSlice';
import type { PermissionProbe } from '../store/permissions/discoverPermissions';
import { selectPermissionState, selectRestriction } from '../store/permissions/permissionSelectors';
import type { Restriction } from '../store/permissions/permissionsSlice';
import type { RootState } from '../store/storeTypes';
import { selectZone } from '../store/zones/zoneSelectors';
import { WORKSPACE_ITEMS } from './registry';
import type { WorkspaceItem } from './shared';

/** Why an item cannot open at all, known without a request. */
export type UnmetRequirement = 'noZone' | 'noAccount' | 'planRestricted' | 'userTokenRequired';

export type ItemAccess = PermissionStatus | Restriction | UnmetRequirement;

export interface AccessSummary {
  productCount: number;
  availableCount: number;
  uncheckedCount: number;
  gapCount: number;
}

/** Every permission that the app can use. */
const CATALOG_PERMISSIONS: readonly Permission[] = [
  ...new Set(WORKSPACE_ITEMS.flatMap(item => [item.requiredPermission, ...item.otherPermissions])),
];

export function selectUnmetRequirement(
  state: RootState,
  scope: ProviderScope,
  item: WorkspaceItem,
): UnmetRequirement | undefined {
  if (item.needsUserToken && selectConnection(state, scope.connectionId)?.tokenKind === 'account') {
    return 'userTokenRequired';
  }
  if (item.type === 'account') {
    const needsAccount = getPermissionGroup(item.requiredPermission).resource !== 'user';
    return needsAccount && scope.accountId === UNKNOWN_ACCOUNT_ID ? 'noAccount' : undefined;
  }
  const zone = selectZone(state, scope.connectionId, scope.zoneId);
  if (zone === undefined) {
    return 'noZone';
  }
  return hasMinimumPlan(zone, item.minimumPlan ?? 'free') ? undefined : 'planRestricted';
}

export function selectItemAccess(
  state: RootState,
  scope: ProviderScope,
  item: WorkspaceItem,
): ItemAccess {
  return (
    selectUnmetRequirement(state, scope, item) ??
    selectRestriction(state, scope, item.requiredPermission) ??
    selectPermissionState(state, scope, item.requiredPermission).status
  );
}

export function selectMissingPermissions(state: RootState, scope: ProviderScope): Permission[] {
  return CATALOG_PERMISSIONS.filter(
    permission => selectPermissionState(state, scope, permission).status === 'denied',
  );
}

/** The tabs of Zone Detail are not products, but their permissions count as gaps. */
export function selectAccessSummary(state: RootState, scope: ProviderScope): AccessSummary {
  const accesses = WORKSPACE_ITEMS.filter(item => item.type !== 'zoneTab').map(item =>
    selectItemAccess(state, scope, item),
  );
  return {
    productCount: accesses.length,
    availableCount: accesses.filter(access => access === 'granted').length,
    uncheckedCount: accesses.filter(access => access === 'unknown').length,
    gapCount: selectMissingPermissions(state, scope).length,
  };
}

function getProbePath(
  item: WorkspaceItem,
  { zoneId, ...accountScope }: ProviderScope,
): string | undefined {
  if (item.type === 'account') {
    return item.getProbePath(accountScope);
  }
  return zoneId === undefined ? undefined : item.getProbePath?.({ ...accountScope, zoneId });
}

/** Selects one probe for each distinct required permission whose status is unknown. */
export function selectPendingProbes(state: RootState, scope: ProviderScope): PermissionProbe[] {
  const pathsByPermission = new Map<Permission, string>();
  for (const item of WORKSPACE_ITEMS) {
    const path =
      selectItemAccess(state, scope, item) === 'unknown' ? getProbePath(item, scope) : undefined;
    if (path !== undefined && !pathsByPermission.has(item.requiredPermission)) {
      pathsByPermission.set(item.requiredPermission, path);
    }
  }
  return [...pathsByPermission].map(([permission, path]) => ({ permission, path }));
}
