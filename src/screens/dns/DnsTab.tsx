import Globe from 'lucide-react-native/icons/globe';
import { use, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ChipGroup,
  HStack,
  ListScreen,
  ListSkeleton,
  MessageState,
  NoMatchState,
  SearchField,
  usePane,
  useWindowLayout,
} from '../../components';
import { MissingPermissionNotice, QueryFallback, StatusBanners } from '../../containers';
import { createRecordList, filterRecordList, listRecordTypes } from '../../core/dns/recordList';
import { useAppNavigation, useProviderQuery, useRefresh } from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { dnsRecordsQuery } from '../../store/dns/dnsRecordsQuery';
import { spacing } from '../../theme';
import { PageTitleContext } from '../zoneDetail/PageTitleContext';
import type { ZoneTabProps } from '../zoneDetail/zoneTabProps';
import { AddRecordButton } from './AddRecordButton';
import { DnsRecordRow } from './DnsRecordRow';

const t = getTranslator('dns');
const tCommon = getTranslator('common');

const ALL_TYPES = 'all';
const MIN_SEARCH_WIDTH = 210;

export function DnsTab({ zone, scope }: ZoneTabProps): ReactElement {
  const navigation = useAppNavigation();
  const { isWide } = usePane();
  const { isShort } = useWindowLayout();
  const hasPageTitle = use(PageTitleContext);
  const query = useProviderQuery(dnsRecordsQuery, scope);
  const refresh = useRefresh(scope, [query]);
  const [searchText, setSearchText] = useState('');
  const [selectedType, setSelectedType] = useState(ALL_TYPES);

  const entries = useMemo(
    () => createRecordList(query.data ?? [], zone.name),
    [query.data, zone.name],
  );
  const types = useMemo(() => listRecordTypes(entries), [entries]);
  // Deleting the last record of a type removes its chip.
  const typeFilter = types.find(type => type === selectedType);
  // Not deferred: FlashList mutates its layout during a render, and crashes when one is interrupted.
  const matchingEntries = useMemo(
    () => filterRecordList(entries, searchText, typeFilter),
    [entries, searchText, typeFilter],
  );
  const hasFailed = query.data === undefined && query.error !== undefined;

  function clearFilters(): void {
    setSearchText('');
    setSelectedType(ALL_TYPES);
  }

  function renderEmptyState(): ReactElement {
    if (query.data === undefined) {
      return <QueryFallback query={query} skeleton={<ListSkeleton rowCount={7} />} />;
    }
    return entries.length > 0 ? (
      <NoMatchState searchText={searchText} onClear={clearFilters} />
    ) : (
      <MessageState
        icon={Globe}
        title={t('empty.title')}
        message={t('empty.message', { zoneName: zone.displayName })}
      />
    );
  }

  function renderFilters(): ReactElement {
    const count = entries.length;
    const searchField = (
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={query.data && t('searchPlaceholder', { count, total: formatNumber(count) })}
      />
    );
    const typeChips = (
      <ChipGroup
        label={t('typeFilter')}
        options={[
          { value: ALL_TYPES, label: tCommon('all') },
          ...types.map(type => ({ value: type, label: type })),
        ]}
        value={typeFilter ?? ALL_TYPES}
        onChange={setSelectedType}
      />
    );
    return isWide || isShort ? (
      <HStack gap="none">
        <View style={styles.searchColumn}>{searchField}</View>
        <View style={styles.chipColumn}>{typeChips}</View>
      </HStack>
    ) : (
      <>
        {searchField}
        {typeChips}
      </>
    );
  }

  return (
    <ListScreen
      items={matchingEntries}
      getKey={({ record }) => record.id}
      onRefresh={refresh}
      emptyState={renderEmptyState()}
      header={
        <>
          <StatusBanners query={query} />
          {!hasFailed && query.data?.length !== 0 && renderFilters()}
        </>
      }
      renderRow={entry => (
        <DnsRecordRow
          entry={entry}
          zoneName={zone.name}
          onPress={() =>
            navigation.navigate('DnsRecordDetail', { scope, recordId: entry.record.id })
          }
        />
      )}
      trailer={query.data && <MissingPermissionNotice scope={scope} permission="dns.edit" />}
      footer={!hasFailed && !hasPageTitle && <AddRecordButton scope={scope} />}
    />
  );
}

const styles = StyleSheet.create({
  searchColumn: { flex: 1, minWidth: MIN_SEARCH_WIDTH },
  // The padding contains the margins by which a scrolling `ChipGroup` extends past its parent.
  chipColumn: { flexShrink: 1, paddingHorizontal: spacing.screen },
});
