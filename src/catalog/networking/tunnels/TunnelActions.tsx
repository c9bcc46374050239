import Pencil from 'lucide-react-native/icons/pencil';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';

import { ChangeRow, ChangeSection } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { Tunnel, TunnelConnector } from '../../../services/provider/tunnels';
import { ConfirmationRow, DeleteResourceRow, useOpenPage } from '../../shared';
import { buildDeleteChange, buildDisconnectChange } from './changes';
import { formatOriginIps, isConnected } from './presentation';
import { tunnelFormPage } from './TunnelForm';

const t = getTranslator('tunnels');

const DISCONNECT_CONFIRMATION = {
  icon: Unplug,
  isDestructive: true,
  message: t('disconnect.message'),
  successMessage: t('disconnect.done'),
};

interface TunnelActionsProps {
  scope: AccountScope;
  tunnel: Tunnel;
  connectors: readonly TunnelConnector[];
}

export function TunnelActions({ scope, tunnel, connectors }: TunnelActionsProps): ReactElement {
  const openPage = useOpenPage();
  const { name } = tunnel;
  const hasConnections = isConnected(tunnel) || connectors.length > 0;
  return (
    <ChangeSection>
      <ChangeRow
        scope={scope}
        permission="tunnel.edit"
        icon={Pencil}
        title={t('form.renameTitle')}
        onPress={() => openPage(tunnelFormPage, { scope, tunnel })}
      />
      {connectors.length > 1 &&
        connectors.map((connector, index) => (
          <ConfirmationRow
            key={connector.id}
            subtitle={formatOriginIps(connector)}
            confirmation={{
              ...DISCONNECT_CONFIRMATION,
              title: t('disconnect.oneTitle', { name, number: index + 1 }),
              confirmLabel: t('disconnect.oneAction', { number: index + 1 }),
              change: buildDisconnectChange(scope, tunnel, connector.id),
            }}
          />
        ))}
      {hasConnections && (
        <ConfirmationRow
          subtitle={t('disconnect.hint')}
          confirmation={{
            ...DISCONNECT_CONFIRMATION,
            title: t('disconnect.allTitle', { name }),
            warning: t('disconnect.warning'),
            confirmLabel: t('disconnect.allAction'),
            change: buildDisconnectChange(scope, tunnel),
          }}
        />
      )}
      <DeleteResourceRow
        title={t('remove.title', { name })}
        message={t('remove.message')}
        typedName={name}
        disabledReason={hasConnections ? t('remove.stillConnected') : undefined}
        confirmLabel={t('remove.action')}
        change={buildDeleteChange(scope, tunnel)}
        successMessage={t('remove.done')}
      />
    </ChangeSection>
  );
}
