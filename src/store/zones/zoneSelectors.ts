import { createSelector } from '@reduxjs/toolkit';

import {
  toZoneFromManualZone,
  UNKNOWN_ACCOUNT_ID,
  type Account,
  type Inventory,
  type Zone,
} from '../../core/zone/zone';
import { selectConnection } from '../connections/connectionsSlice';
import type { RootState } from '../storeTypes';
import { inventoryQuery } from './inventoryQuery';

const EMPTY_INVENTORY: Inventory = { accounts: [], zones: [] };

function selectInventory(state: RootState, connectionId: string): Inventory {
  return inventoryQuery.selectSnapshot(state, { connectionId })?.data ?? EMPTY_INVENTORY;
}

export function selectAccounts(state: RootState, connectionId: string): Account[] {
  return selectInventory(state, connectionId).accounts;
}

export function selectAccount(
  state: RootState,
  connectionId: string,
  accountId: string | null,
): Account | undefined {
  return selectAccounts(state, connectionId).find(account => account.id === accountId);
}

/** Selects the remembered account while the token still reaches it, and the first one otherwise. */
export function selectCurrentAccountId(state: RootState, connectionId: string): string {
  const lastAccountId = selectConnection(state, connectionId)?.lastAccountId ?? null;
  const account =
    selectAccount(state, connectionId, lastAccountId) ?? selectAccounts(state, connectionId)[0];
  return account?.id ?? UNKNOWN_ACCOUNT_ID;
}

/** Selects the listed zones of every account of the connection, and the ones added by id. */
export const selectConnectionZones = createSelector(
  [
    selectInventory,
    (state: RootState, connectionId: string) => selectConnection(state, connectionId)?.manualZones,
  ],
  ({ accounts, zones }, manualZones = []): Zone[] => {
    const unlistedZones = manualZones.filter(({ id }) => !zones.some(zone => zone.id === id));
    return zones.concat(
      unlistedZones.map(manualZone => {
        const account = accounts.find(({ id }) => id === manualZone.accountId) ?? accounts[0];
        return toZoneFromManualZone({
          ...manualZone,
          accountId: account?.id ?? UNKNOWN_ACCOUNT_ID,
        });
      }),
    );
  },
);

export const selectAccountZones = createSelector(
  [
    selectConnectionZones,
    (_state: RootState, _connectionId: string, accountId: string) => accountId,
  ],
  (zones, accountId) => zones.filter(zone => zone.accountId === accountId),
);

const selectZonesById = createSelector(
  [selectConnectionZones],
  zones => new Map(zones.map(zone => [zone.id, zone])),
);

export function selectZone(
  state: RootState,
  connectionId: string,
  zoneId: string | undefined,
): Zone | undefined {
  return zoneId === undefined ? undefined : selectZonesById(state, connectionId).get(zoneId);
}

/** Selects the zone that the zone items of the catalog address: the remembered one, or a default. */
export function selectCatalogZone(
  state: RootState,
  connectionId: string,
  accountId: string,
): Zone | undefined {
  const zones = selectAccountZones(state, connectionId, accountId);
  const rememberedZoneId = state.zoneChoices[connectionId]?.catalogZoneIds[accountId];
  return (
    selectZone(state, connectionId, rememberedZoneId) ??
    zones.find(zone => zone.status === 'active') ??
    zones[0]
  );
}
