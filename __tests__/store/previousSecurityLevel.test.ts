import { getZoneSetting } from '../../dev/server/state/zoneSettings';
import { executeChange } from '../../src/store/changes/executeChange';
import { selectZoneChoices } from '../../src/store/zones/zoneChoicesSlice';
import { storePreviousSecurityLevel } from '../../src/store/zoneSettings/applySettingTransition';
import { zoneSettingUndo } from '../../src/store/zoneSettings/zoneSettingUndo';
import { setUpFakeProvider } from '../support/fakeProvider';
import { createSession, type Session } from '../support/testStore';

const settingId = 'security_level';

const provider = setUpFakeProvider();

const getPreviousLevel = ({ store, scope }: Session) =>
  selectZoneChoices(store.getState(), scope)?.securityLevelBeforeUnderAttack;

function undoTransition({ store, scope }: Session, before: string, after: string) {
  getZoneSetting(provider.state, scope.zoneId, settingId).value = after;
  const request = zoneSettingUndo.createRequest({ settingId, before, after }, scope);
  return store.dispatch(executeChange({ ...request, scope, summary: 'Undo' }));
}

test('an undo that turns Under Attack mode on stores the level that it replaces', async () => {
  const session = await createSession(provider);

  await undoTransition(session, 'under_attack', 'low');

  expect(getPreviousLevel(session)).toBe('low');
});

test('an undo that turns Under Attack mode off clears the stored level', async () => {
  const session = await createSession(provider);
  session.store.dispatch(storePreviousSecurityLevel(session.scope, 'low'));

  await undoTransition(session, 'low', 'under_attack');

  expect(getPreviousLevel(session)).toBeUndefined();
});

test('a rejected write leaves no stored level', async () => {
  const session = await createSession(provider);
  provider.injectFault({ type: 'unsuccessful', method: 'PATCH' });

  await undoTransition(session, 'under_attack', 'low');

  expect(getPreviousLevel(session)).toBeUndefined();
});
