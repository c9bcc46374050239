import type { ReactElement } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

/** Defines the fill below a line, which fades towards the axis. */
export function AreaGradient({ id, color }: { id: string; color: string }): ReactElement {
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={color} stopOpacity={0.28} />
        <Stop offset="1" stopColor={color} stopOpacity={0} />
      </LinearGradient>
    </Defs>
  );
}
