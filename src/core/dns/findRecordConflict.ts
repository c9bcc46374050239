import isEqual from 'fast-deep-equal';

import { isProxiableDnsType, type DnsRecord } from './dnsRecord';
import { normalizeAnswer, type NormalizedDnsRecord } from './normalizeDnsRecord';

interface RecordConflict {
  /** The provider rejects every kind but `sharedCnameName`, which resolvers handle unreliably. */
  kind: 'duplicate' | 'cnameConflict' | 'delegated' | 'sharedCnameName';
  /** The type of the existing record. */
  otherType: string;
}

const KINDS_BY_SEVERITY = ['duplicate', 'cnameConflict', 'delegated', 'sharedCnameName'] as const;

function getConflictKind(
  { answer, proxied }: NormalizedDnsRecord,
  other: DnsRecord,
  isApex: boolean,
): RecordConflict['kind'] | undefined {
  const types = [answer.type, other.type];
  if (isEqual(answer, normalizeAnswer(other))) {
    return 'duplicate';
  }
  if (types.includes('CNAME') && types.every(isProxiableDnsType)) {
    return 'cnameConflict';
  }
  // NS records at the apex delegate nothing, and a CNAME there is flattened, like a proxied one.
  if (isApex) {
    return undefined;
  }
  if (other.type === 'NS' && answer.type !== 'NS') {
    return 'delegated';
  }
  return types.includes('CNAME') && !proxied && !other.proxied ? 'sharedCnameName' : undefined;
}

/** Returns the most severe conflict between `record` and the `otherRecords` of the same name. */
export function findRecordConflict(
  record: NormalizedDnsRecord,
  otherRecords: readonly DnsRecord[],
  zoneName: string,
): RecordConflict | undefined {
  const conflicts = otherRecords
    .filter(other => other.name === record.name)
    .flatMap(other => {
      const kind = getConflictKind(record, other, record.name === zoneName);
      return kind === undefined ? [] : { kind, otherType: other.type };
    });
  return KINDS_BY_SEVERITY.flatMap(kind => conflicts.filter(conflict => conflict.kind === kind))[0];
}
