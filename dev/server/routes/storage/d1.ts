import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, requireResource } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parseBody, parseQuery } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { defineAccountList, getAccountItems } from '../../state/accountList';
import { deriveId, deriveUuid, generateUuid } from '../../state/ids';
import { removeListItem } from '../../state/removeListItem';
import { DAY_MS, getTimestamp, isPast } from '../../state/timestamps';

const DATABASES_PATH = '/accounts/:accountId/d1/database';
const DATABASE_PATH = `${DATABASES_PATH}/:databaseId`;
const HISTORY_DAY_COUNT = 30;

const DATABASE_NOT_FOUND = { code: 7404, message: 'The database could not be found' };
const DUPLICATE_NAME = { code: 7502, message: 'A database with that name already exists' };
const INVALID_RESTORE_POINT = {
  code: 7400,
  message: 'Provide either a bookmark or a timestamp within the last 30 days',
};

interface DatabaseResource {
  uuid: string;
  name: string;
  created_at: string;
  version: string;
  file_size: number;
  jurisdiction: string | null;
  read_replication: { mode: string };
}

interface StoredDatabase {
  database: DatabaseResource;
  restoreCount: number;
}

const createSchema = z.strictObject({
  name: z.string().regex(/^[a-zA-Z0-9][a-zA-Z0-9_-]*$/),
  jurisdiction: z.enum(['eu', 'fedramp', 'us']).optional(),
  primary_location_hint: z.enum(['wnam', 'enam', 'weur', 'eeur', 'apac', 'oc']).optional(),
});
const restoreSchema = z
  .object({
    bookmark: z.string().regex(/^([\da-f]{8}-){3}[\da-f]{32}$/, 'Invalid bookmark'),
    timestamp: z.iso.datetime(),
  })
  .partial();

function createDatabase(
  fields: Pick<DatabaseResource, 'uuid' | 'name'> & Partial<DatabaseResource>,
): StoredDatabase {
  return {
    database: {
      created_at: getTimestamp(),
      version: 'production',
      file_size: 12_288,
      jurisdiction: null,
      read_replication: { mode: 'disabled' },
      ...fields,
    },
    restoreCount: 0,
  };
}

export const storedD1Databases = defineAccountList(accountId =>
  [
    { name: 'bookings', file_size: 184_300_000, read_replication: { mode: 'auto' } },
    { name: 'newsletter', file_size: 12_700_000, jurisdiction: 'eu' },
    { name: 'bookings-staging', file_size: 940_000 },
  ].map((fields, index) =>
    createDatabase({
      uuid: deriveUuid('d1', accountId, index),
      created_at: getTimestamp({ days: -330 + index * 140 }),
      ...fields,
    }),
  ),
);

const requireRead = requirePermission('D1 Read');
const requireWrite = requirePermission('D1 Write');

function requireDatabase(context: ProviderContext): StoredDatabase {
  return requireResource(
    getAccountItems(context, storedD1Databases).find(
      ({ database }) => database.uuid === context.req.param('databaseId'),
    ),
    DATABASE_NOT_FOUND,
  );
}

function getBookmark({ database, restoreCount }: StoredDatabase): string {
  return `${String(85 + restoreCount).padStart(8, '0')}-0000024c-00004c6d-${deriveId(database.uuid, restoreCount)}`;
}

function isWithinHistory(timestamp: string): boolean {
  return isPast(timestamp) && Date.parse(timestamp) > Date.now() - HISTORY_DAY_COUNT * DAY_MS;
}

export const d1Routes = createRouteApp();

d1Routes.get(DATABASES_PATH, requireRead, context => {
  const databases = getAccountItems(context, storedD1Databases).map(({ database }) => ({
    ...database,
    read_replication: undefined,
  }));
  return sendPage(context, databases, {
    defaultPageSize: 1000,
    minPageSize: 10,
    maxPageSize: 10_000,
    hasTotalPages: false,
  });
});

d1Routes.post(DATABASES_PATH, requireWrite, async context => {
  const { name, jurisdiction = null } = await parseBody(context, createSchema);
  const databases = getAccountItems(context, storedD1Databases);
  if (databases.some(({ database }) => database.name === name)) {
    throw new ApiError(400, DUPLICATE_NAME);
  }
  const stored = createDatabase({ uuid: generateUuid(context.var.state), name, jurisdiction });
  databases.push(stored);
  return sendResult(context, stored.database);
});

d1Routes.get(DATABASE_PATH, requireRead, context =>
  sendResult(context, requireDatabase(context).database),
);

d1Routes.delete(DATABASE_PATH, requireWrite, context => {
  removeListItem(getAccountItems(context, storedD1Databases), requireDatabase(context));
  return sendResult(context, null);
});

d1Routes.get(`${DATABASE_PATH}/time_travel/bookmark`, requireRead, context =>
  sendResult(context, { bookmark: getBookmark(requireDatabase(context)) }),
);

d1Routes.post(`${DATABASE_PATH}/time_travel/restore`, requireWrite, context => {
  const stored = requireDatabase(context);
  const { bookmark, timestamp } = parseQuery(context, restoreSchema);
  const isValid =
    timestamp === undefined
      ? bookmark !== undefined
      : bookmark === undefined && isWithinHistory(timestamp);
  if (!isValid) {
    throw new ApiError(400, INVALID_RESTORE_POINT);
  }
  const previousBookmark = getBookmark(stored);
  stored.restoreCount += 1;
  return sendResult(context, {
    bookmark: getBookmark(stored),
    previous_bookmark: previousBookmark,
    message: 'Database restored successfully',
  });
});
