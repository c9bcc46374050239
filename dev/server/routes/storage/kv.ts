import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, requireItem, requireResource } from '../../http/errors';
import { getCursorPage, sendPage } from '../../http/pagination';
import { parseBody, parseQuery } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { getAccountItems } from '../../state/accountList';
import { generateId } from '../../state/ids';
import { removeListItem } from '../../state/removeListItem';
import { storedKvEntries, storedKvNamespaces, type StoredKvEntry } from './kvFixtures';
import { parseMultipartBody } from './multipart';

const NAMESPACES_PATH = '/accounts/:accountId/storage/kv/namespaces';
const NAMESPACE_PATH = `${NAMESPACES_PATH}/:namespaceId`;
const VALUE_PATH = `${NAMESPACE_PATH}/values/:keyName`;
const MIN_TTL_SECONDS = 60;
const MAX_KEY_BYTE_COUNT = 512;
const MAX_METADATA_BYTE_COUNT = 1024;

const NAMESPACE_NOT_FOUND = { code: 10013, message: 'namespace not found' };
const DUPLICATE_TITLE = {
  code: 10014,
  message: 'a namespace with this account ID and title already exists',
};
const KEY_NOT_FOUND = { code: 10009, message: "get: 'key not found'" };
const KEY_TOO_LONG = { code: 10030, message: 'key name exceeds 512 bytes' };
const INVALID_EXPIRATION = {
  code: 10033,
  message: 'Expiration times must be at least 60 seconds in the future.',
};
const INVALID_METADATA = {
  code: 10047,
  message: 'metadata must be valid JSON of at most 1024 bytes',
};

const titleSchema = z.object({ title: z.string().min(1).max(512) });
const expirySchema = z
  .object({ expiration: z.coerce.number().int(), expiration_ttl: z.coerce.number().int() })
  .partial();

const requireRead = requirePermission('Workers KV Storage Read');
const requireWrite = requirePermission('Workers KV Storage Write');

function requireNamespace(context: ProviderContext): { id: string; title: string } {
  return requireItem(
    getAccountItems(context, storedKvNamespaces),
    context.req.param('namespaceId') ?? '',
    NAMESPACE_NOT_FOUND,
  );
}

/** Returns the namespace's entries after removing the expired ones. */
function getEntries(context: ProviderContext): Map<string, StoredKvEntry> {
  const entries = storedKvEntries.get(context.var.state, requireNamespace(context).id);
  const currentSeconds = Date.now() / 1000;
  entries.forEach(({ expiration }, name) => {
    if (expiration !== undefined && expiration <= currentSeconds) {
      entries.delete(name);
    }
  });
  return entries;
}

function requireEntry(context: ProviderContext): StoredKvEntry {
  return requireResource(
    getEntries(context).get(context.req.param('keyName') ?? ''),
    KEY_NOT_FOUND,
  );
}

async function parseTitle(context: ProviderContext): Promise<string> {
  const { title } = await parseBody(context, titleSchema);
  if (
    getAccountItems(context, storedKvNamespaces).some(
      namespace => namespace.title === title && namespace.id !== context.req.param('namespaceId'),
    )
  ) {
    throw new ApiError(400, DUPLICATE_TITLE);
  }
  return title;
}

function parseExpiration(context: ProviderContext): number | undefined {
  const query = parseQuery(context, expirySchema);
  const currentSeconds = Math.floor(Date.now() / 1000);
  const expiration =
    query.expiration_ttl === undefined ? query.expiration : currentSeconds + query.expiration_ttl;
  if (expiration !== undefined && expiration < currentSeconds + MIN_TTL_SECONDS) {
    throw new ApiError(400, INVALID_EXPIRATION);
  }
  return expiration;
}

function readMetadataText(bytes: Buffer): string {
  if (bytes.length > MAX_METADATA_BYTE_COUNT) {
    throw new ApiError(413, INVALID_METADATA);
  }
  try {
    JSON.parse(bytes.toString());
    return bytes.toString();
  } catch {
    throw new ApiError(400, INVALID_METADATA);
  }
}

async function parseContent(context: ProviderContext): Promise<StoredKvEntry> {
  const body = Buffer.from(await context.req.arrayBuffer());
  const contentType = context.req.header('Content-Type') ?? '';
  if (!contentType.startsWith('multipart/form-data')) {
    return { value: body };
  }
  const parts = parseMultipartBody(body, contentType);
  const metadata = parts.get('metadata');
  return {
    value: parts.get('value') ?? Buffer.alloc(0),
    metadataText: metadata && readMetadataText(metadata),
  };
}

export const kvRoutes = createRouteApp();

kvRoutes.get(NAMESPACES_PATH, requireRead, context =>
  sendPage(context, getAccountItems(context, storedKvNamespaces), {
    maxPageSize: 1000,
    hasTotalPages: false,
  }),
);

kvRoutes.post(NAMESPACES_PATH, requireWrite, async context => {
  const namespace = {
    title: await parseTitle(context),
    id: generateId(context.var.state),
    supports_url_encoding: true,
  };
  getAccountItems(context, storedKvNamespaces).push(namespace);
  return sendResult(context, namespace);
});

kvRoutes.get(NAMESPACE_PATH, requireRead, context =>
  sendResult(context, requireNamespace(context)),
);

kvRoutes.put(NAMESPACE_PATH, requireWrite, async context =>
  sendResult(
    context,
    Object.assign(requireNamespace(context), { title: await parseTitle(context) }),
  ),
);

kvRoutes.delete(NAMESPACE_PATH, requireWrite, context => {
  removeListItem(getAccountItems(context, storedKvNamespaces), requireNamespace(context));
  return sendResult(context, null);
});

kvRoutes.get(`${NAMESPACE_PATH}/keys`, requireRead, context => {
  const entries = getEntries(context);
  const prefix = context.req.query('prefix') ?? '';
  const names = [...entries.keys()].filter(name => name.startsWith(prefix)).sort();
  const { items, resultInfo } = getCursorPage(context, names, {
    pageSizeParameter: 'limit',
    defaultPageSize: 1000,
    minPageSize: 10,
    maxPageSize: 1000,
  });
  return sendResult(
    context,
    items.map(name => {
      const { expiration, metadataText } = entries.get(name) ?? {};
      return { name, expiration, metadata: metadataText && (JSON.parse(metadataText) as unknown) };
    }),
    { resultInfo },
  );
});

kvRoutes.get(`${NAMESPACE_PATH}/metadata/:keyName`, requireRead, context =>
  context.body(
    `{"success":true,"errors":[],"messages":[],"result":${requireEntry(context).metadataText ?? 'null'}}`,
    200,
    { 'Content-Type': 'application/json' },
  ),
);

kvRoutes.get(VALUE_PATH, requireRead, context =>
  context.body(new Uint8Array(requireEntry(context).value), 200, {
    'Content-Type': 'application/octet-stream',
  }),
);

kvRoutes.put(VALUE_PATH, requireWrite, async context => {
  const keyName = context.req.param('keyName');
  if (Buffer.byteLength(keyName) > MAX_KEY_BYTE_COUNT) {
    throw new ApiError(414, KEY_TOO_LONG);
  }
  getEntries(context).set(keyName, {
    ...(await parseContent(context)),
    expiration: parseExpiration(context),
  });
  return sendResult(context, null);
});

kvRoutes.delete(VALUE_PATH, requireWrite, context => {
  getEntries(context).delete(context.req.param('keyName'));
  return sendResult(context, null);
});
