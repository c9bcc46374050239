import { ACCOUNT_IDS } from '../../fixtureIds';
import { defineAccountList } from '../../state/accountList';
import { deriveId } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { DAY_MS } from '../../state/timestamps';

export interface StoredKvEntry {
  value: Buffer;
  /** JSON as it was written, because parsing it would round large integers. */
  metadataText?: string;
  /** Unix seconds. */
  expiration?: number;
}

const SESSION_COUNT = 10_000;
const PNG_HEADER_HEX = '89504e470d0a1a0a0000000d49484452000000200000002008060000';

function getExpiration(days: number): number {
  return Math.floor((Date.now() + days * DAY_MS) / 1000);
}

function createEntry(text: string, fields?: Omit<StoredKvEntry, 'value'>): StoredKvEntry {
  return { value: Buffer.from(text), ...fields };
}

const ENTRY_FACTORIES: Record<string, () => [string, StoredKvEntry][]> = {
  'site-config': () => [
    [
      'banner:spring-sale',
      createEntry(
        '{\n  "text": "20% off workshops",\n  "link": "/spring",\n  "enabled": true\n}\n',
        { metadataText: '{"owner":"marketing","revision":4}', expiration: getExpiration(12) },
      ),
    ],
    [
      'export:catalog',
      createEntry('sku,name,price\n'.concat('W-100,Pottery workshop,49.00\n'.repeat(9000))),
    ],
    ['flags:checkout', createEntry('{"newFlow":true,"rollout":0.25}')],
    [
      'images:favicon',
      {
        value: Buffer.concat([Buffer.from(PNG_HEADER_HEX, 'hex')], 1150),
        metadataText: '{"contentType":"image/png"}',
      },
    ],
    ['maintenance', createEntry('off')],
    ['robots.txt', createEntry('User-agent: *\r\nDisallow: /admin\r\n')],
  ],
  redirects: () => [
    ['/docs/start', createEntry('https://help.example.com/getting-started')],
    ['/jobs', createEntry('https://example.com/careers')],
    ['/spring', createEntry('https://example.com/workshops', { expiration: getExpiration(12) })],
  ],
  sessions: () =>
    Array.from({ length: SESSION_COUNT }, (_, index) => [
      `session:${String(index).padStart(5, '0')}`,
      createEntry(`{"cartSize":${index % 4}}`, { expiration: getExpiration(1 + (index % 14)) }),
    ]),
};

export function getKvNamespaceId(accountId: string, title: string): string {
  return deriveId('kvNamespace', accountId, title);
}

export const storedKvNamespaces = defineAccountList(accountId =>
  Object.keys(ENTRY_FACTORIES).map(title => ({
    id: getKvNamespaceId(accountId, title),
    title,
    supports_url_encoding: true,
  })),
);

/** Keyed by namespace id, and then by key name. */
export const storedKvEntries = defineCollection(namespaceId => {
  const fixture = Object.entries(ENTRY_FACTORIES).find(([title]) =>
    Object.values(ACCOUNT_IDS).some(
      accountId => getKvNamespaceId(accountId, title) === namespaceId,
    ),
  );
  return new Map(fixture?.[1]());
});
