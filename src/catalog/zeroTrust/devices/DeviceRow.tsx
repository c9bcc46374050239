import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import type { EnrolledDevice } from '../../../services/provider/enrolledDevices';
import { useOpenPage } from '../../shared';
import { deviceDetailPage } from './DeviceDetail';
import { describeDeviceStatus, formatDeviceName, getDeviceIcon } from './presentation';

interface DeviceRowProps {
  scope: AccountScope;
  device: EnrolledDevice;
  subtitle: string;
}

export function DeviceRow({ scope, device, subtitle }: DeviceRowProps): ReactElement {
  const openPage = useOpenPage();
  return (
    <ListRow
      icon={getDeviceIcon(device)}
      title={formatDeviceName(device)}
      subtitle={subtitle}
      status={describeDeviceStatus(device)}
      maxLineCount={2}
      onPress={() => openPage(deviceDetailPage, { scope, listedDevice: device })}
    />
  );
}
