import { useEffect, useState, type ReactElement } from 'react';
import { Alert, DevSettings } from 'react-native';

import { App } from '../../src/App';
import { createDevSwitches } from '../controls/devSwitches';
import { DebugPanel, type LaunchOptions } from './DebugPanel';
import {
  loadScenario,
  readEnvironmentName,
  writeEnvironmentName,
  type EnvironmentName,
  type Environments,
} from './environments';

async function prepareLaunch(
  environments: Environments,
  { environmentName, scenarioName }: LaunchOptions,
): Promise<EnvironmentName> {
  if (environmentName !== undefined) {
    await writeEnvironmentName(environmentName);
  }
  if (scenarioName !== undefined) {
    await loadScenario(environments, scenarioName).catch((error: unknown) =>
      Alert.alert(
        'The scenario did not load',
        `${String(error)}\n\nIs "npm run dev:provider" running?`,
      ),
    );
  }
  return readEnvironmentName();
}

export function DebugRoot({ environments }: { environments: Environments }): ReactElement | null {
  const [switches] = useState(() => createDevSwitches(environments.standIns));
  const [launchOptions, setLaunchOptions] = useState<LaunchOptions>({});
  // `null` unmounts the app, which closes its store before a scenario replaces the stored data.
  const [environmentName, setEnvironmentName] = useState<EnvironmentName | null>(null);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    DevSettings.addMenuItem('Edgehelm dev panel', () => setIsPanelOpen(true));
  }, []);

  useEffect(() => {
    void prepareLaunch(environments, launchOptions).then(setEnvironmentName);
  }, [environments, launchOptions]);

  function relaunchApp(options: LaunchOptions): void {
    setIsPanelOpen(false);
    setEnvironmentName(null);
    setLaunchOptions(options);
  }

  if (environmentName === null) {
    return null;
  }
  return (
    <>
      <App services={environments[environmentName]} />
      {isPanelOpen && (
        <DebugPanel
          environments={environments}
          environmentName={environmentName}
          switches={switches}
          onRelaunch={relaunchApp}
          onClose={() => setIsPanelOpen(false)}
        />
      )}
    </>
  );
}
