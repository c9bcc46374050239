import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { ChipGroup, ListRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import { DEFAULT_JURISDICTION, type R2Bucket } from '../../../services/provider/r2Buckets';
import { ResourceList, sortByNewest, sortByText, useOpenPage, type SortOrder } from '../../shared';
import { JURISDICTION_OPTIONS } from '../shared/placement';
import { r2BucketsQuery, r2RestrictedBucketsQuery, useListedJurisdiction } from './queries';
import { r2BucketDetailPage } from './R2BucketDetail';
import { r2BucketFormPage } from './R2BucketForm';

const t = getTranslator('r2Buckets');
const tStorage = getTranslator('storage');

const SORT_ORDERS: SortOrder<R2Bucket>[] = [
  sortByText(bucket => bucket.name),
  sortByNewest(bucket => bucket.creation_date),
];

export function R2BucketList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  const [jurisdiction, setJurisdiction] = useListedJurisdiction(scope);
  const isDefault = jurisdiction === DEFAULT_JURISDICTION;
  const defaultQuery = useProviderQuery(
    r2BucketsQuery,
    isDefault ? { ...scope, jurisdiction } : null,
  );
  const restrictedQuery = useProviderQuery(
    r2RestrictedBucketsQuery,
    isDefault ? null : { ...scope, jurisdiction },
  );
  return (
    <ResourceList
      scope={scope}
      query={isDefault ? defaultQuery : restrictedQuery}
      header={
        defaultQuery.error?.kind !== 'notEnabled' && (
          <ChipGroup
            label={tStorage('jurisdiction')}
            options={JURISDICTION_OPTIONS}
            value={jurisdiction}
            onChange={setJurisdiction}
          />
        )
      }
      getKey={bucket => bucket.name}
      getSummary={buckets => t('summary', { count: buckets.length })}
      getSearchText={bucket => bucket.name}
      sortOrders={SORT_ORDERS}
      renderRow={bucket => (
        <ListRow
          icon={Archive}
          title={bucket.name}
          subtitle={t('createdOn', { date: formatDate(bucket.creation_date) })}
          maxLineCount={2}
          onPress={() =>
            openPage(r2BucketDetailPage, {
              scope: { ...scope, jurisdiction, bucketName: bucket.name },
              row: bucket,
            })
          }
        />
      )}
      emptyState={{ icon: Archive, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'workersR2.edit',
        onPress: () => openPage(r2BucketFormPage, { scope }),
      }}
    />
  );
}
