import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import { useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime, joinDetails } from '../../../i18n/format';
import type { WorkerDeployment } from '../../../services/provider/workerDeployments';
import {
  definePage,
  getPagingProps,
  ListHeading,
  ResourceList,
  useOpenPage,
  usePagedQuery,
} from '../../shared';
import type { WorkerPageProps } from '../shared/workerQueries';
import { describeWorkerDeployment, formatDeployedVersions } from './presentation';
import { workerDeploymentsQuery, workerVersionsQuery } from './queries';
import { rollbackFormPage } from './RollbackForm';
import { workerDeploymentDetailPage } from './WorkerDeploymentDetail';

const t = getTranslator('workerDeployments');
const tWorkers = getTranslator('workers');

const getDeploymentId = (deployment: WorkerDeployment): string => deployment.id;

function WorkerDeploymentList({ scope, workerName }: WorkerPageProps): ReactElement {
  const openPage = useOpenPage();
  const query = usePagedQuery(workerDeploymentsQuery, { ...scope, workerName }, getDeploymentId);
  const versions = useProviderQuery(workerVersionsQuery, { ...scope, workerName }).data;
  const liveDeployment = query.data?.[0];
  useScreenTitle(tWorkers('links.deployments'));

  function renderRow(deployment: WorkerDeployment): ReactElement {
    const isLive = deployment === liveDeployment;
    const { title, icon, status } = describeWorkerDeployment(deployment, isLive);
    return (
      <ListRow
        icon={icon}
        iconTone={status.tone}
        title={title}
        subtitle={joinDetails(
          formatDeployedVersions(deployment, versions),
          formatRelativeTime(deployment.created_on),
        )}
        maxLineCount={2}
        onPress={() => openPage(workerDeploymentDetailPage, { scope, workerName, row: deployment })}
      />
    );
  }

  return (
    <ResourceList
      {...getPagingProps(query)}
      scope={scope}
      header={<ListHeading>{workerName}</ListHeading>}
      query={query}
      getSummary={({ length }) =>
        query.hasNextPage
          ? t('partialSummary', { deploymentCount: length })
          : t('summary', { count: length })
      }
      getSearchText={deployment =>
        joinDetails(
          describeWorkerDeployment(deployment, false).title,
          deployment.author_email,
          formatDeployedVersions(deployment, versions),
        )
      }
      getSectionTitle={deployment =>
        t(deployment === liveDeployment ? 'sections.live' : 'sections.earlier')
      }
      renderRow={renderRow}
      emptyState={{ icon: History, title: t('empty.title'), message: t('empty.message') }}
      mainAction={
        query.data?.length === 0
          ? undefined
          : {
              label: t('rollBack'),
              permission: 'workersScripts.edit',
              onPress: () => openPage(rollbackFormPage, { scope, workerName }),
            }
      }
    />
  );
}

export const workerDeploymentListPage = definePage('workerDeploymentList', WorkerDeploymentList);
