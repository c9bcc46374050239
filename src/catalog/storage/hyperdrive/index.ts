import DatabaseZap from 'lucide-react-native/icons/database-zap';

import { getTranslator } from '../../../i18n';
import { getHyperdriveConfigsPath } from '../../../services/provider/hyperdriveConfigs';
import type { AccountItem } from '../../shared';
import { hyperdriveDetailPage } from './HyperdriveDetail';
import { HyperdriveList } from './HyperdriveList';
import { hyperdriveOriginFormPage } from './HyperdriveOriginForm';
import { hyperdriveSettingsFormPage } from './HyperdriveSettingsForm';

const t = getTranslator('hyperdrive');

export const hyperdriveItem: AccountItem = {
  key: 'hyperdrive-configs',
  type: 'account',
  category: 'storage',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: DatabaseZap,
  requiredPermission: 'hyperdrive.read',
  otherPermissions: ['hyperdrive.edit'],
  getProbePath: getHyperdriveConfigsPath,
  Screen: HyperdriveList,
  pages: [hyperdriveDetailPage, hyperdriveSettingsFormPage, hyperdriveOriginFormPage],
};
