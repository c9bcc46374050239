import type { DnsRecordInput } from '../../core/dns/dnsRecord';
import { toRestoreInput } from '../../core/dns/normalizeDnsRecord';
import {
  createDnsRecord,
  deleteDnsRecord,
  getDnsRecord,
  replaceDnsRecord,
  updateDnsRecord,
} from '../../services/provider/dnsRecords';
import { assertUnchanged, defineUndoHandler } from '../changes/undoHandler';
import { dnsRecordsQuery } from './dnsRecordsQuery';

/** After a type change, `recordId` is the id of the new record. */
export type DnsUndoPayload =
  | { operation: 'create'; recordId: string; after: DnsRecordInput }
  | { operation: 'update'; recordId: string; before: DnsRecordInput; after: DnsRecordInput }
  | { operation: 'delete'; before: DnsRecordInput };

const INVERSE_ACTIONS = {
  create: 'dns_delete',
  update: 'dns_update',
  delete: 'dns_create',
} as const;

export const dnsRecordUndo = defineUndoHandler(
  'dnsRecord',
  (payload: DnsUndoPayload, { zoneId }) => ({
    permission: 'dns.edit',
    action: INVERSE_ACTIONS[payload.operation],
    invalidates: [dnsRecordsQuery],
    async sendRequest(client) {
      if (payload.operation === 'delete') {
        return createDnsRecord(client, zoneId, payload.before);
      }
      const { recordId, after } = payload;
      assertUnchanged(after, toRestoreInput(await getDnsRecord(client, zoneId, recordId)));
      if (payload.operation === 'create') {
        return deleteDnsRecord(client, zoneId, recordId);
      }
      const writeRecord = payload.before.type === after.type ? updateDnsRecord : replaceDnsRecord;
      return writeRecord(client, zoneId, recordId, payload.before);
    },
  }),
);
