import { renderRoute } from '../../support/render';
import { createSession } from '../../support/testStore';

export async function renderZone(provider, tab, options) {
  const session = await createSession(provider, options);
  renderRoute(session, 'ZoneDetail', { zoneId: session.scope.zoneId, screen: tab });
  return session;
}
