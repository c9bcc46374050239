import { screen } from '@testing-library/react-native';

import { ACCOUNT_IDS } from '../../../dev/server/fixtureIds';
import { isWriteRequest } from '../../../dev/server/writeRequests';
import { executeChange } from '../../../src/store/changes/executeChange';
import { fill, press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import type { Session } from '../../support/testStore';

export const STUDIO_PATH = `/accounts/${ACCOUNT_IDS.studio}`;

export async function pressEach(...names: (string | RegExp)[]) {
  for (const name of names) {
    await press(name);
  }
}

/** Renders an item and presses each of `names`. */
export async function openItemPage(provider, itemKey: string, ...names: (string | RegExp)[]) {
  const session = await renderWorkspaceItem(provider, itemKey);
  await pressEach(...names);
  return session;
}

/** Checks that `buttonLabel` is disabled until `name` is typed, and then presses it. */
export async function confirmByTypingName(name: string, buttonLabel: string) {
  await screen.findByLabelText(`Type ${name} to confirm`);
  expect(screen.getAllByRole('button', { name: buttonLabel }).at(-1)).toBeDisabled();
  await fill(`Type ${name} to confirm`, name);
  await press(buttonLabel);
}

export function getWriteQueries(provider) {
  return provider.requests.filter(isWriteRequest).map(request => request.query);
}

export function getStudioItems(provider, collection) {
  return collection.get(provider.state, ACCOUNT_IDS.studio);
}

/** Sends a change or a form's change without rendering. */
export function dispatchChange({ store, scope }: Session, permission, change) {
  return store.dispatch(executeChange({ scope, permission, ...change }));
}
