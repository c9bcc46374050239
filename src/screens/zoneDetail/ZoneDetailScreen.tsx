import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DetailSkeleton, NotFoundState, Screen, useScreenPadding, VStack } from '../../components';
import { QueryFallback, StatusBanners } from '../../containers';
import type { Zone } from '../../core/zone/zone';
import {
  useAccountScope,
  useAppDispatch,
  useProviderQuery,
  useScreenTitle,
  useZone,
  useZoneScope,
} from '../../hooks';
import { inventoryQuery } from '../../store/zones/inventoryQuery';
import { zoneOpened } from '../../store/zones/zoneChoicesSlice';
import { spacing } from '../../theme';
import { HealthStrip } from '../health/HealthStrip';
import type { ZoneTabProps } from './zoneTabProps';

type RenderTabs = (props: ZoneTabProps) => ReactNode;

function ZoneContent({ zone, renderTabs }: { zone: Zone; renderTabs: RenderTabs }): ReactElement {
  const dispatch = useAppDispatch();
  const scope = useZoneScope(zone);
  useEffect(() => {
    dispatch(zoneOpened(scope));
  }, [dispatch, scope]);

  return (
    <VStack gap="none" isFlexible>
      <VStack style={[styles.health, useScreenPadding()]}>
        <HealthStrip zone={zone} scope={scope} />
      </VStack>
      {renderTabs({ zone, scope })}
    </VStack>
  );
}

/** Resolves `zoneId` in the active connection, and shows the zone's health above its tabs. */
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

const styles = StyleSheet.create({
  health: { paddingTop: spacing.xs, paddingBottom: spacing.sm + spacing.xxs },
});
