import { secondsInDay } from 'date-fns/constants';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';

import { Banner, ListRow, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { formatHostname } from '../../../core/network/hostname';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useCopyToClipboard, useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDuration, formatList } from '../../../i18n/format';
import type { ValidationRecord } from '../../../services/provider/edgeCertificates';
import { definePage, ExpiryCountdown, ResourceDetail } from '../../shared';
import {
  describePackStatus,
  formatAuthority,
  formatPackName,
  formatPackType,
  getPackExpiry,
  getValidityDays,
} from './presentation';
import { certificatePackQuery, certificatePacksQuery } from './queries';

const t = getTranslator('edgeCertificates');
const tCommon = getTranslator('common');

const VALIDATION_FIELDS = [
  'txt_name',
  'txt_value',
  'cname',
  'cname_target',
  'http_url',
  'http_body',
] as const;

function ValidationValues({ record }: { record: ValidationRecord }): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  return (
    <RowGroup>
      {VALIDATION_FIELDS.filter(field => record[field]).map(field => (
        <ValueRow
          key={field}
          label={t(`validation.${field}`)}
          value={record[field]}
          isMonospace
          onCopy={copyToClipboard}
        />
      ))}
      {Boolean(record.emails?.length) && (
        <ValueRow label={t('validation.emails')} value={formatList(record.emails ?? [])} />
      )}
    </RowGroup>
  );
}

function CertificateDetail({ scope, packId }: { scope: ZoneScope; packId: string }): ReactElement {
  const packResult = useProviderQuery(certificatePackQuery, { ...scope, packId });
  useScreenTitle(t('detailTitle'));
  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(certificatePacksQuery, scope)}
      otherQueries={[packResult]}
      selectResource={packs => packs.find(({ id }) => id === packId)}
    >
      {listedPack => {
        const pack = packResult.data ?? listedPack;
        const status = describePackStatus(pack);
        return (
          <>
            <ResourceHeading
              icon={LockKeyhole}
              title={formatPackName(pack)}
              status={status}
              caption={formatPackType(pack)}
              explanation={status.explanation}
            />
            <ExpiryCountdown
              expiresAt={getPackExpiry(pack)}
              termDayCount={getValidityDays(pack)}
              tone={status.tone}
            />
            {pack.validation_errors?.map(({ message }, index) => (
              <Banner
                key={index}
                tone="danger"
                title={t('validation.problem')}
                message={message ?? tCommon('unknown')}
              />
            ))}
            {Boolean(pack.validation_records?.length) && (
              <Section title={t('validation.title')}>
                {pack.validation_records?.map((record, index) => (
                  <ValidationValues key={index} record={record} />
                ))}
              </Section>
            )}
            <Section title={t('fields.hosts')}>
              <RowGroup>
                {pack.hosts?.map(host => (
                  <ListRow key={host} title={formatHostname(host)} titleVariant="mono" />
                ))}
              </RowGroup>
            </Section>
            <Section title={tCommon('details')}>
              <RowGroup>
                <ValueRow label={t('fields.authority')} value={formatAuthority(pack)} />
                {typeof pack.validity_days === 'number' && (
                  <ValueRow
                    label={t('fields.validity')}
                    value={formatDuration(pack.validity_days * secondsInDay)}
                  />
                )}
              </RowGroup>
            </Section>
          </>
        );
      }}
    </ResourceDetail>
  );
}

export const certificateDetailPage = definePage('certificateDetail', CertificateDetail);
