import Radar from 'lucide-react-native/icons/radar';

import { getTranslator } from '../../../i18n';
import type { ZoneItem } from '../../shared';
import { securityEventDetailPage } from './SecurityEventDetail';
import { SecurityEventList } from './SecurityEventList';

const t = getTranslator('securityEvents');

export const securityEventsItem: ZoneItem = {
  key: 'security-events',
  type: 'zone',
  category: 'security',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Radar,
  requiredPermission: 'analytics.read',
  otherPermissions: ['firewallServices.edit', 'zoneWaf.edit'],
  Screen: SecurityEventList,
  pages: [securityEventDetailPage],
};
