import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import type { ChangeConfirmation } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime } from '../../../i18n/format';
import {
  retryPagesDeployment,
  rollBackPagesProject,
  type PagesDeployment,
} from '../../../services/provider/pagesProjects';
import type { Change } from '../../../store/changes/change';
import { formatDeploymentTitle } from './presentation';
import { pagesDeploymentsQuery, pagesProjectQuery, pagesProjectsQuery } from './queries';

const t = getTranslator('pagesProjects');

function buildChange(
  scope: AccountScope,
  projectName: string,
  deployment: PagesDeployment,
  operation: 'retry' | 'rollback',
): Change<PagesDeployment> {
  const sendOperation = operation === 'retry' ? retryPagesDeployment : rollBackPagesProject;
  return {
    scope,
    permission: 'pages.edit',
    summary: t(`activity.${operation}`, { projectName, title: formatDeploymentTitle(deployment) }),
    invalidates: [pagesProjectsQuery, pagesProjectQuery, pagesDeploymentsQuery],
    sendRequest: client =>
      sendOperation(client, { ...scope, projectName, deploymentId: deployment.id }),
  };
}

export function buildRetryConfirmation(
  scope: AccountScope,
  projectName: string,
  deployment: PagesDeployment,
): ChangeConfirmation<PagesDeployment> {
  return {
    title: t('retry.title', { projectName }),
    message: t('retry.message', { title: formatDeploymentTitle(deployment) }),
    warning: deployment.environment === 'production' ? t('retry.warning') : undefined,
    confirmLabel: t('retry.action'),
    icon: RotateCw,
    change: buildChange(scope, projectName, deployment, 'retry'),
    successMessage: t('retry.done'),
  };
}

export function buildRollbackConfirmation(
  scope: AccountScope,
  projectName: string,
  deployment: PagesDeployment,
): ChangeConfirmation<PagesDeployment> {
  const title = formatDeploymentTitle(deployment);
  return {
    title: t('rollback.title', { projectName }),
    message: t('rollback.message', { title, time: formatRelativeTime(deployment.created_on) }),
    emphasis: [title],
    confirmLabel: t('rollback.confirm'),
    icon: RotateCcw,
    isDestructive: true,
    change: buildChange(scope, projectName, deployment, 'rollback'),
    successMessage: t('rollback.done'),
  };
}
