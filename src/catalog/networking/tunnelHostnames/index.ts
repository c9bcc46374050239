import Signpost from 'lucide-react-native/icons/signpost';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { AccountItem } from '../../shared';
import { hostnameDetailPage } from './HostnameDetail';
import { hostnameFormPage } from './HostnameForm';
import { HostnameList } from './HostnameList';

const t = getTranslator('tunnelHostnames');

export const tunnelHostnamesItem: AccountItem = {
  key: 'tunnel-public-hostnames',
  type: 'account',
  category: 'networking',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Signpost,
  requiredPermission: 'tunnel.read',
  otherPermissions: ['tunnel.edit', 'dns.edit'],
  getProbePath: ({ accountId }) => encodePath`/accounts/${accountId}/cfd_tunnel`,
  Screen: HostnameList,
  pages: [hostnameDetailPage, hostnameFormPage],
};
