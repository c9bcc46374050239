import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { AccountItem } from '../../shared';
import { deviceDetailPage } from './DeviceDetail';
import { DeviceList } from './DeviceList';

const t = getTranslator('enrolledDevices');

export const devicesItem: AccountItem = {
  key: 'devices',
  type: 'account',
  category: 'zeroTrust',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: MonitorSmartphone,
  requiredPermission: 'zeroTrust.read',
  otherPermissions: ['zeroTrust.edit'],
  getProbePath: ({ accountId }) => encodePath`/accounts/${accountId}/devices/physical-devices`,
  Screen: DeviceList,
  pages: [deviceDetailPage],
};
