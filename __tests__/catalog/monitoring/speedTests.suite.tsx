import { screen, waitFor } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { speedTests } from '../../../dev/server/routes/performance/speedTestFixtures';
import { speedTestQuotas } from '../../../dev/server/routes/performance/speedTests';
import { getTimestamp } from '../../../dev/server/state/timestamps';
import { describeTest } from '../../../src/catalog/performance/speedTests/presentation';
import { getWriteRequests } from '../../support/fakeProvider';
import { fill, press, select } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';

const PAGES_PATH = `/zones/${ZONE_IDS.exampleCom}/speed_api/pages`;

export function describeSpeedTests(provider) {
  const renderItem = () => renderWorkspaceItem(provider, 'speed-tests');

  describe('speed-tests', () => {
    test('shows gauges, rated timings and the history of the page’s region', async () => {
      await renderItem();

      await press(/example\.com\/pricing/);

      expect(screen.getByLabelText('Phone: 94 out of 100')).toBeOnTheScreen();
      expect(screen.getByText('2.1 s · Good')).toBeOnTheScreen();
      expect(await screen.findByLabelText('Phone: 88 out of 100')).toBeOnTheScreen();
    });

    test('starts a test of a pasted URL, and polls it until it completes', async () => {
      await renderItem();
      await press('Test a page');
      await fill('Page', ' https://Example.com/blog/launch#top ');
      await select('Location', 'Singapore');
      await press('Review');
      await press('Run test');
      await screen.findByText('Running');
      const [runningTest] = speedTests.get(provider.state, ZONE_IDS.exampleCom);
      await waitFor(() =>
        expect(
          provider.requests.some(({ path, status }) => path.endsWith(runningTest.id) && status),
        ).toBe(true),
      );

      runningTest.date = getTimestamp({ minutes: -1 });

      expect(await screen.findByLabelText('Phone: 86 out of 100')).toBeOnTheScreen();
      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'POST',
          path: `${PAGES_PATH}/example.com%2Fblog%2Flaunch/tests`,
          body: { region: 'asia-southeast1' },
        },
      ]);
    });

    test('repeats a test from the same region', async () => {
      await renderItem();
      await press(/example\.com\/pricing/);

      await press('Test again');
      await press('Run test');

      await screen.findByText(/The result appears here by itself/);
      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'POST',
          path: `${PAGES_PATH}/example.com%2Fpricing/tests`,
          body: { region: 'europe-west2' },
        },
      ]);
    });

    test('rejects a page outside the zone', async () => {
      await renderItem();
      await press('Test a page');

      await fill('Page', 'https://notexample.com/');

      expect(await screen.findByText('This page isn’t part of example.com')).toBeOnTheScreen();
    });

    test('offers no test when the quota is exhausted', async () => {
      speedTestQuotas.get(provider.state, ZONE_IDS.exampleCom).remainingTests = 0;
      await renderItem();

      await screen.findByText(/has used all the tests/);

      expect(screen.getByRole('button', { name: 'Test a page' })).toBeDisabled();
    });

    test.each([
      [{ state: 'RUNNING', performanceScore: 0 }, 'Running', /about a minute/],
      [{ state: 'FAILED', error: { code: 'DNS_FAILURE' } }, 'Failed', /DNS record/],
      [{ state: 'FAILED', error: { code: 'OTHER' } }, 'Failed', /didn’t finish/],
      [{ state: 'COMPLETE', performanceScore: 0 }, 'Slow', /may give up/],
      [null, 'Fast', /loads quickly/],
    ])('describes the mobile report %j as %s', (mobileReport, label, explanationPattern) => {
      const desktopReport = { state: 'COMPLETE', performanceScore: 90 };

      expect(describeTest({ id: '1', mobileReport, desktopReport })).toMatchObject({
        label,
        explanation: expect.stringMatching(explanationPattern),
      });
    });
  });
}
