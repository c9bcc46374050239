import { deriveId, deriveUuid } from '../../state/ids';
import { getTimestamp } from '../../state/timestamps';
import {
  PAGES_PRODUCTION_BRANCH,
  type StoredPagesDeployment,
  type StoredPagesProject,
} from './pagesFixtures';

const STAGES = [
  { name: 'queued', startSeconds: 0, endSeconds: 3 },
  { name: 'initialize', startSeconds: 3, endSeconds: 5 },
  { name: 'clone_repo', startSeconds: 5, endSeconds: 9 },
  { name: 'build', startSeconds: 9, endSeconds: 51 },
  { name: 'deploy', startSeconds: 51, endSeconds: 58 },
];
const BUILD_STAGE_INDEX = 3;
const ENVIRONMENT_VARIABLES = { CMS_TOKEN: { type: 'plain_text', value: 'sample-cms-token' } };
const BUILD_CONFIG = {
  build_command: 'npm run build',
  destination_dir: 'dist',
  web_analytics_tag: null,
  web_analytics_token: 'sample-analytics-token',
};
const DEPLOYMENT_CONFIG = {
  always_use_latest_compatibility_date: false,
  build_image_major_version: 3,
  compatibility_date: '2026-06-01',
  compatibility_flags: [],
  env_vars: ENVIRONMENT_VARIABLES,
  fail_open: true,
  usage_model: 'standard',
};
const LOG_START = [
  'Cloning repository...',
  'Success: Finished cloning repository files',
  'Installing project dependencies: npm clean-install',
  'added 412 packages in 11s',
  'Executing user command: npm run build',
];
const LOG_ENDS = {
  active: [],
  canceled: ['Build canceled'],
  success: [
    '\u001B[32m48 pages built in 9.2s\u001B[0m',
    'Uploading... (112/112)',
    'Success: Your site was deployed!',
  ],
  failure: [
    'Building guides/refunds.md',
    '\u001B[31mError: Cannot find image ./refund-form.png\u001B[0m',
    'Failed: build command exited with code: 1',
  ],
};

function serializeSource({ name }: StoredPagesProject): object {
  return {
    type: 'github',
    config: {
      owner: 'example-studio',
      owner_id: '1001',
      repo_name: name,
      repo_id: '2002',
      production_branch: PAGES_PRODUCTION_BRANCH,
      deployments_enabled: true,
      production_deployments_enabled: true,
      pr_comments_enabled: true,
      preview_deployment_setting: 'all',
      path_includes: ['*'],
      path_excludes: [],
      preview_branch_includes: ['*'],
      preview_branch_excludes: [],
    },
  };
}

function serializeStages({ status, createdOn }: StoredPagesDeployment): {
  stages: object[];
  latest_stage?: object;
} {
  const latestIndex = status === 'success' ? STAGES.length - 1 : BUILD_STAGE_INDEX;
  const addSeconds = (seconds: number): string =>
    new Date(Date.parse(createdOn) + seconds * 1000).toISOString();
  const stages = STAGES.map(({ name, startSeconds, endSeconds }, index) => {
    const stageStatus = index === latestIndex ? status : 'success';
    return index > latestIndex
      ? { name, status: 'idle', started_on: null, ended_on: null }
      : {
          name,
          status: stageStatus,
          started_on: addSeconds(startSeconds),
          ended_on: stageStatus === 'active' ? null : addSeconds(endSeconds),
        };
  });
  return { stages, latest_stage: stages[latestIndex] };
}

export function getPagesEnvironment({ branch }: StoredPagesDeployment): string {
  return branch === PAGES_PRODUCTION_BRANCH ? 'production' : 'preview';
}

export function serializePagesDeployment(
  project: StoredPagesProject,
  deployment: StoredPagesDeployment,
): object {
  const { id, branch, message, createdOn } = deployment;
  const shortId = id.slice(0, 8);
  return {
    id,
    short_id: shortId,
    project_id: deriveUuid('pagesProject', project.name),
    project_name: project.name,
    url: `https://${shortId}.${project.name}.pages.example`,
    aliases: null,
    environment: getPagesEnvironment(deployment),
    created_on: createdOn,
    modified_on: createdOn,
    is_skipped: false,
    env_vars: ENVIRONMENT_VARIABLES,
    build_config: BUILD_CONFIG,
    source: serializeSource(project),
    deployment_trigger: {
      type: project.hasRepository ? 'github:push' : 'ad_hoc',
      metadata: {
        branch,
        commit_dirty: false,
        commit_hash: message && deriveId('commit', message),
        commit_message: message,
      },
    },
    ...serializeStages(deployment),
  };
}

export function serializePagesProject(project: StoredPagesProject): object {
  const { name, deployments } = project;
  const subdomain = `${name}.pages.example`;
  const [latestDeployment] = deployments;
  const liveDeployment = deployments.find(({ id }) => id === project.liveDeploymentId);
  return {
    id: deriveUuid('pagesProject', name),
    name,
    subdomain,
    domains: [subdomain, ...project.customDomains],
    created_on: getTimestamp({ days: -420 }),
    production_branch: PAGES_PRODUCTION_BRANCH,
    framework: '',
    framework_version: '',
    preview_script_name: '',
    production_script_name: '',
    uses_functions: false,
    build_config: BUILD_CONFIG,
    deployment_configs: { preview: DEPLOYMENT_CONFIG, production: DEPLOYMENT_CONFIG },
    source: project.hasRepository ? serializeSource(project) : undefined,
    canonical_deployment: liveDeployment ? serializePagesDeployment(project, liveDeployment) : null,
    latest_deployment: latestDeployment
      ? serializePagesDeployment(project, latestDeployment)
      : null,
  };
}

export function serializeBuildLog({ status, createdOn }: StoredPagesDeployment): object {
  const data = [...LOG_START, ...LOG_ENDS[status]].map(line => ({ line, ts: createdOn }));
  return { data, total: data.length, includes_container_logs: true };
}
