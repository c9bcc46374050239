import type { MergeRemoteValues } from '../../containers';
import { diffFieldValues } from '../../core/change/fieldChanges';
import type { DnsRecord } from '../../core/dns/dnsRecord';
import {
  normalizeDnsRecord,
  toCreateInput,
  toPatchInput,
  toReplacementInput,
  toRestoreInput,
  type NormalizedDnsRecord,
} from '../../core/dns/normalizeDnsRecord';
import { formatHostname } from '../../core/network/hostname';
import { getTranslator } from '../../i18n';
import {
  createDnsRecord,
  deleteDnsRecord,
  getDnsRecord,
  replaceDnsRecord,
  updateDnsRecord,
} from '../../services/provider/dnsRecords';
import type { Change } from '../../store/changes/change';
import { assertUnchanged } from '../../store/changes/undoHandler';
import { dnsRecordsQuery } from '../../store/dns/dnsRecordsQuery';
import { dnsRecordUndo, type DnsUndoPayload } from '../../store/dns/dnsRecordUndo';
import type { ZoneTabProps } from '../zoneDetail/zoneTabProps';
import { describeRecord } from './presentation';

const t = getTranslator('dns');

const COMMON_FIELDS = {
  permission: 'dns.edit',
  invalidates: [dnsRecordsQuery],
  createUndo: dnsRecordUndo.createRecord,
} as const;

export function buildCreateChange(
  { scope }: ZoneTabProps,
  values: NormalizedDnsRecord,
): Change<DnsUndoPayload> {
  return {
    ...COMMON_FIELDS,
    scope,
    action: 'dns_create',
    summary: t('activity.create', { type: values.answer.type, name: formatHostname(values.name) }),
    async sendRequest(client) {
      const record = await createDnsRecord(client, scope.zoneId, toCreateInput(values));
      return { operation: 'create', recordId: record.id, after: toRestoreInput(record) };
    },
  };
}

export function buildUpdateChange(
  { zone, scope }: ZoneTabProps,
  record: DnsRecord,
  { answer: { type } }: NormalizedDnsRecord,
  mergeRemoteValues: MergeRemoteValues<NormalizedDnsRecord>,
): Change<DnsUndoPayload> {
  const name = formatHostname(record.name);
  const isTypeChange = type !== record.type;
  return {
    ...COMMON_FIELDS,
    scope,
    action: 'dns_update',
    summary: isTypeChange
      ? t('activity.replace', { name, type, previousType: record.type })
      : t('activity.update', { name, type }),
    async sendRequest(client) {
      const before = await getDnsRecord(client, zone.id, record.id);
      const remoteValues = normalizeDnsRecord(before, zone.name);
      const values = mergeRemoteValues(remoteValues);
      const after = isTypeChange
        ? await replaceDnsRecord(client, zone.id, record.id, toReplacementInput(before, values))
        : await updateDnsRecord(client, zone.id, record.id, toPatchInput(remoteValues, values));
      return {
        operation: 'update',
        recordId: after.id,
        before: toRestoreInput(before),
        after: toRestoreInput(after),
      };
    },
  };
}

export function buildDeleteChange(
  { zone, scope }: ZoneTabProps,
  record: DnsRecord,
): Change<DnsUndoPayload> {
  const confirmedValues = normalizeDnsRecord(record, zone.name);
  return {
    ...COMMON_FIELDS,
    scope,
    action: 'dns_delete',
    summary: t('activity.delete', { type: record.type, name: formatHostname(record.name) }),
    fieldChanges: diffFieldValues(describeRecord(confirmedValues), []),
    async sendRequest(client) {
      // `record` can be an old copy from the device, and the user confirmed that copy only.
      const before = await getDnsRecord(client, zone.id, record.id);
      assertUnchanged(confirmedValues, normalizeDnsRecord(before, zone.name));
      await deleteDnsRecord(client, zone.id, record.id);
      return { operation: 'delete', before: toRestoreInput(before) };
    },
  };
}
