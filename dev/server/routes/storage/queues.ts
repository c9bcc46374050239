import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, requireResource } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { getAccountItems } from '../../state/accountList';
import { generateId } from '../../state/ids';
import { removeListItem } from '../../state/removeListItem';
import { getTimestamp, isPast, MINUTE_MS } from '../../state/timestamps';
import { createStoredQueue, storedQueues, type StoredQueue } from './queueFixtures';

const QUEUES_PATH = '/accounts/:accountId/queues';
const QUEUE_PATH = `${QUEUES_PATH}/:queueId`;
const MESSAGE_BYTE_COUNT = 640;
const PURGE_DURATION = { minutes: 0.1 };

const QUEUE_NOT_FOUND = { code: 11000, message: 'Queue does not exist' };
const DUPLICATE_NAME = { code: 11009, message: 'Queue name is already taken.' };
const QUEUE_IN_USE = {
  code: 11005,
  message: 'Cannot delete a queue that is still referenced by a Worker.',
};

const settingsSchema = z
  .looseObject({
    delivery_delay: z.int().min(0).max(86_400),
    delivery_paused: z.boolean(),
    message_retention_period: z.int().min(60).max(1_209_600),
  })
  .partial();
const queueSchema = z.object({
  queue_name: z.string().regex(/^[a-z0-9][a-z0-9-]{0,62}$/),
  settings: settingsSchema.optional(),
});
const purgeSchema = z.object({ delete_messages_permanently: z.literal(true) });

const requireRead = requirePermission('Queues Read', 'Workers Scripts Read');
const requireWrite = requirePermission('Queues Write', 'Workers Scripts Write');

function requireQueue(context: ProviderContext): StoredQueue {
  return requireResource(
    getAccountItems(context, storedQueues).find(
      ({ queue }) => queue.queue_id === context.req.param('queueId'),
    ),
    QUEUE_NOT_FOUND,
  );
}

export const queueRoutes = createRouteApp();

queueRoutes.get(QUEUES_PATH, requireRead, context =>
  sendPage(
    context,
    getAccountItems(context, storedQueues).map(({ queue }) => queue),
    { defaultPageSize: 100, maxPageSize: 500 },
  ),
);

queueRoutes.post(QUEUES_PATH, requireWrite, async context => {
  const fields = await parseBody(context, queueSchema);
  const queues = getAccountItems(context, storedQueues);
  if (queues.some(({ queue }) => queue.queue_name === fields.queue_name)) {
    throw new ApiError(409, DUPLICATE_NAME);
  }
  const stored = createStoredQueue(generateId(context.var.state), fields);
  queues.push(stored);
  return sendResult(context, stored.queue);
});

queueRoutes.get(QUEUE_PATH, requireRead, context =>
  sendResult(context, requireQueue(context).queue),
);

queueRoutes.patch(QUEUE_PATH, requireWrite, async context => {
  const { queue } = requireQueue(context);
  const fields = await parseBody(context, queueSchema.partial());
  return sendResult(
    context,
    Object.assign(queue, { ...fields, settings: { ...queue.settings, ...fields.settings } }),
  );
});

queueRoutes.delete(QUEUE_PATH, requireWrite, context => {
  const stored = requireQueue(context);
  if (stored.queue.producers.length + stored.queue.consumers.length > 0) {
    throw new ApiError(400, QUEUE_IN_USE);
  }
  removeListItem(getAccountItems(context, storedQueues), stored);
  return sendResult(context, undefined);
});

queueRoutes.get(`${QUEUE_PATH}/metrics`, requireRead, context => {
  const { backlogCount, purge } = requireQueue(context);
  const messageCount = purge && isPast(purge.completesAt) ? 0 : backlogCount;
  const metrics = {
    backlog_count: messageCount,
    backlog_bytes: messageCount * MESSAGE_BYTE_COUNT,
    oldest_message_timestamp_ms: messageCount && Date.now() - (messageCount * MINUTE_MS) / 4,
  };
  return context.req.header('Accept') === 'application/json'
    ? sendResult(context, metrics)
    : context.body(`data: ${JSON.stringify(metrics)}\n\n`, 200, {
        'Content-Type': 'text/event-stream',
      });
});

queueRoutes.post(`${QUEUE_PATH}/purge`, requireWrite, async context => {
  await parseBody(context, purgeSchema);
  const stored = requireQueue(context);
  stored.purge = { startedAt: getTimestamp(), completesAt: getTimestamp(PURGE_DURATION) };
  return sendResult(context, stored.queue);
});

queueRoutes.get(`${QUEUE_PATH}/purge`, requireRead, context => {
  const { purge } = requireQueue(context);
  return sendResult(
    context,
    purge ? { started_at: purge.startedAt, completed: String(isPast(purge.completesAt)) } : {},
  );
});
