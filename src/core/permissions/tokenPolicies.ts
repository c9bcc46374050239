import type { ProviderScope } from '../scope/providerScope';
import { getAccessLevel, getPermissionGroup, type Permission } from './permission';

export interface TokenPolicy {
  effect: string;
  permission_groups: { name?: string }[];
  resources: Record<string, string | Record<string, string>>;
}

const RESOURCE_PREFIX = 'com.cloudflare.api';
const EDIT_SUFFIXES = ['', ' Write', ' Edit', ' Admin'];

/** Returns the policy names that grant `permission`. An edit level includes read. */
function getGrantingNames(permission: Permission): string[] {
  const { name, aliases = [] } = getPermissionGroup(permission);
  const suffixes =
    getAccessLevel(permission) === 'read' ? [...EDIT_SUFFIXES, ' Read'] : EDIT_SUFFIXES;
  return [name, ...aliases].flatMap(groupName => suffixes.map(suffix => groupName + suffix));
}

function matchesResource(key: string, type: string, id: string | undefined): boolean {
  const prefix = `${RESOURCE_PREFIX}.${type}.`;
  return key === `${prefix}*` || (id !== undefined && key === prefix + id);
}

function coversScope(policy: TokenPolicy, permission: Permission, scope: ProviderScope): boolean {
  const { resource } = getPermissionGroup(permission);
  if (resource === 'user') {
    return true;
  }
  const matchesZone = (key: string): boolean =>
    resource === 'zone' && matchesResource(key, 'account.zone', scope.zoneId);

  return Object.entries(policy.resources).some(([key, value]) => {
    if (!matchesResource(key, 'account', scope.accountId)) {
      return matchesZone(key);
    }
    return typeof value === 'string' || Object.keys(value).some(matchesZone);
  });
}

/** A deny policy overrides every allow policy. */
export function isGrantedByPolicies(
  policies: readonly TokenPolicy[],
  permission: Permission,
  scope: ProviderScope,
): boolean {
  const applicablePolicies = policies.filter(policy => coversScope(policy, permission, scope));
  const hasEffect = (name: string, effect: string): boolean =>
    applicablePolicies.some(
      policy =>
        policy.effect === effect && policy.permission_groups.some(group => group.name === name),
    );
  return getGrantingNames(permission).some(
    name => hasEffect(name, 'allow') && !hasEffect(name, 'deny'),
  );
}
