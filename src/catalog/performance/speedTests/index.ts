import Gauge from 'lucide-react-native/icons/gauge';

import { getTranslator } from '../../../i18n';
import type { ZoneItem } from '../../shared';
import { ZONE_SETTINGS_ACCESS } from '../../shared/settings';
import { speedTestDetailPage } from './SpeedTestDetail';
import { speedTestFormPage } from './SpeedTestForm';
import { TestedPageList } from './TestedPageList';

const t = getTranslator('speedTests');

export const speedTestsItem: ZoneItem = {
  ...ZONE_SETTINGS_ACCESS,
  key: 'speed-tests',
  category: 'performance',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Gauge,
  Screen: TestedPageList,
  pages: [speedTestDetailPage, speedTestFormPage],
};
