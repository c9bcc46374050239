import Layers from 'lucide-react-native/icons/layers';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { AccountItem } from '../../shared';
import { virtualNetworkDetailPage } from './VirtualNetworkDetail';
import { virtualNetworkFormPage } from './VirtualNetworkForm';
import { VirtualNetworkList } from './VirtualNetworkList';

const t = getTranslator('virtualNetworks');

export const virtualNetworksItem: AccountItem = {
  key: 'virtual-networks',
  type: 'account',
  category: 'networking',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Layers,
  requiredPermission: 'networks.read',
  otherPermissions: ['networks.edit'],
  getProbePath: ({ accountId }) => encodePath`/accounts/${accountId}/teamnet/virtual_networks`,
  Screen: VirtualNetworkList,
  pages: [virtualNetworkDetailPage, virtualNetworkFormPage],
};
