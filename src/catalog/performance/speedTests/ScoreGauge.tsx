import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { HStack, Icon, Text, VStack } from '../../../components';
import { getTranslator } from '../../../i18n';
import type { SpeedTest } from '../../../services/provider/speedTests';
import { COMPACT_FONT_SCALE, sizes, spacing, toneColors, useColors } from '../../../theme';
import { DEVICES, getScore, getScoreTone, type Device } from './presentation';

const t = getTranslator('speedTests');

const DEVICE_ICONS = { mobileReport: Smartphone, desktopReport: Monitor };
const GAUGE_SIZES = {
  small: { diameter: sizes.iconTile, strokeWidth: spacing.xs, textVariant: 'caption' },
  large: { diameter: sizes.button * 2, strokeWidth: spacing.sm, textVariant: 'figure' },
} as const;

type GaugeSize = keyof typeof GAUGE_SIZES;

interface ScoreGaugeProps {
  device: Device;
  score: number | undefined;
  size: GaugeSize;
}

function ScoreGauge({ device, score, size }: ScoreGaugeProps): ReactElement {
  const colors = useColors();
  const { diameter, strokeWidth, textVariant } = GAUGE_SIZES[size];
  const { foreground, background } = toneColors[getScoreTone(score)];
  const deviceName = t(`devices.${device}`);
  const center = diameter / 2;
  const ringProps = {
    cx: center,
    cy: center,
    r: center - strokeWidth / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * ringProps.r;
  return (
    <VStack
      accessible
      role="img"
      aria-label={
        score === undefined
          ? t('noScoreLabel', { device: deviceName })
          : t('scoreLabel', { device: deviceName, score })
      }
      gap={size === 'large' ? 'sm' : 'xxs'}
      align="center"
    >
      <View>
        <Svg width={diameter} height={diameter}>
          <Circle {...ringProps} stroke={colors[background]} />
          {score !== undefined && (
            <Circle
              {...ringProps}
              stroke={colors[foreground]}
              strokeLinecap="round"
              strokeDasharray={[(circumference * score) / 100, circumference]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
        <VStack align="center" justify="center" style={StyleSheet.absoluteFill}>
          <Text
            variant={textVariant}
            color={foreground}
            isStrong
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {score ?? '–'}
          </Text>
        </VStack>
      </View>
      <HStack gap="xs">
        <Icon icon={DEVICE_ICONS[device]} size={size === 'large' ? 'medium' : 'small'} />
        {size === 'large' && (
          <Text variant="secondary" color="textMuted" isStrong>
            {deviceName}
          </Text>
        )}
      </HStack>
    </VStack>
  );
}

export function ScoreGauges({
  test,
  size,
}: {
  test: SpeedTest | undefined;
  size: GaugeSize;
}): ReactElement {
  return (
    <HStack justify="space-evenly">
      {DEVICES.map(device => (
        <ScoreGauge key={device} device={device} score={getScore(test?.[device])} size={size} />
      ))}
    </HStack>
  );
}
