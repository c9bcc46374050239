import type { ReactElement } from 'react';

import { Card, HStack, Meter, Section, StatCard, Text } from '../../../components';
import { QueryFallback } from '../../../containers';
import type { QueryResult } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatNumber, formatRecentTime } from '../../../i18n/format';
import type { QueueStatus, WaitingRoom } from '../../../services/provider/waitingRooms';

const t = getTranslator('waitingRooms');

const HIGH_OCCUPANCY_RATIO = 0.9;

export function QueueSection({
  room,
  query,
}: {
  room: WaitingRoom;
  query: QueryResult<QueueStatus>;
}): ReactElement {
  const { data: queue, fetchedAt, isFetching, refetch } = query;
  const activeCount = queue?.estimated_total_active_users ?? 0;
  const occupancyRatio = activeCount / room.total_active_users;
  const statistics = (
    <>
      <HStack align="stretch">
        <StatCard
          label={t('queue.waiting')}
          value={queue && formatNumber(queue.estimated_queued_users ?? 0)}
        />
        <StatCard
          label={t('queue.waitTime')}
          value={
            queue &&
            t('queue.minutes', { minutes: formatNumber(queue.max_estimated_time_minutes ?? 0) })
          }
        />
      </HStack>
      <Card accessible>
        <HStack justify="space-between">
          <Text variant="secondary" color="textMuted">
            {t('queue.active')}
          </Text>
          <Text variant="secondary" isStrong>
            {queue &&
              t('queue.occupancy', {
                activeCount: formatNumber(activeCount),
                maxCount: formatNumber(room.total_active_users),
              })}
          </Text>
        </HStack>
        <Meter
          ratio={occupancyRatio}
          tone={occupancyRatio >= HIGH_OCCUPANCY_RATIO ? 'warning' : 'success'}
        />
      </Card>
    </>
  );
  return (
    <Section
      title={
        fetchedAt === undefined
          ? t('queue.title')
          : t('queue.titleAt', { time: formatRecentTime(fetchedAt) })
      }
      action={{ label: t('queue.refresh'), isDisabled: isFetching, onPress: () => void refetch() }}
    >
      {queue ? statistics : <QueryFallback query={query} skeleton={statistics} />}
    </Section>
  );
}
