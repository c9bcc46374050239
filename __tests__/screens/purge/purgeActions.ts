import { screen } from '@testing-library/react-native';

import { getWriteRequests } from '../../support/fakeProvider';
import { fill, press } from '../../support/interactions';
import { renderRoute } from '../../support/render';
import { createSession, type Session, type SessionOptions } from '../../support/testStore';

export const URL_INPUT_LABEL = 'URLs, one per line';

export const getUrlInput = () => screen.getByLabelText(URL_INPUT_LABEL);
export const getSentBodies = provider => getWriteRequests(provider).map(({ body }) => body);

export function renderCacheTab(session: Session) {
  renderRoute(session, 'ZoneDetail', { zoneId: session.scope.zoneId, screen: 'Cache' });
}

/** Opens the Cache tab of a new session, with `inputText` in the URL editor. */
export async function openEditor(provider, inputText = '', options?: SessionOptions) {
  const session = await createSession(provider, options);
  renderCacheTab(session);
  await fill(URL_INPUT_LABEL, inputText);
  return session;
}

export async function openConfirmation(action: string) {
  await press(action);
  await screen.findByText(`${action}?`);
}

export async function sendPurge(action: string) {
  await openConfirmation(action);
  await press(action);
}
