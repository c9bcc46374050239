import Users from 'lucide-react-native/icons/users';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { AccountItem } from '../../shared';
import { memberDetailPage } from './MemberDetail';
import { memberFormPage } from './MemberForm';
import { MemberList } from './MemberList';

const t = getTranslator('members');

export const membersItem: AccountItem = {
  key: 'members',
  type: 'account',
  category: 'account',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Users,
  requiredPermission: 'accountSettings.read',
  otherPermissions: ['accountSettings.edit'],
  getProbePath: ({ accountId }) => encodePath`/accounts/${accountId}/members`,
  Screen: MemberList,
  pages: [memberDetailPage, memberFormPage],
};
