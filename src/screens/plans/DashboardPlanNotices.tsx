import { useIsFocused } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Banner, useHasOpenSheet } from '../../components';
import { useAppNavigation, useAppSelector, useConnectionId, useServices } from '../../hooks';
import { getTranslator } from '../../i18n';
import { selectIsConnectionReadOnly } from '../../store/changes/selectChangeBlocker';
import { selectConnection, selectConnections } from '../../store/connections/connectionsSlice';
import { selectPlanName } from '../../store/entitlement/entitlementSlice';
import { selectIsLocked } from '../../store/lock/lockSlice';

const t = getTranslator('paywall');

/** Unmounts the banner whenever a screen, a sheet or the Lock Screen covers the Dashboard. */
export function DashboardAd(): ReactElement | null {
  const { AdSlot } = useServices();
  const isFree = useAppSelector(selectPlanName) === 'free';
  const isLocked = useAppSelector(selectIsLocked);
  const isFocused = useIsFocused();
  const hasOpenSheet = useHasOpenSheet();

  return isFree && isFocused && !isLocked && !hasOpenSheet ? <AdSlot /> : null;
}

/** Renders nothing unless the connection, by default the active one, is read-only. */
export function ReadOnlyConnectionBanner(props: { connectionId?: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const activeConnectionId = useConnectionId();
  const { connectionId = activeConnectionId } = props;
  const isReadOnly = useAppSelector(state => selectIsConnectionReadOnly(state, connectionId));
  const label = useAppSelector(state => selectConnection(state, connectionId)?.label ?? '');
  const editableLabel = useAppSelector(state => selectConnections(state)[0]?.label ?? '');

  if (!isReadOnly) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Lock}
      title={t('readOnly.title', { label })}
      message={t('readOnly.message', { editableLabel })}
      action={{
        label: t('seePro'),
        onPress: () => navigation.navigate('Paywall', { limitName: 'connections' }),
      }}
    />
  );
}
