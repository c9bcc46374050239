import Cloudflare from 'cloudflare';

import { ACCOUNT_IDS, ZONE_IDS } from '../../dev/server/fixtureIds';
import { addDnsRecords, capDnsPageSize } from '../../dev/server/routes/dns/dnsRecordFixtures';
import { addZones } from '../../dev/server/state/zones';
import { zoneSettings } from '../../dev/server/state/zoneSettings';
import { TEST_TOKENS, type TestTokenName } from '../../dev/server/testTokens';
import { setUpFakeProvider } from '../support/fakeProvider';

const ZONE = { zone_id: ZONE_IDS.exampleCom };
const A_RECORD = { type: 'A', name: 'new.example.com', content: '192.0.2.99', ttl: 300 } as const;

const provider = setUpFakeProvider();

function createClient(tokenName: TestTokenName = 'default'): Cloudflare {
  return new Cloudflare({
    baseURL: provider.baseUrl,
    apiToken: TEST_TOKENS[tokenName].secret,
    maxRetries: 0,
  });
}

async function collectItems<Item>(pages: AsyncIterable<Item>): Promise<Item[]> {
  const items: Item[] = [];
  for await (const item of pages) {
    items.push(item);
  }
  return items;
}

describe('tokens', () => {
  test('verifies a user token with its expiry', async () => {
    const verification = await createClient('agency').user.tokens.verify();

    expect(verification).toMatchObject({ status: 'active', expires_on: expect.any(String) });
  });

  test("reads a user token's policies", async () => {
    const { tokens } = createClient().user;
    const { id } = await tokens.verify();

    const { policies } = await tokens.get(id);

    expect(policies?.[0]?.permission_groups.map(({ name }) => name)).toContain('Cache Purge');
  });

  test("reads an account token's policies", async () => {
    const account = { account_id: ACCOUNT_IDS.studio };
    const { tokens } = createClient('accountOwned').accounts;
    const { id } = await tokens.verify(account);

    expect((await tokens.get(id, account)).policies).toHaveLength(2);
  });
});

describe('accounts and zones', () => {
  test('lists accounts', async () => {
    expect(await collectItems(createClient().accounts.list())).toMatchObject([
      { name: 'Example Studio' },
    ]);
  });

  test.each([
    ['default', 3],
    ['zoneScoped', 1],
    ['noZones', 0],
    ['large', 500],
  ] as const)('lists the zones of the %s token', async (tokenName, zoneCount) => {
    const zones = await collectItems(createClient(tokenName).zones.list({ per_page: 50 }));

    expect(zones).toHaveLength(zoneCount);
  });

  test('pages to the last added zone', async () => {
    addZones(provider.state, ACCOUNT_IDS.studio, 50);

    const zones = await collectItems(createClient().zones.list());

    expect(zones[52]?.name).toBe('site-0053.example');
  });

  test('filters zones by account and status', async () => {
    const { result } = await createClient('agency').zones.list({
      account: { id: ACCOUNT_IDS.agency },
      status: 'active',
    });

    expect(result).toHaveLength(9);
  });

  test('reads a zone', async () => {
    expect(await createClient().zones.get(ZONE)).toMatchObject({ name: 'example.com' });
  });

  test('accepts one activation check per interval', async () => {
    const pendingZone = { zone_id: ZONE_IDS.exampleNet };
    const { activationCheck } = createClient().zones;

    await activationCheck.trigger(pendingZone);

    await expect(activationCheck.trigger(pendingZone)).rejects.toThrow('once every 60 minutes');
  });
});

describe('zone settings', () => {
  test('accepts the current value of every setting', async () => {
    const { settings } = createClient().zones;

    for (const { id, value } of zoneSettings.get(provider.state, ZONE.zone_id)) {
      await settings.edit(id, { ...ZONE, value });

      expect(await settings.get(id, ZONE)).toMatchObject({ id, value });
    }
  });

  test('starts development mode with three hours remaining', async () => {
    const setting = await createClient().zones.settings.edit('development_mode', {
      ...ZONE,
      value: 'on',
    });

    expect(setting).toMatchObject({ value: 'on', time_remaining: expect.closeTo(10_800, -1) });
  });
});

