import { defineAccountList } from '../../state/accountList';
import { deriveId } from '../../state/ids';
import { getTimestamp } from '../../state/timestamps';

interface QueueResource {
  queue_id: string;
  queue_name: string;
  created_on: string;
  settings: object;
  producers: object[];
  producers_total_count: number;
  consumers: object[];
  consumers_total_count: number;
}

export interface StoredQueue {
  queue: QueueResource;
  backlogCount: number;
  purge?: { startedAt: string; completesAt: string };
}

type QueueFields = Pick<QueueResource, 'queue_name'> &
  Partial<QueueResource> & { backlogCount?: number };

export function createStoredQueue(
  queueId: string,
  { backlogCount = 0, producers = [], consumers = [], settings, ...fields }: QueueFields,
): StoredQueue {
  return {
    backlogCount,
    queue: {
      queue_id: queueId,
      created_on: getTimestamp(),
      ...fields,
      settings: {
        delivery_delay: 0,
        delivery_paused: false,
        message_retention_period: 345_600,
        ...settings,
      },
      producers,
      producers_total_count: producers.length,
      consumers,
      consumers_total_count: consumers.length,
    },
  };
}

function createFixtures(): QueueFields[] {
  return [
    {
      queue_name: 'booking-emails',
      backlogCount: 12,
      producers: [{ type: 'worker', script: 'booking-api' }],
      consumers: [
        {
          type: 'worker',
          script_name: 'mail-sender',
          dead_letter_queue: 'failed-emails',
          settings: { batch_size: 10, max_retries: 3 },
        },
      ],
    },
    {
      queue_name: 'thumbnail-jobs',
      backlogCount: 4820,
      settings: { delivery_paused: true },
      producers: [{ type: 'r2_bucket', bucket_name: 'site-assets' }],
      consumers: [
        {
          type: 'worker',
          script_name: 'image-resizer',
          settings: { batch_size: 5, max_retries: 1 },
        },
      ],
    },
    {
      queue_name: 'failed-emails',
      backlogCount: 3,
      settings: { message_retention_period: 1_209_600 },
    },
  ];
}

export const storedQueues = defineAccountList(accountId =>
  createFixtures().map((fields, index) =>
    createStoredQueue(deriveId('queue', accountId, index), {
      created_on: getTimestamp({ days: -200 + index * 30 }),
      ...fields,
    }),
  ),
);
