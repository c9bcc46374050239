import { useState, type ReactElement } from 'react';

import { Banner } from '../../components';
import type { ZoneScope } from '../../core/scope/providerScope';
import type { Zone } from '../../core/zone/zone';
import { useChange } from '../../hooks';
import { getTranslator } from '../../i18n';
import { requestActivationCheck } from '../../services/provider/zones';
import type { ChangeOutcome } from '../../store/changes/change';
import { inventoryQuery } from '../../store/zones/inventoryQuery';
import { ScopedChangeButton } from '../changes/ChangeControls';
import { ChangeErrorBanner } from '../changes/ChangeErrorBanner';

const t = getTranslator('health');

/** Reports its outcome in place, because a toast would be hidden under the sheet. */
export function ActivationCheck({ zone, scope }: { zone: Zone; scope: ZoneScope }): ReactElement {
  const { isSending, sendChange } = useChange();
  const [outcome, setOutcome] = useState<ChangeOutcome | null>(null);
  const target = { scope, permission: 'zone.edit' } as const;

  function requestCheck(): void {
    setOutcome(null);
    void sendChange({
      ...target,
      summary: t('activationCheck.activity', { zoneName: zone.displayName }),
      invalidates: [inventoryQuery],
      sendRequest: client => requestActivationCheck(client, zone.id),
    }).then(setOutcome);
  }

  if (outcome?.status === 'success') {
    return <Banner isAlert tone="success" message={t('activationCheck.requested')} />;
  }
  return (
    <>
      {outcome && <ChangeErrorBanner error={outcome.error} permission={target.permission} />}
      <ScopedChangeButton
        {...target}
        label={t('activationCheck.action')}
        isLoading={isSending}
        onPress={requestCheck}
      />
    </>
  );
}
