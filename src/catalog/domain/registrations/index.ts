import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { AccountItem } from '../../shared';
import { registrationDetailPage } from './RegistrationDetail';
import { RegistrationList } from './RegistrationList';

const t = getTranslator('domainRegistrations');

export const domainRegistrationsItem: AccountItem = {
  key: 'domain-registrations',
  type: 'account',
  category: 'domain',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: CalendarClock,
  requiredPermission: 'registrar.read',
  otherPermissions: ['registrar.edit'],
  needsUserToken: true,
  getProbePath: ({ accountId }) => encodePath`/accounts/${accountId}/registrar/registrations`,
  Screen: RegistrationList,
  pages: [registrationDetailPage],
};
