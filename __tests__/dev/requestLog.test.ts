import { TEST_TOKENS } from '../../dev/server/testTokens';
import { getWriteRequests, setUpFakeProvider, skipContractCheck } from '../support/fakeProvider';
import { sendRequest } from './sendRequest';

const provider = setUpFakeProvider();

beforeEach(skipContractCheck);

test("logs the token's name and not its secret", async () => {
  await sendRequest(provider, '/zones?page=1');

  expect(provider.requests).toMatchObject([
    { path: '/zones', query: { page: '1' }, tokenName: 'default' },
  ]);
  expect(JSON.stringify(provider.requests)).not.toContain(TEST_TOKENS.default.secret);
});

test('keeps the path percent-encoded', async () => {
  await sendRequest(provider, '/values/%2Fdocs%20start');

  expect(provider.requests[0]?.path).toBe('/values/%2Fdocs%20start');
});

test('logs the fields of a multipart body', async () => {
  const body = new FormData();
  body.append('value', 'text');

  await fetch(`${provider.baseUrl}/values/key`, { method: 'PUT', body });

  expect(provider.requests[0]?.body).toEqual({ value: 'text' });
});

test('counts neither GraphQL queries nor dry runs as writes', async () => {
  for (const path of ['/graphql', '/rules?dry_run=true', '/rules']) {
    await sendRequest(provider, path, { method: 'POST', body: {} });
  }

  expect(getWriteRequests(provider)).toStrictEqual([{ method: 'POST', path: '/rules', body: {} }]);
});
