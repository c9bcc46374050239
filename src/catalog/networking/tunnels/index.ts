import Cable from 'lucide-react-native/icons/cable';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { AccountItem } from '../../shared';
import { tunnelDetailPage } from './TunnelDetail';
import { tunnelFormPage } from './TunnelForm';
import { TunnelList } from './TunnelList';

const t = getTranslator('tunnels');

export const tunnelsItem: AccountItem = {
  key: 'tunnels',
  type: 'account',
  category: 'networking',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Cable,
  requiredPermission: 'tunnel.read',
  otherPermissions: ['tunnel.edit'],
  getProbePath: ({ accountId }) => encodePath`/accounts/${accountId}/cfd_tunnel`,
  Screen: TunnelList,
  pages: [tunnelDetailPage, tunnelFormPage],
};
