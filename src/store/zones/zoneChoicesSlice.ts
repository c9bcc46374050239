import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ZoneScope } from '../../core/scope/providerScope';
import { connectionRemoved } from '../connections/connectionsSlice';

const MAX_RECENT_ZONE_COUNT = 20;

/** What the app remembers about one zone. */
export interface ZoneChoices {
  /** The host of bare paths in the purge editor. */
  purgeHostname?: string;
  securityLevelBeforeUnderAttack?: string;
}

interface ConnectionChoices {
  /** Newest first. */
  recentZoneIds: string[];
  /** By account id. */
  catalogZoneIds: Partial<Record<string, string>>;
  zones: Partial<Record<string, ZoneChoices>>;
}

type ZoneChoicesState = Partial<Record<string, ConnectionChoices>>;

const initialState: ZoneChoicesState = {};

function getOrCreateChoices(state: ZoneChoicesState, connectionId: string): ConnectionChoices {
  state[connectionId] ??= { recentZoneIds: [], catalogZoneIds: {}, zones: {} };
  return state[connectionId];
}

export const zoneChoicesSlice = createSlice({
  name: 'zoneChoices',
  initialState,
  reducers: {
    zoneOpened(state, { payload: { connectionId, zoneId } }: PayloadAction<ZoneScope>) {
      const choices = getOrCreateChoices(state, connectionId);
      choices.recentZoneIds = [...new Set([zoneId, ...choices.recentZoneIds])].slice(
        0,
        MAX_RECENT_ZONE_COUNT,
      );
    },
    catalogZoneSelected(state, { payload }: PayloadAction<ZoneScope>) {
      getOrCreateChoices(state, payload.connectionId).catalogZoneIds[payload.accountId] =
        payload.zoneId;
    },
    zoneChoicesChanged(
      state,
      { payload: { scope, choices } }: PayloadAction<{ scope: ZoneScope; choices: ZoneChoices }>,
    ) {
      const { zones } = getOrCreateChoices(state, scope.connectionId);
      zones[scope.zoneId] = { ...zones[scope.zoneId], ...choices };
    },
  },
  extraReducers(builder) {
    builder.addCase(connectionRemoved, (state, { payload }) => {
      state[payload.connectionId] = undefined;
    });
  },
  selectors: {
    selectRecentZoneIds: (state, connectionId: string) => state[connectionId]?.recentZoneIds,
    selectZoneChoices: (state, { connectionId, zoneId }: ZoneScope) =>
      state[connectionId]?.zones[zoneId],
  },
});

export const { catalogZoneSelected, zoneChoicesChanged, zoneOpened } = zoneChoicesSlice.actions;
export const { selectRecentZoneIds, selectZoneChoices } = zoneChoicesSlice.selectors;
