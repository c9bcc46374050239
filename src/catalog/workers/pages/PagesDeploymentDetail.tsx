import Rocket from 'lucide-react-native/icons/rocket';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';

import { Card, ResourceHeading, RowGroup, Section, Text, ValueRow } from '../../../components';
import { ChangeRow, ChangeSection, useConfirmChange } from '../../../containers';
import { useCopyToClipboard } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDateTime, formatRelativeTime, joinDetails } from '../../../i18n/format';
import {
  definePage,
  DetailPage,
  SectionFallback,
  useDetailQuery,
  useOpenPage,
  WebLinkRow,
  type MainAction,
} from '../../shared';
import { BuildLogLine, buildLogPage, type PagesDeploymentPageProps } from './BuildLog';
import { BuildStages } from './BuildStages';
import { buildRetryConfirmation, buildRollbackConfirmation } from './confirmations';
import {
  describeDeploymentStatus,
  formatDeploymentTitle,
  formatEnvironment,
  getBuildState,
  isDeploymentBuilding,
  isProjectBuilding,
} from './presentation';
import { pagesDeploymentQuery, pagesProjectQuery, useBuildLog } from './queries';

const t = getTranslator('pagesProjects');
const tCommon = getTranslator('common');

const LOG_TAIL_LINE_COUNT = 4;
const SHORT_HASH_LENGTH = 7;

function PagesDeploymentDetail({
  scope,
  projectRow,
  row: initialRow,
}: PagesDeploymentPageProps): ReactElement {
  const openPage = useOpenPage();
  const confirmChange = useConfirmChange();
  const copyToClipboard = useCopyToClipboard();
  // A retry creates a deployment, which the page then follows.
  const [row, setRow] = useState(initialRow);
  const projectName = projectRow.name;
  const target = { ...scope, projectName, deploymentId: row.id };
  const projectQuery = useDetailQuery(
    pagesProjectQuery,
    { ...scope, projectName },
    projectRow,
    isProjectBuilding,
  );
  const query = useDetailQuery(pagesDeploymentQuery, target, row, isDeploymentBuilding);
  const project = projectQuery.data;
  const deployment = query.data;
  const buildState = getBuildState(deployment);
  const log = useBuildLog(target, buildState === 'building');
  const commit = deployment.deployment_trigger?.metadata;

  const canRetry = Boolean(project.source) && buildState !== 'building';
  const canRollBack =
    buildState === 'ready' &&
    deployment.environment === 'production' &&
    deployment.id !== project.canonical_deployment?.id;
  const retryAction: MainAction | undefined = canRetry
    ? {
        label: t('retry.action'),
        permission: 'pages.edit',
        onPress: () =>
          confirmChange({
            ...buildRetryConfirmation(scope, projectName, deployment),
            onSuccess: setRow,
          }),
      }
    : undefined;
  const rollbackAction: MainAction = {
    label: t('rollback.action'),
    permission: 'pages.edit',
    onPress: () => confirmChange(buildRollbackConfirmation(scope, projectName, deployment)),
  };

  return (
    <DetailPage
      title={t('deploymentTitle')}
      scope={scope}
      query={query}
      otherQueries={[projectQuery, log]}
      mainAction={canRollBack ? rollbackAction : retryAction}
    >
      <ResourceHeading
        icon={Rocket}
        title={formatDeploymentTitle(deployment)}
        caption={joinDetails(projectName, formatRelativeTime(deployment.created_on))}
        {...describeDeploymentStatus(deployment, project)}
      />
      <RowGroup>
        {buildState === 'ready' && deployment.url ? <WebLinkRow address={deployment.url} /> : null}
      </RowGroup>
      <BuildStages stages={deployment.stages ?? []} />
      <Section
        title={t('log.title')}
        action={{
          label: t('log.open'),
          onPress: () => openPage(buildLogPage, { scope, projectRow, row: deployment }),
        }}
      >
        <SectionFallback query={log} />
        {log.data && (
          <Card>
            {log.data.slice(-LOG_TAIL_LINE_COUNT).map((text, index) => (
              <BuildLogLine key={index} text={text} />
            ))}
            {log.data.length === 0 && (
              <Text variant="secondary" color="textMuted">
                {t('log.empty')}
              </Text>
            )}
          </Card>
        )}
      </Section>
      <Section title={tCommon('details')}>
        <RowGroup>
          <ValueRow label={t('fields.environment')} value={formatEnvironment(deployment)} />
          <ValueRow label={t('fields.branch')} value={commit?.branch} isMonospace />
          <ValueRow
            label={t('fields.commit')}
            value={commit?.commit_hash?.slice(0, SHORT_HASH_LENGTH)}
            isMonospace
            onCopy={shortHash => copyToClipboard(commit?.commit_hash ?? shortHash)}
          />
          <ValueRow label={tCommon('created')} value={formatDateTime(deployment.created_on)} />
        </RowGroup>
      </Section>
      {canRollBack && retryAction && (
        <ChangeSection>
          <ChangeRow
            scope={scope}
            permission="pages.edit"
            icon={RotateCw}
            title={retryAction.label}
            onPress={retryAction.onPress}
          />
        </ChangeSection>
      )}
    </DetailPage>
  );
}

export const pagesDeploymentDetailPage = definePage('pagesDeploymentDetail', PagesDeploymentDetail);
