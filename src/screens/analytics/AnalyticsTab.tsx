import ChartLine from 'lucide-react-native/icons/chart-line';
import { useLayoutEffect, type ReactElement } from 'react';

import {
  ChipGroup,
  HStack,
  MessageState,
  Screen,
  Text,
  usePane,
  useScreenPadding,
  VStack,
} from '../../components';
import { QueryFallback, StatusBanners } from '../../containers';
import { TRAFFIC_RANGES, type Traffic, type TrafficRange } from '../../core/analytics/traffic';
import { needsAttention, type Zone } from '../../core/zone/zone';
import { useAppNavigation, useListFilter, useProviderQuery } from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatCountry } from '../../i18n/countries';
import { formatTime } from '../../i18n/format';
import { trafficQuery } from '../../store/analytics/trafficQuery';
import { spacing, type Tone } from '../../theme';
import type { ZoneTabProps } from '../zoneDetail/zoneTabProps';
import { MetricCard } from './MetricCard';
import { formatStatusCode } from './presentation';
import { RequestBreakdown } from './RequestBreakdown';

const t = getTranslator('analytics');
const tCommon = getTranslator('common');

const RANGE_OPTIONS = TRAFFIC_RANGES.map(value => ({ value, label: t(`ranges.${value}.label`) }));
const STATUS_CLASS_TONES: Partial<Record<string, Tone>> = {
  2: 'success',
  4: 'warning',
  5: 'danger',
};

/** Without `traffic`, it is the loading skeleton. */
function TrafficReport({
  traffic,
  range,
}: {
  traffic?: Traffic;
  range: TrafficRange;
}): ReactElement {
  const pane = usePane();
  const { paddingLeft, paddingRight } = useScreenPadding();
  const width = pane.width - paddingLeft - paddingRight;
  const columnWidth = pane.isWide ? (width - spacing.md) / 2 : width;
  const Columns = pane.isWide ? HStack : VStack;
  return (
    <>
      <MetricCard metric="requests" traffic={traffic} range={range} width={width} />
      <Columns gap="md" align="stretch">
        <MetricCard metric="bytes" traffic={traffic} range={range} width={columnWidth} />
        <MetricCard metric="threats" traffic={traffic} range={range} width={columnWidth} />
      </Columns>
      {traffic && (
        <>
          <Text variant="secondary" color="textSubtle">
            {range === '24h'
              ? t('hourlyNote')
              : t('dailyNote', { time: formatTime(traffic.points.at(-1)?.startTime) })}
          </Text>
          <Columns gap="md" align="flex-start">
            <RequestBreakdown
              title={t('topCountries')}
              counts={traffic.countries}
              width={columnWidth}
              formatKey={formatCountry}
            />
            <RequestBreakdown
              title={t('statusCodes')}
              counts={traffic.statusCodes}
              width={columnWidth}
              formatKey={formatStatusCode}
              getTone={code => STATUS_CLASS_TONES[code.charAt(0)] ?? 'accent'}
            />
          </Columns>
        </>
      )}
    </>
  );
}

function explainNoTraffic(zone: Zone): string {
  if (!needsAttention(zone)) {
    return t('empty.message');
  }
  return t(zone.paused ? 'empty.pausedMessage' : 'empty.inactiveMessage', {
    zoneName: zone.displayName,
  });
}

/** From iOS 26 a swipe anywhere goes back, which would take over a drag along a chart. */
function useEdgeOnlyBackGesture(): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    const navigatorType: string = navigation.getState().type;
    const stackNavigation = navigatorType === 'tab' ? navigation.getParent() : navigation;
    stackNavigation?.setOptions({ fullScreenGestureEnabled: false });
  }, [navigation]);
}

export function AnalyticsTab({ zone, scope }: ZoneTabProps): ReactElement {
  useEdgeOnlyBackGesture();
  const [range, setRange] = useListFilter<TrafficRange>('analytics/range', '24h');
  const query = useProviderQuery(trafficQuery, { ...scope, range });

  function renderContent(): ReactElement {
    if (query.data === undefined) {
      const skeleton = (
        <VStack accessible role="progressbar" aria-label={tCommon('loading')}>
          <TrafficReport range={range} />
        </VStack>
      );
      return <QueryFallback query={query} skeleton={skeleton} />;
    }
    if (query.data.totals.requests > 0) {
      return <TrafficReport traffic={query.data} range={range} />;
    }
    const longestRangeAction = {
      label: t('empty.showLongestRange'),
      variant: 'secondary',
      onPress: () => setRange('30d'),
    } as const;
    return (
      <MessageState
        icon={ChartLine}
        title={t('empty.title')}
        message={explainNoTraffic(zone)}
        action={range === '30d' ? undefined : longestRangeAction}
      />
    );
  }

  return (
    <Screen onRefresh={query.refetch}>
      <StatusBanners query={query} />
      <ChipGroup
        label={t('rangeFilter')}
        options={RANGE_OPTIONS}
        value={range}
        onChange={setRange}
      />
      {renderContent()}
    </Screen>
  );
}
