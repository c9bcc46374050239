import type { Connection, TokenIdentity } from '../../core/connection/connection';
import { toProviderError, type ProviderError } from '../../core/errors/providerError';
import { detectTokenFormat } from '../../core/token/detectTokenFormat';
import { normalizeToken } from '../../core/token/normalizeToken';
import type { Inventory } from '../../core/zone/zone';
import type { ProviderClient } from '../../services/provider/client';
import { getVerifyPath } from '../../services/provider/client/tokenVerification';
import { identifyToken } from '../../services/provider/tokens';
import { fetchInventory } from '../../services/provider/zones';
import type { AppThunk } from '../storeTypes';
import { createStoreClient } from './connectionClient';
import { selectConnections } from './connectionsSlice';

/** Holds the token: pass it only to thunks, never in an action or a route parameter. */
export interface UsableToken {
  status: 'usable';
  token: string;
  identity: TokenIdentity;
  inventory: Inventory;
}

export type UnusableToken =
  | { status: 'malformed' | 'globalApiKey' }
  | { status: 'alreadyConnected'; connectionLabel: string }
  | { status: 'failed'; error: ProviderError };

function findConnectionByToken(token: string): AppThunk<Promise<Connection | undefined>> {
  return async (_dispatch, getState, { services }) => {
    const connections = selectConnections(getState());
    const tokens = await Promise.all(
      connections.map(({ tokenRef }) => services.tokenStorage.getToken(tokenRef)),
    );
    return connections[tokens.indexOf(token)];
  };
}

/**
 * Verifies `tokenInput` and loads what it reaches, without saving anything. The current token of
 * `replacedConnectionId` does not count as already connected.
 */
export function inspectToken(
  tokenInput: string,
  replacedConnectionId?: string,
): AppThunk<Promise<UsableToken | UnusableToken>> {
  return async (dispatch, _getState, { services }) => {
    const token = normalizeToken(tokenInput);
    const format = detectTokenFormat(token);
    if (format === 'malformed' || format === 'globalApiKey') {
      return { status: format };
    }
    const createClient = (verifyPath: string | null): ProviderClient =>
      dispatch(createStoreClient({ verifyPath, getToken: () => Promise.resolve(token) }));

    try {
      const existingConnection = await dispatch(findConnectionByToken(token));
      if (existingConnection !== undefined && existingConnection.id !== replacedConnectionId) {
        return { status: 'alreadyConnected', connectionLabel: existingConnection.label };
      }
      const identity = await identifyToken(createClient(null), format, services.clock.getTime());
      const inventory = await fetchInventory(createClient(getVerifyPath(identity)));
      return { status: 'usable', token, identity, inventory };
    } catch (error) {
      return { status: 'failed', error: toProviderError(error) };
    }
  };
}
