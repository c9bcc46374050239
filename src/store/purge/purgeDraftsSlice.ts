import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { appendLines } from '../../core/purge/editInputText';
import { addRequestToDraft, EMPTY_PURGE_DRAFT, type PurgeDraft } from '../../core/purge/purgeDraft';
import type { PurgeMode, PurgeRequest } from '../../core/purge/purgeRequest';
import type { ZoneScope } from '../../core/scope/providerScope';
import { connectionRemoved } from '../connections/connectionsSlice';

interface ZoneDrafts {
  selectedMode: PurgeMode;
  drafts: Partial<Record<PurgeMode, PurgeDraft>>;
}

/** By connection id, then by zone id. */
type PurgeDraftsState = Partial<Record<string, Partial<Record<string, ZoneDrafts>>>>;

type DraftAction<Fields = unknown> = PayloadAction<{ scope: ZoneScope; mode: PurgeMode } & Fields>;

const DEFAULT_MODE: PurgeMode = 'files';

const initialState: PurgeDraftsState = {};

function getOrCreateZoneDrafts(state: PurgeDraftsState, scope: ZoneScope): ZoneDrafts {
  const zones = (state[scope.connectionId] ??= {});
  return (zones[scope.zoneId] ??= { selectedMode: DEFAULT_MODE, drafts: {} });
}

/** Selects `mode`, and replaces its draft with the result of `updateDraft`. */
function openDraft(
  state: PurgeDraftsState,
  { scope, mode }: DraftAction['payload'],
  updateDraft: (draft: PurgeDraft) => PurgeDraft,
): void {
  const zoneDrafts = getOrCreateZoneDrafts(state, scope);
  zoneDrafts.selectedMode = mode;
  zoneDrafts.drafts[mode] = updateDraft(zoneDrafts.drafts[mode] ?? EMPTY_PURGE_DRAFT);
}

/** Not persisted: pasted text, such as a deploy log, can hold credentials. */
export const purgeDraftsSlice = createSlice({
  name: 'purgeDrafts',
  initialState,
  reducers: {
    purgeModeSelected(state, { payload: { scope, mode } }: DraftAction) {
      getOrCreateZoneDrafts(state, scope).selectedMode = mode;
    },
    purgeDraftChanged(state, { payload }: DraftAction<{ draft: PurgeDraft }>) {
      getOrCreateZoneDrafts(state, payload.scope).drafts[payload.mode] = payload.draft;
    },
    purgeLinesAdded(state, { payload }: DraftAction<{ lines: string[] }>) {
      openDraft(state, payload, draft => ({
        ...draft,
        inputText: appendLines(draft.inputText, payload.lines),
      }));
    },
    purgeRequestEdited(
      state,
      action: PayloadAction<{ scope: ZoneScope; zoneName: string; request: PurgeRequest }>,
    ) {
      const { scope, zoneName, request } = action.payload;
      openDraft(state, { scope, mode: request.mode }, draft =>
        addRequestToDraft(draft, request, zoneName),
      );
    },
  },
  extraReducers(builder) {
    builder.addCase(connectionRemoved, (state, { payload }) => {
      state[payload.connectionId] = undefined;
    });
  },
  selectors: {
    selectPurgeMode: (state, { connectionId, zoneId }: ZoneScope) =>
      state[connectionId]?.[zoneId]?.selectedMode ?? DEFAULT_MODE,
    selectPurgeDraft: (state, { connectionId, zoneId }: ZoneScope, mode: PurgeMode) =>
      state[connectionId]?.[zoneId]?.drafts[mode] ?? EMPTY_PURGE_DRAFT,
  },
});

export const { purgeDraftChanged, purgeLinesAdded, purgeModeSelected, purgeRequestEdited } =
  purgeDraftsSlice.actions;
export const { selectPurgeDraft, selectPurgeMode } = purgeDraftsSlice.selectors;
