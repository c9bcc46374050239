import { nanoid } from '@reduxjs/toolkit';

import type { TokenStatus } from '../../core/connection/connection';
import type { ProviderErrorKind } from '../../core/errors/providerError';
import { createProviderClient, type ProviderClient } from '../../services/provider/client';
import type { ProviderClientOptions } from '../../services/provider/client/sendRequest';
import { getVerifyPath } from '../../services/provider/client/tokenVerification';
import {
  rateLimitRetryEnded,
  rateLimitRetryStarted,
  reachabilityChanged,
} from '../connectivity/connectivitySlice';
import type { AppThunk } from '../storeTypes';
import { selectConnection, tokenStatusChanged } from './connectionsSlice';

type CredentialOptions = Pick<
  ProviderClientOptions,
  'verifyPath' | 'getToken' | 'onRequestSettled' | 'retriesRateLimit'
>;

export interface ConnectionClient {
  client: ProviderClient;
  /** `false` once the connection is removed or its token is replaced; discard the response then. */
  isTokenCurrent: () => boolean;
  /** Whether the provider has accepted a write of `client`. */
  hasWritten: () => boolean;
}

const TOKEN_STATUS_BY_ERROR_KIND: Partial<Record<ProviderErrorKind, TokenStatus>> = {
  tokenInvalid: 'invalid',
  tokenMissing: 'invalid',
  tokenExpired: 'expired',
};

/** Creates a client that reads and reports connectivity through the store. */
export function createStoreClient(credentialOptions: CredentialOptions): AppThunk<ProviderClient> {
  return (dispatch, getState, { services }) =>
    createProviderClient({
      ...credentialOptions,
      baseUrl: services.providerBaseUrl,
      timeoutMs: services.requestTimeoutMs,
      clock: services.clock,
      isNetworkAvailable: () => getState().connectivity.isNetworkAvailable,
      onRateLimitRetry(retry) {
        const retryId = nanoid();
        dispatch(rateLimitRetryStarted({ ...retry, retryId }));
        return () => dispatch(rateLimitRetryEnded(retryId));
      },
      onReachabilityChange(isReachable) {
        if (getState().connectivity.isProviderReachable !== isReachable) {
          dispatch(reachabilityChanged(isReachable));
        }
      },
    });
}

/** Creates a client for the stored token of `connectionId`, and keeps `tokenStatus` up to date. */
export function createConnectionClient(
  connectionId: string,
  { retriesRateLimit = true } = {},
): AppThunk<ConnectionClient> {
  return (dispatch, getState, { services }) => {
    const connection = selectConnection(getState(), connectionId);
    const isTokenCurrent = (): boolean =>
      connection !== undefined &&
      selectConnection(getState(), connectionId)?.tokenRef === connection.tokenRef;
    let hasWritten = false;

    const client = dispatch(
      createStoreClient({
        retriesRateLimit,
        verifyPath: connection ? getVerifyPath(connection) : null,
        getToken: async () =>
          connection ? services.tokenStorage.getToken(connection.tokenRef) : null,
        onRequestSettled(errorKind, isWrite) {
          hasWritten ||= isWrite && errorKind === null;
          const tokenStatus = errorKind === null ? 'active' : TOKEN_STATUS_BY_ERROR_KIND[errorKind];
          const storedStatus = selectConnection(getState(), connectionId)?.tokenStatus;
          if (tokenStatus !== undefined && tokenStatus !== storedStatus && isTokenCurrent()) {
            dispatch(tokenStatusChanged({ connectionId, tokenStatus }));
          }
        },
      }),
    );
    return { client, isTokenCurrent, hasWritten: () => hasWritten };
  };
}
