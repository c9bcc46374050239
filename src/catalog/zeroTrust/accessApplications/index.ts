import AppWindow from 'lucide-react-native/icons/app-window';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { AccountItem } from '../../shared';
import { applicationDetailPage } from './ApplicationDetail';
import { applicationFormPage } from './ApplicationForm';
import { ApplicationList } from './ApplicationList';

const t = getTranslator('accessApplications');

export const accessApplicationsItem: AccountItem = {
  key: 'access-applications',
  type: 'account',
  category: 'zeroTrust',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: AppWindow,
  requiredPermission: 'accessApps.read',
  otherPermissions: ['accessApps.edit', 'accessPolicies.read'],
  getProbePath: ({ accountId }) => encodePath`/accounts/${accountId}/access/apps`,
  Screen: ApplicationList,
  pages: [applicationDetailPage, applicationFormPage],
};
