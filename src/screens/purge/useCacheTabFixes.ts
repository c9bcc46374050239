import { formatInputLine } from '../../core/purge/editInputText';
import { findZoneForHostname, type Zone } from '../../core/zone/zone';
import { useAppDispatch, useAppSelector, useChangeAvailability, useToast } from '../../hooks';
import { getTranslator } from '../../i18n';
import { navigationRequested } from '../../store/navigation/navigationRequestSlice';
import { purgeLinesAdded } from '../../store/purge/purgeDraftsSlice';
import { selectConnectionZones } from '../../store/zones/zoneSelectors';
import type { DiagnosticGroup } from './editor/diagnosticGroups';
import { createKeepHostnameFix, getTextFixes, type Fix } from './editor/textFixes';
import type { PurgeEditor } from './editor/usePurgeEditor';
import type { OpenStep } from './flow/usePurgeFlow';
import { PURGE_PERMISSION } from './purgeChange';

const t = getTranslator('purge');

/** Adds to the text fixes those that reach another mode, another zone or the confirmation. */
export function useCacheTabFixes(
  editor: PurgeEditor,
  openStep: OpenStep,
): (group: DiagnosticGroup) => Fix[] {
  const { zone, scope, mode, maxTargetCount } = editor;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const zones = useAppSelector(state => selectConnectionZones(state, scope.connectionId));
  const { blocker } = useChangeAvailability(scope, PURGE_PERMISSION);

  function moveToPrefixes({ entries }: DiagnosticGroup): void {
    const lines = entries.map(({ suggestion = '' }) => formatInputLine('prefixes', suggestion));
    editor.editEntries(entries);
    dispatch(purgeLinesAdded({ scope, mode: 'prefixes', lines: [...new Set(lines)] }));
    if (entries.length < editor.entries.length) {
      showToast(t('fixes.movedToPrefixes'));
    }
  }

  function moveToZone({ entries }: DiagnosticGroup, { id: zoneId, accountId }: Zone): void {
    const lines = entries.map(({ text }) => formatInputLine(mode, text));
    editor.editEntries(entries);
    dispatch(purgeLinesAdded({ scope: { ...scope, accountId, zoneId }, mode, lines }));
    dispatch(navigationRequested({ destination: { type: 'zone', zoneId, tab: 'Cache' } }));
  }

  function confirmFirstTargets(): void {
    const targets = editor.request.targets.slice(0, maxTargetCount);
    const sentEntries = editor.entries.filter(({ target = '' }) => targets.includes(target));
    openStep({
      type: 'confirm',
      zone,
      request: { ...editor.request, targets },
      onAccepted: () => editor.editEntries(sentEntries),
    });
  }

  return group => {
    const { code, entries } = group;
    if (code === 'wildcard' && mode === 'files') {
      return [{ label: t('fixes.usePrefix'), onPress: () => moveToPrefixes(group) }];
    }
    if (code === 'tooManyTargets') {
      const label = t('fixes.purgeFirst', { max: maxTargetCount });
      const isDisabled = blocker !== null || editor.errorEntries.length > 1;
      return [{ label, isDisabled, onPress: confirmFirstTargets }];
    }
    const otherZone =
      code === 'foreignHost' ? findZoneForHostname(zones, entries[0].hostname ?? '') : undefined;
    if (otherZone === undefined) {
      return getTextFixes(group, editor);
    }
    return [
      { label: t('fixes.openZone'), onPress: () => moveToZone(group, otherZone) },
      createKeepHostnameFix(group, editor),
    ];
  };
}
