import Mail from 'lucide-react-native/icons/mail';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { ZoneItem } from '../../shared';
import { destinationFormPage } from './DestinationForm';
import { destinationListPage } from './DestinationList';
import { emailRuleDetailPage } from './EmailRuleDetail';
import { emailRuleFormPage } from './EmailRuleForm';
import { EmailRuleList } from './EmailRuleList';

const t = getTranslator('emailRouting');

export const emailRoutingItem: ZoneItem = {
  key: 'email-routing',
  type: 'zone',
  category: 'domain',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Mail,
  requiredPermission: 'emailRoutingRules.read',
  otherPermissions: [
    'emailRoutingRules.edit',
    'emailRoutingAddresses.read',
    'emailRoutingAddresses.edit',
    'zoneSettings.read',
    'zoneSettings.edit',
  ],
  getProbePath: ({ zoneId }) => encodePath`/zones/${zoneId}/email/routing/rules`,
  Screen: EmailRuleList,
  pages: [emailRuleDetailPage, emailRuleFormPage, destinationListPage, destinationFormPage],
};
