import ListChecks from 'lucide-react-native/icons/list-checks';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { AccountItem } from '../../shared';
import { addAddressesFormPage } from './AddAddressesForm';
import { addressListPage } from './AddressList';
import { ipListDetailPage } from './IpListDetail';
import { ipListFormPage } from './IpListForm';
import { IpListOverview } from './IpListOverview';

const t = getTranslator('ipLists');

export const ipListsItem: AccountItem = {
  key: 'ip-lists',
  type: 'account',
  category: 'networking',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: ListChecks,
  requiredPermission: 'filterLists.read',
  otherPermissions: ['filterLists.edit'],
  getProbePath: ({ accountId }) => encodePath`/accounts/${accountId}/rules/lists`,
  Screen: IpListOverview,
  pages: [ipListDetailPage, ipListFormPage, addressListPage, addAddressesFormPage],
};
