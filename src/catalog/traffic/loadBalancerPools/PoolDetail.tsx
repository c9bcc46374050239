import Split from 'lucide-react-native/icons/split';
import type { ReactElement } from 'react';

import { Banner, ListRow, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeSection } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useCopyToClipboard, useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime, joinDetails } from '../../../i18n/format';
import type { Pool } from '../../../services/provider/loadBalancerPools';
import { ConfirmationRow, definePage, ResourceDetail, useOpenPage } from '../../shared';
import { buildPoolToggleConfirmation } from './changes';
import { toFormValues } from './formValues';
import { originDetailPage } from './OriginDetail';
import { poolFormPage } from './PoolForm';
import {
  getAvailableOrigins,
  getMinimumOriginCount,
  getOriginKey,
  getOrigins,
  getTrafficPercentage,
  isEnabled,
} from './poolHealth';
import {
  describeOriginStatus,
  describePoolStatus,
  formatOriginCount,
  formatOriginName,
  formatSteeringPolicy,
  formatTrafficShare,
} from './presentation';
import { poolsQuery, useOriginProbes } from './queries';

const t = getTranslator('loadBalancerPools');
const tCommon = getTranslator('common');

function PoolDetail({ scope, poolId }: { scope: AccountScope; poolId: string }): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const pools = useProviderQuery(poolsQuery, scope);
  const currentPool = pools.data?.find(({ id }) => id === poolId);
  const health = useOriginProbes(scope, currentPool);
  const probes = health.data ?? [];
  useScreenTitle(t('detailTitle'));

  function openForm(pool: Pool): void {
    openPage(poolFormPage, {
      scope,
      pool: { id: pool.id, name: pool.name },
      initialValues: toFormValues(pool),
      enabledOriginKeys: getOrigins(pool).filter(isEnabled).map(getOriginKey),
      availableOriginCount: getAvailableOrigins(pool, probes).length,
    });
  }

  return (
    <ResourceDetail
      scope={scope}
      query={pools}
      otherQueries={[health]}
      selectResource={() => currentPool}
      getMainAction={pool => ({
        label: t('edit'),
        permission: 'loadBalancerPools.edit',
        onPress: () => openForm(pool),
      })}
    >
      {pool => {
        const status = describePoolStatus(pool, probes);
        return (
          <>
            <ResourceHeading
              icon={Split}
              title={pool.name}
              status={status}
              caption={formatOriginCount(pool, probes)}
              explanation={status.explanation}
            />
            {health.error && !pools.error && (
              <Banner
                tone="warning"
                message={t('healthUnavailable')}
                action={{ label: tCommon('retry'), onPress: () => void health.refetch() }}
              />
            )}
            <Section title={t('sections.origins')}>
              <RowGroup>
                {getOrigins(pool).map(origin => (
                  <ListRow
                    key={getOriginKey(origin)}
                    title={formatOriginName(origin)}
                    subtitle={joinDetails(
                      origin.address,
                      formatTrafficShare(getTrafficPercentage(pool, origin, probes)),
                    )}
                    status={describeOriginStatus(origin, probes)}
                    onPress={() =>
                      openPage(originDetailPage, { scope, poolId, originKey: getOriginKey(origin) })
                    }
                  />
                ))}
              </RowGroup>
            </Section>
            <Section title={tCommon('details')}>
              <RowGroup>
                <ValueRow
                  label={t('fields.minimumOrigins')}
                  value={t('originCount', { count: getMinimumOriginCount(pool) })}
                />
                <ValueRow label={t('fields.steering')} value={formatSteeringPolicy(pool)} />
                <ValueRow label={t('fields.description')} value={pool.description} />
                <ValueRow
                  label={tCommon('lastChanged')}
                  value={formatRelativeTime(pool.modified_on)}
                />
                <ValueRow
                  label={t('fields.poolId')}
                  value={pool.id}
                  isMonospace
                  onCopy={copyToClipboard}
                />
              </RowGroup>
            </Section>
            <ChangeSection>
              <ConfirmationRow confirmation={buildPoolToggleConfirmation(scope, pool)} />
            </ChangeSection>
          </>
        );
      }}
    </ResourceDetail>
  );
}

export const poolDetailPage = definePage('loadBalancerPoolDetail', PoolDetail);
