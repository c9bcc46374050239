import Bell from 'lucide-react-native/icons/bell';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { AccountItem } from '../../shared';
import { alertDetailPage } from './AlertDetail';
import { alertFormPage } from './AlertForm';
import { AlertList } from './AlertList';
import { sentAlertListPage } from './SentAlertList';

const t = getTranslator('notificationPolicies');

export const notificationPoliciesItem: AccountItem = {
  key: 'notification-policies',
  type: 'account',
  category: 'account',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Bell,
  requiredPermission: 'notifications.read',
  otherPermissions: ['notifications.edit'],
  getProbePath: ({ accountId }) => encodePath`/accounts/${accountId}/alerting/v3/policies`,
  Screen: AlertList,
  pages: [alertDetailPage, alertFormPage, sentAlertListPage],
};
