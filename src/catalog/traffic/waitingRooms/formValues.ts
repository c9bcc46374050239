import { z } from 'zod';

import {
  createIntegerTextSchema,
  createNormalizedTextSchema,
  createOptionalTextSchema,
} from '../../../containers';
import { normalizePageAddress } from '../../../core/network/pageAddress';
import { getTranslator } from '../../../i18n';
import type { WaitingRoomInput } from '../../../services/provider/waitingRooms';
import { addFieldIssue, createIdentifierNameSchema } from '../../shared';

const t = getTranslator('waitingRooms');

const MIN_VISITOR_COUNT = 200;
const MAX_VISITOR_COUNT = 2_147_483_647;
const DEFAULT_SESSION_MINUTES = 5;

export interface RoomFormValues {
  name: string;
  /** The room's host and path. */
  address: string;
  description: string;
  maxActiveCount: string;
  admissionsPerMinute: string;
  sessionMinutes: string;
}

export function createRoomFormSchema(zoneName: string): z.ZodType<RoomFormValues, RoomFormValues> {
  return z
    .object({
      name: createIdentifierNameSchema(t('form.invalidName')),
      address: createNormalizedTextSchema(
        text => normalizePageAddress(text, zoneName),
        t('form.invalidAddress', { zoneName }),
      ),
      description: createOptionalTextSchema(500),
      maxActiveCount: createIntegerTextSchema(MIN_VISITOR_COUNT, MAX_VISITOR_COUNT),
      admissionsPerMinute: createIntegerTextSchema(MIN_VISITOR_COUNT, MAX_VISITOR_COUNT),
      sessionMinutes: createIntegerTextSchema(1, 30),
    })
    .superRefine(({ admissionsPerMinute, maxActiveCount }, context) => {
      if (Number(admissionsPerMinute) > Number(maxActiveCount)) {
        addFieldIssue(context, ['admissionsPerMinute'], t('form.rateAboveCapacity'));
      }
    });
}

export function formatRoomAddress({ host, path }: WaitingRoomInput): string {
  return host + (path || '/');
}

export function toFormValues(room: WaitingRoomInput): RoomFormValues {
  return {
    name: room.name,
    address: formatRoomAddress(room),
    description: room.description ?? '',
    maxActiveCount: String(room.total_active_users),
    admissionsPerMinute: String(room.new_users_per_minute),
    sessionMinutes: String(room.session_duration ?? DEFAULT_SESSION_MINUTES),
  };
}

export function createNewRoomValues(zoneName: string): RoomFormValues {
  return toFormValues({
    name: '',
    host: zoneName,
    total_active_users: 1000,
    new_users_per_minute: 500,
  });
}

export function toRoomInput({
  name,
  address,
  description,
  ...limits
}: RoomFormValues): WaitingRoomInput {
  const pathIndex = address.indexOf('/');
  return {
    name,
    host: address.slice(0, pathIndex),
    path: address.slice(pathIndex),
    description,
    total_active_users: Number(limits.maxActiveCount),
    new_users_per_minute: Number(limits.admissionsPerMinute),
    session_duration: Number(limits.sessionMinutes),
  };
}
