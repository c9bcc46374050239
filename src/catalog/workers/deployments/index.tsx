import History from 'lucide-react-native/icons/history';

import { getTranslator } from '../../../i18n';
import type { AccountItem } from '../../shared';
import { WorkerPicker } from '../shared/WorkerPicker';
import { WORKER_ITEM_BASE } from '../shared/workerQueries';
import { rollbackFormPage } from './RollbackForm';
import { workerDeploymentDetailPage } from './WorkerDeploymentDetail';
import { workerDeploymentListPage } from './WorkerDeploymentList';

const t = getTranslator('workerDeployments');

const tWorkers = getTranslator('workers');

export const workerDeploymentsItem: AccountItem = {
  ...WORKER_ITEM_BASE,
  key: 'worker-deployments',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: History,
  Screen: ({ scope }) => (
    <WorkerPicker scope={scope} page={workerDeploymentListPage} prompt={tWorkers('choose')} />
  ),
  pages: [workerDeploymentListPage, workerDeploymentDetailPage, rollbackFormPage],
};
