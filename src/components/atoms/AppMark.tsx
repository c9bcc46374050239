import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { gradient, palettes, sizes } from '../../theme';

export function AppMark({ size = sizes.heroTile }: { size?: number }): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={gradient.start} />
            <Stop offset="1" stopColor={gradient.logoEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="96" height="96" rx="24" fill={`url(#${gradientId})`} />
        <Path
          d="M66 28H46a20 20 0 0 0 0 40h20M27 48h29"
          fill="none"
          stroke={palettes.dark.onGradient}
          strokeWidth="7"
          strokeLinecap="round"
        />
        <G fill={palettes.dark.accent}>
          <Circle cx="67" cy="28" r="7" />
          <Circle cx="57" cy="48" r="7" />
          <Circle cx="67" cy="68" r="7" />
        </G>
      </Svg>
    </View>
  );
}
