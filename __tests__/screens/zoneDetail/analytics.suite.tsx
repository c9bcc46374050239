import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { findZone } from '../../../dev/server/state/zones';
import { hourlyRequestsQuery } from '../../../src/store/analytics/hourlyRequestsQuery';
import { recordPermissionOutcome } from '../../../src/store/permissions/recordPermissionOutcome';
import { selectConnectionZones } from '../../../src/store/zones/zoneSelectors';
import { press } from '../../support/interactions';
import { renderRoute, renderWorkspaceItem } from '../../support/render';
import { createSession } from '../../support/testStore';

function getQueryStatuses({ store }) {
  return Object.values(store.getState().providerApi.queries)
    .filter(({ endpointName }) => endpointName === hourlyRequestsQuery.name)
    .map(({ status }) => status);
}

export function describeAnalytics(provider) {
  const renderAnalytics = options => renderWorkspaceItem(provider, 'analytics', options);
  const getQueriedZoneIds = () =>
    provider.requests
      .filter(({ path }) => path === '/graphql')
      .map(({ body }) => body.variables.zoneTags);

  describe('Analytics', () => {
    test('summarizes three charts, the cached share, countries and status codes', async () => {
      await renderAnalytics();

      expect(await screen.findAllByLabelText(/ in the last 24 hours: .* Highest: /)).toHaveLength(
        3,
      );
      expect(screen.getByText(/^8\d(\.\d)?% cached$/)).toBeOnTheScreen();
      expect(screen.getByText('Germany')).toBeOnTheScreen();
      expect(screen.getByText('404 Not found')).toBeOnTheScreen();
    });

    test('reads out the touched day of a longer range', async () => {
      await renderAnalytics();
      await press('7 d', 'radio');

      const chart = await screen.findByLabelText(/^Requests in the last 7 days/);
      await fireEventAsync(chart, 'responderGrant', { nativeEvent: { locationX: 0 } });

      expect(screen.getByText(/^\w{3} \d+ \w{3} · \d{3},\d{3}$/)).toBeOnTheScreen();
    });

    test('says when a range has no traffic', async () => {
      await renderAnalytics({ zoneId: ZONE_IDS.exampleNet });

      expect(await screen.findByText('No traffic in this period')).toBeOnTheScreen();
    });

    test('shows an error inside HTTP 200 as an error', async () => {
      const session = await createSession(provider);
      findZone(provider.state, ZONE_IDS.exampleCom).account = { id: 'f'.repeat(32) };

      renderRoute(session, 'ZoneDetail', { zoneId: ZONE_IDS.exampleCom, screen: 'Analytics' });

      expect(await screen.findByText('Needs: Analytics Read')).toBeOnTheScreen();
      expect(provider.requests.find(({ path }) => path === '/graphql').status).toBe(200);
    });
  });

  describe('sparklines', () => {
    test('load 10 zones per query', async () => {
      const { store, scope } = await createSession(provider, { tokenName: 'agency' });
      const zones = selectConnectionZones(store.getState(), scope.connectionId);

      const results = await Promise.all(
        zones.map(({ id }) =>
          store.dispatch(hourlyRequestsQuery.refetch({ ...scope, zoneId: id })),
        ),
      );

      expect(new Set(getQueriedZoneIds().map(({ length }) => length))).toEqual(new Set([10, 4]));
      expect(results.map(({ data }) => data.length)).toEqual(Array(14).fill(24));
    });

    test('load for the visible rows of 500 zones only', async () => {
      renderRoute(await createSession(provider, { tokenName: 'large' }), 'ZoneList');

      await waitFor(() => expect(getQueriedZoneIds()).not.toEqual([]));

      expect(getQueriedZoneIds().flat().length).toBeLessThanOrEqual(10);
    });

    test('are cached for the next visit', async () => {
      const session = await createSession(provider);
      renderRoute(session, 'Dashboard');
      await screen.findByText(/^1\d\d(\.\d)?K requests in 24 h$/);
      await screen.unmountAsync();

      renderRoute(session, 'Dashboard');

      await screen.findByText(/requests in 24 h$/);
      expect(getQueryStatuses(session)).toEqual(['fulfilled']);
      expect(getQueriedZoneIds()).toEqual([[ZONE_IDS.exampleCom]]);
    });

    test('are not requested without Analytics Read', async () => {
      const session = await createSession(provider);
      session.store.dispatch(
        recordPermissionOutcome(session.scope, 'analytics.read', { kind: 'permissionDenied' }),
      );

      renderRoute(session, 'Dashboard');

      await screen.findByText('Pro plan');
      expect(getQueryStatuses(session)).toEqual([]);
    });
  });
}
