import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { Banner } from '../../../components';
import type { ChangeTarget } from '../../../containers';
import { toProviderError, type ProviderError } from '../../../core/errors/providerError';
import { useAppDispatch, useChangeAvailability } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { describeError } from '../../../i18n/describeError';
import type { ProviderClient } from '../../../services/provider/client';
import { createConnectionClient } from '../../../store/connections/connectionClient';

const t = getTranslator('rules');

interface DryRunStatusProps extends ChangeTarget {
  /** Sent once, as soon as the change itself could be sent. */
  sendDryRun: (client: ProviderClient) => Promise<unknown>;
}

/**
 * A dry run changes nothing, so it bypasses `executeChange`. It is not a query either, because its
 * arguments can hold header values.
 */
export function DryRunStatus({
  scope,
  permission,
  sendDryRun,
}: DryRunStatusProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const canSend = useChangeAvailability(scope, permission).blocker === null;
  const [outcome, setOutcome] = useState<{ error: ProviderError | null }>();

  const startDryRun = useEffectEvent(() => {
    const { client } = dispatch(
      createConnectionClient(scope.connectionId, { retriesRateLimit: false }),
    );
    sendDryRun(client).then(
      () => setOutcome({ error: null }),
      (error: unknown) => setOutcome({ error: toProviderError(error) }),
    );
  });
  const isPending = canSend && outcome === undefined;
  useEffect(() => {
    if (isPending) {
      startDryRun();
    }
  }, [isPending]);

  if (outcome === undefined) {
    return isPending ? (
      <Banner tone="neutral" icon={Hourglass} message={t('dryRun.checking')} />
    ) : null;
  }
  const { error } = outcome;
  if (error === null) {
    return <Banner tone="success" message={t('dryRun.accepted')} />;
  }
  const { title, message } = describeError(error, permission);
  return error.kind === 'rejected' || error.kind === 'planRestricted' ? (
    <Banner isAlert tone="danger" title={t('dryRun.rejected')} message={error.message ?? message} />
  ) : (
    <Banner tone="neutral" title={t('dryRun.unavailable')} message={title} />
  );
}