describe('purge', () => {
  test.each([
    { purge_everything: true },
    { files: ['https://example.com/app.css'] },
    { files: [{ url: 'https://example.com/', headers: { 'CF-Device-Type': 'mobile' } }] },
    { hosts: ['www.example.com'] },
    { prefixes: ['example.com/blog/'] },
    { tags: ['homepage'] },
  ])('accepts %j', async body => {
    expect(await createClient().cache.purge({ ...ZONE, ...body })).toEqual({ id: ZONE.zone_id });
  });

  test('raises AuthenticationError without Cache Purge', async () => {
    const purge = createClient('noCachePurge').cache.purge({ ...ZONE, purge_everything: true });

    await expect(purge).rejects.toBeInstanceOf(Cloudflare.AuthenticationError);
  });
});

describe('DNS records', () => {
  test('lists 205 records through capped pages', async () => {
    addDnsRecords(provider.state, ZONE.zone_id, 181);
    capDnsPageSize(provider.state, 100);

    const firstPage = await createClient().dns.records.list({ ...ZONE, per_page: 5000 });

    expect(firstPage.result).toHaveLength(100);
    expect(await collectItems(firstPage)).toHaveLength(205);
  });

  test('stores a proxied record with the automatic TTL', async () => {
    const { records } = createClient().dns;

    const { id } = await records.create({ ...ZONE, ...A_RECORD, proxied: true });

    expect(await records.get(id, ZONE)).toMatchObject({ proxied: true, ttl: 1 });
  });

  test("derives an SRV record's content from its data", async () => {
    const data = { priority: 0, weight: 0, port: 993, target: 'mail.example.com' };

    const record = await createClient().dns.records.create({
      ...ZONE,
      type: 'SRV',
      name: '_imaps._tcp.example.com',
      ttl: 1,
      data,
    });

    expect(record).toMatchObject({ priority: 0, content: '0 993 mail.example.com' });
  });

  test('keeps the fields that an edit omits', async () => {
    const { records } = createClient().dns;
    const attributes = { comment: 'Origin', tags: ['env:test'] };
    const { id } = await records.create({ ...ZONE, ...A_RECORD, ...attributes });

    const record = await records.edit(id, { ...ZONE, ...A_RECORD, content: '192.0.2.100' });

    expect(record).toMatchObject({ content: '192.0.2.100', ...attributes });
  });

  test('raises NotFoundError for a deleted record', async () => {
    const { records } = createClient().dns;
    const { id } = await records.create({ ...ZONE, ...A_RECORD });

    await records.delete(id, ZONE);

    await expect(records.get(id, ZONE)).rejects.toBeInstanceOf(Cloudflare.NotFoundError);
  });

  test("applies a batch's deletes before its posts", async () => {
    const { records } = createClient().dns;
    const { id } = await records.create({ ...ZONE, ...A_RECORD });

    const { posts } = await records.batch({
      ...ZONE,
      posts: [{ ...A_RECORD, type: 'CNAME', content: 'example.net' }],
      deletes: [{ id }],
    });

    expect(posts).toMatchObject([{ type: 'CNAME', name: A_RECORD.name }]);
  });

  test('rolls back a batch that fails', async () => {
    const { records } = createClient().dns;
    const { id } = await records.create({ ...ZONE, ...A_RECORD });

    const batch = records.batch({ ...ZONE, deletes: [{ id }], posts: [A_RECORD, A_RECORD] });

    await expect(batch).rejects.toBeInstanceOf(Cloudflare.BadRequestError);
    expect(await records.get(id, ZONE)).toMatchObject(A_RECORD);
  });
});

test('lists a created IP access rule first', async () => {
  const { accessRules } = createClient().firewall;
  const rule = await accessRules.create({
    ...ZONE,
    mode: 'block',
    configuration: { target: 'ip', value: '203.0.113.9' },
  });

  expect((await accessRules.list(ZONE)).result[0]).toEqual(rule);
});
