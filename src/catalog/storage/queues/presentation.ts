import type { Status } from '../../../components';
import { getTranslator } from '../../../i18n';
import { formatUnknownValue, joinDetails } from '../../../i18n/format';
import type { Queue, QueueConsumer } from '../../../services/provider/queues';

const t = getTranslator('queues');

const ENDPOINT_TYPES = ['worker', 'r2_bucket', 'http_pull'] as const;
const STATE_TONES = { delivering: 'success', paused: 'warning', unconsumed: 'neutral' } as const;

function countConsumers(queue: Queue): number {
  return queue.consumers_total_count ?? queue.consumers?.length ?? 0;
}

export function describeQueueStatus(queue: Queue): { status: Status; explanation: string } {
  const activeState = countConsumers(queue) > 0 ? 'delivering' : 'unconsumed';
  const state = queue.settings?.delivery_paused ? 'paused' : activeState;
  return {
    status: { label: t(`states.${state}.label`), tone: STATE_TONES[state] },
    explanation: t(`states.${state}.explanation`),
  };
}

export function formatEndpointCounts(queue: Queue): string {
  return joinDetails(
    t('producerCount', { count: queue.producers_total_count ?? queue.producers?.length ?? 0 }),
    t('consumerCount', { count: countConsumers(queue) }),
  );
}

export function formatEndpointType(type: string | undefined): string {
  const knownType = ENDPOINT_TYPES.find(name => name === type);
  return knownType ? t(`endpoints.${knownType}`) : formatUnknownValue(type);
}

export function formatConsumerSettings({ settings, dead_letter_queue }: QueueConsumer): string {
  return joinDetails(
    typeof settings?.batch_size === 'number' && t('batchSize', { batchSize: settings.batch_size }),
    typeof settings?.max_retries === 'number' && t('retryCount', { count: settings.max_retries }),
    dead_letter_queue && t('deadLetter', { name: dead_letter_queue }),
  );
}
