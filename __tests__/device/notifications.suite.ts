import { ZONE_IDS } from '../../dev/server/fixtureIds';
import { findZone } from '../../dev/server/state/zones';
import { connectTestToken } from '../../dev/scenarios/connectTestToken';
import { blockAddress, createSessionWith, refreshInventory, reopenSession } from './deviceHelpers';

const ENABLED = { notifyOnFailure: true, notifyZoneStatus: true };

const getDisplayed = ({ services }) => services.notifications.displayed.get();

export function describeNotifications(provider) {
  function failChange(session, type = 'unsuccessful') {
    provider.injectFault({ type, method: 'POST', count: 1 });
    return blockAddress(session);
  }

  function activateZone(session) {
    findZone(provider.state, ZONE_IDS.exampleNet).status = 'active';
    return refreshInventory(session);
  }

  describe('notifications', () => {
    test.each([
      ['unsuccessful', 'A change failed on example.com'],
      ['serverError', 'A change wasn’t confirmed on example.com'],
    ])('reports a change that ends in %s once', async (faultType, title) => {
      const session = await createSessionWith(provider, ENABLED);

      await failChange(session, faultType);

      expect(getDisplayed(session)).toMatchObject([
        { title, body: expect.stringContaining('Block 203.0.113.7') },
      ]);
    });

    test('reports neither a successful change nor a first load', async () => {
      const session = await createSessionWith(provider, ENABLED);

      await blockAddress(session);
      await connectTestToken(session.store, 'agency');

      expect(getDisplayed(session)).toEqual([]);
    });

    test('reports a status change once, across refreshes and launches', async () => {
      const session = await createSessionWith(provider, ENABLED);

      await activateZone(session);
      await refreshInventory(session);
      await refreshInventory(await reopenSession(session));

      expect(getDisplayed(session)).toMatchObject([
        { title: 'example.net', body: 'Its status changed from Pending to Active.' },
      ]);
    });

    test('reports a status that changed between launches', async () => {
      const session = await reopenSession(await createSessionWith(provider, ENABLED));

      await activateZone(session);

      expect(getDisplayed(session)).toHaveLength(1);
    });

    test.each([
      ['notifyOnFailure', /^change\//],
      ['notifyZoneStatus', /^zone\//],
    ])('sends only its own kind with %s', async (preferenceKey, idPattern) => {
      const session = await createSessionWith(provider, { [preferenceKey]: true });

      await failChange(session);
      await activateZone(session);

      expect(getDisplayed(session)).toMatchObject([{ id: expect.stringMatching(idPattern) }]);
    });

    test('names no domain or address with App Lock on', async () => {
      const session = await createSessionWith(provider, { ...ENABLED, appLock: true });

      await failChange(session);
      await activateZone(session);

      expect(getDisplayed(session)).toHaveLength(2);
      expect(JSON.stringify(getDisplayed(session))).not.toMatch(/example|203\.0/);
    });

    test('requests the failed entry in its own connection on a press', async () => {
      const session = await createSessionWith(provider, ENABLED);
      await failChange(session);

      session.services.notifications.pressNotification(getDisplayed(session)[0]);

      expect(session.store.getState().navigationRequest.pending).toEqual({
        connectionId: session.scope.connectionId,
        destination: { type: 'activityEntry', entryId: session.getActivityEntries()[0].id },
      });
    });
  });
}
