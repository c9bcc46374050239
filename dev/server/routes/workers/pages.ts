import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, requireItem, requireResource } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parseQuery } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { getAccountItems } from '../../state/accountList';
import { generateUuid } from '../../state/ids';
import { getTimestamp, isPast } from '../../state/timestamps';
import {
  isProductionSuccess,
  storedPagesProjects,
  type StoredPagesDeployment,
  type StoredPagesProject,
} from './pagesFixtures';
import {
  getPagesEnvironment,
  serializeBuildLog,
  serializePagesDeployment,
  serializePagesProject,
} from './pagesResponses';

const PROJECTS_PATH = '/accounts/:accountId/pages/projects';
const PROJECT_PATH = `${PROJECTS_PATH}/:projectName`;
const DEPLOYMENT_PATH = `${PROJECT_PATH}/deployments/:deploymentId`;
const PAGE_OPTIONS = { defaultPageSize: 10, maxPageSize: 10 };
const BUILD_DURATION = { minutes: 0.25 };

const PROJECT_NOT_FOUND = { code: 8000007, message: 'Project not found.' };
const DEPLOYMENT_NOT_FOUND = { code: 8000009, message: 'Deployment not found.' };
const RETRY_UNSUPPORTED = {
  code: 8000055,
  message: 'You cannot retry a Direct Upload deployment.',
};
const ROLLBACK_UNSUPPORTED = {
  code: 8000039,
  message: 'Only earlier successful production deployments can be rolled back to.',
};

const requireRead = requirePermission('Pages Read');
const requireWrite = requirePermission('Pages Write');

function completeDueBuilds(project: StoredPagesProject): StoredPagesProject {
  for (const deployment of [...project.deployments].reverse()) {
    if (
      deployment.status === 'active' &&
      deployment.completesOn &&
      isPast(deployment.completesOn)
    ) {
      deployment.status = 'success';
      project.liveDeploymentId = isProductionSuccess(deployment)
        ? deployment.id
        : project.liveDeploymentId;
    }
  }
  return project;
}

function getProjects(context: ProviderContext): StoredPagesProject[] {
  return getAccountItems(context, storedPagesProjects).map(completeDueBuilds);
}

function requireProject(context: ProviderContext): StoredPagesProject {
  return requireResource(
    getProjects(context).find(({ name }) => name === context.req.param('projectName')),
    PROJECT_NOT_FOUND,
  );
}

function requireDeployment(context: ProviderContext): StoredPagesDeployment {
  return requireItem(
    requireProject(context).deployments,
    context.req.param('deploymentId') ?? '',
    DEPLOYMENT_NOT_FOUND,
  );
}

function sendDeployment(context: ProviderContext, deployment: StoredPagesDeployment): Response {
  return sendResult(context, serializePagesDeployment(requireProject(context), deployment));
}

export const pagesRoutes = createRouteApp();

pagesRoutes.get(PROJECTS_PATH, requireRead, context =>
  sendPage(context, getProjects(context).map(serializePagesProject), PAGE_OPTIONS),
);

pagesRoutes.get(PROJECT_PATH, requireRead, context =>
  sendResult(context, serializePagesProject(requireProject(context))),
);

pagesRoutes.get(`${PROJECT_PATH}/deployments`, requireRead, context => {
  const project = requireProject(context);
  const { env } = parseQuery(
    context,
    z.object({ env: z.enum(['production', 'preview']).optional() }),
  );
  const deployments = project.deployments.filter(
    deployment => env === undefined || getPagesEnvironment(deployment) === env,
  );
  return sendPage(
    context,
    deployments.map(deployment => serializePagesDeployment(project, deployment)),
    PAGE_OPTIONS,
  );
});

pagesRoutes.get(DEPLOYMENT_PATH, requireRead, context =>
  sendDeployment(context, requireDeployment(context)),
);

pagesRoutes.get(`${DEPLOYMENT_PATH}/history/logs`, requireRead, context =>
  sendResult(context, serializeBuildLog(requireDeployment(context))),
);

pagesRoutes.post(`${DEPLOYMENT_PATH}/retry`, requireWrite, context => {
  const project = requireProject(context);
  if (!project.hasRepository) {
    throw new ApiError(400, RETRY_UNSUPPORTED);
  }
  const deployment: StoredPagesDeployment = {
    ...requireDeployment(context),
    id: generateUuid(context.var.state),
    status: 'active',
    createdOn: getTimestamp(),
    completesOn: getTimestamp(BUILD_DURATION),
  };
  project.deployments.unshift(deployment);
  return sendDeployment(context, deployment);
});

pagesRoutes.post(`${DEPLOYMENT_PATH}/rollback`, requireWrite, context => {
  const project = requireProject(context);
  const deployment = requireDeployment(context);
  if (!isProductionSuccess(deployment) || deployment.id === project.liveDeploymentId) {
    throw new ApiError(400, ROLLBACK_UNSUPPORTED);
  }
  project.liveDeploymentId = deployment.id;
  return sendDeployment(context, deployment);
});
