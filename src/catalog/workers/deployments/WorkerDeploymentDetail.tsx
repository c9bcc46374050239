import type { ReactElement } from 'react';

import {
  Card,
  HStack,
  Meter,
  ResourceHeading,
  RowGroup,
  Section,
  Text,
  ValueRow,
} from '../../../components';
import { useCopyToClipboard, useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDateTime, formatRelativeTime, joinDetails } from '../../../i18n/format';
import type { WorkerDeployment } from '../../../services/provider/workerDeployments';
import { definePage, DetailPage, useDetailQuery, useOpenPage } from '../../shared';
import type { WorkerPageProps } from '../shared/workerQueries';
import {
  describeWorkerDeployment,
  formatDeployedVersions,
  formatSource,
  formatVersion,
  getRollbackBlocker,
} from './presentation';
import { workerDeploymentQuery, workerDeploymentsQuery, workerVersionsQuery } from './queries';
import { rollbackFormPage } from './RollbackForm';

const t = getTranslator('workerDeployments');
const tCommon = getTranslator('common');

function WorkerDeploymentDetail({
  scope,
  workerName,
  row,
}: WorkerPageProps & { row: WorkerDeployment }): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const target = { ...scope, workerName };
  const query = useDetailQuery(workerDeploymentQuery, { ...target, deploymentId: row.id }, row);
  const deployments = useProviderQuery(workerDeploymentsQuery, target);
  const versions = useProviderQuery(workerVersionsQuery, target);
  const deployment = query.data;
  const liveDeployment = deployments.data?.items[0];
  const isLive = deployment.id === liveDeployment?.id;
  const shares = deployment.versions ?? [];
  const initialVersionId = isLive || shares.length > 1 ? undefined : shares[0]?.version_id;
  const blocker =
    initialVersionId && versions.data
      ? getRollbackBlocker(initialVersionId, versions.data, liveDeployment)
      : undefined;
  const { explanation, ...heading } = describeWorkerDeployment(deployment, isLive);

  return (
    <DetailPage
      title={t('detailTitle')}
      scope={scope}
      query={query}
      otherQueries={[deployments, versions]}
      mainAction={{
        label: t(initialVersionId ? 'rollBackHere' : 'rollBack'),
        permission: 'workersScripts.edit',
        isDisabled: blocker !== undefined,
        onPress: () => openPage(rollbackFormPage, { scope, workerName, initialVersionId }),
      }}
    >
      <ResourceHeading
        {...heading}
        caption={formatRelativeTime(deployment.created_on)}
        explanation={
          blocker
            ? joinDetails(formatDeployedVersions(deployment, versions.data), blocker)
            : explanation
        }
      />
      <Section title={t('sections.traffic')}>
        {shares.map(({ version_id, percentage }) => (
          <Card key={version_id}>
            <HStack justify="space-between">
              <Text isStrong>{formatVersion(version_id, versions.data)}</Text>
              <Text variant="heading">{`${percentage}%`}</Text>
            </HStack>
            <Meter ratio={percentage / 100} tone={heading.status.tone} />
            <Text variant="mono" color="textSubtle" selectable>
              {version_id}
            </Text>
          </Card>
        ))}
      </Section>
      <Section title={tCommon('details')}>
        <RowGroup>
          <ValueRow label={t('fields.worker')} value={workerName} />
          <ValueRow label={t('fields.deployed')} value={formatDateTime(deployment.created_on)} />
          <ValueRow label={t('fields.author')} value={deployment.author_email} />
          <ValueRow label={t('fields.source')} value={formatSource(deployment)} />
          <ValueRow
            label={t('fields.id')}
            value={deployment.id}
            isMonospace
            onCopy={copyToClipboard}
          />
        </RowGroup>
      </Section>
    </DetailPage>
  );
}

export const workerDeploymentDetailPage = definePage(
  'workerDeploymentDetail',
  WorkerDeploymentDetail,
);
