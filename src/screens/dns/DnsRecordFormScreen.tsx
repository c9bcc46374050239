import { useMemo, useState, type ReactElement } from 'react';

import { ModalFrame, NotFoundState, Screen } from '../../components';
import { QueryFallback } from '../../containers';
import type { DnsRecord } from '../../core/dns/dnsRecord';
import { useProviderQuery, useZone } from '../../hooks';
import { getTranslator } from '../../i18n';
import { dnsRecordsQuery } from '../../store/dns/dnsRecordsQuery';
import type { ScreenProps } from '../../types/routes';
import { DnsRecordForm } from './DnsRecordForm';

const t = getTranslator('dns');

export function DnsRecordFormScreen({
  navigation,
  route,
}: ScreenProps<'DnsRecordForm'>): ReactElement {
  const { scope, recordId, detailRoute } = route.params;
  const zone = useZone(scope);
  const query = useProviderQuery(dnsRecordsQuery, scope);
  const otherRecords = useMemo(
    () => query.data?.filter(({ id }) => id !== recordId) ?? [],
    [query.data, recordId],
  );
  // The form keeps the first copy that it sees: a refetch must not discard what was typed.
  const [record, setRecord] = useState<DnsRecord>();
  const loadedRecord = record ?? query.data?.find(({ id }) => id === recordId);
  if (loadedRecord !== record) {
    setRecord(loadedRecord);
  }
  const isNew = recordId === undefined;

  return (
    <ModalFrame
      title={t(isNew ? 'form.newTitle' : 'form.editTitle')}
      onClose={() => navigation.goBack()}
    >
      {zone && (isNew || record) ? (
        <DnsRecordForm
          zone={zone}
          scope={scope}
          record={record}
          otherRecords={otherRecords}
          detailRoute={detailRoute}
        />
      ) : (
        <Screen>{query.data ? <NotFoundState /> : <QueryFallback query={query} />}</Screen>
      )}
    </ModalFrame>
  );
}
