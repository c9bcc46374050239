import Code from 'lucide-react-native/icons/code';

import { getTranslator } from '../../../i18n';
import type { AccountItem } from '../../shared';
import { WorkerPicker } from '../shared/WorkerPicker';
import { WORKER_ITEM_BASE } from '../shared/workerQueries';
import { workerDetailPage } from './WorkerDetail';
import { workerFormPage } from './WorkerForm';

const t = getTranslator('workers');

export const workersItem: AccountItem = {
  ...WORKER_ITEM_BASE,
  key: 'workers',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: Code,
  Screen: ({ scope }) => <WorkerPicker scope={scope} page={workerDetailPage} />,
  pages: [workerDetailPage, workerFormPage],
};
