import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { Button, Chip, PickerSheet } from '../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useLimitGuard } from '../../hooks';
import { getTranslator } from '../../i18n';
import {
  connectionSelected,
  selectActiveConnection,
  selectConnections,
} from '../../store/connections/connectionsSlice';

const t = getTranslator('dashboard');

export function ConnectionSwitcher(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const runWithinLimit = useLimitGuard();
  const connections = useAppSelector(selectConnections);
  const activeConnection = useAppSelector(selectActiveConnection);
  const [status, setStatus] = useState<'closed' | 'open' | 'addRequested'>('closed');
  const label = activeConnection?.label ?? '';

  function handleHidden(): void {
    if (status === 'addRequested') {
      runWithinLimit('connections', connections.length, () => navigation.navigate('AddConnection'));
    }
  }

  return (
    <>
      <Chip
        icon={KeyRound}
        trailingIcon={ChevronsUpDown}
        label={label}
        accessibilityLabel={t('switchConnection', { label })}
        onPress={() => setStatus('open')}
      />
      <PickerSheet
        isVisible={status === 'open'}
        onClose={() => setStatus('closed')}
        onHidden={handleHidden}
        title={t('connections')}
        options={connections.map(connection => ({
          value: connection.id,
          label: connection.label,
          description: t(`tokenStatus.${connection.tokenStatus}`),
          icon: KeyRound,
          tone: connection.tokenStatus === 'active' ? 'accent' : 'danger',
        }))}
        value={activeConnection?.id}
        onSelect={connectionId => dispatch(connectionSelected({ connectionId }))}
        footer={
          <Button
            label={t('addConnection')}
            icon={Plus}
            variant="secondary"
            onPress={() => setStatus('addRequested')}
          />
        }
      />
    </>
  );
}
