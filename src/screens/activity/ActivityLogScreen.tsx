import History from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactElement } from 'react';

import {
  Chip,
  ListScreen,
  ListSkeleton,
  MessageState,
  NoMatchState,
  PageTitle,
  Text,
} from '../../components';
import { EMPTY_FILTER, filterEntries, searchEntries } from '../../core/activity/filterActivity';
import { useAppSelector, useLimitGuard, useListFilter, useSelectedRouteParams } from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatTime } from '../../i18n/format';
import { selectExportCount } from '../../store/entitlement/entitlementSlice';
import type { ScreenProps } from '../../types/routes';
import { ActivityFilters } from './ActivityFilters';
import { ActivityRow } from './ActivityRow';
import { formatDayTitle, RETENTION_NOTICE } from './entryPresentation';
import { UnreadableActivityState } from './UnreadableActivityState';
import { useActivityFilter } from './useActivityFilter';
import { useStartOfToday } from './useStartOfToday';

const t = getTranslator('activity');
const tCommon = getTranslator('common');

export function ActivityLogScreen({ navigation }: ScreenProps<'ActivityLog'>): ReactElement {
  const runWithinLimit = useLimitGuard();
  const today = useStartOfToday();
  const { entries, status } = useAppSelector(state => state.activity);
  const exportCount = useAppSelector(state => selectExportCount(state, today));
  const selectedEntryId = useSelectedRouteParams('ActivityEntry')?.entryId;
  const [filter, updateFilter] = useActivityFilter();
  const [searchText, setSearchText] = useListFilter('activity/search', '');
  const filteredEntries = useMemo(() => filterEntries(entries, filter), [entries, filter]);
  const matchingEntries = useMemo(
    () => searchEntries(filteredEntries, searchText),
    [searchText, filteredEntries],
  );
  const hasEntries = entries.length > 0;

  function openExport(): void {
    const { connectionId, accountId, zoneIds } = filter;
    runWithinLimit('exports', exportCount, () =>
      navigation.navigate('ActivityExport', {
        initialFilter: { connectionId, accountId, zoneIds },
      }),
    );
  }

  function clearFilters(): void {
    if (searchText.trim() === '') {
      updateFilter(EMPTY_FILTER);
    }
    setSearchText('');
  }

  function renderEmptyState(): ReactElement {
    if (status === 'loading') {
      return <ListSkeleton />;
    }
    if (status === 'unreadable') {
      return <UnreadableActivityState />;
    }
    return hasEntries ? (
      <NoMatchState searchText={searchText} onClear={clearFilters} />
    ) : (
      <MessageState
        icon={History}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.action'),
          onPress: () => navigation.navigate('Main', { screen: 'ZonesTab' }),
        }}
      />
    );
  }

  return (
    <ListScreen
      hasTopInset
      items={matchingEntries}
      getKey={entry => entry.id}
      getSectionTitle={entry => formatDayTitle(entry.at, today)}
      emptyState={renderEmptyState()}
      header={
        <>
          <PageTitle title={tCommon('tabs.activity')}>
            {status === 'loaded' && (
              <Chip icon={Share} label={t('export.action')} onPress={openExport} />
            )}
          </PageTitle>
          {(hasEntries || status === 'loading') && (
            <ActivityFilters
              searchText={searchText}
              onSearchTextChange={setSearchText}
              filter={filter}
              onChange={updateFilter}
              matchCount={matchingEntries.length}
            />
          )}
        </>
      }
      renderRow={entry => (
        <ActivityRow
          entry={entry}
          formatTimestamp={formatTime}
          isSelected={entry.id === selectedEntryId}
          onPress={() => navigation.navigate('ActivityEntry', { entryId: entry.id })}
        />
      )}
      trailer={
        matchingEntries.length > 0 && (
          <Text variant="caption" color="textSubtle" align="center">
            {RETENTION_NOTICE}
          </Text>
        )
      }
    />
  );
}
