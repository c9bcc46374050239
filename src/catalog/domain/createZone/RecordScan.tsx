import Radar from 'lucide-react-native/icons/radar';
import { useEffect, useState, type ReactElement } from 'react';

import { Banner, RowGroup, SwitchRow } from '../../../components';
import { ChangeErrorBanner, ScopedChangeButton, useConfirmChange } from '../../../containers';
import { formatAnswer } from '../../../core/dns/recordList';
import type { ProviderError } from '../../../core/errors/providerError';
import { formatHostname } from '../../../core/network/hostname';
import type { ZoneScope } from '../../../core/scope/providerScope';
import type { Zone } from '../../../core/zone/zone';
import { useChange, useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatError } from '../../../i18n/describeError';
import { joinDetails } from '../../../i18n/format';
import {
  listScannedRecords,
  reviewScannedRecords,
  startRecordScan,
  type ScannedRecord,
} from '../../../services/provider/zoneLifecycle';
import { dnsRecordsQuery } from '../../../store/dns/dnsRecordsQuery';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

const t = getTranslator('createZone');

const POLLING_INTERVAL_MS = 3000;
// The API does not report the end of a scan, so polling continues after records are accepted.
const SCAN_TIMEOUT_MS = 45_000;

const scannedRecordsQuery = defineProviderQuery<ZoneScope, ScannedRecord[]>({
  name: 'scannedRecords',
  permission: 'dns.read',
  fetch: (client, { zoneId }) => listScannedRecords(client, zoneId),
});

export function RecordScan({ scope, zone }: { scope: ZoneScope; zone: Zone }): ReactElement {
  const confirmChange = useConfirmChange();
  const { isSending, sendChange } = useChange();
  const [scanStatus, setScanStatus] = useState<'idle' | 'polling' | 'timedOut'>('idle');
  const [scanError, setScanError] = useState<ProviderError>();
  const [rejectedIds, setRejectedIds] = useState<string[]>([]);
  const isPolling = scanStatus === 'polling';
  const { data: records = [], error } = useProviderQuery(scannedRecordsQuery, scope, {
    pollingIntervalMs: isPolling ? POLLING_INTERVAL_MS : 0,
  });
  const acceptedRecords = records.filter(({ id }) => !rejectedIds.includes(id));
  const target = { scope, permission: 'dns.edit' } as const;
  const textValues = { zoneName: zone.displayName, count: acceptedRecords.length };

  useEffect(() => {
    if (!isPolling) {
      return undefined;
    }
    const timer = setTimeout(() => setScanStatus('timedOut'), SCAN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isPolling]);

  async function startScan(): Promise<void> {
    const outcome = await sendChange({
      ...target,
      summary: t('records.scanActivity', { zoneName: zone.displayName }),
      invalidates: [scannedRecordsQuery],
      sendRequest: client => startRecordScan(client, zone.id),
    });
    setScanError(outcome?.status === 'failure' ? outcome.error : undefined);
    if (outcome?.status === 'success') {
      setScanStatus('polling');
    }
  }

  function confirmRecords(): void {
    const rejectedRecords = records.filter(({ id }) => rejectedIds.includes(id));
    confirmChange({
      title: t('records.acceptTitle', { zoneName: zone.displayName }),
      message: t('records.acceptMessage'),
      confirmLabel: t('records.accept', textValues),
      icon: Radar,
      change: {
        ...target,
        summary: t('records.acceptActivity', textValues),
        invalidates: [scannedRecordsQuery, dnsRecordsQuery],
        sendRequest: client =>
          reviewScannedRecords(client, zone.id, acceptedRecords, rejectedRecords),
      },
      successMessage: t('records.accepted'),
    });
  }

  return (
    <>
      {scanError && <ChangeErrorBanner error={scanError} permission="dns.edit" />}
      {error && <Banner tone="warning" message={formatError(error, 'dns.read')} />}
      {isPolling && <Banner isAlert tone="accent" icon={Radar} message={t('records.scanning')} />}
      {scanStatus === 'timedOut' && records.length === 0 && !error && (
        <Banner isAlert tone="neutral" message={t('records.noneFound')} />
      )}
      <RowGroup>
        {records.map(record => (
          <SwitchRow
            key={record.id}
            title={joinDetails(record.type, formatHostname(record.name))}
            subtitle={joinDetails(formatAnswer(record), record.proxied && t('records.proxied'))}
            isOn={!rejectedIds.includes(record.id)}
            onChange={isOn =>
              setRejectedIds(ids =>
                isOn ? ids.filter(id => id !== record.id) : [...ids, record.id],
              )
            }
          />
        ))}
      </RowGroup>
      {records.length > 0 ? (
        <ScopedChangeButton
          {...target}
          label={t('records.accept', textValues)}
          isDisabled={acceptedRecords.length === 0}
          onPress={confirmRecords}
        />
      ) : (
        <ScopedChangeButton
          {...target}
          label={t('records.scan')}
          variant="tinted"
          isLoading={isSending || isPolling}
          onPress={() => void startScan()}
        />
      )}
    </>
  );
}
