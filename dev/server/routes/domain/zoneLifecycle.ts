import { z } from 'zod';

import { createRouteApp } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, UNAUTHORIZED_RESOURCE } from '../../http/errors';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { getAccount } from '../../state/accounts';
import { generateId } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { removeListItem } from '../../state/removeListItem';
import { createZone, zones } from '../../state/zones';
import { serializeZone } from '../core/zones';
import { createDnsRecord, dnsRecordInputSchema, type DnsRecord } from '../dns/dnsRecord';
import { insertRecord, runTransaction } from '../dns/dnsRecordChanges';
import { dnsRecords } from '../dns/dnsRecordFixtures';

const SCAN_PATH = '/zones/:zoneId/dns_records/scan';

const createSchema = z.object({
  name: z
    .string()
    .max(253)
    .regex(/^([a-z\d-]+\.)+[a-z\d-]{2,}$/, 'Invalid domain'),
  account: z.object({ id: z.string() }),
  type: z.literal('full').optional(),
});
const reviewSchema = z.object({
  accepts: z.array(dnsRecordInputSchema).default([]),
  rejects: z.array(z.object({ id: z.string() })).default([]),
});

const scannedRecords = defineCollection((): DnsRecord[] => []);

const requireZoneWrite = requirePermission('Zone Write');
const requireDnsWrite = requirePermission('DNS Write');

export const zoneLifecycleRoutes = createRouteApp();

zoneLifecycleRoutes.post('/zones', requireZoneWrite, async context => {
  const { state, token } = context.var;
  const { name, account } = await parseBody(context, createSchema);
  if (token.zoneIds !== undefined || !token.accountIds.includes(account.id)) {
    throw new ApiError(403, UNAUTHORIZED_RESOURCE);
  }
  const accountZones = zones.get(state, account.id);
  if (accountZones.some(existingZone => existingZone.name === name)) {
    throw new ApiError(400, { code: 1061, message: `${name} already exists` });
  }
  const zone = createZone(getAccount(state, account.id), {
    id: generateId(state),
    name,
    status: 'pending',
  });
  accountZones.push(zone);
  dnsRecords.set(state, zone.id, []);
  return sendResult(context, serializeZone(context, zone));
});

zoneLifecycleRoutes.patch('/zones/:zoneId', requireZoneWrite, async context => {
  const fields = await parseBody(context, z.strictObject({ paused: z.boolean() }));
  return sendResult(context, serializeZone(context, Object.assign(context.var.zone, fields)));
});

zoneLifecycleRoutes.delete('/zones/:zoneId', requireZoneWrite, context => {
  const { state, zone } = context.var;
  const accountZones = zones.get(state, zone.account.id);
  removeListItem(accountZones, zone);
  return sendResult(context, { id: zone.id });
});

zoneLifecycleRoutes.post(`${SCAN_PATH}/trigger`, requireDnsWrite, context => {
  const { state, zone } = context.var;
  const existingRecords = dnsRecords.get(state, zone.id);
  const records = [
    { type: 'A', name: zone.name, content: '203.0.113.40', proxied: true },
    { type: 'CNAME', name: `www.${zone.name}`, content: zone.name, proxied: true },
    { type: 'MX', name: zone.name, content: 'mx.mail.example', priority: 10 },
    { type: 'TXT', name: zone.name, content: '"v=spf1 include:mail.example ~all"' },
  ]
    .filter(
      input =>
        !existingRecords.some(({ type, name }) => type === input.type && name === input.name),
    )
    .map(input => createDnsRecord(generateId(state), zone.name, input));
  scannedRecords.set(state, zone.id, records);
  return sendResult(context, undefined);
});

zoneLifecycleRoutes.get(`${SCAN_PATH}/review`, requirePermission('DNS Read'), context =>
  sendResult(context, scannedRecords.get(context.var.state, context.var.zone.id)),
);

zoneLifecycleRoutes.post(`${SCAN_PATH}/review`, requireDnsWrite, async context => {
  const { state, zone } = context.var;
  const body = await parseBody(context, reviewSchema);
  const accepts = runTransaction(context, transaction =>
    body.accepts.map(input => insertRecord(transaction, input)),
  );
  const rejects = body.rejects.map(({ id }) => id);
  const isReviewed = (record: DnsRecord): boolean =>
    rejects.includes(record.id) ||
    accepts.some(({ type, name }) => type === record.type && name === record.name);
  scannedRecords.set(
    state,
    zone.id,
    scannedRecords.get(state, zone.id).filter(record => !isReviewed(record)),
  );
  return sendResult(context, { accepts, rejects });
});
