import type { ProviderScope } from '../scope/providerScope';
import { getAccessLevel, getPermissionGroup, setAccessLevel, type Permission } from './permission';
import { isGrantedByPolicies, type TokenPolicy } from './tokenPolicies';

export type PermissionStatus = 'granted' | 'denied' | 'unknown';

/** The result of a real response. `unknown` records "Try anyway", and overrides inferences. */
export interface PermissionCheck {
  status: PermissionStatus;
  checkedAt: number;
}

export interface PermissionEvidence {
  checks: Partial<Record<string, PermissionCheck>>;
  /** `null` when the token cannot read its own policies. */
  policies: TokenPolicy[] | null;
  zoneEntries: readonly string[];
}

export interface PermissionState {
  status: PermissionStatus;
  /** The status comes from the policies or the zone's entries, and no response has confirmed it. */
  isInferred: boolean;
}

export function getCheckKey(permission: Permission, scope: ProviderScope): string {
  const resourceIds = {
    zone: scope.zoneId ?? scope.accountId,
    account: scope.accountId,
    user: 'user',
  };
  return `${resourceIds[getPermissionGroup(permission).resource]}/${permission}`;
}

function getCheckedStatus(
  checks: PermissionEvidence['checks'],
  permission: Permission,
  scope: ProviderScope,
): PermissionStatus | undefined {
  const readStatus = checks[getCheckKey(setAccessLevel(permission, 'read'), scope)]?.status;
  const editStatus = checks[getCheckKey(setAccessLevel(permission, 'edit'), scope)]?.status;
  if (getAccessLevel(permission) === 'read') {
    return readStatus ?? (editStatus === 'granted' ? 'granted' : undefined);
  }
  return readStatus === 'denied' ? 'denied' : editStatus;
}

function inferStatus(
  { policies, zoneEntries }: PermissionEvidence,
  permission: Permission,
  scope: ProviderScope,
): PermissionStatus {
  if (policies !== null) {
    return isGrantedByPolicies(policies, permission, scope) ? 'granted' : 'denied';
  }
  const { zoneEntry } = getPermissionGroup(permission);
  if (zoneEntry === undefined || zoneEntries.length === 0) {
    return 'unknown';
  }
  const grantingEntries = [`${zoneEntry}:edit`, `${zoneEntry}:${getAccessLevel(permission)}`];
  return grantingEntries.some(entry => zoneEntries.includes(entry)) ? 'granted' : 'denied';
}

/** Uses the strongest evidence: a response, then the token's policies, then the zone's entries. */
export function resolvePermission(
  evidence: PermissionEvidence,
  permission: Permission,
  scope: ProviderScope,
): PermissionState {
  const checkedStatus = getCheckedStatus(evidence.checks, permission, scope);
  if (checkedStatus !== undefined) {
    return { status: checkedStatus, isInferred: false };
  }
  return { status: inferStatus(evidence, permission, scope), isInferred: true };
}
