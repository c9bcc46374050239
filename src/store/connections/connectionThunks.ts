import { nanoid } from '@reduxjs/toolkit';

import type { Account, Inventory } from '../../core/zone/zone';
import { removeConnectionCaches } from '../persistence/cacheStorage';
import { providerApi } from '../queries/providerApi';
import type { AppThunk } from '../storeTypes';
import { inventoryQuery } from '../zones/inventoryQuery';
import { selectAccounts } from '../zones/zoneSelectors';
import {
  connectionAdded,
  connectionRemoved,
  selectConnection,
  tokenReplaced,
} from './connectionsSlice';
import type { UsableToken } from './inspectToken';

/** Resolves the connection's id. Rejects, and saves nothing, when the token cannot be stored. */
export function addConnection(
  label: string,
  { token, identity, inventory }: UsableToken,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services }) => {
    const connectionId = nanoid();
    const tokenRef = nanoid();
    await services.tokenStorage.setToken(tokenRef, token);
    await dispatch(inventoryQuery.setData({ connectionId }, inventory));
    dispatch(
      connectionAdded({
        ...identity,
        id: connectionId,
        label,
        tokenRef,
        tokenStatus: 'active',
        createdAt: new Date(services.clock.getTime()).toISOString(),
        lastAccountId: null,
        manualZones: [],
      }),
    );
    return connectionId;
  };
}

/** Resolves the accounts that the connection reaches now and that `newInventory` lacks. */
export function findUnreachableAccounts(
  connectionId: string,
  newInventory: Inventory,
): AppThunk<Promise<Account[]>> {
  return async (dispatch, getState) => {
    await dispatch(inventoryQuery.restore({ connectionId }));
    return selectAccounts(getState(), connectionId).filter(
      ({ id }) => !newInventory.accounts.some(account => account.id === id),
    );
  };
}

/** Keeps the connection, its saved purges and its history. Data read with the old token is dropped. */
export function replaceToken(
  connectionId: string,
  { token, identity, inventory }: UsableToken,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, storage, flushUserData }) => {
    const connection = selectConnection(getState(), connectionId);
    if (connection === undefined) {
      return;
    }
    const tokenRef = nanoid();
    await services.tokenStorage.setToken(tokenRef, token);
    await removeConnectionCaches(storage, connectionId);
    dispatch(tokenReplaced({ ...identity, connectionId, tokenRef }));
    dispatch(providerApi.util.resetApiState());
    const [isPersisted] = await Promise.all([
      flushUserData(),
      dispatch(inventoryQuery.setData({ connectionId }, inventory)),
    ]);
    // Until the write succeeds, the stored connection still references the old token.
    if (isPersisted) {
      await services.tokenStorage.deleteToken(connection.tokenRef);
    }
  };
}

/** Rejects, and keeps the connection, when its token cannot be deleted. */
export function removeConnection(connectionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, storage }) => {
    const connection = selectConnection(getState(), connectionId);
    if (connection === undefined) {
      return;
    }
    await services.tokenStorage.deleteToken(connection.tokenRef);
    dispatch(connectionRemoved({ connectionId }));
    dispatch(providerApi.util.resetApiState());
    await removeConnectionCaches(storage, connectionId);
  };
}
