import axios, { isAxiosError, type AxiosProgressEvent } from 'axios';

import { ProviderRequestError } from '../../../core/errors/providerError';
import { decodeUtf8 } from '../../../core/text/utf8';

export type QueryParameters = Record<string, string | number | boolean | undefined>;

export interface ProviderRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to the base URL; build it with `encodePath`. */
  path: string;
  query?: QueryParameters;
  body?: unknown;
  headers?: Record<string, string>;
  /** The format of a successful response. Defaults to `envelope`. */
  responseFormat?: 'envelope' | 'graphql' | 'bytes';
  /** A larger response is aborted, and its body is an `OversizedBody`. */
  maxResponseByteCount?: number;
}

export interface OversizedBody {
  /** Absent when the response has no `Content-Length`. */
  byteCount: number | undefined;
}

export interface HttpResponse {
  status: number;
  /** Parsed JSON, a `Uint8Array` or `OversizedBody` for a `bytes` request, or `undefined`. */
  body: unknown;
  retryAfterMs: number;
}

export interface TransportOptions {
  baseUrl: string;
  timeoutMs: number;
  token: string;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseBody(data: string | ArrayBuffer, status: number): unknown {
  if (typeof data === 'string') {
    return parseJson(data);
  }
  const bytes = new Uint8Array(data);
  return status < 300 ? bytes : parseJson(decodeUtf8(bytes) ?? '');
}

/** Resolves for every HTTP status, and rejects only when no response arrives. */
export async function sendHttpRequest(
  request: ProviderRequest,
  { baseUrl, timeoutMs, token }: TransportOptions,
): Promise<HttpResponse> {
  const { maxResponseByteCount = Infinity } = request;
  const abortController = new AbortController();
  const oversizedBody: OversizedBody = { byteCount: undefined };

  // The XHR adapter of axios ignores `maxContentLength`.
  function abortOversizedDownload({ loaded, total }: AxiosProgressEvent): void {
    if ((total ?? loaded) > maxResponseByteCount) {
      oversizedBody.byteCount = total;
      abortController.abort();
    }
  }

  try {
    const response = await axios.request<string | ArrayBuffer>({
      baseURL: baseUrl,
      url: request.path,
      method: request.method,
      params: request.query,
      data: request.body,
      headers: { ...request.headers, Authorization: `Bearer ${token}` },
      responseType: request.responseFormat === 'bytes' ? 'arraybuffer' : 'text',
      timeout: timeoutMs,
      transitional: { clarifyTimeoutError: true },
      validateStatus: null,
      withCredentials: false,
      ...(maxResponseByteCount < Infinity && {
        signal: abortController.signal,
        onDownloadProgress: abortOversizedDownload,
      }),
    });
    return {
      status: response.status,
      body: parseBody(response.data, response.status),
      retryAfterMs: (Number(response.headers['retry-after']) || 0) * 1000,
    };
  } catch (error) {
    if (abortController.signal.aborted) {
      // An abort discards the status, but an error envelope is never this large.
      return { status: 200, body: oversizedBody, retryAfterMs: 0 };
    }
    // An axios error holds the token in `config.headers`, so it is not kept as the cause.
    const isTimeout = isAxiosError(error) && error.code === 'ETIMEDOUT';
    throw new ProviderRequestError({ kind: isTimeout ? 'timeout' : 'connectionFailed' });
  }
}
