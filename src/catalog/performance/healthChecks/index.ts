import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { getTranslator } from '../../../i18n';
import { getHealthChecksPath } from '../../../services/provider/healthChecks';
import type { ZoneItem } from '../../shared';
import { healthCheckDetailPage } from './HealthCheckDetail';
import { healthCheckFormPage } from './HealthCheckForm';
import { HealthCheckList } from './HealthCheckList';

const t = getTranslator('healthChecks');

export const healthChecksItem: ZoneItem = {
  key: 'health-checks',
  type: 'zone',
  category: 'performance',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: HeartPulse,
  minimumPlan: 'pro',
  requiredPermission: 'healthChecks.read',
  otherPermissions: ['healthChecks.edit'],
  getProbePath: ({ zoneId }) => getHealthChecksPath(zoneId),
  Screen: HealthCheckList,
  pages: [healthCheckDetailPage, healthCheckFormPage],
};
