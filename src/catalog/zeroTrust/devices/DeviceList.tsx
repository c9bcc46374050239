import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactElement } from 'react';

import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { EnrolledDevice } from '../../../services/provider/enrolledDevices';
import { ResourceList, sortByNewest, sortByStatus, sortByText, type SortOrder } from '../../shared';
import { DeviceRow } from './DeviceRow';
import { describeDeviceStatus, formatDeviceName, formatModel, formatSystem } from './presentation';
import { devicesQuery } from './queries';

const t = getTranslator('enrolledDevices');

const SORT_ORDERS: SortOrder<EnrolledDevice>[] = [
  sortByNewest(device => device.last_seen_at, t('sortByLastSeen')),
  sortByText(formatDeviceName),
  sortByStatus(describeDeviceStatus),
];

export function DeviceList({ scope }: { scope: AccountScope }): ReactElement {
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(devicesQuery, scope)}
      getKey={device => device.id}
      getSummary={devices => t('summary', { count: devices.length })}
      getSearchText={device =>
        joinDetails(
          device.name,
          device.last_seen_user?.email,
          device.serial_number,
          formatSystem(device),
          formatModel(device),
        )
      }
      sortOrders={SORT_ORDERS}
      renderRow={device => (
        <DeviceRow
          scope={scope}
          device={device}
          subtitle={device.last_seen_user?.email || formatSystem(device)}
        />
      )}
      emptyState={{ icon: MonitorSmartphone, title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
