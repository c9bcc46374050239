import { getPermissionName, getPermissionPath } from '../../src/core/permissions/permission';
import { getCheckKey, resolvePermission } from '../../src/core/permissions/resolvePermission';

const SCOPE = { connectionId: 'connection', accountId: 'account1', zoneId: 'zone1' };
const ACCOUNT = 'com.cloudflare.api.account';

function createPolicy(name, resources = { [`${ACCOUNT}.zone.*`]: '*' }, effect = 'allow') {
  return { effect, permission_groups: [{ name }], resources };
}

function createCheck(permission, status, scope = SCOPE) {
  return { [getCheckKey(permission, scope)]: { status, checkedAt: 0 } };
}

function getStatus(permission, evidence) {
  return resolvePermission(
    { checks: {}, policies: null, zoneEntries: [], ...evidence },
    permission,
    SCOPE,
  ).status;
}

test.each([
  ['cachePurge.edit', 'Cache Purge', 'Zone › Cache Purge › Purge'],
  ['dns.edit', 'DNS Edit', 'Zone › DNS › Edit'],
  ['tunnel.read', 'Cloudflare Tunnel Read', 'Account › Cloudflare Tunnel › Read'],
])('spells %s as the token editor does', (permission, name, path) => {
  expect([getPermissionName(permission), getPermissionPath(permission)]).toEqual([name, path]);
});

test.each([
  ['no evidence', {}, 'unknown'],
  ['a zone entry', { zoneEntries: ['#dns_records:edit'] }, 'granted'],
  ['zone entries without it', { zoneEntries: ['#dns_records:read'] }, 'denied'],
  [
    'a policy that contradicts the zone entries',
    { policies: [createPolicy('DNS Write')], zoneEntries: ['#zone:read'] },
    'granted',
  ],
  ['a read policy', { policies: [createPolicy('DNS Read')] }, 'denied'],
  [
    'a policy for another zone',
    { policies: [createPolicy('DNS Write', { [`${ACCOUNT}.zone.zone2`]: '*' })] },
    'denied',
  ],
  [
    'a policy for the zones of the account',
    {
      policies: [
        createPolicy('DNS Write', { [`${ACCOUNT}.account1`]: { [`${ACCOUNT}.zone.*`]: '*' } }),
      ],
    },
    'granted',
  ],
  [
    'a deny policy for the zone',
    {
      policies: [
        createPolicy('DNS Write'),
        createPolicy('DNS Write', { [`${ACCOUNT}.zone.zone1`]: '*' }, 'deny'),
      ],
    },
    'denied',
  ],
  [
    'a response that contradicts the policy',
    { policies: [createPolicy('DNS Write')], checks: createCheck('dns.edit', 'denied') },
    'denied',
  ],
  ['a denied read', { checks: createCheck('dns.read', 'denied') }, 'denied'],
  ['a granted read', { checks: createCheck('dns.read', 'granted') }, 'unknown'],
  [
    'a denial in another zone',
    { checks: createCheck('dns.edit', 'denied', { ...SCOPE, zoneId: 'zone2' }) },
    'unknown',
  ],
])('resolves DNS Edit from %s', (_description, evidence, status) => {
  expect(getStatus('dns.edit', evidence)).toBe(status);
});

test('a write policy under its API name grants the read level', () => {
  expect(getStatus('cacheRules.read', { policies: [createPolicy('Cache Settings Write')] })).toBe(
    'granted',
  );
});
