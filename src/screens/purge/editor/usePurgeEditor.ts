import { useMemo } from 'react';

import { replaceEntries } from '../../../core/purge/editInputText';
import { createPurgeParser } from '../../../core/purge/parsePurgeTargets';
import { addDnsWarnings, type ZoneDns } from '../../../core/purge/proxyStatus';
import type { PurgeDraft } from '../../../core/purge/purgeDraft';
import { getSeverity, getTargets, type PurgeEntry } from '../../../core/purge/purgeEntry';
import {
  getMaxTargetCount,
  type PurgeMode,
  type PurgeRequest,
} from '../../../core/purge/purgeRequest';
import type { ZoneScope } from '../../../core/scope/providerScope';
import type { Zone } from '../../../core/zone/zone';
import { useAppSelector, useZoneScope, type QueryResult } from '../../../hooks';
import { selectZoneChoices } from '../../../store/zones/zoneChoicesSlice';
import { useCacheConditions } from '../useCacheConditions';

interface PurgeEditorOptions {
  zone: Zone;
  mode: PurgeMode;
  draft: PurgeDraft;
  onDraftChange: (draft: PurgeDraft) => void;
}

export interface PurgeEditor extends Omit<PurgeEditorOptions, 'onDraftChange'> {
  scope: ZoneScope;
  zoneDns: ZoneDns;
  /** The host of bare paths. */
  pathHostname: string;
  entries: PurgeEntry[];
  errorEntries: PurgeEntry[];
  request: PurgeRequest;
  maxTargetCount: number;
  /** Whether `request` may be sent or saved. */
  isValid: boolean;
  warnings: string[];
  queries: QueryResult[];
  updateDraft: (changes: Partial<PurgeDraft>) => void;
  /** Replaces each of `changedEntries` with the text that `getText` returns, or removes it. */
  editEntries: (
    changedEntries: readonly PurgeEntry[],
    getText?: (entry: PurgeEntry) => string | undefined,
  ) => void;
}

/** Parses and checks a draft, which the caller stores. */
export function usePurgeEditor({
  zone,
  mode,
  draft,
  onDraftChange,
}: PurgeEditorOptions): PurgeEditor {
  const { inputText, allowedHostnames, options } = draft;
  const scope = useZoneScope(zone);
  const { zoneDns, warnings, queries } = useCacheConditions(zone, { mode, ...options });
  const pathHostname =
    useAppSelector(state => selectZoneChoices(state, scope)?.purgeHostname) ?? zone.name;
  const maxTargetCount = getMaxTargetCount(options);
  const parseEntries = useMemo(
    () =>
      mode === 'everything'
        ? undefined
        : createPurgeParser({
            mode,
            zoneName: zone.name,
            defaultHostname: pathHostname,
            allowedHostnames,
            maxTargetCount,
          }),
    [allowedHostnames, maxTargetCount, mode, pathHostname, zone.name],
  );
  const entries = useMemo(
    () => addDnsWarnings(parseEntries?.(inputText) ?? [], zoneDns),
    [inputText, parseEntries, zoneDns],
  );
  const errorEntries = entries.filter(entry => getSeverity(entry) === 'error');
  const targets = getTargets(entries);

  function updateDraft(changes: Partial<PurgeDraft>): void {
    onDraftChange({ ...draft, ...changes });
  }

  return {
    zone,
    scope,
    mode,
    draft,
    zoneDns,
    pathHostname,
    entries,
    errorEntries,
    request: { mode, targets, ...options },
    maxTargetCount,
    isValid: mode === 'everything' || (targets.length > 0 && errorEntries.length === 0),
    warnings,
    queries,
    updateDraft,
    editEntries(changedEntries, getText) {
      const replacements = new Map(changedEntries.map(entry => [entry, getText?.(entry) ?? '']));
      updateDraft({ inputText: replaceEntries({ mode, inputText }, entries, replacements) });
    },
  };
}
