import { ACCOUNT_IDS } from '../../dev/server/fixtureIds';
import { executeChange } from '../../src/store/changes/executeChange';
import { createSession } from './testStore';

export const ACCOUNT_PATH = `/accounts/${ACCOUNT_IDS.studio}`;

/** Returns the fake provider's own object, so that a test can change it remotely. */
export function findFixture(provider, collection, name: string) {
  return collection.get(provider.state, ACCOUNT_IDS.studio).find(fixture => fixture.name === name);
}

/** Sends the change that `buildChange` returns for the account's scope, without rendering. */
export async function sendChange(provider, permission: string, buildChange) {
  const session = await createSession(provider);
  const { connectionId, accountId } = session.scope;
  const scope = { connectionId, accountId };
  session.services.clock.setSleepMode('immediate');
  const change = { scope, permission, ...buildChange(scope, session.services) };
  const outcome = await session.store.dispatch(executeChange(change));
  const [entry] = session.getActivityEntries();
  const undoChange = handler =>
    session.store.dispatch(
      executeChange({
        scope,
        summary: 'Undo',
        ...handler.createRequest(entry.undo.payload, scope),
      }),
    );
  return { outcome, entry, undoChange };
}

/** Stands in for a form's `mergeRemoteValues`. */
export function applyEdits(edits: object) {
  return remoteValues => ({ ...remoteValues, ...edits });
}
