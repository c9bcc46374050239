import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { addDnsRecords } from '../../../dev/server/routes/dns/dnsRecordFixtures';
import { normalizeDnsRecord } from '../../../src/core/dns/normalizeDnsRecord';
import { createRecordList, filterRecordList } from '../../../src/core/dns/recordList';
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChange,
} from '../../../src/screens/dns/changes';
import { checkFormValues } from '../../../src/screens/dns/checkFormValues';
import { NEW_RECORD_VALUES, toFormValues } from '../../../src/screens/dns/formValues';
import { executeChange } from '../../../src/store/changes/executeChange';
import { dnsRecordsQuery } from '../../../src/store/dns/dnsRecordsQuery';
import { getWriteRequests, setUpFakeProvider } from '../../support/fakeProvider';
import { createSession } from '../../support/testStore';
import { findStoredRecord, RECORDS_PATH, undoNewestChange } from './helpers';

const API_FIELDS = { type: 'A', name: 'api.example.com', ttl: 1 };
const TYPE_CHANGE = { type: 'CNAME', content: 'app.hosting.example' };

const provider = setUpFakeProvider();
let session;

beforeEach(async () => {
  session = await createSession(provider);
});

async function loadRecords({ store, scope } = session) {
  return (await store.dispatch(dnsRecordsQuery.refetch(scope))).data;
}

async function loadRecord(relativeName) {
  return (await loadRecords()).find(({ name }) => name === `${relativeName}.example.com`);
}

function getFields(record) {
  return { ...record, id: undefined, modifiedOn: undefined };
}

function parseForm(values) {
  const { record, errors } = checkFormValues(values, { zone: session.zone, otherRecords: [] });
  expect(errors).toEqual({});
  return record;
}

function createRecord(formValues) {
  const values = parseForm({ ...NEW_RECORD_VALUES, name: 'new', ...formValues });
  return session.store.dispatch(executeChange(buildCreateChange(session, values)));
}

async function editRecord(relativeName, edits) {
  const record = await loadRecord(relativeName);
  const savedValues = toFormValues(normalizeDnsRecord(record, 'example.com'), 'example.com');
  const values = parseForm({ ...savedValues, ...edits });
  await session.store.dispatch(
    executeChange(buildUpdateChange(session, record, values, () => values)),
  );
  return record;
}

function deleteRecord(record) {
  return session.store.dispatch(executeChange(buildDeleteChange(session, record)));
}

describe('create', () => {
  test.each([
    [
      { type: 'A', content: ' 192.0.2.7 ' },
      { content: '192.0.2.7', proxied: true },
    ],
    [
      { type: 'AAAA', content: '2001:0DB8:0::7', proxied: false, ttl: '3,600' },
      { content: '2001:db8::7', proxied: false, ttl: 3600 },
    ],
    [
      { type: 'CNAME', content: '_check.Validation.example.net.', proxied: false },
      { content: '_check.validation.example.net', proxied: false },
    ],
    [{ type: 'TXT', content: 'v=spf1 -all' }, { content: '"v=spf1 -all"' }],
    [{ type: 'TXT', content: '"v=spf1 -all"' }, { content: '"v=spf1 -all"' }],
    [
      { type: 'MX', content: 'mx.example.net', priority: '0' },
      { content: 'mx.example.net', priority: 0 },
    ],
    [
      { type: 'MX', content: '5 mx.example.net.' },
      { content: 'mx.example.net', priority: 5 },
    ],
    [
      { type: 'NS', content: 'ns1.example.net', comment: ' Lab ' },
      { content: 'ns1.example.net', comment: 'Lab' },
    ],
    [
      { type: 'SRV', name: '_imaps._tcp', content: 'mail.example.com', priority: '0', port: '993' },
      {
        name: '_imaps._tcp.example.com',
        data: { priority: 0, weight: 0, port: 993, target: 'mail.example.com' },
      },
    ],
    [
      { type: 'CAA', content: '0 issue "ca.example.net"' },
      { data: { flags: 0, tag: 'issue', value: 'ca.example.net' } },
    ],
  ])('sends %j', async (formValues, expectedFields) => {
    const outcome = await createRecord(formValues);

    const body = { type: formValues.type, name: 'new.example.com', ttl: 1, ...expectedFields };
    expect(getWriteRequests(provider)).toStrictEqual([
      { method: 'POST', path: RECORDS_PATH, body },
    ]);
    expect(outcome.status).toBe('success');
  });
});

