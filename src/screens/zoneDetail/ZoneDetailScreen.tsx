import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';

import { DetailSkeleton, NotFoundState, Screen, usePane, useWindowLayout } from '../../components';
import { QueryFallback, StatusBanners } from '../../containers';
import type { Zone } from '../../core/zone/zone';
import {
  useAccountScope,
  useAppDispatch,
  useAppNavigation,
  useProviderQuery,
  useScreenTitle,
  useZone,
  useZoneScope,
} from '../../hooks';
import { inventoryQuery } from '../../store/zones/inventoryQuery';
import { zoneOpened } from '../../store/zones/zoneChoicesSlice';
import { PageTitleContext } from './PageTitleContext';
import type { ZoneTabProps } from './zoneTabProps';

type RenderTabs = (props: ZoneTabProps) => ReactNode;

/**
 * Beside the Zones List there is nothing to go back to, so a title with the main action replaces
 * the header. In a short window that saves the height of a footer.
 */
function useHasPageTitle(): boolean {
  const navigation = useAppNavigation();
  const routeKey = useRoute().key;
  const { isWide } = usePane();
  const { isShort, isTwoPane } = useWindowLayout();
  const followsZoneList = useNavigationState(
    ({ routes }) => routes[0]?.name === 'ZoneList' && routes[1]?.key === routeKey,
  );
  const hasPageTitle = followsZoneList && isTwoPane && (isWide || isShort);
  useLayoutEffect(() => {
    navigation.setOptions({ headerShown: !hasPageTitle });
  }, [hasPageTitle, navigation]);
  return hasPageTitle;
}

function ZoneContent({ zone, renderTabs }: { zone: Zone; renderTabs: RenderTabs }): ReactElement {
  const dispatch = useAppDispatch();
  const scope = useZoneScope(zone);
  const hasPageTitle = useHasPageTitle();
  useEffect(() => {
    dispatch(zoneOpened(scope));
  }, [dispatch, scope]);

  return <PageTitleContext value={hasPageTitle}>{renderTabs({ zone, scope })}</PageTitleContext>;
}

/** Resolves `zoneId` in the active connection, and shows the zone's tabs. */
export function ZoneDetailScreen({
  zoneId,
  renderTabs,
}: {
  zoneId: string;
  renderTabs: RenderTabs;
}): ReactElement {
  const accountScope = useAccountScope();
  const inventory = useProviderQuery(inventoryQuery, { connectionId: accountScope.connectionId });
  const zone = useZone({ ...accountScope, zoneId });
  useScreenTitle(zone?.displayName ?? '');

  if (zone !== undefined) {
    return <ZoneContent key={zone.id} zone={zone} renderTabs={renderTabs} />;
  }
  return (
    <Screen onRefresh={inventory.refetch}>
      <StatusBanners query={inventory} />
      {inventory.data && !inventory.isFetching ? (
        <NotFoundState />
      ) : (
        <QueryFallback query={inventory} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}
