import { z } from 'zod';

import { deriveId } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { getTimestamp } from '../../state/timestamps';
import { getZone } from '../../state/zones';

export const waitingRoomSchema = z.object({
  name: z.string().regex(/^[\w-]+$/),
  host: z.hostname(),
  total_active_users: z.int32().min(200),
  new_users_per_minute: z.int32().min(200),
  path: z
    .string()
    .regex(/^\/[^*?]*$/)
    .default('/'),
  description: z.string().default(''),
  session_duration: z.int().min(1).max(30).default(5),
  queue_all: z.boolean().default(false),
  suspended: z.boolean().default(false),
  queueing_method: z.enum(['fifo', 'random', 'passthrough', 'reject']).default('fifo'),
  default_template_language: z.string().default('en-US'),
});

export interface WaitingRoom extends z.output<typeof waitingRoomSchema> {
  id: string;
  created_on: string;
  modified_on: string;
}

/** How many visitors currently request each path. */
const VISITOR_COUNTS_BY_PATH: Partial<Record<string, number>> = {
  '/tickets': 3340,
  '/checkout': 184,
  '/preview': 62,
};

const FIXTURES = [
  {
    name: 'conference-tickets',
    path: '/tickets',
    description: 'Early-bird sale',
    total_active_users: 1500,
    new_users_per_minute: 300,
    session_duration: 10,
    default_template_language: 'de-DE',
  },
  { name: 'shop-checkout', path: '/checkout', total_active_users: 800 },
  { name: 'release-preview', path: '/preview', queue_all: true },
  { name: 'winter-sale', path: '/sale', suspended: true },
];

export function createWaitingRoom(
  id: string,
  fields: z.input<typeof waitingRoomSchema>,
  createdOn = getTimestamp(),
): WaitingRoom {
  return { ...waitingRoomSchema.parse(fields), id, created_on: createdOn, modified_on: createdOn };
}

export function computeQueueStatus(room: WaitingRoom): object {
  const visitorCount = room.suspended ? 0 : (VISITOR_COUNTS_BY_PATH[room.path] ?? 0);
  const activeCount = room.queue_all ? 0 : Math.min(visitorCount, room.total_active_users);
  const queuedCount = visitorCount - activeCount;
  const queueStatus = queuedCount > 0 ? 'queueing' : 'not_queueing';
  return {
    status: room.suspended ? 'suspended' : queueStatus,
    event_id: '',
    estimated_queued_users: queuedCount,
    estimated_total_active_users: activeCount,
    max_estimated_time_minutes: Math.ceil(queuedCount / room.new_users_per_minute),
  };
}

/** Keyed by zone id. */
export const waitingRooms = defineCollection((zoneId, state) => {
  const defaults = {
    host: getZone(state, zoneId).name,
    total_active_users: 500,
    new_users_per_minute: 200,
  };
  return FIXTURES.map((fields, index) =>
    createWaitingRoom(
      deriveId('waitingRoom', zoneId, index),
      { ...defaults, ...fields },
      getTimestamp({ days: -3 - index * 21 }),
    ),
  );
});
