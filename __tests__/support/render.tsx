import { cleanupAsync, configure, render, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { FakeProvider } from '../../dev/server/startFakeProvider';
import { App } from '../../src/App';
import { DeviceProviders, StoreProviders } from '../../src/AppProviders';
import type { ScreenRoutes } from '../../src/types/routes';
import { ScreenHost } from './ScreenHost';
import { createSession, setScreenCleanup, type Session, type SessionOptions } from './testStore';

configure({ asyncUtilTimeout: 10_000 });
setScreenCleanup(cleanupAsync);

// Responses arrive over real HTTP at any time, so updates cannot all be wrapped in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Mounts one route above an empty one, without the tabs. It can open every other route. */
export function renderRoute<Name extends keyof ScreenRoutes>(
  { services, store }: Session,
  name: Name,
  params?: ScreenRoutes[Name],
) {
  render(
    <DeviceProviders services={services}>
      <StoreProviders store={store}>
        <ScreenHost route={{ name, params }} />
      </StoreProviders>
    </DeviceProviders>,
  );
}

export async function renderWorkspaceItem(
  provider: FakeProvider,
  itemKey: string,
  options?: SessionOptions,
) {
  const session = await createSession(provider, options);
  renderRoute(session, 'WorkspaceItem', { itemKey });
  return session;
}

/** Mounts the whole app on what `services` has stored. Keep it for acceptance and flow tests. */
export async function launchApp(services: FakeServices) {
  render(<App services={services} />);
  await screen.findAllByRole('button');
}

/** Stores a connection, as an earlier launch would have, and mounts the whole app. */
export async function launchConnectedApp(provider: FakeProvider, options?: SessionOptions) {
  const { services, close } = await createSession(provider, options);
  await close();
  await launchApp(services);
  return services;
}
