import { pagedList } from './pagedList';
import { pagesProjects } from './pagesProjects';
import { workerDeployments } from './workerDeployments';
import { workerRoutes } from './workerRoutes';
import { workers } from './workers';
import { workerSchedules } from './workerSchedules';
import { workerSecrets } from './workerSecrets';

export const workersNamespaces = {
  pagedList,
  pagesProjects,
  workerDeployments,
  workerRoutes,
  workers,
  workerSchedules,
  workerSecrets,
};
