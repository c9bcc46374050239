import Ban from 'lucide-react-native/icons/ban';

import { getTranslator } from '../../../i18n';
import { encodePath } from '../../../services/provider/client';
import type { ZoneItem } from '../../shared';
import { ipAccessRuleUndo } from './changes';
import { ipAccessRuleDetailPage } from './IpAccessRuleDetail';
import { ipAccessRuleFormPage } from './IpAccessRuleForm';
import { IpAccessRuleList } from './IpAccessRuleList';

const t = getTranslator('ipAccessRules');

export const ipAccessRulesItem: ZoneItem = {
  key: 'ip-access-rules',
  type: 'zone',
  category: 'security',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Ban,
  requiredPermission: 'firewallServices.read',
  otherPermissions: ['firewallServices.edit'],
  getProbePath: ({ zoneId }) => encodePath`/zones/${zoneId}/firewall/access_rules/rules`,
  Screen: IpAccessRuleList,
  pages: [ipAccessRuleDetailPage, ipAccessRuleFormPage],
  undoHandlers: [ipAccessRuleUndo],
};
