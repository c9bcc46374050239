import { removeAnsiSequences } from '../../core/text/ansiSequences';
import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';
import { getNumberedPage, type CursorPage } from './cursorPage';

// Both lists reject a larger page size.
const PAGE_SIZE = 10;

export interface PagesStage {
  name: string;
  status?: string | null;
  started_on?: string | null;
  ended_on?: string | null;
}

export interface PagesDeployment {
  id: string;
  url?: string | null;
  environment?: string | null;
  created_on?: string | null;
  is_skipped?: boolean;
  latest_stage?: PagesStage | null;
  stages?: PagesStage[] | null;
  deployment_trigger?: {
    metadata?: { branch?: string; commit_hash?: string; commit_message?: string } | null;
  } | null;
}

export interface PagesProject {
  name: string;
  subdomain?: string | null;
  domains?: string[] | null;
  production_branch?: string | null;
  created_on?: string | null;
  source?: { type?: string; config?: { owner?: string; repo_name?: string } | null } | null;
  build_config?: { build_command?: string | null; destination_dir?: string | null } | null;
  /** The live deployment. */
  canonical_deployment?: PagesDeployment | null;
  /** Can be a preview or a failed build. */
  latest_deployment?: PagesDeployment | null;
}

export interface PagesProjectTarget {
  accountId: string;
  projectName: string;
}

export interface PagesDeploymentTarget extends PagesProjectTarget {
  deploymentId: string;
}

// Responses hold environment variables in plain text, so only the listed fields leave this module.
function pickDeployment({
  id,
  url,
  environment,
  created_on,
  is_skipped,
  latest_stage,
  stages,
  deployment_trigger,
}: PagesDeployment): PagesDeployment {
  return { id, url, environment, created_on, is_skipped, latest_stage, stages, deployment_trigger };
}

function pickProject(project: PagesProject): PagesProject {
  const { name, subdomain, domains, production_branch, created_on, source, build_config } = project;
  return {
    name,
    subdomain,
    domains,
    production_branch,
    created_on,
    source,
    build_config: {
      build_command: build_config?.build_command,
      destination_dir: build_config?.destination_dir,
    },
    canonical_deployment:
      project.canonical_deployment && pickDeployment(project.canonical_deployment),
    latest_deployment: project.latest_deployment && pickDeployment(project.latest_deployment),
  };
}

export function getPagesProjectsPath({ accountId }: { accountId: string }): string {
  return encodePath`/accounts/${accountId}/pages/projects`;
}

function getProjectPath(target: PagesProjectTarget): string {
  return getPagesProjectsPath(target) + encodePath`/${target.projectName}`;
}

function getDeploymentPath(target: PagesDeploymentTarget): string {
  return getProjectPath(target) + encodePath`/deployments/${target.deploymentId}`;
}

export async function listPagesProjects(
  client: ProviderClient,
  account: { accountId: string },
  { onProgress }: ListOptions<PagesProject> = {},
): Promise<PagesProject[]> {
  const projects = await listAllPages<PagesProject>(client, getPagesProjectsPath(account), {
    pageSize: PAGE_SIZE,
    onProgress: firstProjects => onProgress?.(firstProjects.map(pickProject)),
  });
  return projects.map(pickProject);
}

export async function getPagesProject(
  client: ProviderClient,
  target: PagesProjectTarget,
): Promise<PagesProject> {
  return pickProject(await client.get(getProjectPath(target)));
}

export async function listPagesDeployments(
  client: ProviderClient,
  target: PagesProjectTarget & { environment?: string; cursor?: string },
): Promise<CursorPage<PagesDeployment>> {
  const { result, nextCursor } = await getNumberedPage<PagesDeployment[]>(
    client,
    `${getProjectPath(target)}/deployments`,
    { cursor: target.cursor, env: target.environment, per_page: PAGE_SIZE },
  );
  return { items: result.map(pickDeployment), nextCursor };
}

export async function getPagesDeployment(
  client: ProviderClient,
  target: PagesDeploymentTarget,
): Promise<PagesDeployment> {
  return pickDeployment(await client.get(getDeploymentPath(target)));
}

export async function listBuildLogLines(
  client: ProviderClient,
  target: PagesDeploymentTarget,
): Promise<string[]> {
  const { data } = await client.get<{ data?: { line?: string | null }[] | null }>(
    `${getDeploymentPath(target)}/history/logs`,
  );
  return (data ?? []).map(({ line }) => removeAnsiSequences(line ?? ''));
}

export async function retryPagesDeployment(
  client: ProviderClient,
  target: PagesDeploymentTarget,
): Promise<PagesDeployment> {
  return pickDeployment(await client.post(`${getDeploymentPath(target)}/retry`));
}

export async function rollBackPagesProject(
  client: ProviderClient,
  target: PagesDeploymentTarget,
): Promise<PagesDeployment> {
  return pickDeployment(await client.post(`${getDeploymentPath(target)}/rollback`));
}
