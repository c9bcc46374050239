import type { AccountScope } from '../../../core/scope/providerScope';
import {
  getQueue,
  getQueueMetrics,
  getQueuePurgeStatus,
  listQueues,
  type Queue,
  type QueueMetrics,
  type QueuePurgeStatus,
  type QueueTarget,
} from '../../../services/provider/queues';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

type QueueScope = AccountScope & QueueTarget;

export const queuesQuery = defineProviderQuery<AccountScope, Queue[]>({
  name: 'queues',
  permission: 'queues.read',
  fetch: listQueues,
});

export const queueQuery = defineProviderQuery<QueueScope, Queue>({
  name: 'queue',
  permission: 'queues.read',
  fetch: getQueue,
});

/** `isPurging` is part of the cache key, so that the end of a purge reads the backlog again. */
export const queueMetricsQuery = defineProviderQuery<
  QueueScope & { isPurging: boolean },
  QueueMetrics
>({
  name: 'queueMetrics',
  permission: 'queues.read',
  fetch: getQueueMetrics,
  staleAfterSeconds: 1,
});

export const queuePurgeStatusQuery = defineProviderQuery<QueueScope, QueuePurgeStatus>({
  name: 'queuePurgeStatus',
  permission: 'queues.read',
  fetch: getQueuePurgeStatus,
});
