import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Badge, ListRow, RowGroup, Section } from '../../components';
import type { Connection } from '../../core/connection/connection';
import {
  useAppNavigation,
  useAppSelector,
  useConnectionId,
  useLimitGuard,
  useSelectedRouteParams,
  useServices,
} from '../../hooks';
import { getTranslator } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { selectIsConnectionReadOnly } from '../../store/changes/selectChangeBlocker';
import { selectConnections } from '../../store/connections/connectionsSlice';
import { toneColors } from '../../theme';
import { describeToken } from './describeToken';

const t = getTranslator('settings');

function ConnectionRow({
  connection,
  hasActiveBadge,
}: {
  connection: Connection;
  hasActiveBadge: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const isReadOnly = useAppSelector(state => selectIsConnectionReadOnly(state, connection.id));
  const isSelected = useSelectedRouteParams('Connection')?.connectionId === connection.id;
  const { label, tone } = describeToken(connection, clock.getTime()).status;

  return (
    <ListRow
      icon={KeyRound}
      iconTone={tone === 'success' ? 'accent' : tone}
      title={connection.label}
      subtitle={joinDetails(label, isReadOnly && t('connections.readOnly'))}
      subtitleColor={tone === 'success' ? 'textMuted' : toneColors[tone].foreground}
      badge={hasActiveBadge && <Badge label={t('connections.current')} tone="success" />}
      isSelected={isSelected}
      onPress={() => navigation.navigate('Connection', { connectionId: connection.id })}
    />
  );
}

export function ConnectionsSection(): ReactElement {
  const navigation = useAppNavigation();
  const runWithinLimit = useLimitGuard();
  const connections = useAppSelector(selectConnections);
  const activeConnectionId = useConnectionId();

  return (
    <Section title={t('connections.title')}>
      <RowGroup>
        {connections.map(connection => (
          <ConnectionRow
            key={connection.id}
            connection={connection}
            hasActiveBadge={connections.length > 1 && connection.id === activeConnectionId}
          />
        ))}
        <ListRow
          icon={Plus}
          title={t('connections.add')}
          titleColor="accent"
          hasChevron={false}
          onPress={() =>
            runWithinLimit('connections', connections.length, () =>
              navigation.navigate('AddConnection'),
            )
          }
        />
      </RowGroup>
    </Section>
  );
}
