import Rocket from 'lucide-react-native/icons/rocket';
import { useState, type ReactElement } from 'react';

import { ListRow, MessageState, SegmentedControl, type Option } from '../../../components';
import { useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime, joinDetails } from '../../../i18n/format';
import type { PagesDeployment } from '../../../services/provider/pagesProjects';
import {
  definePage,
  ListHeading,
  PagedList,
  useDetailQuery,
  useOpenPage,
  usePagedQuery,
} from '../../shared';
import type { PagesDeploymentPageProps } from './BuildLog';
import { pagesDeploymentDetailPage } from './PagesDeploymentDetail';
import {
  describeDeploymentStatus,
  formatDeploymentTitle,
  formatEnvironment,
  isProjectBuilding,
  PAGES_ENVIRONMENTS,
} from './presentation';
import { pagesDeploymentsQuery, pagesProjectQuery } from './queries';

const t = getTranslator('pagesProjects');
const tCommon = getTranslator('common');

const ENVIRONMENT_OPTIONS: Option[] = [
  { value: '', label: tCommon('all') },
  ...PAGES_ENVIRONMENTS.map(value => ({ value, label: t(`environments.${value}`) })),
];

const getDeploymentId = (deployment: PagesDeployment): string => deployment.id;

export function PagesDeploymentRow({
  scope,
  projectRow,
  row,
}: PagesDeploymentPageProps): ReactElement {
  const openPage = useOpenPage();
  // The project is polled during a build, so its copy is newer than the list's.
  const deployment =
    projectRow.latest_deployment?.id === row.id ? projectRow.latest_deployment : row;
  return (
    <ListRow
      title={formatDeploymentTitle(deployment)}
      subtitle={joinDetails(
        formatEnvironment(deployment),
        formatRelativeTime(deployment.created_on),
      )}
      status={describeDeploymentStatus(deployment, projectRow).status}
      maxLineCount={2}
      onPress={() => openPage(pagesDeploymentDetailPage, { scope, projectRow, row: deployment })}
    />
  );
}

function PagesDeploymentList({
  scope,
  projectRow,
}: Omit<PagesDeploymentPageProps, 'row'>): ReactElement {
  const [environment, setEnvironment] = useState('');
  const target = { ...scope, projectName: projectRow.name };
  const project = useDetailQuery(pagesProjectQuery, target, projectRow, isProjectBuilding).data;
  useScreenTitle(t('deployments'));
  return (
    <PagedList
      scope={scope}
      query={usePagedQuery(
        pagesDeploymentsQuery,
        environment === '' ? target : { ...target, environment },
        getDeploymentId,
      )}
      getSummary={count => t('deploymentSummary', { count })}
      filter={
        <>
          <ListHeading>{project.name}</ListHeading>
          <SegmentedControl
            options={ENVIRONMENT_OPTIONS}
            value={environment}
            onChange={setEnvironment}
          />
        </>
      }
      renderRow={deployment => (
        <PagesDeploymentRow scope={scope} projectRow={project} row={deployment} />
      )}
      emptyState={
        <MessageState
          icon={Rocket}
          title={t('noDeployments.title')}
          message={t('noDeployments.message')}
        />
      }
    />
  );
}

export const pagesDeploymentListPage = definePage('pagesDeploymentList', PagesDeploymentList);
