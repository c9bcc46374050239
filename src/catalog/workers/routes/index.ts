import RouteIcon from 'lucide-react-native/icons/route';

import { getTranslator } from '../../../i18n';
import { getWorkerRoutesPath } from '../../../services/provider/workerRoutes';
import type { ZoneItem } from '../../shared';
import { workerRouteUndo } from './changes';
import { workerRouteDetailPage } from './WorkerRouteDetail';
import { workerRouteFormPage } from './WorkerRouteForm';
import { WorkerRouteList } from './WorkerRouteList';

const t = getTranslator('workerRoutes');

export const workerRoutesItem: ZoneItem = {
  key: 'worker-routes',
  type: 'zone',
  category: 'workers',
  kind: 'view',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: RouteIcon,
  requiredPermission: 'workersRoutes.read',
  otherPermissions: ['workersRoutes.edit', 'workersScripts.read'],
  getProbePath: getWorkerRoutesPath,
  Screen: WorkerRouteList,
  pages: [workerRouteDetailPage, workerRouteFormPage],
  undoHandlers: [workerRouteUndo],
};
