import type { WorkspaceItem } from '../shared';
import { workerDeploymentsItem } from './deployments';
import { pagesProjectsItem } from './pages';
import { workerRoutesItem } from './routes';
import { workerSchedulesItem } from './schedules';
import { workerSecretsItem } from './secrets';
import { workersItem } from './workers';

export const workersItems: WorkspaceItem[] = [
  workersItem,
  workerDeploymentsItem,
  pagesProjectsItem,
  workerRoutesItem,
  workerSchedulesItem,
  workerSecretsItem,
];
