import CirclePause from 'lucide-react-native/icons/circle-pause';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { ZoneItem } from '../../shared';
import { ZoneLifecycle } from './ZoneLifecycle';

const t = getTranslator('zoneLifecycle');

export const zoneLifecycleItem: ZoneItem = {
  key: 'zone-lifecycle',
  type: 'zone',
  category: 'domain',
  kind: 'form',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: CirclePause,
  requiredPermission: 'zone.read',
  otherPermissions: ['zone.edit'],
  getProbePath: ({ zoneId }) => encodePath`/zones/${zoneId}`,
  Screen: ZoneLifecycle,
};
