import { z } from 'zod';

import { ACCOUNT_IDS } from '../../fixtureIds';
import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, requireResource } from '../../http/errors';
import { getCursorPage } from '../../http/pagination';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { getAccountItems } from '../../state/accountList';
import { removeListItem } from '../../state/removeListItem';
import { createStoredR2Bucket, storedR2Buckets, type StoredR2Bucket } from './r2Fixtures';

const BUCKETS_PATH = '/accounts/:accountId/r2/buckets';
const BUCKET_PATH = `${BUCKETS_PATH}/:bucketName`;
const PAGE_OPTIONS = { maxPageSize: 1000 };

const NOT_ENABLED = { code: 10042, message: 'Please enable R2 through the Cloudflare Dashboard.' };
const JURISDICTION_DENIED = { code: 10003, message: 'Access Denied' };
const BUCKET_NOT_FOUND = { code: 10006, message: 'The specified bucket does not exist.' };
const DUPLICATE_BUCKET = {
  code: 10004,
  message: 'The bucket you tried to create already exists, and you own it.',
};
const BUCKET_NOT_EMPTY = { code: 10008, message: 'The bucket you tried to delete is not empty.' };

const createSchema = z.strictObject({
  name: z.string().regex(/^[a-z0-9][a-z0-9-]{1,62}[a-z0-9]$/),
  locationHint: z.enum(['apac', 'eeur', 'enam', 'weur', 'wnam', 'oc']).default('weur'),
  storageClass: z.enum(['Standard', 'InfrequentAccess']).default('Standard'),
});

const requireRead = requirePermission('Workers R2 Storage Read');
const requireWrite = requirePermission('Workers R2 Storage Write');

function getJurisdiction(context: ProviderContext): string {
  return context.req.header('cf-r2-jurisdiction') ?? 'default';
}

/** Returns the buckets of the request's jurisdiction. The sandbox account has not enabled R2. */
function getBuckets(context: ProviderContext): StoredR2Bucket[] {
  if (context.var.account.id === ACCOUNT_IDS.sandbox) {
    throw new ApiError(403, NOT_ENABLED);
  }
  if (getJurisdiction(context).startsWith('fedramp')) {
    throw new ApiError(403, JURISDICTION_DENIED);
  }
  return getAccountItems(context, storedR2Buckets).filter(
    ({ bucket }) => bucket.jurisdiction === getJurisdiction(context),
  );
}

function requireBucket(context: ProviderContext): StoredR2Bucket {
  return requireResource(
    getBuckets(context).find(({ bucket }) => bucket.name === context.req.param('bucketName')),
    BUCKET_NOT_FOUND,
  );
}

export const r2Routes = createRouteApp();

r2Routes.get(BUCKETS_PATH, requireRead, context => {
  const { items, resultInfo } = getCursorPage(context, getBuckets(context), PAGE_OPTIONS);
  const buckets = items.map(({ bucket: { name, creation_date } }) => ({ name, creation_date }));
  return sendResult(
    context,
    { buckets },
    { resultInfo: { ...resultInfo, total_count: getBuckets(context).length } },
  );
});

r2Routes.post(BUCKETS_PATH, requireWrite, async context => {
  const { name, locationHint, storageClass } = await parseBody(context, createSchema);
  if (getBuckets(context).some(({ bucket }) => bucket.name === name)) {
    throw new ApiError(409, DUPLICATE_BUCKET);
  }
  const stored = createStoredR2Bucket({
    name,
    location: locationHint,
    storage_class: storageClass,
    jurisdiction: getJurisdiction(context),
  });
  getAccountItems(context, storedR2Buckets).push(stored);
  return sendResult(context, stored.bucket);
});

r2Routes.get(BUCKET_PATH, requireRead, context =>
  sendResult(context, requireBucket(context).bucket),
);

r2Routes.delete(BUCKET_PATH, requireWrite, context => {
  const stored = requireBucket(context);
  if (stored.objects.length > 0) {
    throw new ApiError(409, BUCKET_NOT_EMPTY);
  }
  removeListItem(getAccountItems(context, storedR2Buckets), stored);
  return sendResult(context, {});
});

r2Routes.get(`${BUCKET_PATH}/objects`, requireRead, context => {
  const { prefix = '', delimiter } = context.req.query();
  const entries = requireBucket(context)
    .objects.filter(({ key }) => key.startsWith(prefix))
    .map(object => {
      const delimiterIndex = delimiter ? object.key.indexOf(delimiter, prefix.length) : -1;
      return delimiterIndex < 0 ? object : object.key.slice(0, delimiterIndex + 1);
    });
  const { items, resultInfo } = getCursorPage(context, [...new Set(entries)], PAGE_OPTIONS);
  return sendResult(
    context,
    items.filter(item => typeof item !== 'string'),
    {
      resultInfo: {
        ...resultInfo,
        delimited: items.filter(item => typeof item === 'string'),
        is_truncated: resultInfo.cursor !== '',
      },
    },
  );
});

r2Routes.get(`${BUCKET_PATH}/domains/managed`, requireRead, context =>
  sendResult(context, requireBucket(context).managedDomain),
);

r2Routes.put(`${BUCKET_PATH}/domains/managed`, requireWrite, async context => {
  const fields = await parseBody(context, z.object({ enabled: z.boolean() }));
  return sendResult(context, Object.assign(requireBucket(context).managedDomain, fields));
});

r2Routes.get(`${BUCKET_PATH}/domains/custom`, requireRead, context =>
  sendResult(context, { domains: requireBucket(context).customDomains }),
);
