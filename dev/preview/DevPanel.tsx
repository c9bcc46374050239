import { useState, useSyncExternalStore, type ReactElement } from 'react';

import {
  createDevSwitches,
  createSwitch,
  simulateResume,
  type DevSwitch,
} from '../controls/devSwitches';
import type { FakeServices } from '../fakes/createFakeServices';
import { SCENARIOS } from '../scenarios/scenarios';
import { ZONE_IDS } from '../server/fixtureIds';
import { TEST_TOKENS } from '../server/testTokens';
import {
  DEVICE_SIZES,
  deviceLayout,
  deviceName,
  isKeyboardSimulated,
  type DeviceName,
} from './deviceLayout';
import { OutputLog } from './OutputLog';

const FEATURED_SCENARIO_COUNT = 3;

interface DevPanelProps {
  services: FakeServices;
  onRelaunch: () => void;
}

function SwitchField({ label, options, get, set, subscribe }: DevSwitch): ReactElement {
  return (
    <label>
      {label}
      <select
        value={useSyncExternalStore(subscribe, get)}
        onChange={event => set(event.target.value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function renderScenarioLinks(scenarios: typeof SCENARIOS): ReactElement[] {
  return scenarios.map(({ name, description }) => {
    const url = new URL(location.href);
    url.searchParams.set('scenario', name);
    return (
      <a key={name} href={url.href}>
        {name}
        <small>{description}</small>
      </a>
    );
  });
}

export function DevPanel({ services, onRelaunch }: DevPanelProps): ReactElement {
  const { isFramed } = useSyncExternalStore(deviceLayout.subscribe, deviceLayout.get);
  const [isOpen, setIsOpen] = useState(false);
  const [deepLink, setDeepLink] = useState(`app://zone/${ZONE_IDS.exampleCom}/dns`);
  const [switches] = useState(() => [
    createSwitch('Device', deviceName, Object.keys(DEVICE_SIZES) as DeviceName[]),
    createSwitch('On-screen keyboard', isKeyboardSimulated, [false, true]),
    ...createDevSwitches(services),
  ]);

  return (
    <>
      {!isFramed && (
        <button className="panel-toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
          Dev
        </button>
      )}
      {(isFramed || isOpen) && (
        <aside className="panel" aria-label="Dev panel">
          <details open>
            <summary>Start with sample data</summary>
            {renderScenarioLinks(SCENARIOS.slice(0, FEATURED_SCENARIO_COUNT))}
          </details>
          <details>
            <summary>More scenarios</summary>
            {renderScenarioLinks(SCENARIOS.slice(FEATURED_SCENARIO_COUNT))}
          </details>
          <details>
            <summary>Copy a test token</summary>
            {Object.values(TEST_TOKENS).map(({ label, description, secret }) => (
              <button key={label} onClick={() => services.clipboard.setText(secret)}>
                {label}
                <small>{description}</small>
              </button>
            ))}
          </details>
          <details open>
            <summary>Device and provider</summary>
            {switches.map(devSwitch => (
              <SwitchField key={devSwitch.label} {...devSwitch} />
            ))}
            <button onClick={() => simulateResume(services, 1000)}>
              Resume after 1 second
              <small>Refreshes the screen; a browser cannot pull to refresh</small>
            </button>
            <button onClick={() => simulateResume(services, 120_000)}>
              Resume after 2 minutes
            </button>
            <button onClick={onRelaunch}>Relaunch</button>
            <form action={() => services.links.deliverUrl(deepLink)}>
              <input
                aria-label="Deep link"
                value={deepLink}
                onChange={event => setDeepLink(event.target.value)}
              />
              <button>Open link</button>
            </form>
          </details>
          <OutputLog services={services} />
        </aside>
      )}
    </>
  );
}
