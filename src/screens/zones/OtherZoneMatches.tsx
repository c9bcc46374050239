import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useEffect, useMemo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { Icon, ListRow, RowGroup, Section } from '../../components';
import type { Connection } from '../../core/connection/connection';
import { searchZones } from '../../core/zone/searchZones';
import type { Zone } from '../../core/zone/zone';
import { useAccountScope, useAppDispatch, useAppSelector, useScopeNames } from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatNumber, joinDetails } from '../../i18n/format';
import { selectConnections } from '../../store/connections/connectionsSlice';
import { navigationRequested } from '../../store/navigation/navigationRequestSlice';
import { inventoryQuery } from '../../store/zones/inventoryQuery';
import { selectConnectionZones } from '../../store/zones/zoneSelectors';

const t = getTranslator('settings');

// These rows are not virtualized.
const MAX_ROW_COUNT = 10;

interface ZoneMatch {
  connection: Connection;
  zone: Zone;
}

/** Searches the cached zones outside the current account. It sends no request. */
export function useOtherZoneMatches(searchText: string): ZoneMatch[] {
  const dispatch = useAppDispatch();
  const { connectionId, accountId } = useAccountScope();
  const connections = useAppSelector(selectConnections);
  const zoneLists = useAppSelector(
    state => connections.map(({ id }) => selectConnectionZones(state, id)),
    shallowEqual,
  );
  const isSearching = searchText.trim() !== '';

  useEffect(() => {
    if (!isSearching) {
      return;
    }
    connections
      .filter(({ id }) => id !== connectionId)
      .forEach(({ id }) => void dispatch(inventoryQuery.restore({ connectionId: id })));
  }, [connectionId, connections, dispatch, isSearching]);

  return useMemo(
    () =>
      (isSearching ? connections : []).flatMap((connection, index) =>
        searchZones(zoneLists[index] ?? [], searchText)
          .filter(zone => connection.id !== connectionId || zone.accountId !== accountId)
          .map(zone => ({ connection, zone })),
      ),
    [accountId, connectionId, connections, isSearching, searchText, zoneLists],
  );
}

function ZoneMatchRow({ connection: { id: connectionId, label }, zone }: ZoneMatch): ReactElement {
  const dispatch = useAppDispatch();
  const { accountName } = useScopeNames({ connectionId, accountId: zone.accountId });

  return (
    <ListRow
      title={zone.displayName}
      subtitle={joinDetails(accountName, label)}
      maxLineCount={2}
      hasChevron={false}
      trailing={<Icon icon={ArrowLeftRight} size="medium" color="accent" />}
      onPress={() =>
        dispatch(
          navigationRequested({ connectionId, destination: { type: 'zone', zoneId: zone.id } }),
        )
      }
    />
  );
}

export function OtherZoneMatches({
  matches,
}: {
  matches: readonly ZoneMatch[];
}): ReactElement | null {
  if (matches.length === 0) {
    return null;
  }
  const omittedCount = matches.length - MAX_ROW_COUNT;

  return (
    <Section
      title={t('otherZones.title')}
      footnote={
        omittedCount > 0
          ? t('otherZones.more', { total: formatNumber(omittedCount) })
          : t('otherZones.hint')
      }
    >
      <RowGroup>
        {matches.slice(0, MAX_ROW_COUNT).map(match => (
          <ZoneMatchRow key={`${match.connection.id}/${match.zone.id}`} {...match} />
        ))}
      </RowGroup>
    </Section>
  );
}
