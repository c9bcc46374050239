import { ZONE_IDS } from '../../fixtureIds';
import { deriveId } from '../../state/ids';
import { defineCollection, defineSingleton, type ProviderState } from '../../state/providerState';
import { getTimestamp } from '../../state/timestamps';
import { getZone, type Zone } from '../../state/zones';
import { createDnsRecord, type DnsRecord, type DnsRecordInput } from './dnsRecord';

type DnsRecordFixture = DnsRecordInput & Partial<Pick<DnsRecord, 'meta'>>;

const LARGE_ZONE_RECORD_COUNT = 3500;

function createCommonFixtures(zoneName: string): DnsRecordFixture[] {
  return [
    { type: 'A', name: '@', content: '192.0.2.10', proxied: true },
    { type: 'AAAA', name: '@', content: '2001:db8::10', proxied: true },
    { type: 'CNAME', name: 'www', content: zoneName, proxied: true },
    { type: 'A', name: 'mail', content: '198.51.100.25', ttl: 300 },
    { type: 'MX', name: '@', content: `mail.${zoneName}`, priority: 10, ttl: 3600 },
    { type: 'TXT', name: '@', content: '"v=spf1 mx include:_spf.mailer.example ~all"' },
  ];
}

function createExampleComFixtures(): DnsRecordFixture[] {
  return [
    {
      type: 'A',
      name: 'api',
      content: '192.0.2.20',
      proxied: true,
      comment: 'Booking API behind the load balancer',
      tags: ['env:production', 'team:platform'],
    },
    { type: 'A', name: 'preview', content: '203.0.113.40', proxied: true, tags: ['env:preview'] },
    { type: 'A', name: 'vpn', content: '198.51.100.7', ttl: 120, comment: 'Office gateway' },
    { type: 'CNAME', name: 'assets', content: 'studio.storage.example', proxied: true },
    { type: 'CNAME', name: 'blog', content: 'studio.publisher.example', proxied: true },
    {
      type: 'CNAME',
      name: 'shop',
      content: 'stores.commerce.example',
      comment: 'The shop host issues its own certificate; keep DNS only',
    },
    { type: 'MX', name: '@', content: 'backup.mailer.example', priority: 20, ttl: 3600 },
    {
      type: 'TXT',
      name: '_dmarc',
      content: '"v=DMARC1; p=quarantine; rua=mailto:postmaster@example.com"',
    },
    {
      type: 'TXT',
      name: 'mailer._domainkey',
      content: '"v=DKIM1; k=ed25519; p=RXhhbXBsZSBTdHVkaW8gc2FtcGxlIERLSU0ga2V5ISE="',
    },
    { type: 'NS', name: 'lab', content: 'ns1.hosting.example', ttl: 86_400 },
    { type: 'NS', name: 'lab', content: 'ns2.hosting.example', ttl: 86_400 },
    {
      type: 'SRV',
      name: '_sip._tcp',
      data: { priority: 10, weight: 5, port: 5060, target: 'sip.example.com' },
    },
    { type: 'A', name: 'sip', content: '198.51.100.60', ttl: 3600 },
    { type: 'CAA', name: '@', data: { flags: 0, tag: 'issue', value: 'authority.example' } },
    { type: 'HTTPS', name: 'media', data: { priority: 1, target: '.', value: 'alpn="h3,h2"' } },
    {
      type: 'SSHFP',
      name: 'vpn',
      data: { algorithm: 4, type: 2, fingerprint: deriveId('sshfp', 1) + deriveId('sshfp', 2) },
    },
    {
      type: 'AAAA',
      name: 'links',
      content: '100::',
      proxied: true,
      meta: { read_only: true, origin_worker_id: deriveId('workerDomain', 'links') },
    },
    {
      type: 'MX',
      name: 'inbox',
      content: 'route1.mx.provider.example',
      priority: 13,
      meta: { read_only: true, email_routing: true },
    },
  ];
}

function createNumberedRecords(zone: Zone, firstNumber: number, recordCount: number): DnsRecord[] {
  const createdOn = getTimestamp({ days: -1 });
  return Array.from({ length: recordCount }, (_, index) => {
    const recordNumber = firstNumber + index;
    const name = `host-${String(recordNumber).padStart(5, '0')}`;
    const input = { type: 'A', name, content: `203.0.113.${(recordNumber % 254) + 1}` };
    return createDnsRecord(deriveId('dnsRecord', zone.id, name), zone.name, input, createdOn);
  });
}

/** Keyed by zone id. example.com has 24 records, the large zone 3,500, and other zones 6. */
export const dnsRecords = defineCollection((zoneId, state): DnsRecord[] => {
  const zone = getZone(state, zoneId);
  const fixtures = createCommonFixtures(zone.name);
  if (zone.name === 'example.com') {
    fixtures.push(...createExampleComFixtures());
  }
  const records = fixtures.map(({ meta = {}, ...input }, index) => ({
    ...createDnsRecord(deriveId('dnsRecord', zoneId, index), zone.name, input, zone.created_on),
    meta,
  }));
  const numberedCount = zoneId === ZONE_IDS.large ? LARGE_ZONE_RECORD_COUNT - records.length : 0;
  return [...records, ...createNumberedRecords(zone, records.length + 1, numberedCount)];
});

export const dnsPageSizeCap = defineSingleton(() => Infinity);

/** Adds A records, numbered so that a zone's 205th record is host-00205. */
export function addDnsRecords(
  state: ProviderState,
  zoneId: string,
  recordCount: number,
): DnsRecord[] {
  const records = dnsRecords.get(state, zoneId);
  const addedRecords = createNumberedRecords(
    getZone(state, zoneId),
    records.length + 1,
    recordCount,
  );
  dnsRecords.set(state, zoneId, [...records, ...addedRecords]);
  return addedRecords;
}

/** Limits DNS pages to `pageSize` records, whatever `per_page` requests. */
export function capDnsPageSize(state: ProviderState, pageSize: number): void {
  dnsPageSizeCap.set(state, pageSize);
}
