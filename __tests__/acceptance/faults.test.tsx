import { screen } from '@testing-library/react-native';

import { getWriteRequests, setUpFakeProvider } from '../support/fakeProvider';
import { fill, press } from '../support/interactions';
import { renderRoute, renderWorkspaceItem } from '../support/render';
import { createSession } from '../support/testStore';

const provider = setUpFakeProvider();

const SHORT_TIMEOUT_MS = 600;
const UNKNOWN_OUTCOME = /may have been applied|may have gone through/;

const FAULTS = [
  { type: 'unauthorized', message: /Needs: / },
  { type: 'forbidden', message: /Needs: / },
  { type: 'rateLimited', message: /Provider is rate-limiting; retry in a minute/, requestCount: 4 },
  { type: 'serverError', message: /Cloudflare is having trouble/, isOutcomeUnknown: true },
  { type: 'htmlGateway', message: /Cloudflare is having trouble/, isOutcomeUnknown: true },
  { type: 'unsuccessful', message: /Cloudflare didn’t accept this/ },
  { type: 'malformedJson', message: /The answer was unreadable/, isOutcomeUnknown: true },
  { type: 'timeout', message: /Cloudflare took too long to answer/, isOutcomeUnknown: true },
  { type: 'droppedConnection', message: /Couldn’t reach Cloudflare/, isOutcomeUnknown: true },
];

const READS = [
  { kind: 'a paged list', itemKey: 'dns-records', pathPattern: '/dns_records' },
  { kind: 'a GraphQL query', itemKey: 'analytics', pathPattern: '/graphql' },
  { kind: 'a single setting', itemKey: 'under-attack-mode', pathPattern: '/settings/' },
  { kind: 'a ruleset', itemKey: 'waf-custom-rules', pathPattern: '/rulesets/' },
  { kind: 'a cursor list', itemKey: 'r2-buckets', pathPattern: '/r2/' },
];

const WRITES = [
  {
    kind: 'a purge',
    itemKey: 'purge-cache',
    request: { method: 'POST', pathPattern: '/purge_cache' },
    async enterChange({ services }) {
      services.clipboard.setText('/pricing');
      await press('Paste');
      await press('Purge 1 URL');
      await screen.findByText('Purge 1 URL?');
    },
    sendChange: () => press('Purge 1 URL'),
    queryInput: () => screen.queryAllByText(/\/pricing$/),
  },
  {
    kind: 'a new DNS record',
    itemKey: 'dns-records',
    request: { method: 'POST', pathPattern: '/dns_records' },
    async enterChange() {
      await press('Add record');
      await fill('Name', 'app');
      await fill('IPv4 address', '192.0.2.7');
    },
    sendChange: () => press('Save'),
    queryInput: () => screen.queryAllByDisplayValue('192.0.2.7'),
  },
  {
    kind: 'a zone setting',
    itemKey: 'zone-settings',
    request: { method: 'PATCH' },
    enterChange: () => screen.findByRole('switch', { name: 'Brotli', checked: true }),
    sendChange: () => press('Brotli', 'switch'),
    queryInput: () => screen.queryAllByRole('switch', { name: 'Brotli', checked: true }),
  },
  {
    kind: 'a guided form',
    itemKey: 'ip-access-rules',
    request: { method: 'PATCH' },
    async enterChange() {
      await press(/198\.51\.100\.23/);
      await press('Edit rule');
      await fill('Note', 'Uptime monitor');
      await press('Review');
    },
    sendChange: () => press('Save rule'),
    queryInput: () => screen.queryAllByText('Uptime monitor'),
  },
  {
    kind: 'a confirmed deletion',
    itemKey: 'ip-access-rules',
    request: { method: 'DELETE' },
    async enterChange() {
      await press(/198\.51\.100\.23/);
      await press('Delete rule');
      await screen.findByText('Delete the rule for 198.51.100.23?');
    },
    sendChange: () => press('Delete rule'),
    queryInput: () => screen.queryAllByText('Delete the rule for 198.51.100.23?'),
  },
];

function injectFault({ services }, fault) {
  provider.injectFault(fault);
  if (fault.type === 'timeout') {
    services.requestTimeoutMs = SHORT_TIMEOUT_MS;
  } else if (fault.type === 'rateLimited') {
    services.clock.setSleepMode('immediate');
  }
}

function waitUntilChangeSettles({ store, getActivityEntries }) {
  return new Promise(resolve => {
    store.subscribe(() => getActivityEntries()[0]?.result === 'failure' && resolve());
  });
}

describe.each(READS)('reading $kind', ({ itemKey, pathPattern }) => {
  test.each(FAULTS)('names the fault $type', async ({ type, message }) => {
    const session = await createSession(provider);
    injectFault(session, { type, pathPattern });

    renderRoute(session, 'WorkspaceItem', { itemKey });

    expect(await screen.findByRole('heading', { name: message })).toBeOnTheScreen();
  });
});

describe.each(WRITES)(
  'sending $kind',
  ({ itemKey, request, enterChange, sendChange, queryInput }) => {
    test.each(FAULTS)(
      'survives the fault $type',
      async ({ type, message, requestCount = 1, isOutcomeUnknown = false }) => {
        const session = await renderWorkspaceItem(provider, itemKey);
        await enterChange(session);
        injectFault(session, { type, ...request });

        await Promise.all([waitUntilChangeSettles(session), sendChange()]);

        await screen.findAllByText(message);
        expect({
          isInputKept: queryInput().length > 0,
          isOutcomeUnknown: screen.queryAllByText(UNKNOWN_OUTCOME).length > 0,
          requestCount: getWriteRequests(provider).length,
          results: session.getActivityEntries().map(entry => entry.result),
        }).toEqual({ isInputKept: true, isOutcomeUnknown, requestCount, results: ['failure'] });
      },
    );
  },
);
