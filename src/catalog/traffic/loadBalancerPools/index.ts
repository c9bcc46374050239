import Split from 'lucide-react-native/icons/split';

import { getTranslator } from '../../../i18n';
import { getPoolsPath } from '../../../services/provider/loadBalancerPools';
import type { AccountItem } from '../../shared';
import { originDetailPage } from './OriginDetail';
import { poolDetailPage } from './PoolDetail';
import { poolFormPage } from './PoolForm';
import { PoolList } from './PoolList';

const t = getTranslator('loadBalancerPools');

export const loadBalancerPoolsItem: AccountItem = {
  key: 'load-balancer-pools',
  type: 'account',
  category: 'traffic',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Split,
  requiredPermission: 'loadBalancerPools.read',
  otherPermissions: ['loadBalancerPools.edit'],
  getProbePath: ({ accountId }) => getPoolsPath(accountId),
  Screen: PoolList,
  pages: [poolDetailPage, originDetailPage, poolFormPage],
};
