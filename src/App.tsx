import { useEffect, useState, type ReactElement } from 'react';

import { DeviceProviders, StoreProviders } from './AppProviders';
import { Screen } from './components';
import { useServices } from './hooks';
import { RootNavigator } from './navigation/RootNavigator';
import { CaptureBlocker } from './screens/device/CaptureBlocker';
import { StorageErrorScreen } from './screens/device/StorageErrorScreen';
import type { AppServices } from './services/appServices';
import { createAppStore, type AppStore } from './store/createAppStore';

function AppContent(): ReactElement {
  const services = useServices();
  const [store, setStore] = useState<AppStore | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    const creation = createAppStore(services).then(
      handle => {
        setStore(handle.store);
        return handle;
      },
      () => {
        setFailureCount(attemptCount);
        return null;
      },
    );
    return () => void creation.then(handle => handle?.close());
  }, [attemptCount, services]);

  if (store !== null) {
    return (
      <StoreProviders store={store}>
        <CaptureBlocker />
        <RootNavigator />
      </StoreProviders>
    );
  }
  if (failureCount === 0) {
    return <Screen />;
  }
  return (
    <StorageErrorScreen
      isRetrying={attemptCount > failureCount}
      hasRetried={attemptCount > 1}
      onRetry={() => setAttemptCount(failureCount + 1)}
    />
  );
}

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <DeviceProviders services={services}>
      <AppContent />
    </DeviceProviders>
  );
}
