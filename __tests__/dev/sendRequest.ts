import type { ApiMessage } from '../../dev/server/http/errors';
import type { FakeProvider } from '../../dev/server/startFakeProvider';
import { TEST_TOKENS, type TestTokenName } from '../../dev/server/testTokens';

interface RequestOptions {
  method?: string;
  body?: unknown;
  tokenName?: TestTokenName;
  secret?: string;
  signal?: AbortSignal;
}

interface ParsedResponse {
  status: number;
  success?: boolean;
  result?: unknown;
  result_info?: unknown;
  data?: unknown;
  errors: ApiMessage[] | null;
}

export function fetchResponse(
  provider: FakeProvider,
  path: string,
  options: RequestOptions = {},
): Promise<Response> {
  const { method, body, signal, tokenName = 'default' } = options;
  const secret = options.secret ?? TEST_TOKENS[tokenName].secret;
  return fetch(provider.baseUrl + path, {
    method,
    signal,
    body: JSON.stringify(body),
    headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json' },
  });
}

/** Returns the fields of the JSON response body, and the HTTP status. */
export async function sendRequest(
  provider: FakeProvider,
  path: string,
  options?: RequestOptions,
): Promise<ParsedResponse> {
  const response = await fetchResponse(provider, path, options);
  return { ...JSON.parse(await response.text()), status: response.status };
}
