import { sendRequest, type ProviderClientOptions } from './sendRequest';
import type { OversizedBody, ProviderRequest, QueryParameters } from './transport';

export interface ResultInfo {
  per_page?: number;
  total_count?: number;
  total_pages?: number;
  cursor?: string | null;
  cursors?: { after?: string | null };
}

export interface Envelope<Result> {
  result: Result;
  result_info?: ResultInfo | null;
}

/** Every method rejects with a `ProviderRequestError`. The verb methods resolve `result`. */
export interface ProviderClient {
  request<Result>(request: Omit<ProviderRequest, 'responseFormat'>): Promise<Envelope<Result>>;
  get<Result>(path: string, query?: QueryParameters): Promise<Result>;
  post<Result>(path: string, body?: unknown, query?: QueryParameters): Promise<Result>;
  put<Result>(path: string, body?: unknown, query?: QueryParameters): Promise<Result>;
  patch<Result>(path: string, body?: unknown, query?: QueryParameters): Promise<Result>;
  delete<Result>(path: string, body?: unknown, query?: QueryParameters): Promise<Result>;
  getBytes(path: string, maxResponseByteCount: number): Promise<Uint8Array | OversizedBody>;
  queryGraphql<Data>(query: string, variables: Record<string, unknown>): Promise<Data>;
}

export function createProviderClient(options: ProviderClientOptions): ProviderClient {
  async function requestEnvelope<Result>(request: ProviderRequest): Promise<Envelope<Result>> {
    // HTTP 204 has no body.
    return ((await sendRequest(request, options)) ?? { result: null }) as Envelope<Result>;
  }

  async function requestResult<Result>(request: ProviderRequest): Promise<Result> {
    return (await requestEnvelope<Result>(request)).result;
  }

  return {
    request: requestEnvelope,
    get: (path, query) => requestResult({ method: 'GET', path, query }),
    post: (path, body, query) => requestResult({ method: 'POST', path, body, query }),
    put: (path, body, query) => requestResult({ method: 'PUT', path, body, query }),
    patch: (path, body, query) => requestResult({ method: 'PATCH', path, body, query }),
    delete: (path, body, query) => requestResult({ method: 'DELETE', path, body, query }),
    async getBytes(path, maxResponseByteCount) {
      return (await sendRequest(
        { method: 'GET', path, responseFormat: 'bytes', maxResponseByteCount },
        options,
      )) as Uint8Array | OversizedBody;
    },
    async queryGraphql<Data>(query: string, variables: Record<string, unknown>) {
      const body = await sendRequest(
        { method: 'POST', path: '/graphql', body: { query, variables }, responseFormat: 'graphql' },
        options,
      );
      return (body as { data: Data }).data;
    },
  };
}
