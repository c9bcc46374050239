import Funnel from 'lucide-react-native/icons/funnel';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { AccountItem } from '../../shared';
import { ruleToggleUndo } from './changes';
import { gatewayRuleDetailPage } from './GatewayRuleDetail';
import { gatewayRuleFormPage } from './GatewayRuleForm';
import { GatewayRuleList } from './GatewayRuleList';

const t = getTranslator('gatewayRules');

export const gatewayRulesItem: AccountItem = {
  key: 'gateway-rules',
  type: 'account',
  category: 'zeroTrust',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Funnel,
  requiredPermission: 'zeroTrust.read',
  otherPermissions: ['zeroTrust.edit'],
  getProbePath: ({ accountId }) => encodePath`/accounts/${accountId}/gateway/rules`,
  Screen: GatewayRuleList,
  pages: [gatewayRuleDetailPage, gatewayRuleFormPage],
  undoHandlers: [ruleToggleUndo],
};
