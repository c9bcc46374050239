import Server from 'lucide-react-native/icons/server';
import { useState, type ReactElement } from 'react';

import { Button, ListRow, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { useConfirmChange } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useCopyToClipboard, useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { OriginProbe } from '../../../services/provider/loadBalancerPools';
import { definePage, ResourceDetail } from '../../shared';
import { buildOriginToggleConfirmation } from './changes';
import { getOriginKey, getOriginProbes, getTrafficPercentage, getWeight } from './poolHealth';
import {
  describeOriginStatus,
  formatOriginName,
  formatProbeResult,
  formatTrafficShare,
} from './presentation';
import { poolsQuery, useOriginProbes } from './queries';

const t = getTranslator('loadBalancerPools');
const tCommon = getTranslator('common');

/** A pool can be checked from hundreds of data centers. */
const PROBE_PAGE_SIZE = 20;

function ProbeSection({ probes }: { probes: OriginProbe[] }): ReactElement | null {
  const [rowCount, setRowCount] = useState(PROBE_PAGE_SIZE);
  if (probes.length === 0) {
    return null;
  }
  const failuresFirst = [...probes].sort(
    (left, right) => Number(left.healthy) - Number(right.healthy),
  );
  return (
    <Section title={t('sections.probes')}>
      <RowGroup>
        {failuresFirst.slice(0, rowCount).map((probe, index) => (
          <ListRow
            key={index}
            title={probe.location}
            subtitle={formatProbeResult(probe)}
            status={
              probe.healthy
                ? { label: t('probe.passed'), tone: 'success' }
                : { label: t('probe.failed'), tone: 'danger' }
            }
          />
        ))}
      </RowGroup>
      {probes.length > rowCount && (
        <Button
          variant="secondary"
          label={t('probe.showMore')}
          onPress={() => setRowCount(rowCount + PROBE_PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

interface OriginDetailProps {
  scope: AccountScope;
  poolId: string;
  originKey: string;
}

function OriginDetail({ scope, poolId, originKey }: OriginDetailProps): ReactElement {
  const confirmChange = useConfirmChange();
  const copyToClipboard = useCopyToClipboard();
  const pools = useProviderQuery(poolsQuery, scope);
  const currentPool = pools.data?.find(({ id }) => id === poolId);
  const currentOrigin = currentPool?.origins?.find(origin => getOriginKey(origin) === originKey);
  const health = useOriginProbes(scope, currentPool);
  const probes = health.data ?? [];
  useScreenTitle(t('originTitle'));
  return (
    <ResourceDetail
      scope={scope}
      query={pools}
      otherQueries={[health]}
      selectResource={() =>
        currentPool && currentOrigin && { pool: currentPool, origin: currentOrigin }
      }
      getMainAction={({ pool, origin }) => {
        const confirmation = buildOriginToggleConfirmation(scope, pool, origin, probes);
        return {
          label: confirmation.confirmLabel,
          permission: confirmation.change.permission,
          onPress: () => confirmChange(confirmation),
        };
      }}
    >
      {({ pool, origin }) => {
        const status = describeOriginStatus(origin, probes);
        const share = formatTrafficShare(getTrafficPercentage(pool, origin, probes));
        return (
          <>
            <ResourceHeading
              icon={Server}
              iconTone={status.tone}
              title={formatOriginName(origin)}
              status={status}
              caption={pool.name}
              explanation={status.explanation}
            />
            <Section title={tCommon('details')}>
              <RowGroup>
                <ValueRow
                  label={t('fields.address')}
                  value={origin.address}
                  isMonospace
                  onCopy={copyToClipboard}
                />
                {Boolean(origin.port) && (
                  <ValueRow label={t('fields.port')} value={String(origin.port)} />
                )}
                <ValueRow
                  label={t('fields.weight')}
                  value={joinDetails(String(getWeight(origin)), share)}
                />
              </RowGroup>
            </Section>
            <ProbeSection probes={getOriginProbes(origin, probes)} />
          </>
        );
      }}
    </ResourceDetail>
  );
}

export const originDetailPage = definePage('loadBalancerOriginDetail', OriginDetail);
