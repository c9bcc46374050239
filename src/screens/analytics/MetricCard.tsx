import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, HStack, SkeletonBlock, Text, VStack } from '../../components';
import { getCachedPercentage, type Traffic, type TrafficRange } from '../../core/analytics/traffic';
import { getTranslator } from '../../i18n';
import { formatNumber, joinDetails } from '../../i18n/format';
import { sizes, spacing, typography, useColors, type ColorName } from '../../theme';
import {
  formatBucket,
  formatMetric,
  formatReadoutValue,
  formatTick,
  summarizeChart,
  type TrafficMetric,
} from './presentation';
import { TrafficChart } from './TrafficChart';

const t = getTranslator('analytics');

const APPEARANCES: Record<TrafficMetric, { color: ColorName; chartHeight: number }> = {
  requests: { color: 'accent', chartHeight: 112 },
  bytes: { color: 'success', chartHeight: 72 },
  threats: { color: 'danger', chartHeight: 72 },
};

interface MetricCardProps {
  metric: TrafficMetric;
  /** `undefined` shows a skeleton of the same size. */
  traffic: Traffic | undefined;
  range: TrafficRange;
  /** The outer width of the card. */
  width: number;
}

function MetricSkeleton({ metric }: { metric: TrafficMetric }): ReactElement {
  return (
    <>
      <VStack gap="xxs">
        <Text variant="secondary" color="textMuted">
          {t(`metrics.${metric}`)}
        </Text>
        <SkeletonBlock width="35%" height={typography.figure.lineHeight} />
      </VStack>
      <SkeletonBlock height={APPEARANCES[metric].chartHeight + spacing.xxl} />
    </>
  );
}

function MetricContent({
  metric,
  traffic,
  range,
  width,
}: MetricCardProps & { traffic: Traffic }): ReactElement {
  const colors = useColors();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const { points, totals } = traffic;
  const { color, chartHeight } = APPEARANCES[metric];
  const values = useMemo(() => points.map(point => point[metric]), [metric, points]);
  const tickLabels = useMemo(() => points.map(point => formatTick(point, range)), [points, range]);
  const selectedPoint = selectedIndex === undefined ? undefined : points[selectedIndex];
  return (
    <>
      <VStack gap="xxs">
        <HStack justify="space-between">
          <Text role="heading" variant="secondary" color="textMuted" style={styles.title}>
            {t(`metrics.${metric}`)}
          </Text>
          {selectedPoint && (
            <Text variant="secondary" color={color} isStrong numberOfLines={1} adjustsFontSizeToFit>
              {joinDetails(
                formatBucket(selectedPoint, range),
                formatReadoutValue(selectedPoint, metric, selectedPoint === points.at(-1)),
              )}
            </Text>
          )}
        </HStack>
        <HStack justify="space-between" canWrap>
          <Text variant="figure">{formatMetric(metric, totals[metric])}</Text>
          {metric === 'bytes' && (
            <Badge
              tone="success"
              label={t('cached', { percentage: formatNumber(getCachedPercentage(totals)) })}
            />
          )}
        </HStack>
      </VStack>
      <TrafficChart
        values={values}
        color={colors[color]}
        width={width - 2 * (spacing.card + sizes.border)}
        height={chartHeight}
        summary={summarizeChart(traffic, metric, range)}
        tickLabels={tickLabels}
        formatValue={value => formatMetric(metric, value)}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </>
  );
}

export function MetricCard({ traffic, ...props }: MetricCardProps): ReactElement {
  return (
    <Card style={{ width: props.width }}>
      {traffic ? (
        <MetricContent key={props.range} {...props} traffic={traffic} />
      ) : (
        <MetricSkeleton metric={props.metric} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 0 } });
