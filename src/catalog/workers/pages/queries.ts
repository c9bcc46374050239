import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery, type QueryResult } from '../../../hooks';
import type { CursorPage } from '../../../services/provider/cursorPage';
import {
  getPagesDeployment,
  getPagesProject,
  listBuildLogLines,
  listPagesDeployments,
  listPagesProjects,
  type PagesDeployment,
  type PagesDeploymentTarget,
  type PagesProject,
  type PagesProjectTarget,
} from '../../../services/provider/pagesProjects';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';
import { PROGRESS_POLLING_INTERVAL_MS } from '../../shared';

type ProjectScope = AccountScope & PagesProjectTarget;
type DeploymentScope = AccountScope & PagesDeploymentTarget;

export const pagesProjectsQuery = defineProviderQuery<AccountScope, PagesProject[]>({
  name: 'pagesProjects',
  permission: 'pages.read',
  fetch: listPagesProjects,
});

export const pagesProjectQuery = defineProviderQuery<ProjectScope, PagesProject>({
  name: 'pagesProject',
  permission: 'pages.read',
  fetch: getPagesProject,
});

export const pagesDeploymentsQuery = defineProviderQuery<
  ProjectScope & { environment?: string; cursor?: string },
  CursorPage<PagesDeployment>
>({ name: 'pagesDeployments', permission: 'pages.read', fetch: listPagesDeployments });

export const pagesDeploymentQuery = defineProviderQuery<DeploymentScope, PagesDeployment>({
  name: 'pagesDeployment',
  permission: 'pages.read',
  fetch: getPagesDeployment,
});

/** `isBuilding` is part of the cache key, so that the end of a build reads the log's last lines. */
const buildLogQuery = defineProviderQuery<DeploymentScope & { isBuilding: boolean }, string[]>({
  name: 'pagesBuildLog',
  permission: 'pages.read',
  fetch: listBuildLogLines,
});

export function useBuildLog(target: DeploymentScope, isBuilding: boolean): QueryResult<string[]> {
  return useProviderQuery(
    buildLogQuery,
    { ...target, isBuilding },
    { pollingIntervalMs: isBuilding ? PROGRESS_POLLING_INTERVAL_MS : 0 },
  );
}
