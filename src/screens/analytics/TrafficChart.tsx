import { memo, useId, useMemo, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';

import { Text, type TextProps } from '../../components';
import { getAxisMaximum, getTickIndexes } from '../../core/analytics/chartAxes';
import { createThemedStyles, radius, sizes, spacing, typography } from '../../theme';
import { AreaGradient } from './AreaGradient';

const VALUE_AXIS_WIDTH = 54;
const TICK_WIDTH = 68;
const MAX_TICK_INTERVAL_COUNT = 6;
const MARKER_SIZE = 12;
// Room above and below the plot for the stroke, and for the curve where it overshoots a point.
const OVERFLOW = spacing.sm;
// LineChart draws its maximum this far above the top of its own box.
const LINE_CHART_OFFSET = 1;

interface PlotProps {
  values: readonly number[];
  color: string;
  width: number;
  height: number;
}

interface TrafficChartProps extends PlotProps {
  /** Read by screen readers in place of the drawing. */
  summary: string;
  /** One per value. The chart shows as many as fit. */
  tickLabels: readonly string[];
  formatValue: (value: number) => string;
  selectedIndex: number | undefined;
  onSelect: (index: number | undefined) => void;
}

function Plot({
  values,
  color,
  width,
  height,
  maxValue,
}: PlotProps & { maxValue: number }): ReactElement {
  const gradientId = useId();
  const data = useMemo(() => values.map(value => ({ value })), [values]);
  return (
    <LineChart
      data={data}
      width={width}
      height={height}
      maxValue={maxValue}
      initialSpacing={0}
      adjustToWidth
      disableScroll
      hideAxesAndRules
      hideDataPoints
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisThickness={0}
      xAxisLabelsHeight={0}
      yAxisExtraHeight={OVERFLOW + LINE_CHART_OFFSET}
      overflowBottom={OVERFLOW}
      areaChart
      curved
      curvature={0.15}
      thickness={2}
      color={color}
      areaGradientId={gradientId}
      areaGradientComponent={() => <AreaGradient id={gradientId} color={color} />}
      animateTogether
      animationDuration={0}
    />
  );
}

// LineChart is too slow to render on every move of the readout.
const MemoizedPlot = memo(Plot);

function AxisLabel(textProps: TextProps): ReactElement {
  return (
    <Text
      variant="caption"
      color="textSubtle"
      numberOfLines={1}
      allowFontScaling={false}
      {...textProps}
    />
  );
}

/** A line chart with both axes. Touching or dragging selects the nearest point. */
export function TrafficChart({
  values,
  color,
  width,
  height,
  summary,
  tickLabels,
  formatValue,
  selectedIndex,
  onSelect,
}: TrafficChartProps): ReactElement {
  const styles = useStyles();
  const plotWidth = width - VALUE_AXIS_WIDTH;
  const lastIndex = values.length - 1;
  const maxValue = getAxisMaximum(Math.max(...values));
  const intervalCount = Math.min(Math.floor(plotWidth / TICK_WIDTH), MAX_TICK_INTERVAL_COUNT);
  const getX = (index: number): number => (index / lastIndex) * plotWidth;
  const getY = (value: number): number => (1 - value / maxValue) * height;

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.round((nativeEvent.locationX / plotWidth) * lastIndex);
    onSelect(Math.min(Math.max(index, 0), lastIndex));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectNearestPoint}
      onResponderMove={selectNearestPoint}
      // The touch became a scroll of the page.
      onResponderTerminate={() => onSelect(undefined)}
      style={styles.chart}
    >
      <View aria-hidden style={[styles.drawing, { height }]}>
        {[0, maxValue / 2, maxValue].map(value => (
          <View key={value} style={[styles.gridRow, { top: getY(value) }]}>
            <View style={[styles.gridLine, { width: plotWidth }]} />
            <AxisLabel>{value === 0 ? '0' : formatValue(value)}</AxisLabel>
          </View>
        ))}
        {getTickIndexes(values.length, intervalCount).map(index => (
          <AxisLabel
            key={index}
            align={index === 0 ? undefined : 'center'}
            style={[styles.tick, { top: height, left: Math.max(getX(index) - TICK_WIDTH / 2, 0) }]}
          >
            {tickLabels[index]}
          </AxisLabel>
        ))}
        <View style={[styles.plot, { width: plotWidth }]}>
          <MemoizedPlot
            values={values}
            color={color}
            width={plotWidth}
            height={height}
            maxValue={maxValue}
          />
        </View>
        {selectedIndex !== undefined && (
          <View style={[styles.cursor, { left: getX(selectedIndex), height }]}>
            <View
              style={[
                styles.marker,
                { top: getY(values[selectedIndex] ?? 0), backgroundColor: color },
              ]}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: { paddingTop: spacing.sm, paddingBottom: spacing.sm + typography.caption.lineHeight },
  // `locationX` is relative to the touched view, so no child may receive the touch.
  drawing: { pointerEvents: 'none' },
  gridRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -typography.caption.lineHeight / 2,
  },
  gridLine: { height: sizes.border, backgroundColor: colors.border },
  tick: { position: 'absolute', width: TICK_WIDTH, marginTop: spacing.sm },
  plot: { position: 'absolute', top: -OVERFLOW },
  cursor: { position: 'absolute', width: sizes.border, backgroundColor: colors.textSubtle },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: (sizes.border - MARKER_SIZE) / 2,
    marginTop: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: spacing.xxs,
    borderColor: colors.surface,
  },
}));
