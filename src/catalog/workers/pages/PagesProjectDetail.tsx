import PanelsTopLeft from 'lucide-react-native/icons/panels-top-left';
import type { ReactElement } from 'react';

import { ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useCopyToClipboard, useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import type { PagesDeployment, PagesProject } from '../../../services/provider/pagesProjects';
import { definePage, DetailPage, useDetailQuery, useOpenPage, WebLinkRow } from '../../shared';
import { pagesDeploymentListPage, PagesDeploymentRow } from './PagesDeploymentList';
import { describeProjectStatus, getProjectHostnames, isProjectBuilding } from './presentation';
import { pagesDeploymentsQuery, pagesProjectQuery } from './queries';

const t = getTranslator('pagesProjects');
const tCommon = getTranslator('common');

const RECENT_DEPLOYMENT_COUNT = 3;

/** Returns the newest deployments and the live one, however old it is. */
function selectFeaturedDeployments(
  project: PagesProject,
  deployments: PagesDeployment[] = [],
): PagesDeployment[] {
  const candidates = [
    project.latest_deployment,
    ...deployments.slice(0, RECENT_DEPLOYMENT_COUNT),
    project.canonical_deployment,
  ].flatMap(deployment => deployment ?? []);
  return [...new Map(candidates.map(deployment => [deployment.id, deployment])).values()];
}

function PagesProjectDetail({
  scope,
  row,
}: {
  scope: AccountScope;
  row: PagesProject;
}): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const target = { ...scope, projectName: row.name };
  const query = useDetailQuery(pagesProjectQuery, target, row, isProjectBuilding);
  const deployments = useProviderQuery(pagesDeploymentsQuery, target);
  const project = query.data;
  const featuredDeployments = selectFeaturedDeployments(project, deployments.data?.items);
  const repository = project.source?.config;
  return (
    <DetailPage title={t('detailTitle')} scope={scope} query={query} otherQueries={[deployments]}>
      <ResourceHeading
        icon={PanelsTopLeft}
        title={project.name}
        {...describeProjectStatus(project)}
      />
      {featuredDeployments.length > 0 && (
        <Section
          title={t('deployments')}
          action={{
            label: t('seeAll'),
            onPress: () => openPage(pagesDeploymentListPage, { scope, projectRow: project }),
          }}
        >
          <RowGroup>
            {featuredDeployments.map(deployment => (
              <PagesDeploymentRow
                key={deployment.id}
                scope={scope}
                projectRow={project}
                row={deployment}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('sections.addresses')}>
        <RowGroup>
          {getProjectHostnames(project).map(hostname => (
            <WebLinkRow key={hostname} address={hostname} />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('sections.build')}>
        <RowGroup>
          <ValueRow
            label={t('fields.source')}
            value={
              repository ? [repository.owner, repository.repo_name].join('/') : t('directUpload')
            }
          />
          <ValueRow
            label={t('fields.productionBranch')}
            value={project.production_branch}
            isMonospace
          />
          {repository && (
            <ValueRow
              label={t('fields.command')}
              value={project.build_config?.build_command}
              isMonospace
              onCopy={copyToClipboard}
            />
          )}
          {repository && (
            <ValueRow
              label={t('fields.output')}
              value={project.build_config?.destination_dir}
              isMonospace
            />
          )}
          <ValueRow label={tCommon('created')} value={formatDate(project.created_on)} />
        </RowGroup>
      </Section>
    </DetailPage>
  );
}

export const pagesProjectDetailPage = definePage('pagesProjectDetail', PagesProjectDetail);
