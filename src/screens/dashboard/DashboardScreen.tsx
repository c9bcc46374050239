import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AccountUnderAttackBanners } from '../../catalog/security/underAttackMode/UnderAttackBanners';
import { HStack, ListSkeleton, Screen, SkeletonBlock, usePane, VStack } from '../../components';
import { QueryFallback, StatusBanners } from '../../containers';
import { useAccountScope, useAccountZones, useProviderQuery } from '../../hooks';
import { inventoryQuery } from '../../store/zones/inventoryQuery';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { DashboardAd, ReadOnlyConnectionBanner } from '../plans/DashboardPlanNotices';
import { DashboardPurges } from '../purge/DashboardPurges';
import { NoZonesState } from '../zones/NoZonesState';
import { AccessCards } from './AccessCards';
import { AccountSwitcher } from './AccountSwitcher';
import { ConnectionSwitcher } from './ConnectionSwitcher';
import { PinnedTools } from './PinnedTools';
import { ZonesSection } from './ZonesSection';
import { ZONE_TOTALS_CARD_HEIGHT, ZoneTotalsCard } from './ZoneTotalsCard';

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>): ReactElement {
  const scope = useAccountScope();
  const inventory = useProviderQuery(inventoryQuery, { connectionId: scope.connectionId });
  const zones = useAccountZones(scope);
  const { isWide } = usePane();
  const openZoneList = (): void => navigation.navigate('Main', { screen: 'ZonesTab' });

  function renderContent(): ReactElement {
    if (zones.length === 0 && inventory.data === undefined) {
      const skeleton = (
        <>
          <SkeletonBlock height={ZONE_TOTALS_CARD_HEIGHT} />
          <ListSkeleton />
        </>
      );
      return <QueryFallback query={inventory} skeleton={skeleton} />;
    }
    return (
      <VStack style={isWide && styles.columns}>
        <VStack isFlexible={isWide}>
          {zones.length > 0 ? (
            <ZoneTotalsCard zones={zones} onPress={openZoneList} />
          ) : (
            <NoZonesState />
          )}
          <AccessCards />
          <PinnedTools />
        </VStack>
        {zones.length > 0 && (
          <VStack isFlexible={isWide}>
            <DashboardPurges scope={scope} />
            <ZonesSection zones={zones} onSeeAll={openZoneList} />
          </VStack>
        )}
      </VStack>
    );
  }

  return (
    <VStack gap="none" isFlexible>
      <Screen hasTopInset maxContentWidth={Infinity} onRefresh={inventory.refetch}>
        <HStack gap="md" justify="space-between">
          <AccountSwitcher />
          <ConnectionSwitcher />
        </HStack>
        <StatusBanners query={inventory} />
        <ReadOnlyConnectionBanner />
        <AccountUnderAttackBanners scope={scope} />
        {renderContent()}
      </Screen>
      <DashboardAd />
    </VStack>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', columnGap: spacing.xl },
});
