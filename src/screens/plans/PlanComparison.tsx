import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, HStack, Icon, RowGroup, Text } from '../../components';
import { PLAN_LIMITS, type LimitName, type PlanName } from '../../core/entitlement/planLimits';
import { getTranslator } from '../../i18n';
import { COMPACT_FONT_SCALE, createThemedStyles, sizes, spacing } from '../../theme';

const t = getTranslator('paywall');

interface Feature extends Record<PlanName, string> {
  name: LimitName | 'controls' | 'ads';
}

function formatLimit(planName: PlanName, limitName: LimitName): string {
  const total = PLAN_LIMITS[planName][limitName];
  if (total === Infinity) {
    return t('comparison.unlimited');
  }
  return limitName === 'exports' ? t('comparison.perMonth', { total }) : String(total);
}

function describeLimit(name: LimitName): Feature {
  return { name, free: formatLimit('free', name), pro: formatLimit('pro', name) };
}

const PLAN_NAMES: PlanName[] = ['free', 'pro'];
const FEATURES: Feature[] = [
  { name: 'controls', free: t('comparison.included'), pro: t('comparison.included') },
  describeLimit('connections'),
  describeLimit('pins'),
  describeLimit('exports'),
  { name: 'ads', free: t('comparison.banner'), pro: t('comparison.noAds') },
];

function FeatureRow({
  feature,
  isHighlighted,
}: {
  feature: Feature;
  isHighlighted: boolean;
}): ReactElement {
  const styles = useStyles();
  const label = t(`comparison.${feature.name}`);

  return (
    <HStack
      accessible
      role="group"
      aria-label={t('comparison.rowLabel', { label, free: feature.free, pro: feature.pro })}
      gap="xs"
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      <Text
        variant="secondary"
        isStrong
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {PLAN_NAMES.map(planName => (
        <View key={planName} style={styles.cell}>
          {feature.name === 'controls' ? (
            <Icon icon={Check} color="success" />
          ) : (
            <Text
              variant="secondary"
              align="center"
              color={planName === 'pro' ? 'text' : 'textMuted'}
              isStrong={planName === 'pro'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {feature[planName]}
            </Text>
          )}
        </View>
      ))}
    </HStack>
  );
}

export function PlanComparison({
  highlightedLimit,
}: {
  highlightedLimit?: LimitName;
}): ReactElement {
  const styles = useStyles();

  return (
    <RowGroup>
      <HStack aria-hidden gap="xs" style={styles.row}>
        <View style={styles.label} />
        <View style={styles.cell}>
          <Badge label={t('comparison.free')} />
        </View>
        <View style={styles.cell}>
          <Badge label={t('comparison.pro')} tone="accent" />
        </View>
      </HStack>
      {FEATURES.map(feature => (
        <FeatureRow
          key={feature.name}
          feature={feature}
          isHighlighted={feature.name === highlightedLimit}
        />
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: sizes.input,
    paddingLeft: spacing.card,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  highlighted: { backgroundColor: colors.accentTint },
  label: { flex: 3 },
  cell: { flex: 2, alignItems: 'center' },
}));
