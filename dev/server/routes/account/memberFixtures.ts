import { ACCOUNT_IDS } from '../../fixtureIds';
import { deriveId } from '../../state/ids';
import { defineCollection, type ProviderState } from '../../state/providerState';
import { zones } from '../../state/zones';

export const MEMBER_ROLES = Object.entries({
  'Super Administrator': 'Can change everything, including billing and members.',
  Administrator: 'Can change everything except billing and members.',
  'Administrator Read Only': 'Can see the whole account.',
  Analytics: 'Can read analytics.',
  Billing: 'Can edit the billing profile and subscriptions.',
  'Cache Purge': 'Can purge the cache.',
  DNS: 'Can edit DNS records.',
}).map(([name, description]) => ({
  id: deriveId('memberRole', name),
  name,
  meta: { description },
}));

interface StoredResourceGroup {
  id: string;
  name: string;
  scope: { key: string; objects: { key: string }[] };
}

export interface StoredMember {
  id: string;
  email: string;
  status: 'accepted' | 'pending';
  user: { email: string; two_factor_authentication_enabled: boolean };
  policies: {
    id: string;
    access: string;
    permission_groups: typeof MEMBER_ROLES;
    resource_groups: StoredResourceGroup[];
  }[];
  roles?: object[];
}

/** The account's group is first, followed by one per zone. */
export function getResourceGroups(state: ProviderState, accountId: string): StoredResourceGroup[] {
  return [accountId, ...zones.get(state, accountId).map(({ id }) => `zone.${id}`)]
    .map(suffix => `com.cloudflare.api.account.${suffix}`)
    .map(key => ({
      id: deriveId('resourceGroup', key),
      name: key,
      scope: { key, objects: [{ key: '*' }] },
    }));
}

/** Keyed by account id. */
export const accountMembers = defineCollection((accountId, state): StoredMember[] => {
  const groups = getResourceGroups(state, accountId);

  // The policy at each index applies to the resource group at the same index.
  function createMember(email: string, roleNames: string[], hasTwoFactor = true): StoredMember {
    return {
      id: deriveId('member', email),
      email,
      status: 'accepted',
      user: { email, two_factor_authentication_enabled: hasTwoFactor },
      policies: roleNames.map((roleName, index) => ({
        id: deriveId('memberPolicy', email, index),
        access: 'allow',
        permission_groups: MEMBER_ROLES.filter(({ name }) => name === roleName),
        resource_groups: groups.slice(index, index + 1),
      })),
    };
  }

  const owner = createMember('admin@example.com', ['Super Administrator']);
  return accountId === ACCOUNT_IDS.sandbox
    ? [owner]
    : [
        owner,
        createMember('ops@example.com', ['Administrator']),
        createMember('contractor@example.net', ['Analytics', 'DNS'], false),
        { ...createMember('design@example.com', ['Cache Purge']), status: 'pending' },
        {
          ...createMember('billing@example.com', []),
          roles: [
            {
              id: deriveId('legacyRole'),
              name: 'Billing',
              description: 'Can edit billing.',
              permissions: {},
            },
          ],
        },
      ];
});
