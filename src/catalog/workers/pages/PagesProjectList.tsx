import PanelsTopLeft from 'lucide-react-native/icons/panels-top-left';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { PagesProject } from '../../../services/provider/pagesProjects';
import {
  ResourceList,
  sortByNewest,
  sortByStatus,
  sortByText,
  useOpenPage,
  type SortOrder,
} from '../../shared';
import { pagesProjectDetailPage } from './PagesProjectDetail';
import { describeProjectStatus, getProjectHostnames } from './presentation';
import { pagesProjectsQuery } from './queries';

const t = getTranslator('pagesProjects');

const SORT_ORDERS: SortOrder<PagesProject>[] = [
  sortByNewest(project => project.latest_deployment?.created_on, t('lastDeployed')),
  sortByStatus(project => describeProjectStatus(project).status),
  sortByText(project => project.name),
];

export function PagesProjectList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(pagesProjectsQuery, scope)}
      getKey={project => project.name}
      getSummary={projects => t('summary', { count: projects.length })}
      getSearchText={project => joinDetails(project.name, ...getProjectHostnames(project))}
      sortOrders={SORT_ORDERS}
      renderRow={project => (
        <ListRow
          title={project.name}
          subtitle={getProjectHostnames(project)[0]}
          status={describeProjectStatus(project).status}
          maxLineCount={1}
          onPress={() => openPage(pagesProjectDetailPage, { scope, row: project })}
        />
      )}
      emptyState={{ icon: PanelsTopLeft, title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
