import Archive from 'lucide-react-native/icons/archive';
import Folder from 'lucide-react-native/icons/folder';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { ListRow, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeRow, ChangeSection, useConfirmChange } from '../../../containers';
import { toAccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import type { R2Bucket } from '../../../services/provider/r2Buckets';
import {
  definePage,
  DeleteResourceRow,
  DetailPage,
  SectionFallback,
  useDetailQuery,
  useOpenPage,
  WebLinkRow,
} from '../../shared';
import { formatJurisdiction, formatStorageLocation } from '../shared/placement';
import { buildBucketDeletion, buildPublicAccessConfirmation } from './changes';
import { describeBucketAccess, formatStorageClass, getR2DomainStatus } from './presentation';
import {
  r2BucketQuery,
  r2CustomDomainsQuery,
  r2ManagedDomainQuery,
  type BucketScope,
} from './queries';
import { r2ObjectListPage } from './R2ObjectList';

const t = getTranslator('r2Buckets');
const tCommon = getTranslator('common');
const tStorage = getTranslator('storage');

function R2BucketDetail({
  scope: target,
  row,
}: {
  scope: BucketScope;
  row: R2Bucket;
}): ReactElement {
  const openPage = useOpenPage();
  const confirmChange = useConfirmChange();
  const scope = toAccountScope(target);
  const query = useDetailQuery(r2BucketQuery, target, row);
  const managedDomainQuery = useProviderQuery(r2ManagedDomainQuery, target);
  const customDomainsQuery = useProviderQuery(r2CustomDomainsQuery, target);
  const { name, location, storage_class, creation_date } = query.data;
  const managedDomain = managedDomainQuery.data;
  const customDomains = customDomainsQuery.data;
  return (
    <DetailPage
      title={t('detailTitle')}
      scope={scope}
      query={query}
      otherQueries={[managedDomainQuery, customDomainsQuery]}
    >
      <ResourceHeading
        icon={Archive}
        title={name}
        {...describeBucketAccess(managedDomain, customDomains)}
      />
      <RowGroup>
        <ListRow
          icon={Folder}
          title={t('files.title')}
          subtitle={t('files.hint')}
          onPress={() => openPage(r2ObjectListPage, { scope: target, parentPrefix: '' })}
        />
      </RowGroup>
      <Section title={t('access.title')}>
        <SectionFallback query={managedDomain ? customDomainsQuery : managedDomainQuery} />
        <RowGroup>
          {customDomains?.map(domain => (
            <WebLinkRow
              key={domain.domain}
              address={domain.domain}
              subtitle={t('access.customDomain')}
              status={getR2DomainStatus(domain)}
            />
          ))}
          {managedDomain?.enabled && (
            <WebLinkRow
              address={managedDomain.domain}
              subtitle={t('access.managedDomain')}
              status={getR2DomainStatus(managedDomain)}
            />
          )}
          {managedDomain?.enabled === false && (
            <ValueRow label={t('access.managedDomain')} value={tCommon('off')} tone="neutral" />
          )}
        </RowGroup>
      </Section>
      <Section title={tCommon('details')}>
        <RowGroup>
          <ValueRow label={tStorage('location')} value={formatStorageLocation(location)} />
          <ValueRow
            label={tStorage('jurisdiction')}
            value={formatJurisdiction(target.jurisdiction)}
          />
          <ValueRow label={t('storageClass')} value={formatStorageClass(storage_class)} />
          <ValueRow label={tCommon('created')} value={formatDate(creation_date)} />
        </RowGroup>
      </Section>
      <ChangeSection>
        {managedDomain && (
          <ChangeRow
            scope={scope}
            permission="workersR2.edit"
            icon={managedDomain.enabled ? Lock : Globe}
            title={t(managedDomain.enabled ? 'disable.action' : 'enable.action')}
            onPress={() =>
              confirmChange(buildPublicAccessConfirmation(target, managedDomain, customDomains))
            }
          />
        )}
        <DeleteResourceRow
          confirmLabel={t('remove.action')}
          title={t('remove.title', { name })}
          message={t('remove.message')}
          typedName={name}
          change={buildBucketDeletion(target)}
          successMessage={t('remove.done')}
        />
      </ChangeSection>
    </DetailPage>
  );
}

export const r2BucketDetailPage = definePage('r2BucketDetail', R2BucketDetail);
