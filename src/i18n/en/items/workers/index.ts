import { pagesProjects } from './pagesProjects';
import { workerDeployments } from './workerDeployments';
import { workerRoutes } from './workerRoutes';
import { workers } from './workers';
import { workerSchedules } from './workerSchedules';
import { workerSecrets } from './workerSecrets';

export const workersNamespaces = {
  pagesProjects,
  workerDeployments,
  workerRoutes,
  workers,
  workerSchedules,
  workerSecrets,
};
