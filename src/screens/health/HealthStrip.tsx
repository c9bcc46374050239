import { useState, type ReactElement } from 'react';

import { ZoneUnderAttackBanner } from '../../catalog/security/underAttackMode/UnderAttackBanners';
import { Touchable, usePane } from '../../components';
import { getZoneStatus } from '../../containers';
import { needsAttention } from '../../core/zone/zone';
import { useAppDispatch } from '../../hooks';
import { getTranslator } from '../../i18n';
import { inventoryQuery } from '../../store/zones/inventoryQuery';
import type { ZoneTabProps } from '../zoneDetail/zoneTabProps';
import { HealthSheet } from './HealthSheet';
import { CompactHealthSummary, RegularHealthSummary, WideHealthSummary } from './HealthSummaries';
import { useZoneHealth } from './useZoneHealth';

const t = getTranslator('health');

interface HealthStripProps extends ZoneTabProps {
  /** Reduces the strip to one icon button. */
  isCompact: boolean;
  onOpenSettings: () => void;
}

/** The zone's health at a glance. It opens a sheet with the details and what to do. */
export function HealthStrip({ isCompact, ...props }: HealthStripProps): ReactElement {
  const { zone, scope } = props;
  const dispatch = useAppDispatch();
  const health = useZoneHealth(props);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const FullSummary = usePane().isWide ? WideHealthSummary : RegularHealthSummary;
  const Summary = isCompact ? CompactHealthSummary : FullSummary;
  const labelParts = [
    t('title'),
    getZoneStatus(zone).label,
    health.sslLabel && `${t('sslMode')} ${health.sslLabel}`,
    ...health.issues.map(issue => t(`issues.${issue}.title`)),
  ];

  function openSheet(): void {
    setIsSheetOpen(true);
    // No tab's pull to refresh reads the zone's status.
    if (needsAttention(zone)) {
      void dispatch(inventoryQuery.refetch({ connectionId: scope.connectionId }));
    }
  }

  return (
    <>
      <Touchable aria-label={labelParts.filter(Boolean).join(', ')} onPress={openSheet}>
        <Summary zone={zone} health={health} />
      </Touchable>
      {!isCompact && <ZoneUnderAttackBanner scope={scope} />}
      <HealthSheet
        {...props}
        health={health}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
