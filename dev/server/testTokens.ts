import { ACCOUNT_IDS, ZONE_IDS } from './fixtureIds';
import { ALL_PERMISSIONS, ZONE_PERMISSIONS, type PermissionName } from './permissionNames';

export interface TestToken {
  secret: string;
  label: string;
  description: string;
  owner: 'user' | 'account';
  permissions: readonly PermissionName[];
  accountIds: readonly string[];
  /** Restricts the token to these zones. Defaults to every zone of `accountIds`. */
  zoneIds?: readonly string[];
  /** Omits the `permissions` array from zone responses. */
  omitsZonePermissions?: boolean;
  /** A token with an IP filter is always rejected: no range contains the loopback client. */
  allowedIpRanges?: readonly string[];
  expiresInDays?: number;
  startsInDays?: number;
}

function createLegacySecret(name: string): string {
  return `test-token_${name}`.padEnd(40, '0');
}

function createSecret(prefix: 'cfut' | 'cfat', name: string): string {
  return `${prefix}_TestToken${name}`.padEnd(53, '0');
}

function getPermissionsExcept(...prefixes: string[]): PermissionName[] {
  return ALL_PERMISSIONS.filter(name => !prefixes.some(prefix => name.startsWith(prefix)));
}

const STUDIO_ACCESS = {
  owner: 'user',
  accountIds: [ACCOUNT_IDS.studio],
  permissions: ALL_PERMISSIONS,
} as const;

export const TEST_TOKENS = {
  default: {
    ...STUDIO_ACCESS,
    secret: createSecret('cfut', 'Default'),
    label: 'Production',
    description: 'One account, three zones, every permission',
  },
  agency: {
    ...STUDIO_ACCESS,
    secret: createSecret('cfut', 'Agency'),
    label: 'Agency',
    description: 'Three accounts, 12 zones in the first, a few permission gaps',
    accountIds: [ACCOUNT_IDS.agency, ACCOUNT_IDS.retail, ACCOUNT_IDS.sandbox],
    permissions: getPermissionsExcept(
      'API Tokens',
      'Account API Tokens',
      'Billing',
      'Bot Management',
    ),
    expiresInDays: 180,
  },
  readOnly: {
    ...STUDIO_ACCESS,
    secret: createLegacySecret('read-only'),
    label: 'Read-only',
    description: 'Reads everything and changes nothing',
    permissions: ALL_PERMISSIONS.filter(name => name.endsWith(' Read')),
  },
  noCachePurge: {
    ...STUDIO_ACCESS,
    secret: createSecret('cfut', 'NoCachePurge'),
    label: 'No cache purge',
    description: 'Lacks Cache Purge, which only its zones reveal',
    permissions: getPermissionsExcept('API Tokens', 'Account API Tokens', 'Cache Purge'),
  },
  purgeOnly: {
    ...STUDIO_ACCESS,
    secret: createLegacySecret('purge-only'),
    label: 'Purge only',
    description: 'Purges by zone id; cannot list zones or accounts',
    permissions: ['Cache Purge'],
  },
  noPermissionInfo: {
    ...STUDIO_ACCESS,
    secret: createSecret('cfut', 'NoPermissionInfo'),
    label: 'No permission information',
    description: 'Lacks Cache Purge and DNS Write, which only a refused change reveals',
    permissions: getPermissionsExcept(
      'API Tokens',
      'Account API Tokens',
      'Cache Purge',
      'DNS Write',
    ),
    omitsZonePermissions: true,
  },
  zoneScoped: {
    ...STUDIO_ACCESS,
    secret: createLegacySecret('zone-scoped'),
    label: 'Zone-scoped',
    description: 'Reaches example.com only; its account list is empty',
    permissions: ZONE_PERMISSIONS,
    zoneIds: [ZONE_IDS.exampleCom],
  },
  accountOwned: {
    ...STUDIO_ACCESS,
    secret: createSecret('cfat', 'AccountOwned'),
    label: 'Account-owned',
    description: 'Verifies at the account endpoint only',
    owner: 'account',
    permissions: getPermissionsExcept('API Tokens'),
  },
  noZones: {
    ...STUDIO_ACCESS,
    secret: createSecret('cfut', 'NoZones'),
    label: 'No zones',
    description: 'One empty account',
    accountIds: [ACCOUNT_IDS.sandbox],
  },
  expired: {
    ...STUDIO_ACCESS,
    secret: createSecret('cfut', 'Expired'),
    label: 'Expired',
    description: 'Expired three days ago',
    expiresInDays: -3,
  },
  notYetValid: {
    ...STUDIO_ACCESS,
    secret: createSecret('cfut', 'NotYetValid'),
    label: 'Not yet valid',
    description: 'Verifies as active, but starts in a week',
    startsInDays: 7,
  },
  ipRestricted: {
    ...STUDIO_ACCESS,
    secret: createSecret('cfut', 'IpRestricted'),
    label: 'IP-restricted',
    description: 'Verifies as active, but is refused from this address',
    allowedIpRanges: ['198.51.100.0/24'],
  },
  large: {
    ...STUDIO_ACCESS,
    secret: createSecret('cfut', 'Large'),
    label: 'Large',
    description: '500 zones, with 3,500 DNS records in the first',
    accountIds: [ACCOUNT_IDS.large],
  },
} satisfies Record<string, TestToken>;

export type TestTokenName = keyof typeof TEST_TOKENS;
