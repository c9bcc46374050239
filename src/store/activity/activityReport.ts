import { format } from 'date-fns/format';

import type { ActivityEntry } from '../../core/activity/activityEntry';
import { encodeCsv } from '../../core/activity/encodeCsv';
import type { FieldChange } from '../../core/change/fieldChanges';
import { UNKNOWN_ACCOUNT_ID } from '../../core/zone/zone';
import { getTranslator } from '../../i18n';
import { describeEntryFailure } from '../../i18n/describeActivity';
import type { SharedFile } from '../../services/appServices';

const t = getTranslator('activity');

// Resolved once, because a lookup per cell would dominate the time of a 10,000-row report.
const COLUMN_TITLES = t('report.columns', { returnObjects: true });
const ACTION_LABELS = t('actions', { returnObjects: true });
const RESULT_LABELS = t('results', { returnObjects: true });
const REMOVED_VALUE = t('report.removed');
const UNSTORED_VALUE = t('report.notStored');

type ColumnName = keyof typeof COLUMN_TITLES;

const COLUMN_NAMES = Object.keys(COLUMN_TITLES) as ColumnName[];

function formatFieldChange({ label, before, after }: FieldChange): string {
  return before === undefined
    ? `${label}: ${after ?? UNSTORED_VALUE}`
    : `${label}: ${before} → ${after ?? REMOVED_VALUE}`;
}

function createRecord(entry: ActivityEntry): Record<ColumnName, string | undefined> {
  const failure = describeEntryFailure(entry);
  return {
    time: entry.at,
    result: RESULT_LABELS[entry.isOutcomeUnknown ? 'unknown' : entry.result],
    action: ACTION_LABELS[entry.action],
    summary: entry.summary,
    zone: entry.zoneName,
    account: entry.accountName,
    connection: entry.connectionLabel,
    details: [...entry.fieldChanges.map(formatFieldChange), ...(entry.purge?.targets ?? [])].join(
      '\n',
    ),
    error: [failure?.title, failure?.message, failure?.reference].filter(Boolean).join('\n'),
    zoneId: entry.zoneId,
    accountId: entry.accountId === UNKNOWN_ACCOUNT_ID ? undefined : entry.accountId,
    connectionId: entry.connectionId,
    entryId: entry.id,
    undoneEntryId: entry.undoneEntryId,
  };
}

/** `entries` is newest first, as in the log. The report lists them oldest first. */
export function createActivityReport(
  entries: readonly ActivityEntry[],
  currentTime: number,
): SharedFile {
  const records = [COLUMN_TITLES, ...entries.map(createRecord).reverse()];
  return {
    fileName: `edgehelm-activity-${format(currentTime, 'yyyy-MM-dd-HHmmss')}.csv`,
    mimeType: 'text/csv',
    content: encodeCsv(records.map(record => COLUMN_NAMES.map(name => record[name] ?? ''))),
  };
}
