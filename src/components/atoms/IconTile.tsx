import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, toneColors, useColors, type Tone } from '../../theme';
import { Icon, type LucideIcon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: 'regular' | 'hero';
}

export function IconTile({ icon, tone = 'accent', size = 'regular' }: IconTileProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = toneColors[tone];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={size} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radius.input },
  hero: { width: sizes.heroTile, height: sizes.heroTile, borderRadius: radius.hero },
});
