import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';

import { Banner, ConfirmDialog } from '../../../components';
import { AccountNote, RateLimitBanner } from '../../../containers';
import type { ProviderError } from '../../../core/errors/providerError';
import { formatHostname } from '../../../core/network/hostname';
import { findDnsWarning, type ZoneDns } from '../../../core/purge/proxyStatus';
import {
  getTargetHostnames,
  getWholeSiteHostnames,
  type PurgeRequest,
} from '../../../core/purge/purgeRequest';
import { useChange, useChangeAvailability, useZoneScope } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatList } from '../../../i18n/format';
import { formatPurgeAction } from '../presentation';
import { createPurgeChange, PURGE_PERMISSION } from '../purgeChange';
import { useCacheConditions } from '../useCacheConditions';
import { CachedShareCard } from './CachedShareCard';
import { PurgeErrorBanner } from './PurgeErrorBanner';
import type { PurgeSheetProps } from './purgeSheetProps';
import { RequestDetails } from './RequestDetails';

const t = getTranslator('purge');

interface ConfirmPurgeDialogProps extends PurgeSheetProps {
  request: PurgeRequest;
  onAccepted: () => void;
}

function listTargetWarnings(request: PurgeRequest, zoneDns: ZoneDns): string[] {
  return (['wholeSite', 'dnsOnly', 'noDnsRecord'] as const).flatMap(code => {
    const hostnames =
      code === 'wholeSite'
        ? getWholeSiteHostnames(request)
        : getTargetHostnames(request).filter(name => findDnsWarning(name, zoneDns) === code);
    return hostnames.length === 0
      ? []
      : t(`warnings.${code}`, { hostnames: formatList(hostnames.map(formatHostname)) });
  });
}

/** Shows exactly what `request` sends, and sends it. A failure keeps the dialog open. */
export function ConfirmPurgeDialog({
  zone,
  request,
  onAccepted,
  ...sheetProps
}: ConfirmPurgeDialogProps): ReactElement {
  const scope = useZoneScope(zone);
  const availability = useChangeAvailability(scope, PURGE_PERMISSION);
  const { zoneDns, warnings } = useCacheConditions(zone, request);
  const { isSending, sendChange } = useChange();
  const [error, setError] = useState<ProviderError | null>(null);
  const isEverything = request.mode === 'everything';
  const zoneName = zone.displayName;
  const action = formatPurgeAction(request);

  async function sendPurge(): Promise<void> {
    setError(null);
    const outcome = await sendChange(createPurgeChange(scope, request));
    if (outcome?.status === 'success') {
      onAccepted();
    } else if (outcome) {
      setError(outcome.error);
    }
  }

  return (
    <ConfirmDialog
      {...sheetProps}
      icon={isEverything ? undefined : Zap}
      title={t(isEverything ? 'confirm.everythingTitle' : 'confirm.title', { action, zoneName })}
      message={t(request.isInvalidation ? 'invalidationEffect' : `modes.${request.mode}.effect`, {
        zoneName,
      })}
      emphasis={[zoneName]}
      confirmLabel={action}
      isDestructive={isEverything}
      typedName={isEverything ? zoneName : undefined}
      availability={availability}
      isConfirming={isSending}
      onConfirm={() => void sendPurge()}
    >
      {isSending && <RateLimitBanner />}
      {error && <PurgeErrorBanner error={error} />}
      <AccountNote scope={scope} />
      {[...listTargetWarnings(request, zoneDns), ...warnings].map(warning => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      {isEverything ? <CachedShareCard scope={scope} /> : <RequestDetails request={request} />}
    </ConfirmDialog>
  );
}
