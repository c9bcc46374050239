import Building2 from 'lucide-react-native/icons/building-2';
import Globe from 'lucide-react-native/icons/globe';
import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HStack, Icon, Text } from '../../components';
import { CatalogZonePicker } from '../../containers';
import type { ProviderScope } from '../../core/scope/providerScope';
import { useScopeNames } from '../../hooks';

interface ScopeBarProps {
  scope: ProviderScope;
  summary?: string;
}

export function useIsFirstItemScreen(): boolean {
  return useRoute().name === 'WorkspaceItem';
}

/** Says which zone or account a screen addresses. On a zone item's first screen it switches zones. */
export function ScopeBar({ scope, summary }: ScopeBarProps): ReactElement {
  const { zoneName, accountName } = useScopeNames(scope);
  const hasZone = scope.zoneId !== undefined;
  const canSwitchZone = useIsFirstItemScreen() && hasZone;
  return (
    <HStack gap="md" justify="space-between">
      {canSwitchZone ? (
        <CatalogZonePicker />
      ) : (
        <HStack style={styles.name}>
          <Icon icon={hasZone ? Globe : Building2} size="medium" />
          <Text variant="secondary" color="textMuted" isStrong numberOfLines={1}>
            {hasZone ? zoneName : accountName}
          </Text>
        </HStack>
      )}
      <Text variant="secondary" color="textMuted" align="right">
        {summary}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
