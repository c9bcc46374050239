import { screen } from '@testing-library/react-native';

import { ipAccessRules } from '../../../dev/server/routes/security/ipAccessRuleFixtures';
import { getZoneSetting } from '../../../dev/server/state/zoneSettings';
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChange,
} from '../../../src/catalog/security/ipAccessRules/changes';
import { buildUndoChange } from '../../../src/screens/activity/undoChange';
import { executeChange } from '../../../src/store/changes/executeChange';
import { connectionSelected } from '../../../src/store/connections/connectionsSlice';
import { removeConnection } from '../../../src/store/connections/connectionThunks';
import { createAgencySession, createEntry, loadSampleActivity } from '../../support/activity';
import { getWriteRequests } from '../../support/fakeProvider';
import { press } from '../../support/interactions';
import { renderRoute } from '../../support/render';
import { createSession } from '../../support/testStore';

const TLS_SUMMARY = 'Set minimum TLS version to 1.2';
const queryUndoButton = () => screen.queryByRole('button', { name: 'Undo' });

export function describeActivityEntry(provider) {
  async function renderEntry(summary, prepareSession = _session => undefined) {
    const session = await createAgencySession(provider);
    await loadSampleActivity(session, 9);
    const entry = session.getActivityEntries().find(candidate => candidate.summary === summary);
    await prepareSession(session);
    renderRoute(session, 'ActivityEntry', { entryId: entry?.id ?? 'missing' });
    return { ...session, entry };
  }

  describe('an activity entry', () => {
    test.each([
      ['Add CNAME www', /record with that host already exists/],
      ['Edit A record staging', 'The change may have been applied'],
      ['Purge 3 URLs', /^https:.*\/pricing$/],
      ['Replace secret API_KEY of image-resizer', /doesn’t store secret values/],
      ['Turn on development mode', 'This change has already been undone.'],
      ['An expired entry', 'This change is no longer in Activity'],
    ])('%j shows %s and has no undo', async (summary, expectedText) => {
      await renderEntry(summary);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(queryUndoButton()).toBeNull();
    });

    test('names the permission that a refused change needed', async () => {
      const session = await createSession(provider, { tokenName: 'noPermissionInfo' });
      const { scope, store } = session;
      await store.dispatch(
        executeChange({
          scope,
          permission: 'cachePurge.edit',
          summary: 'Purge everything',
          invalidates: [],
          sendRequest: client =>
            client.post(`/zones/${scope.zoneId}/purge_cache`, { purge_everything: true }),
        }),
      );
      renderRoute(session, 'ActivityEntry', { entryId: session.getActivityEntries()[0].id });

      expect(screen.getByText('Needs: Cache Purge')).toBeOnTheScreen();
    });

    test('stays readable, without undo, after its connection is deleted', async () => {
      await renderEntry(TLS_SUMMARY, ({ store, agencyConnectionId }) =>
        store.dispatch(removeConnection(agencyConnectionId)),
      );

      expect(screen.getByText('Agency (deleted)')).toBeOnTheScreen();
      expect(screen.getByText('Example Agency')).toBeOnTheScreen();
      expect(screen.getByText(/its connection was deleted/)).toBeOnTheScreen();
      expect(queryUndoButton()).toBeNull();
    });

    test('of another connection offers a switch instead of undo', async () => {
      const session = await renderEntry(TLS_SUMMARY, ({ store, scope }) =>
        store.dispatch(connectionSelected(scope)),
      );
      expect(queryUndoButton()).toBeNull();
      await press('Switch to Agency');

      expect(session.store.getState().navigationRequest.pending).toEqual({
        connectionId: session.agencyConnectionId,
        destination: { type: 'activityEntry', entryId: session.entry.id },
      });
    });
  });

  describe('undo', () => {
    test('reviews the reversed values before it sends anything', async () => {
      await renderEntry(TLS_SUMMARY);
      expect(screen.getByLabelText(/was TLS 1\.0, now TLS 1\.2/)).toBeOnTheScreen();
      await press('Undo');

      expect(await screen.findByLabelText(/was TLS 1\.2, now TLS 1\.0/)).toBeOnTheScreen();
      expect(getWriteRequests(provider)).toEqual([]);
    });

    test('restores a zone setting once, and is logged', async () => {
      const { entry, getActivityEntries } = await renderEntry(TLS_SUMMARY);
      await press('Undo');
      await press('Undo change');
      await screen.findByText('Change undone');

      expect(getZoneSetting(provider.state, entry.zoneId, 'min_tls_version').value).toBe('1.0');
      expect(getActivityEntries()[0]).toMatchObject({
        summary: `Undo: ${TLS_SUMMARY}`,
        action: 'setting_change',
        result: 'success',
        undoneEntryId: entry.id,
      });
      expect(queryUndoButton()).toBeNull();
    });

    test('is refused with an explanation when the setting has changed since', async () => {
      const { getActivityEntries } = await renderEntry('Set SSL mode to Full');
      await press('Undo');
      await press('Undo change');
      await screen.findByText('This was changed somewhere else');
      await press('Cancel');

      expect(await screen.findByText('Changed since then')).toBeOnTheScreen();
      expect(getWriteRequests(provider)).toEqual([]);
      expect(getActivityEntries()[0].error).toEqual({ kind: 'conflict' });
    });

    test('is disabled on a read-only connection', async () => {
      await renderEntry(TLS_SUMMARY, ({ services }) =>
        services.billing.subscription.set('expired'),
      );

      expect(queryUndoButton()).toBeDisabled();
      expect(screen.getByText(/read-only on the free plan/)).toBeOnTheScreen();
    });

    test('is unavailable for a kind that has no handler', () => {
      expect(buildUndoChange(createEntry({ undo: { kind: 'retired', payload: {} } }))).toBeNull();
    });
  });

  describe('undo of an IP access rule', () => {
    const changeBuilders = {
      creation: scope =>
        buildCreateChange(scope, {
          mode: 'block',
          configuration: { target: 'ip', value: '203.0.113.7' },
        }),
      update: (scope, rule) =>
        buildUpdateChange(scope, rule, values => ({ ...values, mode: 'challenge' })),
      deletion: buildDeleteChange,
    };

    async function changeRule(operation) {
      const { store, scope, getActivityEntries } = await createSession(provider);
      const getRules = () => ipAccessRules.get(provider.state, scope.zoneId);
      const formatRules = () =>
        getRules()
          .map(rule => `${rule.configuration.value} ${rule.mode} ${rule.notes}`)
          .sort();
      const originalRules = formatRules();
      const change = changeBuilders[operation](scope, getRules()[0]);
      await store.dispatch(
        executeChange({ scope, permission: 'firewallServices.edit', ...change }),
      );
      const undoChange = () =>
        store.dispatch(executeChange(buildUndoChange(getActivityEntries()[0])));
      return { getRules, formatRules, originalRules, undoChange };
    }

    test.each(Object.keys(changeBuilders))('reverses its %s', async operation => {
      const { formatRules, originalRules, undoChange } = await changeRule(operation);
      expect(formatRules()).not.toEqual(originalRules);
      await undoChange();

      expect(formatRules()).toEqual(originalRules);
    });

    test.each(['creation', 'update'])(
      'is a conflict when it was edited after its %s',
      async operation => {
        const { getRules, undoChange } = await changeRule(operation);
        getRules().forEach(rule => Object.assign(rule, { notes: 'Edited elsewhere' }));

        await expect(undoChange()).resolves.toEqual({
          status: 'failure',
          error: { kind: 'conflict' },
        });
        expect(getWriteRequests(provider)).toHaveLength(1);
      },
    );
  });
}
