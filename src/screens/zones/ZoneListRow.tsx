import type { ReactElement } from 'react';

import { ListRow } from '../../components';
import { formatZonePlan, getZoneStatus } from '../../containers';
import type { Zone } from '../../core/zone/zone';
import { Sparkline } from '../analytics/Sparkline';
import { useHourlyRequests } from '../analytics/useHourlyRequests';

interface ZoneListRowProps {
  zone: Zone;
  /** The row is inside the viewport. The list also mounts rows outside it. */
  isVisible: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function ZoneListRow({ zone, isVisible, ...rowProps }: ZoneListRowProps): ReactElement {
  const hourlyRequests = useHourlyRequests(zone, isVisible);
  return (
    <ListRow
      {...rowProps}
      title={zone.displayName}
      subtitle={formatZonePlan(zone)}
      badge={hourlyRequests && <Sparkline hourlyRequests={hourlyRequests} />}
      status={getZoneStatus(zone)}
      maxLineCount={3}
      hasChevron={false}
    />
  );
}
