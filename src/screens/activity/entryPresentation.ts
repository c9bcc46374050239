import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import Globe from 'lucide-react-native/icons/globe';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Zap from 'lucide-react-native/icons/zap';

import { findWorkspaceItem } from '../../catalog/registry';
import type { LucideIcon, Status } from '../../components';
import { MAX_ACTIVITY_ENTRY_COUNT, type ActivityEntry } from '../../core/activity/activityEntry';
import { getActivityKind, type ActivityKind } from '../../core/activity/filterActivity';
import type { Connection } from '../../core/connection/connection';
import { getTranslator } from '../../i18n';
import { formatEntryResult } from '../../i18n/describeActivity';
import { formatNumber } from '../../i18n/format';
import type { Tone } from '../../theme';

const t = getTranslator('activity');

export const RETENTION_NOTICE = t('retention', { total: formatNumber(MAX_ACTIVITY_ENTRY_COUNT) });

const KIND_ICONS: Record<ActivityKind, LucideIcon> = {
  dns: Globe,
  cache: Zap,
  settings: SlidersHorizontal,
  products: LayoutGrid,
};

const RESULT_TONES: Record<ActivityEntry['result'], Tone> = {
  pending: 'accent',
  success: 'success',
  failure: 'danger',
};

function getEntryIcon(entry: ActivityEntry): LucideIcon {
  if (entry.undoneEntryId !== undefined) {
    return Undo2;
  }
  return findWorkspaceItem(entry.itemKey)?.icon ?? KIND_ICONS[getActivityKind(entry)];
}

export function getEntryAppearance(
  entry: ActivityEntry,
  undoAttempt: ActivityEntry | undefined,
): { icon: LucideIcon; iconTone: Tone; status: Status } {
  const resultTone = entry.isOutcomeUnknown ? 'warning' : RESULT_TONES[entry.result];
  const status: Status =
    undoAttempt?.result === 'success'
      ? { label: t('results.undone'), tone: 'neutral' }
      : { label: formatEntryResult(entry), tone: resultTone };
  return {
    icon: getEntryIcon(entry),
    iconTone: status.tone === 'success' ? 'accent' : status.tone,
    status,
  };
}

/** Returns the name of the most specific scope of `entry`. */
export function getTargetName(entry: ActivityEntry): string {
  return entry.zoneName ?? entry.accountName ?? entry.connectionLabel;
}

/** Returns the current label of the entry's connection, or the recorded one after its deletion. */
export function formatConnectionLabel(
  entry: ActivityEntry,
  connections: readonly Connection[],
): string {
  return (
    connections.find(({ id }) => id === entry.connectionId)?.label ??
    t('deletedConnection', { label: entry.connectionLabel })
  );
}

export function formatDayTitle(timestamp: string, currentTime: number): string {
  switch (differenceInCalendarDays(currentTime, timestamp)) {
    case 0:
      return t('today');
    case 1:
      return t('yesterday');
    default:
      return format(
        timestamp,
        isSameYear(timestamp, currentTime) ? 'EEEE, d MMMM' : 'EEEE, d MMMM yyyy',
      );
  }
}

export function formatChangeCount(count: number): string {
  return t('changeCount', { count, total: formatNumber(count) });
}
