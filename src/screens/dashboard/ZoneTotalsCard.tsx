import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientCard, HStack, Icon, Text, Touchable, VStack } from '../../components';
import { ZONE_STATUS_TONES } from '../../containers';
import { countZonesByStatus, type Zone } from '../../core/zone/zone';
import { getTranslator } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { palettes, radius, sizes, spacing, toneColors } from '../../theme';

const t = getTranslator('dashboard');

export const ZONE_TOTALS_CARD_HEIGHT = 156;

export function ZoneTotalsCard({
  zones,
  onPress,
}: {
  zones: readonly Zone[];
  onPress: () => void;
}): ReactElement {
  const total = formatNumber(zones.length);
  const segments = countZonesByStatus(zones).map(({ status, count }) => ({
    count,
    label: t(`statusCount.${status}`, { total: formatNumber(count) }),
    color: palettes.dark[toneColors[ZONE_STATUS_TONES[status]].foreground],
  }));
  return (
    <Touchable
      aria-label={[`${t('totalZones')}: ${total}`, ...segments.map(({ label }) => label)].join(
        ', ',
      )}
      onPress={onPress}
    >
      <GradientCard>
        <HStack>
          <VStack gap="none" isFlexible>
            <Text variant="secondary" color="onGradientMuted" isStrong>
              {t('totalZones')}
            </Text>
            <Text variant="display" color="onGradient">
              {total}
            </Text>
          </VStack>
          <Icon icon={ChevronRight} color="onGradient" />
        </HStack>
        <HStack gap="xs" style={styles.bar}>
          {segments.map(({ count, label, color }) => (
            <View
              key={label}
              style={[styles.segment, { flexGrow: count, backgroundColor: color }]}
            />
          ))}
        </HStack>
        <HStack gap="screen" rowGap="xs" canWrap>
          {segments.map(({ label, color }) => (
            <HStack key={label}>
              <View style={[styles.dot, { backgroundColor: color }]} />
              <Text variant="secondary" color="onGradientMuted">
                {label}
              </Text>
            </HStack>
          ))}
        </HStack>
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: spacing.xs },
  segment: { minWidth: sizes.progressBar, height: sizes.progressBar, borderRadius: radius.pill },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radius.pill },
});
