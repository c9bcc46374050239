import { screen } from '@testing-library/react-native';

import { ACCOUNT_IDS } from '../../../dev/server/fixtureIds';
import { pools } from '../../../dev/server/routes/traffic/poolFixtures';
import { buildOriginToggleConfirmation } from '../../../src/catalog/traffic/loadBalancerPools/changes';
import { getPoolState } from '../../../src/catalog/traffic/loadBalancerPools/poolHealth';
import { executeChange } from '../../../src/store/changes/executeChange';
import { confirmAction } from '../../support/changeInteractions';
import { getWriteRequests } from '../../support/fakeProvider';
import { fill, press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { createSession } from '../../support/testStore';

const EUROPE_ORIGINS = [
  {
    name: 'ams-1',
    address: '192.0.2.11',
    enabled: true,
    weight: 0.6,
    header: { Host: ['example.com'] },
  },
  { name: 'ams-2', address: '192.0.2.12', enabled: true, weight: 0.2 },
  { name: 'fra-1', address: '192.0.2.13', enabled: true, weight: 0.2, port: 8443 },
];

export function describeLoadBalancerPools(provider) {
  const getPool = poolName =>
    pools.get(provider.state, ACCOUNT_IDS.studio).find(({ name }) => name === poolName);
  const createPatch = (poolName, body) => ({
    method: 'PATCH',
    path: `/accounts/${ACCOUNT_IDS.studio}/load_balancers/pools/${getPool(poolName).id}`,
    body,
  });

  async function openEuropePool() {
    await renderWorkspaceItem(provider, 'load-balancer-pools');
    await press(/web-europe/);
    await screen.findByText(/Traffic still flows/);
  }

  /** Builds the toggle from the pool's current state, and returns a function that sends it. */
  async function prepareAmericaToggle(originIndex: number) {
    const { store, scope } = await createSession(provider);
    const pool = JSON.parse(JSON.stringify(getPool('web-america')));
    const { change } = buildOriginToggleConfirmation(scope, pool, pool.origins[originIndex], []);
    return () => store.dispatch(executeChange(change));
  }

  describe('load-balancer-pools', () => {
    test('shows each server’s share, and why one is down', async () => {
      await openEuropePool();
      expect(screen.getByText(/75% of traffic/)).toBeOnTheScreen();

      await press(/fra-1/);

      expect(screen.getAllByText('Response code mismatch error · Status 503')).toHaveLength(3);
    });

    test('turns a pool off', async () => {
      await openEuropePool();

      await confirmAction('Turn off pool', 'Turn off web-europe?');

      await screen.findByText('Pool turned off');
      expect(getWriteRequests(provider)).toEqual([createPatch('web-europe', { enabled: false })]);
    });

    test('warns of a failover, and sends every current origin to turn one off', async () => {
      const addedOrigin = { name: 'lon-1', address: '192.0.2.14', enabled: true, weight: 1 };
      await openEuropePool();
      await press(/ams-2/);
      await press('Turn off server');
      await screen.findByText(/will have too few servers up/);
      getPool('web-europe').origins.push(addedOrigin);

      await press('Turn off server');

      await screen.findByText('Server turned off');
      const [first, second, third] = EUROPE_ORIGINS;
      expect(getWriteRequests(provider)).toEqual([
        createPatch('web-europe', {
          origins: [first, { ...second, enabled: false }, third, addedOrigin],
        }),
      ]);
    });

    test('edits a weight and the minimum, and keeps the other fields of each origin', async () => {
      await openEuropePool();
      await press('Edit pool');
      await fill('Weight of ams-1', '57');
      await press('Next');
      await press('1 server', 'radio');
      await press('Review');

      await press('Save pool');

      await screen.findByText('Pool saved');
      const [first, ...others] = EUROPE_ORIGINS;
      expect(getWriteRequests(provider)).toEqual([
        createPatch('web-europe', {
          description: 'Main website',
          minimum_origins: 1,
          origins: [{ ...first, weight: 0.57 }, ...others],
        }),
      ]);
    });

    test('omits the read-only disabled_at when turning an origin on', async () => {
      const sendToggle = await prepareAmericaToggle(2);

      await sendToggle();

      expect(getWriteRequests(provider)[0].body).toHaveProperty('origins.2', {
        name: 'sjc-1',
        address: '198.51.100.33',
        enabled: true,
        weight: 1,
      });
    });

    test('sends nothing when the origin has become the last enabled one', async () => {
      const sendToggle = await prepareAmericaToggle(0);
      getPool('web-america').origins[1].enabled = false;

      expect(await sendToggle()).toMatchObject({ error: { kind: 'conflict' } });
      expect(getWriteRequests(provider)).toEqual([]);
    });

    test('sends nothing when the origin has been removed', async () => {
      const sendToggle = await prepareAmericaToggle(0);
      getPool('web-america').origins.shift();

      expect(await sendToggle()).toMatchObject({ error: { kind: 'notFound' } });
      expect(getWriteRequests(provider)).toEqual([]);
    });

    test.each([
      [{}, [true, true], 'healthy'],
      [{}, [true, true, false], 'degraded'],
      [{}, [true, false, false], 'down'],
      [{}, [null], 'unknown'],
      [{ origins: null }, [], 'down'],
      [{ monitor: null }, [], 'unmonitored'],
      [{ enabled: false }, [true], 'disabled'],
    ])('rates a pool with %j and the results %j as %s', (overrides, results, expected) => {
      const address = '192.0.2.1';
      const pool = { id: '1', name: 'web', monitor: '2', origins: [{ address }], ...overrides };
      const probes = results.map((healthy, index) => ({
        address,
        healthy,
        location: String(index),
      }));

      expect(getPoolState(pool, probes)).toBe(expected);
    });
  });
}
