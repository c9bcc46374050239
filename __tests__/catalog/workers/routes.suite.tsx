import { screen } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { zoneWorkerRoutes } from '../../../dev/server/routes/workers/zoneRoutes';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import {
  buildWorkerRouteDeletion,
  workerRouteUndo,
} from '../../../src/catalog/workers/routes/changes';
import { createRouteSchema } from '../../../src/catalog/workers/routes/formValues';
import { executeChange } from '../../../src/store/changes/executeChange';
import { fill, press, select } from '../../support/interactions';
import { createSession } from '../../support/testStore';
import { dispatchChange, openItemPage, pressEach } from './support';

const ROUTES_PATH = `/zones/${ZONE_IDS.exampleCom}/workers/routes`;

export function describeWorkerRoutes(provider) {
  const openRoutes = (...names) => openItemPage(provider, 'worker-routes', ...names);
  const getRoutes = () => zoneWorkerRoutes.get(provider.state, ZONE_IDS.exampleCom);

  test('creates a route for a Worker of the account', async () => {
    await openRoutes('Add route');

    await fill('Address pattern', ' Shop.Example.com/Cart/* ');
    await press('Next');
    await select('Worker', 'mail-sender');
    await pressEach('Review', 'Save route');

    await screen.findByText('5 routes');
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'POST',
        path: ROUTES_PATH,
        body: { pattern: 'shop.example.com/Cart/*', script: 'mail-sender' },
      },
    ]);
  });

  test('takes a typed name when Workers cannot be listed, and places a duplicate at the pattern', async () => {
    provider.injectFault({ type: 'forbidden', pathPattern: '/workers/workers' });
    await openRoutes('Add route');

    await fill('Address pattern', 'example.com/api/*');
    await press('Next');
    await fill('Worker', 'mail-sender');
    await pressEach('Review', 'Save route');

    expect(await screen.findByLabelText('Address pattern')).toHaveDisplayValue('example.com/api/*');
    expect(screen.getByText(/same pattern already exists/)).toBeOnTheScreen();
  });

  test('omits the script of a bypass and keeps unknown fields', async () => {
    const { id } = Object.assign(getRoutes()[0], { request_limit_fail_open: true });
    await openRoutes(/Runs booking-api/, 'Edit route', 'Next');

    await press('No Worker', 'radio');
    await pressEach('Review', 'Save route');

    await screen.findByText('Bypass');
    expect(
      screen.getByText('Run no Worker for paths that start with /api/ on example.com.'),
    ).toBeOnTheScreen();
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'PUT',
        path: `${ROUTES_PATH}/${id}`,
        body: { pattern: 'example.com/api/*', request_limit_fail_open: true },
      },
    ]);
  });

  test.each(['*/*', 'customer.example.net/*', 'example.com*'])(
    'keeps the saved pattern %s when only the Worker changes',
    pattern => {
      const values = { pattern, action: 'run', script: 'mail-sender' };

      expect(createRouteSchema('example.com', pattern).parse(values)).toEqual(values);
    },
  );

  test('deletes a route, and recreates it on undo', async () => {
    const session = await createSession(provider);
    const [route] = getRoutes();

    await session.store.dispatch(executeChange(buildWorkerRouteDeletion(session.scope, route)));
    await dispatchChange(session, 'workersRoutes.edit', {
      summary: 'Undo',
      ...workerRouteUndo.createRequest(session.getActivityEntries()[0].undo.payload, session.scope),
    });

    expect(getWriteRequests(provider)).toEqual([
      { method: 'DELETE', path: `${ROUTES_PATH}/${route.id}` },
      { method: 'POST', path: ROUTES_PATH, body: { pattern: route.pattern, script: route.script } },
    ]);
  });

  test('does not undo a route that has changed since', async () => {
    const session = await createSession(provider);
    const after = { ...getRoutes()[0], script: 'mail-sender' };

    const outcome = await dispatchChange(session, 'workersRoutes.edit', {
      summary: 'Undo',
      ...workerRouteUndo.createRequest({ after }, session.scope),
    });

    expect(outcome.error.kind).toBe('conflict');
    expect(getWriteRequests(provider)).toEqual([]);
  });
}
