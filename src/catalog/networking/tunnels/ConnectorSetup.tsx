import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';

import { ListRow, NumberedSteps, RowGroup, Section } from '../../../components';
import { ChangeErrorBanner } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useAppDispatch, useExclusiveTask, usePermissionState } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatNeededPermission } from '../../../i18n/describeError';
import type { Tunnel } from '../../../services/provider/tunnels';
import { SecretValue } from '../../shared';
import { readTunnelToken, type TunnelTokenOutcome } from './readTunnelToken';

const t = getTranslator('tunnels');
const tCommon = getTranslator('common');

export function ConnectorSetup({
  scope,
  tunnel,
}: {
  scope: AccountScope;
  tunnel: Tunnel;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { isRunning, runTask } = useExclusiveTask();
  const [{ token, error }, setOutcome] = useState<TunnelTokenOutcome>({});
  const isDenied = usePermissionState(scope, 'tunnel.edit').status === 'denied';
  const hint = isRunning ? tCommon('loading') : t('setup.getTokenHint');

  async function loadToken(): Promise<void> {
    setOutcome(await dispatch(readTunnelToken(scope, tunnel.id)));
  }

  return (
    <Section title={t('setup.title')} footnote={token ? t('setup.warning') : undefined}>
      {tunnel.status === 'inactive' && (
        <NumberedSteps steps={[t('setup.install'), t('setup.run'), t('setup.wait')]} />
      )}
      {error && <ChangeErrorBanner error={error} permission="tunnel.edit" />}
      {token ? (
        <RowGroup>
          <SecretValue label={t('setup.command')} value={`cloudflared service install ${token}`} />
          <SecretValue label={t('setup.token')} value={token} />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            icon={KeyRound}
            title={t('setup.getToken')}
            subtitle={isDenied ? formatNeededPermission('tunnel.edit') : hint}
            isDisabled={isDenied || isRunning}
            onPress={() => void runTask(loadToken)}
          />
        </RowGroup>
      )}
    </Section>
  );
}
