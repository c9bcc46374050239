import { useEffect, useState, type ReactElement } from 'react';

import { DeviceProviders, StoreProviders } from './AppProviders';
import { Screen } from './components';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/appServices';
import { createAppStore, type AppStore } from './store/createAppStore';

export function App({ services }: { services: AppServices }): ReactElement {
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    const creation = createAppStore(services);
    void creation.then(handle => setStore(handle.store));
    return () => void creation.then(handle => handle.close());
  }, [services]);

  return (
    <DeviceProviders services={services}>
      {store ? (
        <StoreProviders store={store}>
          <RootNavigator />
        </StoreProviders>
      ) : (
        <Screen />
      )}
    </DeviceProviders>
  );
}