describe('edit', () => {
  test.each([
    [{ content: '192.0.2.21' }, { content: '192.0.2.21' }],
    [{ comment: '' }, { comment: '' }],
    [
      { proxied: false, ttl: '300' },
      { proxied: false, ttl: 300 },
    ],
    [{ name: 'booking' }, { name: 'booking.example.com' }],
  ])('patches only %j', async (edits, expectedFields) => {
    const { id } = await editRecord('api', edits);

    expect(getWriteRequests(provider)).toStrictEqual([
      {
        method: 'PATCH',
        path: `${RECORDS_PATH}/${id}`,
        body: { ...API_FIELDS, ...expectedFields },
      },
    ]);
  });

  test('a new address keeps the comment, the tags and the settings', async () => {
    findStoredRecord(provider, 'api').settings = { ipv4_only: true };

    const before = await editRecord('api', { content: '192.0.2.21' });

    expect(getFields(await loadRecord('api'))).toEqual({
      ...getFields(before),
      content: '192.0.2.21',
    });
  });

  test('a type change is one batch that keeps the comment and the tags', async () => {
    const { id, comment, tags } = await editRecord('api', TYPE_CHANGE);

    const posts = [{ ...API_FIELDS, ...TYPE_CHANGE, proxied: true, comment, tags }];
    expect(getWriteRequests(provider)).toStrictEqual([
      { method: 'POST', path: `${RECORDS_PATH}/batch`, body: { deletes: [{ id }], posts } },
    ]);
  });

  test('a record that changed after it was shown is not deleted', async () => {
    const record = await loadRecord('api');
    findStoredRecord(provider, 'api').content = '192.0.2.99';

    expect(await deleteRecord(record)).toMatchObject({ error: { kind: 'conflict' } });
    expect(getWriteRequests(provider)).toEqual([]);
  });
});

describe('undo', () => {
  const changes = [
    ['a creation', 'new', () => createRecord({ content: '192.0.2.7' })],
    ['an edit', 'mail', () => editRecord('mail', { proxied: true, comment: 'Webmail' })],
    ['an SRV edit', '_sip._tcp', () => editRecord('_sip._tcp', { port: '5061' })],
    ['a type change', 'api', () => editRecord('api', TYPE_CHANGE)],
  ];

  test.each([...changes, ['a deletion', 'api', async () => deleteRecord(await loadRecord('api'))]])(
    'reverses %s',
    async (_description, relativeName, applyChange) => {
      const before = await loadRecord(relativeName);
      await applyChange();

      expect((await undoNewestChange(session)).status).toBe('success');
      expect(getFields(await loadRecord(relativeName))).toEqual(getFields(before));
    },
  );

  test.each(changes)(
    'refuses to reverse %s after a later change',
    async (_description, relativeName, applyChange) => {
      await applyChange();
      findStoredRecord(provider, relativeName).comment = 'Changed elsewhere';

      expect(await undoNewestChange(session)).toMatchObject({ error: { kind: 'conflict' } });
      expect(getWriteRequests(provider)).toHaveLength(1);
    },
  );
});

describe('list', () => {
  test.each([
    ['OFFICE', ['vpn']],
    ['203.0.113.40', ['preview']],
    ['blog.example.com.', ['blog']],
    ['"v=DMARC1; p=quarantine;"', ['_dmarc']],
  ])('searching for %s finds %j', async (searchText, relativeNames) => {
    const entries = createRecordList(await loadRecords(), 'example.com');

    expect(filterRecordList(entries, searchText).map(({ record }) => record.name)).toEqual(
      relativeNames.map(name => `${name}.example.com`),
    );
  });

  test('loads 3,500 records in one round trip', async () => {
    const largeSession = await createSession(provider, {
      tokenName: 'large',
      zoneId: ZONE_IDS.large,
    });

    expect(await loadRecords(largeSession)).toHaveLength(3500);
    expect(provider.requests.splice(0)).toHaveLength(1);
  });

  test('stores 35,000 records in values of less than 1 MB', async () => {
    addDnsRecords(provider.state, ZONE_IDS.exampleCom, 35_000 - 24);

    await loadRecords();
    // Storage operations run in order, so the read ends after the write.
    await session.store.dispatch(dnsRecordsQuery.restore(session.scope));
    // The contract check gains nothing from validating 35,000 similar records.
    provider.requests.length = 0;

    const values = [...session.services.keyValueStorage.entries.values()];
    expect(values.join('').includes('host-35000.example.com')).toBe(true);
    expect(Math.max(...values.map(value => Buffer.byteLength(value)))).toBeLessThan(1_000_000);
  });
});
