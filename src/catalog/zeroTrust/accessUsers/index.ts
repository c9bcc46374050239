import UsersRound from 'lucide-react-native/icons/users-round';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { AccountItem } from '../../shared';
import { revocationFormPage } from './RevocationForm';
import { userDetailPage } from './UserDetail';
import { UserList } from './UserList';

const t = getTranslator('accessUsers');

export const accessUsersItem: AccountItem = {
  key: 'access-users',
  type: 'account',
  category: 'zeroTrust',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: UsersRound,
  requiredPermission: 'accessUsers.read',
  otherPermissions: ['accessOrganizations.edit'],
  getProbePath: ({ accountId }) => encodePath`/accounts/${accountId}/access/users`,
  Screen: UserList,
  pages: [userDetailPage, revocationFormPage],
};
