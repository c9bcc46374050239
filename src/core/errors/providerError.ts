export type ProviderErrorKind =
  // No usable response.
  | 'offline'
  | 'timeout'
  | 'connectionFailed'
  | 'serverError'
  | 'malformedResponse'
  | 'rateLimited'
  | 'lockedOut'
  // The token.
  | 'tokenInvalid'
  | 'tokenExpired'
  | 'tokenNotYetValid'
  | 'tokenMissing'
  | 'ipRestricted'
  | 'userTokenRequired'
  | 'permissionDenied'
  /** A 401 or 403 whose cause is unknown, because the token could not be verified. */
  | 'unauthorized'
  // The request.
  | 'notFound'
  | 'notEnabled'
  | 'planRestricted'
  | 'rejected'
  // Raised by the app.
  | 'conflict'
  | 'changeBlocked'
  | 'storageFailed'
  | 'unexpected';

/** A serializable description of a failed read or change. It never holds the token. */
export interface ProviderError {
  kind: ProviderErrorKind;
  httpStatus?: number;
  /** The provider's error code. */
  code?: number;
  /** The provider's own explanation. */
  message?: string;
  /** JSON Pointer to the rejected field of the request body. */
  pointer?: string;
  /** The failed request was a write that the provider may have applied. */
  isOutcomeUnknown?: boolean;
}

export class ProviderRequestError extends Error {
  readonly providerError: ProviderError;

  constructor(providerError: ProviderError) {
    super(`Provider request failed with kind "${providerError.kind}"`);
    this.providerError = providerError;
  }
}

/** Returns `resource`, or throws a `notFound` error when it is undefined. */
export function requireResource<Resource>(resource: Resource | undefined): Resource {
  if (resource === undefined) {
    throw new ProviderRequestError({ kind: 'notFound' });
  }
  return resource;
}

export function toProviderError(error: unknown): ProviderError {
  if (error instanceof ProviderRequestError) {
    return error.providerError;
  }
  return { kind: 'unexpected', message: error instanceof Error ? error.message : undefined };
}

export function hasErrorKind(error: unknown, ...kinds: ProviderErrorKind[]): boolean {
  return kinds.includes(toProviderError(error).kind);
}

export function isConnectivityError({ kind }: ProviderError): boolean {
  return kind === 'offline' || kind === 'timeout' || kind === 'connectionFailed';
}

/** Resolves `null` when `request` fails with one of `kinds`, and rethrows any other failure. */
export async function catchErrorKinds<Result>(
  request: Promise<Result>,
  ...kinds: ProviderErrorKind[]
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorKind(error, ...kinds)) {
      return null;
    }
    throw error;
  }
}
