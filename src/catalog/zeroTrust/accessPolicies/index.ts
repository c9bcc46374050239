import UserCheck from 'lucide-react-native/icons/user-check';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { AccountItem } from '../../shared';
import { policyUpdateUndo } from './changes';
import { policyDetailPage } from './PolicyDetail';
import { policyFormPage } from './PolicyForm';
import { PolicyList } from './PolicyList';

const t = getTranslator('accessPolicies');

export const accessPoliciesItem: AccountItem = {
  key: 'access-policies',
  type: 'account',
  category: 'zeroTrust',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: UserCheck,
  requiredPermission: 'accessPolicies.read',
  otherPermissions: ['accessPolicies.edit'],
  getProbePath: ({ accountId }) => encodePath`/accounts/${accountId}/access/policies`,
  Screen: PolicyList,
  pages: [policyDetailPage, policyFormPage],
  undoHandlers: [policyUpdateUndo],
};
