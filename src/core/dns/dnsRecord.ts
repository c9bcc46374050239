export const EDITABLE_DNS_TYPES = ['A', 'AAAA', 'CNAME', 'TXT', 'MX', 'NS', 'SRV', 'CAA'] as const;

export const AUTOMATIC_TTL = 1;

export type EditableDnsType = (typeof EDITABLE_DNS_TYPES)[number];

/** The structured value of an SRV or a CAA record. Their `content` is read-only. */
export interface DnsRecordData {
  priority?: number;
  weight?: number;
  port?: number;
  target?: string;
  flags?: number;
  tag?: string;
  value?: string;
}

/** The body of a request that writes a record. */
export interface DnsRecordInput {
  type: string;
  /** The complete name, in Punycode. */
  name: string;
  ttl: number;
  content?: string;
  data?: DnsRecordData;
  proxied?: boolean;
  priority?: number;
  comment?: string;
  tags?: string[];
  settings?: Record<string, unknown>;
  /** A and AAAA only: the proxy reaches the address through the account's private network. */
  private_routing?: boolean;
}

export interface DnsRecord extends DnsRecordInput {
  id: string;
  zoneId: string;
  content: string;
  proxied: boolean;
  /** ISO 8601. */
  modifiedOn?: string;
  /** The product that owns the record. The DNS API refuses to change such a record. */
  managedBy?: 'emailRouting' | 'workers' | 'provider';
}

/** A record as a person entered it. An SRV or CAA value is in `data`, or else in `content`. */
export type DnsRecordDraft = Pick<
  DnsRecord,
  'type' | 'name' | 'content' | 'ttl' | 'proxied' | 'priority' | 'comment' | 'data'
>;

export function isEditableDnsType(type: string): type is EditableDnsType {
  return EDITABLE_DNS_TYPES.some(editableType => editableType === type);
}

export function isProxiableDnsType(type: string): boolean {
  return type === 'A' || type === 'AAAA' || type === 'CNAME';
}
