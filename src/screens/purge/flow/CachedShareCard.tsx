import type { ReactElement } from 'react';

import { Card, EmphasizedText, HStack, Meter, SkeletonBlock, Text } from '../../../components';
import { getCachedPercentage } from '../../../core/analytics/traffic';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useOptionalProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import { trafficQuery } from '../../../store/analytics/trafficQuery';
import { sizes, typography } from '../../../theme';

const t = getTranslator('purge');

// Outside this range the load factor reads as "1×" or grows without bound.
const MIN_FACTOR_PERCENTAGE = 10;
const MAX_FACTOR_PERCENTAGE = 99;

function describeOriginLoad(cachedPercentage: number): { text: string; emphasis?: string[] } {
  if (cachedPercentage < MIN_FACTOR_PERCENTAGE) {
    return { text: t('confirm.lowOriginLoad') };
  }
  if (cachedPercentage > MAX_FACTOR_PERCENTAGE) {
    return { text: t('confirm.fullOriginLoad') };
  }
  const loadFactor = t('confirm.loadFactor', {
    factor: formatNumber(100 / (100 - cachedPercentage)),
  });
  return { text: t('confirm.originLoad', { loadFactor }), emphasis: [loadFactor] };
}

/** What an empty cache means for the origin. It renders nothing without readable traffic. */
export function CachedShareCard({ scope }: { scope: ZoneScope }): ReactElement | null {
  const { data, isFetching } = useOptionalProviderQuery(trafficQuery, { ...scope, range: '24h' });
  if (data === undefined && isFetching) {
    return (
      <Card>
        <SkeletonBlock width="70%" height={typography.figure.lineHeight} />
        <SkeletonBlock height={sizes.progressBar} />
        <SkeletonBlock height={2 * typography.secondary.lineHeight} />
      </Card>
    );
  }
  if (data === undefined || data.totals.bytes === 0) {
    return null;
  }
  const percentage = getCachedPercentage(data.totals);
  return (
    <Card accessible>
      <HStack align="baseline" rowGap="none" canWrap>
        <Text variant="figure">
          {t('confirm.cachedPercentage', { percentage: formatNumber(percentage) })}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t('confirm.cachedShare')}
        </Text>
      </HStack>
      <Meter ratio={percentage / 100} />
      <EmphasizedText {...describeOriginLoad(percentage)} variant="secondary" color="textMuted" />
    </Card>
  );
}
