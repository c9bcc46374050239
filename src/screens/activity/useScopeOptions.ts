import { useMemo } from 'react';

import { sortByText } from '../../catalog/shared';
import type { Option } from '../../components';
import type { ActivityEntry } from '../../core/activity/activityEntry';
import {
  filterEntries,
  indexFirstEntries,
  type ScopeFilter,
} from '../../core/activity/filterActivity';
import { useAppSelector } from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatList, joinDetails } from '../../i18n/format';
import { selectActivityEntries } from '../../store/activity/activitySlice';
import { selectConnections } from '../../store/connections/connectionsSlice';
import { formatConnectionLabel } from './entryPresentation';

const t = getTranslator('activity');
const tCommon = getTranslator('common');

export type ScopeOptions = Record<'connections' | 'accounts' | 'zones', Option[]>;

const { compare: compareLabels } = sortByText<Option>(option => option.label);

function createOptions(
  entries: readonly ActivityEntry[],
  key: 'connectionId' | 'accountId' | 'zoneId',
  describeEntry: (entry: ActivityEntry) => Omit<Option, 'value'>,
): Option[] {
  return [...indexFirstEntries(entries, key)]
    .map(([value, entry]) => ({ value, ...describeEntry(entry) }))
    .sort(compareLabels);
}

/** Lists what the log has entries for. Each level is narrowed by the choices above it. */
export function useScopeOptions({ connectionId, accountId }: ScopeFilter): ScopeOptions {
  const entries = useAppSelector(selectActivityEntries);
  const connections = useAppSelector(selectConnections);

  return useMemo(
    () => ({
      connections: createOptions(entries, 'connectionId', entry => ({
        label: formatConnectionLabel(entry, connections),
      })),
      accounts: createOptions(filterEntries(entries, { connectionId }), 'accountId', entry => ({
        label: entry.accountName ?? t('unnamedAccount'),
      })),
      zones: createOptions(
        filterEntries(entries, { connectionId, accountId }),
        'zoneId',
        entry => ({
          label: entry.zoneName ?? tCommon('unknown'),
          description: entry.accountName,
        }),
      ),
    }),
    [accountId, connectionId, connections, entries],
  );
}

/** Names the choices of `filter`. It returns an empty string when there are none. */
export function formatScopeFilter(
  filter: ScopeFilter,
  { connections, accounts, zones }: ScopeOptions,
): string {
  const formatLabels = (options: Option[], values: readonly string[]): string =>
    formatList(options.filter(({ value }) => values.includes(value)).map(({ label }) => label));

  return joinDetails(
    formatLabels(connections, [filter.connectionId]),
    formatLabels(accounts, [filter.accountId]),
    formatLabels(zones, filter.zoneIds),
  );
}
