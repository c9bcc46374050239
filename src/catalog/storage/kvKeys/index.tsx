import Braces from 'lucide-react-native/icons/braces';

import { getTranslator } from '../../../i18n';
import { getKvNamespacesPath } from '../../../services/provider/kvNamespaces';
import type { AccountItem } from '../../shared';
import { KvNamespacePicker } from '../kvNamespaces/KvNamespacePicker';
import { kvKeyDetailPage } from './KvKeyDetail';
import { kvKeyFormPage } from './KvKeyForm';
import { kvKeyListPage } from './KvKeyList';

const t = getTranslator('kvKeys');

export const kvKeysItem: AccountItem = {
  key: 'kv-keys',
  type: 'account',
  category: 'storage',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Braces,
  requiredPermission: 'workersKv.read',
  otherPermissions: ['workersKv.edit'],
  getProbePath: getKvNamespacesPath,
  Screen: ({ scope }) => (
    <KvNamespacePicker scope={scope} page={kvKeyListPage} prompt={t('choose')} />
  ),
  pages: [kvKeyListPage, kvKeyDetailPage, kvKeyFormPage],
};
