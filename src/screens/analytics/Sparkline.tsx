import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../theme';
import { useScaledPaneWidth } from '../zoneDetail/useScaledPaneWidth';
import { AreaGradient } from './AreaGradient';

const WIDTH = 60;
const HEIGHT = 28;
const STROKE_WIDTH = 2;
// In a narrower pane the row needs the space for the zone's name.
const MIN_PANE_WIDTH = 350;

/** A decorative line of hourly requests. One SVG path, because a LineChart is too slow per row. */
export function Sparkline({
  hourlyRequests,
}: {
  hourlyRequests: readonly number[];
}): ReactElement | null {
  const { accent } = useColors();
  const gradientId = useId();
  if (useScaledPaneWidth() < MIN_PANE_WIDTH) {
    return null;
  }
  // The hour in progress would end every line with a drop.
  const values = hourlyRequests.slice(0, -1);
  const maxValue = Math.max(...values, 1);
  const right = WIDTH - STROKE_WIDTH;
  const points = values.map((value, index) => [
    STROKE_WIDTH + (index / (values.length - 1)) * (right - STROKE_WIDTH),
    STROKE_WIDTH + (1 - value / maxValue) * (HEIGHT - 2 * STROKE_WIDTH),
  ]);
  const line = `M${points.join(' L')}`;
  return (
    <View aria-hidden testID="sparkline">
      <Svg width={WIDTH} height={HEIGHT}>
        <AreaGradient id={gradientId} color={accent} />
        <Path d={`${line} V${HEIGHT} H${STROKE_WIDTH} Z`} fill={`url(#${gradientId})`} />
        <Path
          d={line}
          fill="none"
          stroke={accent}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
