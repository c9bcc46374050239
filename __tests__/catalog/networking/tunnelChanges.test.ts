import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { TUNNEL_IDS, tunnels } from '../../../dev/server/routes/networking/tunnelFixtures';
import {
  buildAddChange,
  buildDnsRecordChange,
  buildRemoveChange,
  buildUpdateChange,
} from '../../../src/catalog/networking/tunnelHostnames/changes';
import {
  buildDisconnectChange,
  buildRenameChange,
} from '../../../src/catalog/networking/tunnels/changes';
import { getWriteRequests, setUpFakeProvider } from '../../support/fakeProvider';
import { ACCOUNT_PATH, applyEdits, findFixture, sendChange } from '../../support/accountItems';

const CATCH_ALL = { service: 'http_status:404' };
const NEW_RULE = { hostname: 'git.example.com', service: 'http://localhost:3000' };
const OFFICE_PATH = `${ACCOUNT_PATH}/cfd_tunnel/${TUNNEL_IDS.office}`;

const provider = setUpFakeProvider();

const getTunnel = (name = 'office-gateway') => findFixture(provider, tunnels, name);
const getRules = (name?) => getTunnel(name).configuration.config.ingress;
const readEntry = index => ({
  rule: { ...getRules()[index] },
  index,
  version: getTunnel().configuration.version,
});
const sendTunnelChange = buildChange => sendChange(provider, 'tunnel.edit', buildChange);

test('renames a tunnel', async () => {
  await sendTunnelChange(scope =>
    buildRenameChange(scope, getTunnel(), applyEdits({ name: 'head-office' })),
  );

  expect(getWriteRequests(provider)).toEqual([
    { method: 'PATCH', path: OFFICE_PATH, body: { name: 'head-office' } },
  ]);
});

test('drops every connection without a connector id', async () => {
  await sendTunnelChange(scope => buildDisconnectChange(scope, getTunnel()));

  expect(getWriteRequests(provider)).toEqual([
    { method: 'DELETE', path: `${OFFICE_PATH}/connections` },
  ]);
  expect(provider.requests[0].query).toEqual({});
});

test('drops only the chosen connector', async () => {
  const tunnel = getTunnel('production-cluster');
  const [first, second] = tunnel.connectors;

  await sendTunnelChange(scope => buildDisconnectChange(scope, tunnel, first.id));

  expect(provider.requests[0].query).toEqual({ client_id: first.id });
  expect(tunnel.connectors).toEqual([second]);
});

test('adds the catch-all to a tunnel that has no configuration', async () => {
  await sendTunnelChange(scope => buildAddChange(scope, getTunnel('staging'), NEW_RULE));

  expect(getRules('staging')).toEqual([NEW_RULE, CATCH_ALL]);
});

test('does not add a hostname twice when an earlier attempt was applied', async () => {
  getRules().unshift(NEW_RULE);

  const { outcome } = await sendTunnelChange(scope => buildAddChange(scope, getTunnel(), NEW_RULE));

  expect(outcome.status).toBe('success');
  expect(getRules()).toHaveLength(4);
});

test('edits the intended entry after a remote insertion, and keeps its options', async () => {
  const entry = readEntry(0);
  const [, sshRule] = getRules();
  getRules().unshift(NEW_RULE);
  getTunnel().configuration.version += 1;
  const edits = { protocol: 'https', address: 'localhost:8443', skipsTlsVerification: true };

  await sendTunnelChange(scope => buildUpdateChange(scope, getTunnel(), entry, applyEdits(edits)));

  const editedRule = {
    hostname: 'wiki.example.com',
    service: 'https://localhost:8443',
    originRequest: { httpHostHeader: 'wiki.internal', noTLSVerify: true },
  };
  const config = {
    ingress: [NEW_RULE, editedRule, sshRule, CATCH_ALL],
    originRequest: { connectTimeout: 20 },
  };
  expect(getWriteRequests(provider)).toEqual([
    { method: 'PUT', path: `${OFFICE_PATH}/configurations`, body: { config } },
  ]);
});

test('removes one entry and keeps the rest', async () => {
  const config = { ingress: [getRules()[0], CATCH_ALL], originRequest: { connectTimeout: 20 } };

  await sendTunnelChange(scope => buildRemoveChange(scope, getTunnel(), readEntry(1)));

  expect(getWriteRequests(provider)).toEqual([
    { method: 'PUT', path: `${OFFICE_PATH}/configurations`, body: { config } },
  ]);
});

test('does not remove an entry that has changed remotely', async () => {
  const entry = readEntry(1);
  getRules()[1].service = 'ssh://10.0.0.2:22';
  getTunnel().configuration.version += 1;

  const { outcome } = await sendTunnelChange(scope => buildRemoveChange(scope, getTunnel(), entry));

  expect(outcome.error.kind).toBe('conflict');
  expect(getWriteRequests(provider)).toEqual([]);
});

describe('DNS record', () => {
  const createRecord = hostname =>
    sendTunnelChange(scope =>
      buildDnsRecordChange({ ...scope, zoneId: ZONE_IDS.exampleCom }, TUNNEL_IDS.office, hostname),
    );

  test('succeeds when the record already points to the tunnel', async () => {
    await createRecord('git.example.com');

    expect((await createRecord('git.example.com')).outcome.status).toBe('success');
  });

  test('fails when the hostname has another record', async () => {
    const { outcome } = await createRecord('api.example.com');

    expect(outcome.error.message).toMatch(/already exists/);
  });
});
