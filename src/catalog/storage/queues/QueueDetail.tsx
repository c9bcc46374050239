import Eraser from 'lucide-react-native/icons/eraser';
import Inbox from 'lucide-react-native/icons/inbox';
import Layers from 'lucide-react-native/icons/layers';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import {
  Banner,
  HStack,
  ResourceHeading,
  RowGroup,
  Section,
  StatCard,
  ValueRow,
} from '../../../components';
import { ChangeRow, ChangeSection, useConfirmChange } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useCopyToClipboard, useProviderQuery, type QueryResult } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import {
  formatBytes,
  formatCount,
  formatDate,
  formatRelativeTime,
  joinDetails,
} from '../../../i18n/format';
import type { Queue, QueueMetrics } from '../../../services/provider/queues';
import {
  ConfirmationRow,
  definePage,
  DeleteResourceRow,
  DetailPage,
  SectionFallback,
  useDetailQuery,
  useOpenPage,
} from '../../shared';
import { buildQueueConfirmation } from './changes';
import { describeQueueTiming, toFormValues } from './formValues';
import { describeQueueStatus } from './presentation';
import { queueMetricsQuery, queuePurgeStatusQuery, queueQuery } from './queries';
import { QueueEndpoints } from './QueueEndpoints';
import { queueFormPage } from './QueueForm';

const t = getTranslator('queues');
const tCommon = getTranslator('common');

function Backlog({ query }: { query: QueryResult<QueueMetrics> }): ReactElement {
  const metrics = query.data;
  if (query.error && metrics === undefined) {
    return <SectionFallback query={query} />;
  }
  const oldestTime = metrics?.oldest_message_timestamp_ms;
  return (
    <HStack>
      <StatCard
        icon={Layers}
        label={t('backlog.count')}
        value={metrics && formatCount(metrics.backlog_count ?? 0)}
        caption={
          metrics &&
          joinDetails(
            formatBytes(metrics.backlog_bytes ?? 0),
            Boolean(oldestTime) && t('backlog.oldest', { time: formatRelativeTime(oldestTime) }),
          )
        }
      />
    </HStack>
  );
}

function QueueDetail({ scope, row }: { scope: AccountScope; row: Queue }): ReactElement {
  const openPage = useOpenPage();
  const confirmChange = useConfirmChange();
  const copyToClipboard = useCopyToClipboard();
  const target = { ...scope, queueId: row.queue_id };
  const query = useDetailQuery(queueQuery, target, row);
  const purge = useDetailQuery(
    queuePurgeStatusQuery,
    target,
    { isRunning: false },
    status => status.isRunning,
  );
  const { isRunning: isPurging, startedAt: purgedAt } = purge.data;
  const metrics = useProviderQuery(queueMetricsQuery, { ...target, isPurging });
  const queue = query.data;
  const deliveryOperation = queue.settings?.delivery_paused ? 'resume' : 'pause';
  return (
    <DetailPage
      title={t('detailTitle')}
      scope={scope}
      query={query}
      otherQueries={[metrics, purge]}
      mainAction={{
        label: t(`${deliveryOperation}.action`),
        permission: 'queues.edit',
        onPress: () => confirmChange(buildQueueConfirmation(scope, queue, deliveryOperation)),
      }}
    >
      <ResourceHeading icon={Inbox} title={queue.queue_name} {...describeQueueStatus(queue)} />
      {isPurging && <Banner isAlert tone="accent" icon={Eraser} message={t('purge.running')} />}
      <Backlog query={metrics} />
      <QueueEndpoints scope={scope} queue={queue} />
      <Section title={tCommon('details')}>
        <RowGroup>
          {describeQueueTiming(toFormValues(queue)).map(({ label, value }) => (
            <ValueRow key={label} label={label} value={value} />
          ))}
          {purgedAt !== undefined && !isPurging && (
            <ValueRow label={t('fields.lastPurge')} value={formatRelativeTime(purgedAt)} />
          )}
          <ValueRow label={tCommon('created')} value={formatDate(queue.created_on)} />
          <ValueRow
            label={t('fields.id')}
            value={queue.queue_id}
            isMonospace
            onCopy={copyToClipboard}
          />
        </RowGroup>
      </Section>
      <ChangeSection>
        <ChangeRow
          scope={scope}
          permission="queues.edit"
          icon={Timer}
          title={t('edit')}
          onPress={() => openPage(queueFormPage, { scope, queue })}
        />
        <ConfirmationRow confirmation={buildQueueConfirmation(scope, queue, 'purge')} />
        <DeleteResourceRow {...buildQueueConfirmation(scope, queue, 'remove')} />
      </ChangeSection>
    </DetailPage>
  );
}

export const queueDetailPage = definePage('queueDetail', QueueDetail);
