import { screen } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { healthChecks } from '../../../dev/server/routes/performance/healthCheckFixtures';
import { buildSuspensionConfirmation } from '../../../src/catalog/performance/healthChecks/changes';
import {
  checkFormSchema,
  NEW_CHECK_VALUES,
} from '../../../src/catalog/performance/healthChecks/formValues';
import { executeChange } from '../../../src/store/changes/executeChange';
import { confirmAction } from '../../support/changeInteractions';
import { getWriteRequests, skipContractCheck } from '../../support/fakeProvider';
import { fill, press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { createSession } from '../../support/testStore';

const CHECKS_PATH = `/zones/${ZONE_IDS.exampleCom}/healthchecks`;
const VALID_VALUES = { ...NEW_CHECK_VALUES, name: 'web', address: 'example.com' };

export function describeHealthChecks(provider) {
  const renderItem = (options?) => renderWorkspaceItem(provider, 'health-checks', options);
  const getApiCheck = () => healthChecks.get(provider.state, ZONE_IDS.exampleCom)[1];

  async function addTcpCheck(name: string) {
    await renderItem();
    await press('Add check');
    await fill('Server address', ' 192.0.2.40 ');
    await fill('Name', name);
    await press('Next');
    await press('TCP', 'radio');
    await fill('Port', '5432');
    await press('Next');
    await press('Review');
    await press('Save check');
  }

  describe('health-checks', () => {
    test('explains why a server is down', async () => {
      await renderItem();
      await screen.findByText('1 of 4 down');

      await press(/booking-api/);

      expect(screen.getByText(/^Response code mismatch error\. Check that/)).toBeOnTheScreen();
      expect(screen.getByText('Western Europe and Eastern North America')).toBeOnTheScreen();
    });

    test('shows a check with null fields and an unknown status', async () => {
      skipContractCheck();
      Object.assign(getApiCheck(), {
        status: 'warming_up',
        http_config: null,
        type: null,
        interval: null,
      });
      await renderItem();

      await press(/booking-api/);

      expect(screen.getByText('Warming up')).toBeOnTheScreen();
    });

    test('sends no request for a Free zone', async () => {
      await renderItem({ zoneId: ZONE_IDS.exampleNet });

      await screen.findByText('Not on this plan');

      expect(provider.requests.filter(({ path }) => path.includes('healthchecks'))).toEqual([]);
    });

    test('creates a TCP check without an HTTP configuration', async () => {
      await addTcpCheck('main database');

      await screen.findByText('Health check saved');
      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'POST',
          path: CHECKS_PATH,
          body: {
            name: 'main-database',
            address: '192.0.2.40',
            description: '',
            type: 'TCP',
            interval: 60,
            consecutive_fails: 2,
            check_regions: null,
            tcp_config: { port: 5432 },
          },
        },
      ]);
    });

    test('reports a duplicate name at its field', async () => {
      await addTcpCheck('website');

      await screen.findByText('A health check with this name already exists');
      expect(await screen.findByLabelText('Name')).toHaveDisplayValue('website');
    });

    test('keeps headers and a remote edit when the path changes', async () => {
      await renderItem();
      await press(/booking-api/);
      await press('Edit check');
      await press('Next');
      await fill('Path', 'status');
      await press('Next');
      await press('Review');
      getApiCheck().interval = 120;

      await press('Save check');

      await screen.findByText('Health check saved');
      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'PATCH',
          path: `${CHECKS_PATH}/${getApiCheck().id}`,
          body: {
            name: 'booking-api',
            address: 'api.example.com',
            description: 'Takes online bookings',
            type: 'HTTPS',
            interval: 120,
            consecutive_fails: 2,
            check_regions: ['WEU', 'ENAM'],
            http_config: {
              method: 'GET',
              port: 443,
              path: '/status',
              expected_codes: ['2xx'],
              header: { Host: ['example.com'] },
            },
          },
        },
      ]);
    });

    test('pauses a check with its current name and address', async () => {
      const { store, scope } = await createSession(provider);
      const { change } = buildSuspensionConfirmation(scope, { ...getApiCheck() });
      getApiCheck().address = '192.0.2.99';

      await store.dispatch(executeChange(change));

      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'PATCH',
          path: `${CHECKS_PATH}/${getApiCheck().id}`,
          body: { name: 'booking-api', address: '192.0.2.99', suspended: true },
        },
      ]);
    });

    test('deletes a check after naming it', async () => {
      const { id } = getApiCheck();
      await renderItem();
      await press(/booking-api/);

      await confirmAction('Delete check', 'Delete booking-api?');

      await screen.findByText('3 checks');
      expect(getWriteRequests(provider)).toEqual([
        { method: 'DELETE', path: `${CHECKS_PATH}/${id}` },
      ]);
    });

    test.each([
      ['address', 'https://Origin.example.com/health', 'origin.example.com'],
      ['address', 'http://192.0.2.1/', '192.0.2.1'],
      ['address', '2001:DB8::1', '2001:db8::1'],
      ['address', 'example.com:8080', undefined],
      ['name', 'café', undefined],
      ['port', '0', undefined],
      ['port', ' ', ''],
      ['path', 'https://example.com/health?full=1', '/health?full=1'],
      ['path', '/a b', undefined],
      ['expectedCodes', '200 3XX,200', '200, 3xx'],
      ['expectedCodes', 'OK', undefined],
    ])('parses the %s %j as %j', (fieldName, text, expected) => {
      const { data } = checkFormSchema.safeParse({ ...VALID_VALUES, [fieldName]: text });

      expect(data?.[fieldName]).toBe(expected);
    });
  });
}
