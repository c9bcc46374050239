import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { createPurgeChange } from '../../../src/screens/purge/purgeChange';
import { loadActivity } from '../../../src/store/activity/loadActivity';
import { executeChange } from '../../../src/store/changes/executeChange';
import { connectionRemoved } from '../../../src/store/connections/connectionsSlice';
import { purgeLinesAdded, selectPurgeDraft } from '../../../src/store/purge/purgeDraftsSlice';
import { selectRecentPurges } from '../../../src/store/purge/recentPurges';
import { purgeSaved, selectSavedPurges } from '../../../src/store/purge/savedPurgesSlice';
import { getWriteRequests, setUpFakeProvider } from '../../support/fakeProvider';
import { createSession, openStore } from '../../support/testStore';

const ZONE_PATH = `/zones/${ZONE_IDS.exampleCom}`;
const url = 'https://example.com/a.css';
const URL_REQUEST = { mode: 'files', targets: [url] };
const TAG_REQUEST = { mode: 'tags', targets: ['home'] };

const provider = setUpFakeProvider();

const sendPurge = ({ store, scope }, request) =>
  store.dispatch(executeChange(createPurgeChange(scope, request)));

function savePurge({ store, scope: { connectionId, zoneId } }) {
  const savedPurge = { id: '1', connectionId, zoneId, name: 'Styles', request: URL_REQUEST };
  store.dispatch(purgeSaved(savedPurge));
  return savedPurge;
}

describe.each([
  ['purge_cache', {}],
  ['invalidate_cache', { isInvalidation: true }],
])('%s', (operation, options) => {
  test.each([
    [{ mode: 'everything', targets: [] }, { purge_everything: true }],
    [URL_REQUEST, { files: [url] }],
    [{ mode: 'prefixes', targets: ['example.com/blog/'] }, { prefixes: ['example.com/blog/'] }],
    [{ mode: 'hosts', targets: ['www.example.com'] }, { hosts: ['www.example.com'] }],
    [TAG_REQUEST, { tags: ['home'] }],
    [
      { ...URL_REQUEST, variant: { country: 'DE', language: 'de', origin: 'https://example.net' } },
      {
        files: [
          {
            url,
            headers: {
              'CF-IPCountry': 'DE',
              'Accept-Language': 'de',
              Origin: 'https://example.net',
            },
          },
        ],
      },
    ],
    [
      { ...URL_REQUEST, variant: { deviceType: 'all' } },
      {
        files: ['mobile', 'tablet', 'desktop'].map(type => ({
          url,
          headers: { 'CF-Device-Type': type },
        })),
      },
    ],
  ])('sends the exact body for %j', async (request, body) => {
    const outcome = await sendPurge(await createSession(provider), { ...request, ...options });

    expect(outcome.status).toBe('success');
    expect(getWriteRequests(provider)).toEqual([
      { method: 'POST', path: `${ZONE_PATH}/${operation}`, body },
    ]);
  });
});

test('logs each attempt with its request', async () => {
  const session = await createSession(provider);
  provider.injectFault({ type: 'unsuccessful', count: 1 });

  await sendPurge(session, URL_REQUEST);
  await sendPurge(session, URL_REQUEST);

  const entry = { action: 'cache_purge', summary: 'Purge 1 URL', purge: URL_REQUEST };
  expect(session.getActivityEntries()).toMatchObject([
    { ...entry, result: 'success' },
    { ...entry, result: 'failure', error: { code: 1016 } },
  ]);
});

test('lists a repeated purge once, at its latest attempt', async () => {
  const session = await createSession(provider);
  for (const request of [URL_REQUEST, TAG_REQUEST, URL_REQUEST]) {
    await sendPurge(session, request);
  }

  const recentPurges = selectRecentPurges(session.store.getState(), session.scope);

  expect(recentPurges.map(({ purge }) => purge)).toEqual([URL_REQUEST, TAG_REQUEST]);
});

test.each([{ zoneId: ZONE_IDS.exampleNet }, { connectionId: 'other' }])(
  'shows neither drafts nor recent purges in the scope %j',
  async scopeChange => {
    const session = await createSession(provider);
    const { store, scope } = session;
    await sendPurge(session, URL_REQUEST);
    store.dispatch(purgeLinesAdded({ scope, mode: 'files', lines: [url] }));

    const otherScope = { ...scope, ...scopeChange };

    expect(selectRecentPurges(store.getState(), otherScope)).toEqual([]);
    expect(selectPurgeDraft(store.getState(), otherScope, 'files').inputText).toBe('');
  },
);

test('saved and recent purges survive a restart', async () => {
  const session = await createSession(provider);
  const savedPurge = savePurge(session);
  await sendPurge(session, TAG_REQUEST);
  await session.close();

  const { store } = await openStore(session.services);
  await store.dispatch(loadActivity());

  expect(selectSavedPurges(store.getState())).toEqual([savedPurge]);
  expect(selectRecentPurges(store.getState(), session.scope)).toMatchObject([
    { purge: TAG_REQUEST },
  ]);
});

test('removing a connection removes only its saved purges', async () => {
  const session = await createSession(provider);
  savePurge(session);
  const otherPurge = {
    id: '2',
    connectionId: 'other',
    zoneId: '1',
    name: 'Tags',
    request: TAG_REQUEST,
  };
  session.store.dispatch(purgeSaved(otherPurge));

  session.store.dispatch(connectionRemoved(session.scope));

  expect(selectSavedPurges(session.store.getState())).toEqual([otherPurge]);
});
