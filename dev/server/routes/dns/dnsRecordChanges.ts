import type { ProviderContext } from '../../http/context';
import { ApiError, requireItem } from '../../http/errors';
import { generateId } from '../../state/ids';
import type { ProviderState } from '../../state/providerState';
import { removeListItem } from '../../state/removeListItem';
import type { Zone } from '../../state/zones';
import { createDnsRecord, type DnsRecord, type DnsRecordInput } from './dnsRecord';
import { dnsRecords } from './dnsRecordFixtures';
import { validateDnsRecord, validateNotManaged } from './dnsRecordValidation';

interface Transaction {
  state: ProviderState;
  zone: Zone;
  records: DnsRecord[];
}

export const RECORD_NOT_FOUND = { code: 81044, message: 'Record does not exist.' };

/** Runs `applyChanges` on a copy of the zone's records, and stores the copy unless it throws. */
export function runTransaction<Result>(
  context: ProviderContext,
  applyChanges: (transaction: Transaction) => Result,
): Result {
  const { state, zone } = context.var;
  const records = [...dnsRecords.get(state, zone.id)];
  const result = applyChanges({ state, zone, records });
  dnsRecords.set(state, zone.id, records);
  return result;
}

export function insertRecord(
  { state, zone, records }: Transaction,
  input: DnsRecordInput,
): DnsRecord {
  const record = createDnsRecord(generateId(state), zone.name, input);
  validateDnsRecord(record, zone, records);
  records.push(record);
  return record;
}

/** Resets the fields that `input` omits. */
export function replaceRecord(
  { zone, records }: Transaction,
  recordId: string,
  input: DnsRecordInput,
): DnsRecord {
  const currentRecord = requireItem(records, recordId, RECORD_NOT_FOUND);
  validateNotManaged(currentRecord);
  if (input.type !== currentRecord.type) {
    throw new ApiError(400, { code: 9020, message: 'The type of a DNS record cannot be changed.' });
  }
  const record = {
    ...createDnsRecord(recordId, zone.name, input),
    created_on: currentRecord.created_on,
  };
  validateDnsRecord(record, zone, records);
  records[records.indexOf(currentRecord)] = record;
  return record;
}

/** Preserves the fields that `changes` omits. */
export function patchRecord(
  transaction: Transaction,
  recordId: string,
  changes: Partial<DnsRecordInput>,
): DnsRecord {
  const currentRecord = requireItem(transaction.records, recordId, RECORD_NOT_FOUND);
  return replaceRecord(transaction, recordId, { ...currentRecord, ...changes });
}

export function deleteRecord({ records }: Transaction, recordId: string): DnsRecord {
  const record = requireItem(records, recordId, RECORD_NOT_FOUND);
  validateNotManaged(record);
  removeListItem(records, record);
  return record;
}
