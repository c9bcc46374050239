import { screen } from '@testing-library/react-native';

import { storedWorkers } from '../../../dev/server/routes/workers/workerFixtures';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import { getRollbackBlocker } from '../../../src/catalog/workers/deployments/presentation';
import { fill } from '../../support/interactions';
import {
  confirmByTypingName,
  getStudioItems,
  getWriteQueries,
  openItemPage,
  pressEach,
  STUDIO_PATH,
} from './support';

export function describeWorkerDeployments(provider) {
  const openItem = (...names) => openItemPage(provider, 'worker-deployments', ...names);
  const getStored = () => getStudioItems(provider, storedWorkers)[0];

  test('shows the traffic shares of a gradual deployment', async () => {
    await openItem(/image-resizer/, /Serve AVIF/);

    expect(screen.getByText('Rolling out')).toBeOnTheScreen();
    expect(screen.getByText('90%')).toBeOnTheScreen();
  });

  test('rolls back with a deployment of one version at 100 percent', async () => {
    const { getActivityEntries, store } = await openItem(
      /booking-api/,
      /Fix double bookings/,
      'Roll back to this',
    );

    await fill('Reason', 'Checkout errors');
    await pressEach('Review', 'Roll back');

    await screen.findByText('Rolled back');
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'POST',
        path: `${STUDIO_PATH}/workers/scripts/booking-api/deployments`,
        body: {
          strategy: 'percentage',
          versions: [{ version_id: getStored().versions[1].id, percentage: 100 }],
          annotations: { 'workers/message': 'Checkout errors' },
        },
      },
    ]);
    expect(getActivityEntries()[0].summary).toBe('Roll back booking-api to Version 4');
    expect(JSON.stringify(store.getState())).not.toContain('origin.internal.example');
  });

  test('forces a rollback across changed secrets only after a second confirmation', async () => {
    await openItem(/booking-api/, /Add gift vouchers/, 'Roll back to this', 'Review', 'Roll back');

    await screen.findByText(/^Secrets have changed/);
    await confirmByTypingName('booking-api', 'Roll back');

    await screen.findByText('Rolled back');
    expect(getWriteQueries(provider)).toEqual([{}, { force: 'true' }]);
  });

  test.each([
    ['live', /Already live/],
    ['unmigrated', /Durable Object migration/],
    ['unlisted', /latest 100 versions/],
  ])('does not offer the %s version', (versionId, expectedReason) => {
    const versions = [
      { id: 'live', migration_tag: 'v2' },
      { id: 'unmigrated', migration_tag: 'v1' },
    ];

    expect(
      getRollbackBlocker(versionId, versions, {
        versions: [{ version_id: 'live', percentage: 100 }],
      }),
    ).toMatch(expectedReason);
  });
}
