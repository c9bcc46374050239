import Receipt from 'lucide-react-native/icons/receipt';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { AccountItem } from '../../shared';
import { subscriptionDetailPage } from './SubscriptionDetail';
import { SubscriptionList } from './SubscriptionList';

const t = getTranslator('subscriptions');

export const subscriptionsItem: AccountItem = {
  key: 'subscriptions',
  type: 'account',
  category: 'account',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Receipt,
  requiredPermission: 'billing.read',
  otherPermissions: [],
  getProbePath: ({ accountId }) => encodePath`/accounts/${accountId}/subscriptions`,
  Screen: SubscriptionList,
  pages: [subscriptionDetailPage],
};
