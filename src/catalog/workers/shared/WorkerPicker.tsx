import Code from 'lucide-react-native/icons/code';
import type { ReactElement } from 'react';

import { ListRow, type Status } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime, joinDetails } from '../../../i18n/format';
import type { WorkerScript } from '../../../services/provider/workers';
import {
  ListHeading,
  ResourceList,
  sortByNewest,
  sortByText,
  useOpenPage,
  type SortOrder,
  type WorkspacePage,
} from '../../shared';
import { workersQuery, type WorkerPageProps } from './workerQueries';

const t = getTranslator('workers');

const SORT_ORDERS: SortOrder<WorkerScript>[] = [
  sortByNewest(worker => worker.deployed_on, t('lastDeployed')),
  sortByText(worker => worker.name),
];

export function getWorkerStatus(worker: WorkerScript): Status {
  return worker.deployed_on
    ? { label: t('status.live'), tone: 'success' }
    : { label: t('status.draft'), tone: 'warning' };
}

export function formatDeploymentTime({ deployed_on }: WorkerScript): string {
  return deployed_on
    ? t('deployedAt', { time: formatRelativeTime(deployed_on) })
    : t('neverDeployed');
}

interface WorkerPickerProps {
  scope: AccountScope;
  /** The page that opens for the chosen Worker. */
  page: WorkspacePage<WorkerPageProps>;
  prompt?: string;
}

export function WorkerPicker({ scope, page, prompt }: WorkerPickerProps): ReactElement {
  const openPage = useOpenPage();
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(workersQuery, scope)}
      header={prompt !== undefined && <ListHeading>{prompt}</ListHeading>}
      getKey={worker => worker.id}
      getSummary={workers => t('summary', { count: workers.length })}
      getSearchText={({ name, tags, references }) =>
        joinDetails(
          name,
          ...(tags ?? []),
          ...(references?.domains ?? []).map(domain => domain.hostname),
        )
      }
      sortOrders={SORT_ORDERS}
      renderRow={worker => (
        <ListRow
          title={worker.name}
          subtitle={formatDeploymentTime(worker)}
          status={getWorkerStatus(worker)}
          maxLineCount={2}
          onPress={() => openPage(page, { scope, workerName: worker.name })}
        />
      )}
      emptyState={{ icon: Code, title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
