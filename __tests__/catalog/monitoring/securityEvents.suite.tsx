import { screen } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { securityEvents } from '../../../dev/server/routes/security/securityEventFixtures';
import { describeOutcome } from '../../../src/catalog/security/securityEvents/presentation';
import {
  maxEventRangeQuery,
  securityEventsQuery,
} from '../../../src/catalog/security/securityEvents/queries';
import { getWriteRequests } from '../../support/fakeProvider';
import { press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { createSession } from '../../support/testStore';
import { saveRule } from '../rules/screenActions';

export function describeSecurityEvents(provider) {
  const getEvents = () => securityEvents.get(provider.state, ZONE_IDS.exampleCom);
  const renderItem = () => renderWorkspaceItem(provider, 'security-events');

  function replaceEvents(...overrides: object[]) {
    const events = overrides.map((fields, index) => ({ ...getEvents()[index], ...fields }));
    securityEvents.set(provider.state, ZONE_IDS.exampleCom, events);
  }

  describe('security-events', () => {
    test('loads older pages without repeating the event at each boundary', async () => {
      await renderItem();

      await press('Load older events');
      await screen.findByText('Latest 199 events');
      await press('Load older events');

      expect(await screen.findByText('240 events')).toBeOnTheScreen();
      expect(screen.queryByText('Load older events')).toBeNull();
    });

    test('blocks the most frequent address', async () => {
      replaceEvents(...['192.0.2.1', '203.0.113.9', '203.0.113.9'].map(clientIP => ({ clientIP })));
      await renderItem();

      await press('Block this IP, 203.0.113.9, 2 events');
      await press('Next');
      await press('Review');
      await press('Save rule');

      await screen.findByText('Rule saved');
      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'POST',
          path: `/zones/${ZONE_IDS.exampleCom}/firewall/access_rules/rules`,
          body: {
            mode: 'block',
            notes: 'Seen in security events',
            configuration: { target: 'ip', value: '203.0.113.9' },
          },
        },
      ]);
    });

    test.each([
      ['Networks', 'Block or challenge this network, AS64501, 1 event', '(ip.src.asnum eq 64501)'],
      [
        'Countries',
        'Block or challenge this country, Netherlands, 1 event',
        '(ip.src.country eq "NL")',
      ],
      [
        'Paths',
        'Block or challenge this path, /a"b, 1 event',
        '(http.request.uri.path eq "/a\\"b")',
      ],
    ])('prefills a firewall rule from the top %s', async (tabLabel, rowLabel, expression) => {
      replaceEvents({ clientAsn: '64501', clientCountryName: 'NL', clientRequestPath: '/a"b' });
      await renderItem();
      await press(tabLabel, 'tab');

      await press(rowLabel);
      await press('Next');
      await saveRule(provider);

      expect(getWriteRequests(provider)).toMatchObject([{ method: 'POST', body: { expression } }]);
    });

    test('shows an event with null fields and an unknown source', async () => {
      replaceEvents({
        action: 'jschallenge',
        source: 'apiShield',
        clientIP: null,
        clientAsn: null,
        clientCountryName: 'NL',
      });
      await renderItem();

      await press(/^Unknown/);

      expect(screen.getByText(/had to pass a check first/)).toBeOnTheScreen();
      expect(screen.getByText('Api shield')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Block this IP' })).toBeDisabled();
    });

    test('narrows the list to the chosen range, and offers none beyond the plan', async () => {
      await renderItem();

      await press('1 hour', 'radio');

      expect(await screen.findByText('12 events')).toBeOnTheScreen();
      expect(screen.queryByText('3 days')).toBeNull();
    });

    test('reads the range that the plan allows', async () => {
      const { store, scope } = await createSession(provider, {
        tokenName: 'agency',
        zoneId: ZONE_IDS.business,
      });

      expect(await store.dispatch(maxEventRangeQuery.refetch(scope))).toEqual({ data: 3 * 86_400 });
    });

    test('moves past a second that fills a whole page', async () => {
      const { datetime } = getEvents()[0];
      getEvents().forEach(event => Object.assign(event, { datetime }));
      const { store, scope } = await createSession(provider);
      const endTime = Date.parse(datetime);

      const { data } = await store.dispatch(
        securityEventsQuery.refetch({ ...scope, rangeSeconds: 3600, endTime }),
      );

      expect(data.nextEndTime).toBe(endTime - 1000);
    });

    test.each([
      ['block', 'Blocked'],
      ['connectionClose', 'Blocked'],
      ['challengeFailed', 'Blocked'],
      ['managed_challenge', 'Challenged'],
      ['managed_challenge_bypassed', 'Passed check'],
      ['managedChallengeInteractiveSolved', 'Passed check'],
      ['skip', 'Allowed'],
      ['log', 'Logged'],
      ['link_maze_injected', 'Link maze injected'],
      [null, 'Unknown'],
    ])('labels the action %j as %j', (action, expected) => {
      expect(describeOutcome({ action }).label).toBe(expected);
    });
  });
}
