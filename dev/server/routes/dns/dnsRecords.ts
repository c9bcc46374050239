import { z } from 'zod';

import { createRouteApp } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, requireItem } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parseBody, parseQuery } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { hasPlan } from '../../state/zones';
import { dnsRecordInputSchema, type DnsRecord } from './dnsRecord';
import {
  deleteRecord,
  insertRecord,
  patchRecord,
  RECORD_NOT_FOUND,
  replaceRecord,
  runTransaction,
} from './dnsRecordChanges';
import { dnsPageSizeCap, dnsRecords } from './dnsRecordFixtures';

const RECORDS_PATH = '/zones/:zoneId/dns_records';
const RECORD_PATH = `${RECORDS_PATH}/:recordId`;

const patchSchema = dnsRecordInputSchema.partial();
const batchSchema = z.strictObject({
  deletes: z.array(z.object({ id: z.string() })).default([]),
  patches: z.array(patchSchema.extend({ id: z.string() })).default([]),
  puts: z.array(dnsRecordInputSchema.extend({ id: z.string() })).default([]),
  posts: z.array(dnsRecordInputSchema).default([]),
});
const filterSchema = z.object({
  type: z.string().optional(),
  proxied: z.stringbool().optional(),
  name: z.string().toLowerCase().optional(),
  'name.exact': z.string().toLowerCase().optional(),
  'name.contains': z.string().toLowerCase().default(''),
  search: z.string().toLowerCase().default(''),
});

function matchesFilter(record: DnsRecord, filter: z.infer<typeof filterSchema>): boolean {
  const exactName = filter['name.exact'] ?? filter.name;
  const searchedFields = [record.name, record.content, record.comment ?? ''];
  return (
    (filter.type === undefined || record.type === filter.type) &&
    (filter.proxied === undefined || record.proxied === filter.proxied) &&
    (exactName === undefined || record.name === exactName) &&
    record.name.includes(filter['name.contains']) &&
    searchedFields.some(text => text.toLowerCase().includes(filter.search))
  );
}

const requireRead = requirePermission('DNS Read');
const requireWrite = requirePermission('DNS Write');

export const dnsRecordRoutes = createRouteApp();

dnsRecordRoutes.get(RECORDS_PATH, requireRead, context => {
  const { state, zone } = context.var;
  const filter = parseQuery(context, filterSchema);
  const records = dnsRecords.get(state, zone.id).filter(record => matchesFilter(record, filter));
  return sendPage(context, records, {
    defaultPageSize: 100,
    maxPageSize: 5_000_000,
    pageSizeCap: dnsPageSizeCap.get(state),
  });
});

dnsRecordRoutes.get(RECORD_PATH, requireRead, context => {
  const records = dnsRecords.get(context.var.state, context.var.zone.id);
  return sendResult(context, requireItem(records, context.req.param('recordId'), RECORD_NOT_FOUND));
});

dnsRecordRoutes.post(RECORDS_PATH, requireWrite, async context => {
  const input = await parseBody(context, dnsRecordInputSchema);
  const record = runTransaction(context, transaction => insertRecord(transaction, input));
  return sendResult(context, record);
});

dnsRecordRoutes.patch(RECORD_PATH, requireWrite, async context => {
  const recordId = context.req.param('recordId');
  const input = await parseBody(context, patchSchema);
  const record = runTransaction(context, transaction => patchRecord(transaction, recordId, input));
  return sendResult(context, record);
});

dnsRecordRoutes.delete(RECORD_PATH, requireWrite, context => {
  const recordId = context.req.param('recordId');
  runTransaction(context, transaction => deleteRecord(transaction, recordId));
  return sendResult(context, { id: recordId });
});

dnsRecordRoutes.post(`${RECORDS_PATH}/batch`, requireWrite, async context => {
  const { deletes, patches, puts, posts } = await parseBody(context, batchSchema);
  const maxChangeCount = hasPlan(context.var.zone, 'pro') ? 3500 : 200;
  if (deletes.length + patches.length + puts.length + posts.length > maxChangeCount) {
    const message = `A batch can contain at most ${maxChangeCount} changes.`;
    throw new ApiError(400, { code: 1001, message });
  }
  // The provider applies the four lists in this order.
  const result = runTransaction(context, transaction => ({
    deletes: deletes.map(({ id }) => deleteRecord(transaction, id)),
    patches: patches.map(({ id, ...input }) => patchRecord(transaction, id, input)),
    puts: puts.map(({ id, ...input }) => replaceRecord(transaction, id, input)),
    posts: posts.map(input => insertRecord(transaction, input)),
  }));
  return sendResult(context, result);
});
