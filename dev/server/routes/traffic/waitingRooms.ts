import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { requireItem } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parsePatchBody } from '../../http/patchBody';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { requirePlan } from '../../middleware/requirePlan';
import { generateId } from '../../state/ids';
import { removeListItem } from '../../state/removeListItem';
import { getTimestamp } from '../../state/timestamps';
import {
  computeQueueStatus,
  createWaitingRoom,
  waitingRooms,
  waitingRoomSchema,
  type WaitingRoom,
} from './waitingRoomFixtures';

const ROOMS_PATH = '/zones/:zoneId/waiting_rooms';
const ROOM_PATH = `${ROOMS_PATH}/:roomId`;

const requireRead = requirePermission('Waiting Rooms Read');
const requireWrite = requirePermission('Waiting Rooms Write');

function getRooms({ var: { state, zone } }: ProviderContext): WaitingRoom[] {
  return waitingRooms.get(state, zone.id);
}

function requireRoom(context: ProviderContext): WaitingRoom {
  return requireItem(getRooms(context), context.req.param('roomId') ?? '');
}

function createBodySchema(context: ProviderContext): typeof waitingRoomSchema {
  const otherRooms = getRooms(context).filter(({ id }) => id !== context.req.param('roomId'));
  return waitingRoomSchema
    .refine(({ name }) => !otherRooms.some(room => room.name === name), {
      path: ['name'],
      error: 'A waiting room with this name already exists',
    })
    .refine(({ host }) => `.${host}`.endsWith(`.${context.var.zone.name}`), {
      path: ['host'],
      error: 'The host does not belong to this zone',
    })
    .refine(fields => fields.new_users_per_minute <= fields.total_active_users, {
      path: ['new_users_per_minute'],
      error: 'New users per minute must not exceed total active users',
    });
}

export const waitingRoomRoutes = createRouteApp();

waitingRoomRoutes.use(`${ROOMS_PATH}/*`, requirePlan('business'));

waitingRoomRoutes.get(ROOMS_PATH, requireRead, context =>
  sendPage(context, getRooms(context), { minPageSize: 5, maxPageSize: 1000 }),
);

waitingRoomRoutes.get(ROOM_PATH, requireRead, context => sendResult(context, requireRoom(context)));

waitingRoomRoutes.get(`${ROOM_PATH}/status`, requireRead, context =>
  sendResult(context, computeQueueStatus(requireRoom(context))),
);

waitingRoomRoutes.post(ROOMS_PATH, requireWrite, async context => {
  const fields = await parseBody(context, createBodySchema(context));
  const room = createWaitingRoom(generateId(context.var.state), fields);
  getRooms(context).push(room);
  return sendResult(context, room);
});

waitingRoomRoutes.patch(ROOM_PATH, requireWrite, async context => {
  const room = requireRoom(context);
  const fields = await parsePatchBody(context, createBodySchema(context));
  return sendResult(context, Object.assign(room, fields, { modified_on: getTimestamp() }));
});

waitingRoomRoutes.delete(ROOM_PATH, requireWrite, context => {
  const room = requireRoom(context);
  removeListItem(getRooms(context), room);
  return sendResult(context, { id: room.id });
});
