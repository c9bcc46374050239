import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { applyScenario } from '../scenarios/scenarios';
import { DeviceFrame, DeviceSafeAreaProvider } from './DeviceFrame';
import { isCaptureMode, isKeyboardSimulated } from './deviceLayout';
import { DevPanel } from './DevPanel';

// localStorage holds about 5 million characters, fewer than a full activity log needs.
const MAX_STORED_LENGTH = 4_500_000;

function serializeEntries(entries: Map<string, string>): string {
  const json = JSON.stringify([...entries]);
  return json.length <= MAX_STORED_LENGTH
    ? json
    : JSON.stringify([...entries].filter(([key]) => !key.includes('activity/')));
}

/** Restores `entries` from the browser, and saves them when the page unloads. */
function persistAcrossReloads(storageKey: string, entries: Map<string, string>): void {
  const storedEntries = JSON.parse(localStorage.getItem(storageKey) ?? '[]') as [string, string][];
  storedEntries.forEach(([key, value]) => entries.set(key, value));
  window.addEventListener('pagehide', () =>
    localStorage.setItem(storageKey, serializeEntries(entries)),
  );
}

async function startPreview(): Promise<void> {
  const url = new URL(location.href);
  const providerPort = Number(
    url.searchParams.get('providerPort') ?? import.meta.env.VITE_PROVIDER_PORT,
  );
  const services: FakeServices = {
    ...createFakeServices(`http://127.0.0.1:${providerPort}/client/v4`),
    SafeAreaProvider: DeviceSafeAreaProvider,
  };
  persistAcrossReloads('keyValueStorage', services.keyValueStorage.entries);
  persistAcrossReloads('tokenStorage', services.tokenStorage.entries);
  services.billing.subscription.set(
    localStorage.getItem('subscription') === 'active' ? 'active' : 'none',
  );
  services.billing.subscription.subscribe(subscription =>
    localStorage.setItem('subscription', subscription),
  );

  const scenarioName = url.searchParams.get('scenario');
  if (scenarioName !== null) {
    await applyScenario(services, scenarioName);
    // A reload then relaunches the app instead of resetting it.
    url.searchParams.delete('scenario');
    history.replaceState(null, '', url);
  }

  const root = createRoot(document.getElementById('root') as HTMLElement);
  let launchCount = 0;

  function launchApp(): void {
    launchCount += 1;
    root.render(
      <>
        <DeviceFrame>
          <App key={launchCount} services={services} />
        </DeviceFrame>
        {!isCaptureMode && <DevPanel services={services} onRelaunch={launchApp} />}
      </>,
    );
  }

  // The end-to-end tests drive the stand-ins through this object.
  Object.assign(window, { preview: { services, isKeyboardSimulated, launchApp } });
  launchApp();
}

void startPreview();
