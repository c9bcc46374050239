import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Connection, ManualZone, TokenIdentity } from '../../core/connection/connection';
import type { ConnectionScope } from '../../core/scope/providerScope';

interface ConnectionsState {
  /** Oldest first. */
  items: Connection[];
  activeConnectionId: string | null;
}

type ConnectionAction<Fields = unknown> = PayloadAction<ConnectionScope & Fields>;

const initialState: ConnectionsState = { items: [], activeConnectionId: null };

function findConnection(
  state: ConnectionsState,
  connectionId: string | null,
): Connection | undefined {
  return state.items.find(connection => connection.id === connectionId);
}

function assignFields(
  state: ConnectionsState,
  { connectionId, ...fields }: ConnectionScope & Partial<Connection>,
): void {
  Object.assign(findConnection(state, connectionId) ?? {}, fields);
}

export const connectionsSlice = createSlice({
  name: 'connections',
  initialState,
  reducers: {
    connectionAdded(state, { payload }: PayloadAction<Connection>) {
      state.items.push(payload);
      state.activeConnectionId = payload.id;
    },
    connectionSelected(state, { payload }: ConnectionAction) {
      state.activeConnectionId =
        findConnection(state, payload.connectionId)?.id ?? state.activeConnectionId;
    },
    connectionRenamed(state, { payload }: ConnectionAction<Pick<Connection, 'label'>>) {
      assignFields(state, payload);
    },
    connectionRemoved(state, { payload }: ConnectionAction) {
      state.items = state.items.filter(connection => connection.id !== payload.connectionId);
      if (state.activeConnectionId === payload.connectionId) {
        state.activeConnectionId = state.items[0]?.id ?? null;
      }
    },
    accountSelected(state, { payload }: ConnectionAction<{ accountId: string }>) {
      assignFields(state, { connectionId: payload.connectionId, lastAccountId: payload.accountId });
    },
    tokenStatusChanged(state, { payload }: ConnectionAction<Pick<Connection, 'tokenStatus'>>) {
      assignFields(state, payload);
    },
    tokenReplaced(
      state,
      { payload }: ConnectionAction<TokenIdentity & Pick<Connection, 'tokenRef'>>,
    ) {
      assignFields(state, { ...payload, tokenStatus: 'active' });
    },
    manualZonesChanged(state, { payload }: ConnectionAction<{ manualZones: ManualZone[] }>) {
      assignFields(state, payload);
    },
  },
  selectors: {
    selectConnections: state => state.items,
    selectConnection: (state, connectionId: string) => findConnection(state, connectionId),
    selectActiveConnection: state => findConnection(state, state.activeConnectionId),
  },
});

export const {
  accountSelected,
  connectionAdded,
  connectionRemoved,
  connectionRenamed,
  connectionSelected,
  manualZonesChanged,
  tokenReplaced,
  tokenStatusChanged,
} = connectionsSlice.actions;
export const { selectActiveConnection, selectConnection, selectConnections } =
  connectionsSlice.selectors;
