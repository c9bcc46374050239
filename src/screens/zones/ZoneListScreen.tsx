import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';

import {
  ChipGroup,
  ListScreen,
  NoMatchState,
  PageTitle,
  SearchField,
  TextButton,
  type Option,
} from '../../components';
import { QueryFallback, StatusBanners } from '../../containers';
import { searchZones } from '../../core/zone/searchZones';
import { countZonesByStatus, type Zone, type ZoneStatus } from '../../core/zone/zone';
import {
  useAccountScope,
  useAccountZones,
  useAppSelector,
  useListFilter,
  useProviderQuery,
  useSelectedRouteParams,
} from '../../hooks';
import { getTranslator } from '../../i18n';
import { selectActiveConnection } from '../../store/connections/connectionsSlice';
import { inventoryQuery } from '../../store/zones/inventoryQuery';
import type { ScreenProps } from '../../types/routes';
import { NoZonesState } from './NoZonesState';
import { OtherZoneMatches, useOtherZoneMatches } from './OtherZoneMatches';
import { useVisibleIndexes } from './useVisibleIndexes';
import { ZoneListRow } from './ZoneListRow';

const t = getTranslator('zones');
const tCommon = getTranslator('common');

type StatusFilter = ZoneStatus | 'all';

function getFilterOptions(zones: readonly Zone[]): Option<StatusFilter>[] {
  const statusOptions = countZonesByStatus(zones).map(({ status, count }) => ({
    value: status,
    label: `${t(`status.${status}`)} ${count}`,
  }));
  return [{ value: 'all', label: tCommon('all') }, ...statusOptions];
}

export function ZoneListScreen({ navigation }: ScreenProps<'ZoneList'>): ReactElement {
  const scope = useAccountScope();
  const inventory = useProviderQuery(inventoryQuery, { connectionId: scope.connectionId });
  const zones = useAccountZones(scope);
  const hasManualZones = useAppSelector(state =>
    Boolean(selectActiveConnection(state)?.manualZones.length),
  );
  const selectedZoneId = useSelectedRouteParams('ZoneDetail')?.zoneId;
  const [searchText, setSearchText] = useListFilter('zones/search', '');
  const [selectedStatus, setSelectedStatus] = useListFilter<StatusFilter>('zones/status', 'all');
  const { visibleIndexes, onViewableItemsChanged } = useVisibleIndexes();

  const filterOptions = useMemo(() => getFilterOptions(zones), [zones]);
  // A refresh or another account can remove the chip of the selected status.
  const statusFilter = filterOptions.find(({ value }) => value === selectedStatus)?.value ?? 'all';
  const matchingZones = useMemo(
    () =>
      searchZones(zones, searchText).filter(
        zone => statusFilter === 'all' || zone.status === statusFilter,
      ),
    [searchText, statusFilter, zones],
  );
  const otherMatches = useOtherZoneMatches(searchText);
  const isLoading = inventory.data === undefined && inventory.error === undefined;

  function clearFilters(): void {
    setSearchText('');
    setSelectedStatus('all');
  }

  function renderEmptyState(): ReactElement {
    if (zones.length > 0) {
      return <NoMatchState searchText={searchText} onClear={clearFilters} />;
    }
    return inventory.data ? <NoZonesState /> : <QueryFallback query={inventory} />;
  }

  return (
    <ListScreen
      hasTopInset
      items={matchingZones}
      getKey={zone => zone.id}
      onRefresh={inventory.refetch}
      onViewableItemsChanged={onViewableItemsChanged}
      emptyState={otherMatches.length > 0 ? null : renderEmptyState()}
      header={
        <>
          <PageTitle title={tCommon('tabs.zones')} />
          <StatusBanners query={inventory} />
          {(zones.length > 0 || isLoading) && (
            <>
              <SearchField
                value={searchText}
                onChangeText={setSearchText}
                placeholder={
                  isLoading ? undefined : t('searchPlaceholder', { count: zones.length })
                }
              />
              <ChipGroup
                label={t('statusFilter')}
                options={filterOptions}
                value={statusFilter}
                onChange={setSelectedStatus}
              />
            </>
          )}
        </>
      }
      renderRow={zone => (
        <ZoneListRow
          zone={zone}
          isVisible={visibleIndexes.some(index => matchingZones[index] === zone)}
          isSelected={zone.id === selectedZoneId}
          onPress={() => navigation.navigate('ZoneDetail', { zoneId: zone.id })}
        />
      )}
      trailer={
        <>
          <OtherZoneMatches matches={otherMatches} />
          {hasManualZones && (
            <TextButton
              icon={Plus}
              label={t('addById.action')}
              onPress={() => navigation.navigate('AddZoneById')}
            />
          )}
        </>
      }
    />
  );
}
