import type { Status } from '../../../components';
import { getTranslator } from '../../../i18n';
import { formatUnknownValue } from '../../../i18n/format';
import type { PagesDeployment, PagesProject } from '../../../services/provider/pagesProjects';

const t = getTranslator('pagesProjects');

export const PAGES_ENVIRONMENTS = ['production', 'preview'] as const;

const DEPLOYMENT_TONES = {
  live: 'success',
  ready: 'neutral',
  building: 'accent',
  failure: 'danger',
  canceled: 'neutral',
  skipped: 'neutral',
} as const;
const PROJECT_TONES = {
  live: 'success',
  building: 'accent',
  outdated: 'danger',
  failed: 'danger',
  empty: 'neutral',
} as const;

type BuildState = Exclude<keyof typeof DEPLOYMENT_TONES, 'live'>;

interface HeadingStatusProps {
  status: Status;
  explanation?: string;
}

/** Returns `undefined` for an unknown stage status. */
export function getBuildState({
  is_skipped,
  latest_stage,
}: PagesDeployment): BuildState | undefined {
  const status = is_skipped ? 'skipped' : latest_stage?.status;
  switch (status) {
    case 'success':
      // The success of an earlier stage only means that the next one is about to start.
      return latest_stage?.name === 'deploy' ? 'ready' : 'building';
    case 'idle':
    case 'active':
      return 'building';
    case 'failure':
    case 'canceled':
    case 'skipped':
      return status;
    default:
      return undefined;
  }
}

export function isDeploymentBuilding(deployment: PagesDeployment): boolean {
  return getBuildState(deployment) === 'building';
}

export function isProjectBuilding({ latest_deployment }: PagesProject): boolean {
  return latest_deployment ? isDeploymentBuilding(latest_deployment) : false;
}

export function describeDeploymentStatus(
  deployment: PagesDeployment,
  project: PagesProject,
): HeadingStatusProps {
  const state =
    deployment.id === project.canonical_deployment?.id ? 'live' : getBuildState(deployment);
  if (state === undefined) {
    return {
      status: { label: formatUnknownValue(deployment.latest_stage?.status), tone: 'neutral' },
    };
  }
  return {
    status: { label: t(`deploymentStates.${state}.label`), tone: DEPLOYMENT_TONES[state] },
    explanation: t(`deploymentStates.${state}.explanation`),
  };
}

function getProjectState({
  canonical_deployment,
  latest_deployment,
}: PagesProject): keyof typeof PROJECT_TONES {
  // A preview says nothing about what visitors see.
  const buildState =
    latest_deployment?.environment === 'production' ? getBuildState(latest_deployment) : undefined;
  if (buildState === 'building') {
    return 'building';
  }
  if (buildState === 'failure') {
    return canonical_deployment ? 'outdated' : 'failed';
  }
  return canonical_deployment ? 'live' : 'empty';
}

export function describeProjectStatus(project: PagesProject): HeadingStatusProps {
  const state = getProjectState(project);
  return {
    status: { label: t(`projectStates.${state}.label`), tone: PROJECT_TONES[state] },
    explanation: t(`projectStates.${state}.explanation`),
  };
}

/** Custom domains come first. */
export function getProjectHostnames({ domains, subdomain }: PagesProject): string[] {
  return (domains ?? []).filter(domain => domain !== subdomain).concat(subdomain ?? []);
}

export function formatDeploymentTitle({ deployment_trigger }: PagesDeployment): string {
  return deployment_trigger?.metadata?.commit_message?.trim().split('\n')[0] || t('directUpload');
}

export function formatEnvironment({ environment }: PagesDeployment): string {
  const knownEnvironment = PAGES_ENVIRONMENTS.find(name => name === environment);
  return knownEnvironment ? t(`environments.${knownEnvironment}`) : formatUnknownValue(environment);
}
