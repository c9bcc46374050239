import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Card, HStack, Section, Text } from '../../../components';
import { getTranslator } from '../../../i18n';
import { useColors } from '../../../theme';
import type { Topology } from './tieredCacheGroup';

const t = getTranslator('tieredCache');

interface DiagramNode {
  x: number;
  y: number;
}

const WIDTH = 320;
const HEIGHT = 132;
const SERVER = { x: 290, y: 66 };
const DATA_CENTERS = [11, 33, 55, 77, 99, 121].map(y => ({ x: 30, y }));
const HUBS: Record<Topology, DiagramNode[]> = {
  off: [],
  on: [33, 99].map(y => ({ x: 160, y })),
  smart: [{ x: 160, y: 66 }],
};

function createLinkPath(from: DiagramNode, to: DiagramNode): string {
  const middleX = (from.x + to.x) / 2;
  return `M${from.x} ${from.y}C${middleX} ${from.y} ${middleX} ${to.y} ${to.x} ${to.y}`;
}

/** Draws the route of a cache miss. It is decorative: the summary states the same in words. */
export function TopologyDiagram({ topology }: { topology: Topology }): ReactElement {
  const colors = useColors();
  const hubs = HUBS[topology];
  const linkPaths = [
    ...DATA_CENTERS.map((node, index) =>
      createLinkPath(node, hubs[Math.floor((index * hubs.length) / DATA_CENTERS.length)] ?? SERVER),
    ),
    ...hubs.map(hub => createLinkPath(hub, SERVER)),
  ];
  const labels = [
    t('diagram.dataCenters'),
    ...(hubs.length > 0 ? [t('diagram.hubs', { count: hubs.length })] : []),
    t('diagram.server'),
  ];
  return (
    <Section title={t('diagram.title')}>
      <Card>
        <View aria-hidden>
          <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            <Path
              d={linkPaths.join('')}
              fill="none"
              stroke={colors.switchTrack}
              strokeWidth={1.5}
            />
            {DATA_CENTERS.map(({ x, y }) => (
              <Circle
                key={y}
                cx={x}
                cy={y}
                r={7}
                fill={colors.accentTint}
                stroke={colors.accent}
                strokeWidth={2}
              />
            ))}
            {hubs.map(({ x, y }) => (
              <Circle key={y} cx={x} cy={y} r={12} fill={colors.accent} />
            ))}
            <Circle cx={SERVER.x} cy={SERVER.y} r={15} fill={colors.text} />
          </Svg>
        </View>
        <HStack justify="space-between" style={styles.labels}>
          {labels.map(label => (
            <Text key={label} variant="caption" color="textMuted">
              {label}
            </Text>
          ))}
        </HStack>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  labels: { alignSelf: 'center', width: '100%', maxWidth: WIDTH },
});
