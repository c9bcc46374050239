import Library from 'lucide-react-native/icons/library';

import { getTranslator } from '../../../i18n';
import { getKvNamespacesPath } from '../../../services/provider/kvNamespaces';
import type { AccountItem } from '../../shared';
import { kvNamespaceDetailPage } from './KvNamespaceDetail';
import { kvNamespaceFormPage } from './KvNamespaceForm';
import { KvNamespacePicker } from './KvNamespacePicker';

const t = getTranslator('kvNamespaces');

export const kvNamespacesItem: AccountItem = {
  key: 'kv-namespaces',
  type: 'account',
  category: 'storage',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Library,
  requiredPermission: 'workersKv.read',
  otherPermissions: ['workersKv.edit'],
  getProbePath: getKvNamespacesPath,
  Screen: ({ scope }) => <KvNamespacePicker scope={scope} page={kvNamespaceDetailPage} />,
  pages: [kvNamespaceDetailPage, kvNamespaceFormPage],
};
