import { ZONE_IDS } from '../../dev/server/fixtureIds';
import { getToken, revokePermissions } from '../../dev/server/state/tokens';
import { TEST_TOKENS } from '../../dev/server/testTokens';
import { setUpFakeProvider } from '../support/fakeProvider';
import { sendRequest } from './sendRequest';

const ZONE_PATH = `/zones/${ZONE_IDS.exampleCom}`;

const provider = setUpFakeProvider();

test.each([
  ['a malformed token', 'not a token', 400, 6003],
  ['a Global API Key', 'a'.repeat(37), 400, 6003],
  ['an unknown token', 'x'.repeat(40), 401, 1000],
  ['an account-owned token', TEST_TOKENS.accountOwned.secret, 401, 1000],
])('rejects %s at user verification', async (_description, secret, status, code) => {
  const response = await sendRequest(provider, '/user/tokens/verify', { secret });

  expect(response).toMatchObject({ status, errors: [{ code }] });
});

test.each([
  ['expired', 'expired'],
  ['notYetValid', 'active'],
  ['ipRestricted', 'active'],
] as const)('verifies the %s token as %s', async (tokenName, status) => {
  const response = await sendRequest(provider, '/user/tokens/verify', { tokenName });

  expect(response).toMatchObject({ status: 200, result: { status } });
});

test.each([
  ['expired', 'Invalid access token'],
  ['notYetValid', 'Invalid access token'],
  ['ipRestricted', 'Cannot use the access token from location: 203.0.113.24'],
  ['purgeOnly', 'Unauthorized to access requested resource'],
] as const)('refuses to list zones for the %s token', async (tokenName, message) => {
  const response = await sendRequest(provider, '/zones', { tokenName });

  expect(response).toMatchObject({ status: 403, errors: [{ code: 9109, message }] });
});

test.each([
  ['purgeOnly', 200],
  ['noCachePurge', 401],
] as const)('answers a purge by the %s token with HTTP %i', async (tokenName, status) => {
  const options = { method: 'POST', body: { purge_everything: true }, tokenName };

  expect((await sendRequest(provider, `${ZONE_PATH}/purge_cache`, options)).status).toBe(status);
});

test('lists no account for a zone-scoped token', async () => {
  const { result } = await sendRequest(provider, '/accounts', { tokenName: 'zoneScoped' });

  expect(result).toEqual([]);
});

test("refuses a zone outside the token's scope", async () => {
  const { status } = await sendRequest(provider, `/zones/${ZONE_IDS.exampleNet}`, {
    tokenName: 'zoneScoped',
  });

  expect(status).toBe(403);
});

test("derives a zone's permissions array from the token", async () => {
  const { result } = await sendRequest(provider, ZONE_PATH, { tokenName: 'purgeOnly' });

  expect(result).toHaveProperty('permissions', ['#cache_purge:edit']);
});

test('omits the permissions array for the noPermissionInfo token', async () => {
  const { result } = await sendRequest(provider, ZONE_PATH, { tokenName: 'noPermissionInfo' });

  expect(result).not.toHaveProperty('permissions');
});

test('accepts a Write permission for a read', async () => {
  revokePermissions(provider.state, 'default', 'Zone Settings Read');

  expect((await sendRequest(provider, `${ZONE_PATH}/settings/ssl`)).status).toBe(200);
});

test('refuses a Read permission for a write', async () => {
  const response = await sendRequest(provider, `${ZONE_PATH}/settings/ssl`, {
    method: 'PATCH',
    body: { value: 'full' },
    tokenName: 'readOnly',
  });

  expect(response).toMatchObject({ status: 403, errors: [{ code: 10000 }] });
});

test('hides its policies from a token without API Tokens Read', async () => {
  const path = `/user/tokens/${getToken(provider.state, 'agency').id}`;

  expect((await sendRequest(provider, path, { tokenName: 'agency' })).status).toBe(403);
});
