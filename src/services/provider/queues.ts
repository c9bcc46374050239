import { catchErrorKinds } from '../../core/errors/providerError';
import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

export interface QueueSettings {
  delivery_delay?: number;
  delivery_paused?: boolean;
  message_retention_period?: number;
}

export interface QueueConsumer {
  type?: string;
  script_name?: string;
  /** Older responses have it in place of `script_name`. */
  script?: string;
  dead_letter_queue?: string | null;
  settings?: { batch_size?: number | null; max_retries?: number | null } | null;
}

export interface Queue {
  queue_id: string;
  queue_name: string;
  created_on?: string | null;
  settings?: QueueSettings | null;
  producers?: { type?: string; script?: string; bucket_name?: string }[] | null;
  producers_total_count?: number | null;
  consumers?: QueueConsumer[] | null;
  consumers_total_count?: number | null;
}

export interface QueueMetrics {
  backlog_count?: number | null;
  backlog_bytes?: number | null;
  /** 0 when it is unknown. */
  oldest_message_timestamp_ms?: number | null;
}

export interface QueuePurgeStatus {
  startedAt?: string;
  isRunning: boolean;
}

export interface QueueTarget {
  accountId: string;
  queueId: string;
}

export function getQueuesPath({ accountId }: { accountId: string }): string {
  return encodePath`/accounts/${accountId}/queues`;
}

function getQueuePath(target: QueueTarget): string {
  return getQueuesPath(target) + encodePath`/${target.queueId}`;
}

export function listQueues(
  client: ProviderClient,
  account: { accountId: string },
  options?: ListOptions<Queue>,
): Promise<Queue[]> {
  return listAllPages(client, getQueuesPath(account), { ...options, pageSize: 500 });
}

export function getQueue(client: ProviderClient, target: QueueTarget): Promise<Queue> {
  return client.get(getQueuePath(target));
}

export function createQueue(
  client: ProviderClient,
  account: { accountId: string },
  input: Pick<Queue, 'queue_name' | 'settings'>,
): Promise<Queue> {
  return client.post(getQueuesPath(account), input);
}

export function updateQueueSettings(
  client: ProviderClient,
  target: QueueTarget,
  settings: QueueSettings,
): Promise<Queue> {
  return client.patch(getQueuePath(target), { settings });
}

export function deleteQueue(client: ProviderClient, target: QueueTarget): Promise<unknown> {
  return client.delete(getQueuePath(target));
}

// Without the Accept header, the path can answer with an event stream that never ends.
export async function getQueueMetrics(
  client: ProviderClient,
  target: QueueTarget,
): Promise<QueueMetrics> {
  const { result } = await client.request<QueueMetrics | null>({
    method: 'GET',
    path: `${getQueuePath(target)}/metrics`,
    headers: { Accept: 'application/json' },
  });
  return result ?? {};
}

export function purgeQueue(client: ProviderClient, target: QueueTarget): Promise<unknown> {
  return client.post(`${getQueuePath(target)}/purge`, { delete_messages_permanently: true });
}

export async function getQueuePurgeStatus(
  client: ProviderClient,
  target: QueueTarget,
): Promise<QueuePurgeStatus> {
  const status = await catchErrorKinds(
    client.get<{ started_at?: string | null; completed?: string | boolean | null } | null>(
      `${getQueuePath(target)}/purge`,
    ),
    'notFound',
  );
  const startedAt = status?.started_at || undefined;
  // The schema declares `completed` as a string without naming its values.
  const isCompleted = Boolean(status?.completed) && status?.completed !== 'false';
  return { startedAt, isRunning: startedAt !== undefined && !isCompleted };
}
