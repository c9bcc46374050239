import { ZONE_IDS } from '../../dev/server/fixtureIds';
import { setUpFakeProvider } from '../support/fakeProvider';
import { fetchResponse, sendRequest } from './sendRequest';

const provider = setUpFakeProvider();

function sendControl(method: string, path: string, body?: unknown): Promise<Response> {
  return fetch(new URL(`/control${path}`, provider.baseUrl), {
    method,
    body: JSON.stringify(body),
  });
}

test.each([
  ['unauthorized', 401, 10000],
  ['invalidToken', 403, 9109],
  ['forbidden', 403, 10000],
  ['rateLimited', 429, 971],
  ['lockout', 429, 10502],
  ['serverError', 500, 10001],
  ['unsuccessful', 200, 1002],
  ['planRestricted', 403, 1404],
  ['notEnabled', 403, 9999],
] as const)('answers a %s fault with HTTP %i and code %i', async (type, status, code) => {
  provider.injectFault({ type });

  expect(await sendRequest(provider, '/zones')).toMatchObject({
    status,
    success: false,
    errors: [{ code }],
  });
});

test.each([
  ['unauthorized', 200],
  ['invalidToken', 401],
] as const)('answers verification during an %s fault with HTTP %i', async (type, status) => {
  provider.injectFault({ type });

  expect(await sendRequest(provider, '/user/tokens/verify')).toMatchObject({ status });
});

test.each(['htmlGateway', 'malformedJson'] as const)('sends no valid JSON for %s', async type => {
  provider.injectFault({ type });

  await expect(sendRequest(provider, '/zones')).rejects.toThrow(SyntaxError);
});

test('logs a dropped connection without a status', async () => {
  provider.injectFault({ type: 'droppedConnection' });

  await expect(sendRequest(provider, '/zones')).rejects.toThrow('fetch failed');
  expect(provider.requests.map(({ status }) => status)).toEqual([undefined]);
});

test('does not answer during a timeout fault', async () => {
  provider.injectFault({ type: 'timeout' });

  const response = sendRequest(provider, '/zones', { signal: AbortSignal.timeout(200) });

  await expect(response).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('fails only `count` requests that match `pathPattern`', async () => {
  provider.injectFault({ type: 'serverError', pathPattern: '^/zones$', count: 1 });

  for (const path of ['/accounts', '/zones', '/zones']) {
    await sendRequest(provider, path);
  }

  expect(provider.requests.map(({ status }) => status)).toEqual([200, 500, 200]);
});

test('exposes Retry-After to a cross-origin client', async () => {
  provider.injectFault({ type: 'rateLimited', retryAfterSeconds: 30 });

  const { headers } = await fetchResponse(provider, '/zones');

  expect(headers.get('Retry-After')).toBe('30');
  expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(headers.get('Access-Control-Expose-Headers')).toContain('Retry-After');
});

describe('control endpoints', () => {
  const zonePath = `/zones/${ZONE_IDS.exampleNet}`;

  test('inject and clear a fault', async () => {
    await sendControl('POST', '/faults', { type: 'forbidden' });
    await sendRequest(provider, '/zones');
    await sendControl('DELETE', '/faults');
    await sendRequest(provider, '/zones');

    const response = await sendControl('GET', '/requests');

    expect(await response.json()).toMatchObject([{ status: 403 }, { status: 200 }]);
  });

  test('delay responses', async () => {
    await sendControl('PUT', '/latency', { latencyMs: 100 });
    const startTime = Date.now();

    await sendRequest(provider, '/zones');

    expect(Date.now() - startTime).toBeGreaterThan(90);
  });

  test("change a zone's status", async () => {
    await sendControl('PUT', zonePath, { status: 'active' });

    expect((await sendRequest(provider, zonePath)).result).toMatchObject({ status: 'active' });
  });

  test('restore the fixtures', async () => {
    await sendControl('PUT', zonePath, { status: 'active' });
    await sendControl('POST', '/reset');

    expect((await sendRequest(provider, zonePath)).result).toMatchObject({ status: 'pending' });
  });
});
