import ScrollText from 'lucide-react-native/icons/scroll-text';

import { getTranslator } from '../../../i18n';
import { getAuditProbePath } from '../../../services/provider/auditLogs';
import type { AccountItem } from '../../shared';
import { auditEventDetailPage } from './AuditEventDetail';
import { AuditEventList } from './AuditEventList';

const t = getTranslator('auditLogs');

export const auditLogsItem: AccountItem = {
  key: 'audit-logs',
  type: 'account',
  category: 'account',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: ScrollText,
  requiredPermission: 'auditLogs.read',
  otherPermissions: [],
  getProbePath: ({ accountId }) => getAuditProbePath(accountId),
  Screen: AuditEventList,
  pages: [auditEventDetailPage],
};
