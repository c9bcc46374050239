import KeyRound from 'lucide-react-native/icons/key-round';

import { getTranslator } from '../../../i18n';
import type { AccountItem } from '../../shared';
import { WorkerPicker } from '../shared/WorkerPicker';
import { WORKER_ITEM_BASE } from '../shared/workerQueries';
import { secretDetailPage } from './SecretDetail';
import { secretFormPage } from './SecretForm';
import { secretListPage } from './SecretList';

const t = getTranslator('workerSecrets');

const tWorkers = getTranslator('workers');

export const workerSecretsItem: AccountItem = {
  ...WORKER_ITEM_BASE,
  key: 'worker-secrets',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: KeyRound,
  Screen: ({ scope }) => (
    <WorkerPicker scope={scope} page={secretListPage} prompt={tWorkers('choose')} />
  ),
  pages: [secretListPage, secretDetailPage, secretFormPage],
};
