import Cloud from 'lucide-react-native/icons/cloud';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { ResourceDetail } from '../../catalog/shared';
import { Banner, ResourceHeading, RowGroup, Section, ValueRow } from '../../components';
import { ChangeRow, ChangeSection, useConfirmChange } from '../../containers';
import { isEditableDnsType, type DnsRecord } from '../../core/dns/dnsRecord';
import { normalizeAnswer } from '../../core/dns/normalizeDnsRecord';
import { formatAnswer } from '../../core/dns/recordList';
import { formatHostname } from '../../core/network/hostname';
import { useCopyToClipboard, useProviderQuery, useScreenTitle, useZone } from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatRelativeTime } from '../../i18n/format';
import { dnsRecordsQuery } from '../../store/dns/dnsRecordsQuery';
import type { ScreenProps } from '../../types/routes';
import type { ZoneTabProps } from '../zoneDetail/zoneTabProps';
import { buildDeleteChange } from './changes';
import { CAA_TAG_OPTIONS, formatProxyStatus, formatTtl, getReadOnlyReason } from './presentation';

const t = getTranslator('dns');
const tCommon = getTranslator('common');

function RecordHeading({ record }: { record: DnsRecord }): ReactElement {
  const { type, proxied } = record;
  const proxyStatus = formatProxyStatus(type, proxied);
  const readOnlyReason = getReadOnlyReason(record);
  const purpose = isEditableDnsType(type) ? t(`types.${type}.purpose`) : undefined;
  const explanation = proxied ? t('detail.proxied') : purpose;
  const tone = proxied ? 'accent' : 'neutral';
  return (
    <>
      <ResourceHeading
        icon={proxied ? Cloud : Globe}
        title={formatHostname(record.name)}
        status={proxyStatus === undefined ? undefined : { label: proxyStatus, tone }}
        caption={t('detail.caption', { type })}
        explanation={readOnlyReason === undefined ? explanation : undefined}
        explanationTone="accent"
      />
      {readOnlyReason !== undefined && (
        <Banner tone="neutral" icon={Lock} title={t('readOnly')} message={readOnlyReason} />
      )}
    </>
  );
}

function RecordValues({ record }: { record: DnsRecord }): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  const { type } = record;
  const answer = normalizeAnswer(record);
  const { priority = answer.priority, weight, port, flags, tag, target, value } = answer.data ?? {};
  const optionalValues = [
    ['priority', priority],
    ['weight', weight],
    ['port', port],
    ['tag', CAA_TAG_OPTIONS.find(option => option.value === tag)?.label ?? tag],
    ['flags', flags],
    ['ttl', formatTtl(record.ttl)],
    ['comment', record.comment],
    ['tags', record.tags?.join(', ')],
  ] as const;
  return (
    <RowGroup>
      <ValueRow
        label={t('fields.name')}
        value={formatHostname(record.name)}
        isMonospace
        onCopy={copyToClipboard}
      />
      <ValueRow
        label={isEditableDnsType(type) ? t(`types.${type}.content`) : t('fields.content')}
        value={target ?? value ?? formatAnswer({ type, content: record.content })}
        isMonospace
        onCopy={copyToClipboard}
      />
      {optionalValues.map(
        ([field, fieldValue]) =>
          fieldValue !== undefined && (
            <ValueRow key={field} label={t(`fields.${field}`)} value={String(fieldValue)} />
          ),
      )}
      <ValueRow label={tCommon('lastChanged')} value={formatRelativeTime(record.modifiedOn)} />
    </RowGroup>
  );
}

export function DnsRecordDetailScreen({
  navigation,
  route,
}: ScreenProps<'DnsRecordDetail'>): ReactElement {
  const { scope, recordId } = route.params;
  const zone = useZone(scope);
  const confirmChange = useConfirmChange();
  useScreenTitle(t('detail.title'));

  function openForm(): void {
    const detailRoute = { routeKey: route.key, navigatorKey: navigation.getState().key };
    navigation.navigate('DnsRecordForm', { scope, recordId, detailRoute });
  }

  function confirmDeletion(target: ZoneTabProps, record: DnsRecord): void {
    confirmChange({
      title: t('remove.title', { name: formatHostname(record.name) }),
      message: `${t('remove.message', { type: record.type })} ${tCommon('change.undoHint')}`,
      emphasis: [record.type],
      details: (
        <RowGroup>
          <ValueRow label={t('fields.content')} value={formatAnswer(record)} isMonospace />
        </RowGroup>
      ),
      confirmLabel: t('remove.action'),
      icon: Trash2,
      isDestructive: true,
      change: buildDeleteChange(target, record),
      successMessage: t('remove.done'),
      onSuccess: () => navigation.goBack(),
    });
  }

  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(dnsRecordsQuery, scope)}
      selectResource={records => records.find(({ id }) => id === recordId)}
      getMainAction={record =>
        getReadOnlyReason(record) === undefined
          ? { label: t('detail.edit'), permission: 'dns.edit', onPress: openForm }
          : undefined
      }
    >
      {record => (
        <>
          <RecordHeading record={record} />
          <Section title={tCommon('details')}>
            <RecordValues record={record} />
          </Section>
          {zone && getReadOnlyReason(record) === undefined && (
            <ChangeSection>
              <ChangeRow
                scope={scope}
                permission="dns.edit"
                icon={Trash2}
                title={t('remove.action')}
                isDestructive
                onPress={() => confirmDeletion({ zone, scope }, record)}
              />
            </ChangeSection>
          )}
        </>
      )}
    </ResourceDetail>
  );
}
