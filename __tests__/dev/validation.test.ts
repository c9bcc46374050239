import { ZONE_IDS } from '../../dev/server/fixtureIds';
import { dnsRecords } from '../../dev/server/routes/dns/dnsRecordFixtures';
import { setUpFakeProvider, skipContractCheck } from '../support/fakeProvider';
import { sendRequest } from './sendRequest';

const ZONE_PATH = `/zones/${ZONE_IDS.exampleCom}`;

const provider = setUpFakeProvider();

beforeEach(skipContractCheck);

test('rejects a zone page size above 50', async () => {
  expect((await sendRequest(provider, '/zones?per_page=51')).status).toBe(400);
});

test.each([
  ['no mode', {}, 400, 1012],
  ['a misspelled mode', { file: ['https://example.com/'] }, 400, 1012],
  ['everything and tags', { purge_everything: true, tags: ['home'] }, 400, 1092],
  ['101 URLs', { files: Array(101).fill('https://example.com/') }, 400, 1094],
  ['a scheme in a prefix', { prefixes: ['https://example.com/blog/'] }, 200, 1016],
])('rejects a purge with %s', async (_description, body, status, code) => {
  const response = await sendRequest(provider, `${ZONE_PATH}/purge_cache`, {
    method: 'POST',
    body,
  });

  expect(response).toMatchObject({ status, success: false });
  expect(response.errors?.at(-1)?.code).toBe(code);
});

test.each([
  ['ssl', 'sometimes', 1007],
  ['http2', 'off', 1015],
  ['unknown_setting', 'on', 1006],
])('rejects %s = %s on a Free zone with code %i', async (settingId, value, code) => {
  const path = `/zones/${ZONE_IDS.exampleNet}/settings/${settingId}`;

  const response = await sendRequest(provider, path, { method: 'PATCH', body: { value } });

  expect(response).toMatchObject({ status: 400, errors: [{ code }] });
});

test.each([
  [{ type: 'A', name: 'new', content: '300.1.1.1' }, 9005],
  [{ type: 'A', name: 'new', content: '10.0.0.1', proxied: true }, 9003],
  [{ type: 'TXT', name: 'new', content: '"text"', proxied: true }, 9004],
  [{ type: 'A', name: 'new', content: '192.0.2.1', ttl: 30 }, 9021],
  [{ type: 'A', name: 'new', content: '192.0.2.1', comment: 'two\nlines' }, 9313],
  [{ type: 'CAA', name: '@', content: '0 issue "ca.example.net"' }, 9101],
  [{ type: 'CNAME', name: 'mail', content: 'example.net' }, 81053],
  [{ type: 'A', name: 'www', content: '192.0.2.1' }, 81054],
  [{ type: 'A', name: 'lab', content: '192.0.2.1' }, 81056],
  [{ type: 'A', name: 'mail', content: '198.51.100.25' }, 81058],
])('rejects the DNS record %j with code %i', async (body, code) => {
  const response = await sendRequest(provider, `${ZONE_PATH}/dns_records`, {
    method: 'POST',
    body,
  });

  expect(response).toMatchObject({ status: 400, errors: [{ code }] });
});

test.each([
  ['links.example.com', { comment: 'Edited' }, 1043],
  ['inbox.example.com', { comment: 'Edited' }, 1046],
  ['mail.example.com', { type: 'CNAME', content: 'example.net' }, 9020],
])('rejects a patch of %s with %j', async (recordName, body, code) => {
  const record = dnsRecords
    .get(provider.state, ZONE_IDS.exampleCom)
    .find(({ name }) => name === recordName);

  const response = await sendRequest(provider, `${ZONE_PATH}/dns_records/${record?.id}`, {
    method: 'PATCH',
    body,
  });

  expect(response).toMatchObject({ status: 400, errors: [{ code }] });
});

test('points to the invalid field of a body', async () => {
  const { errors } = await sendRequest(provider, `${ZONE_PATH}/firewall/access_rules/rules`, {
    method: 'POST',
    body: { mode: 'block', configuration: { target: 'ip_range', value: '192.0.2.0/25' } },
  });

  expect(errors).toMatchObject([{ source: { pointer: '/configuration/value' } }]);
});
