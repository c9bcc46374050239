import { useSyncExternalStore, type ReactElement } from 'react';
import { Modal, ScrollView } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Button, ChipGroup, ListRow, RowGroup, Section, Text, VStack } from '../../src/components';
import { createThemedStyles, spacing } from '../../src/theme';
import { simulateResume, type DevSwitch } from '../controls/devSwitches';
import { SCENARIOS } from '../scenarios/scenarios';
import { TEST_TOKENS } from '../server/testTokens';
import { ENVIRONMENT_NAMES, type EnvironmentName, type Environments } from './environments';

const ENVIRONMENT_ROWS: Record<EnvironmentName, { title: string; subtitle: string }> = {
  fakeProvider: { title: 'Fake provider', subtitle: 'Native adapters, with fake billing and ads' },
  standIns: { title: 'Stand-ins', subtitle: 'The fake provider and a simulated device, in memory' },
  realApi: { title: 'Cloudflare API', subtitle: 'The release services. Changes are real.' },
};

export interface LaunchOptions {
  environmentName?: EnvironmentName;
  scenarioName?: string;
}

interface DebugPanelProps {
  environments: Environments;
  environmentName: EnvironmentName;
  switches: DevSwitch[];
  onRelaunch: (options: LaunchOptions) => void;
  onClose: () => void;
}

function SwitchChips({ label, options, get, set, subscribe }: DevSwitch): ReactElement {
  return (
    <VStack gap="none">
      <Text variant="secondary">{label}</Text>
      <ChipGroup
        label={label}
        options={options.map(value => ({ value, label: value }))}
        value={useSyncExternalStore(subscribe, get)}
        onChange={set}
      />
    </VStack>
  );
}

function FakeEnvironmentSections({
  environments,
  environmentName,
  switches,
  onRelaunch,
  onClose,
}: DebugPanelProps): ReactElement {
  function copyToken(secret: string): void {
    environments[environmentName].clipboard.setText(secret);
    onClose();
  }

  function resumeApp(): void {
    onClose();
    simulateResume(environments.standIns, 120_000);
  }

  return (
    <>
      <Section title="Start with sample data">
        <RowGroup>
          {SCENARIOS.map(({ name, description }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={description}
              onPress={() => onRelaunch({ scenarioName: name })}
            />
          ))}
        </RowGroup>
      </Section>
      <Section
        title="Device and provider"
        footnote="The provider, billing and ad switches always apply. The others apply to Stand-ins."
      >
        {switches.map(devSwitch => (
          <SwitchChips key={devSwitch.label} {...devSwitch} />
        ))}
        {environmentName === 'standIns' && (
          <Button label="Resume after 2 minutes" variant="secondary" onPress={resumeApp} />
        )}
      </Section>
      <Section title="Copy a test token">
        <RowGroup>
          {Object.values(TEST_TOKENS).map(({ label, description, secret }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              onPress={() => copyToken(secret)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export function DebugPanel(props: DebugPanelProps): ReactElement {
  const { environmentName, onRelaunch, onClose } = props;
  const styles = useStyles();
  return (
    <Modal onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.panel}>
          <ScrollView contentContainerStyle={styles.content}>
            <Button label="Close" onPress={onClose} />
            <Section title="Relaunch with">
              <RowGroup>
                {ENVIRONMENT_NAMES.map(name => (
                  <ListRow
                    key={name}
                    {...ENVIRONMENT_ROWS[name]}
                    isSelected={name === environmentName}
                    onPress={() => onRelaunch({ environmentName: name })}
                  />
                ))}
              </RowGroup>
            </Section>
            {environmentName !== 'realApi' && <FakeEnvironmentSections {...props} />}
          </ScrollView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.md, padding: spacing.screen },
}));
