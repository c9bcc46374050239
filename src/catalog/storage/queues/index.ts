import Inbox from 'lucide-react-native/icons/inbox';

import { getTranslator } from '../../../i18n';
import { getQueuesPath } from '../../../services/provider/queues';
import type { AccountItem } from '../../shared';
import { queueDetailPage } from './QueueDetail';
import { queueFormPage } from './QueueForm';
import { QueueList } from './QueueList';

const t = getTranslator('queues');

export const queuesItem: AccountItem = {
  key: 'queues',
  type: 'account',
  category: 'storage',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Inbox,
  requiredPermission: 'queues.read',
  otherPermissions: ['queues.edit'],
  getProbePath: getQueuesPath,
  Screen: QueueList,
  pages: [queueDetailPage, queueFormPage],
};
