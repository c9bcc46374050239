import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTranslator } from '../../i18n';
import { sizes, spacing, type Tone } from '../../theme';
import { Badge } from '../atoms/Badge';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

const t = getTranslator('common');

export interface ValueRowProps {
  label: string;
  /** An empty value reads "Not set". */
  value: string | null | undefined;
  isMonospace?: boolean;
  /** Shows the value as a status badge. */
  tone?: Tone;
  onPress?: () => void;
  onCopy?: (value: string) => void;
}

/** A label beside its value. A value that does not fit moves below the label. */
export function ValueRow({
  label,
  value,
  isMonospace,
  tone,
  onPress,
  onCopy,
}: ValueRowProps): ReactElement {
  const copyValue = onCopy && value ? () => onCopy(value) : undefined;
  const handlePress = onPress ?? copyValue;
  const displayedValue = value || t('notSet');
  const content = (
    <>
      <View style={styles.texts}>
        <Text variant="secondary" color="textMuted">
          {label}
        </Text>
        {tone ? (
          <Badge label={displayedValue} tone={tone} hasDot />
        ) : (
          <Text
            variant={isMonospace && value ? 'mono' : 'secondary'}
            color={value ? 'text' : 'textSubtle'}
            isStrong={!isMonospace && Boolean(value)}
          >
            {displayedValue}
          </Text>
        )}
      </View>
      {handlePress && <Icon icon={onPress ? ChevronRight : Copy} size="medium" />}
    </>
  );
  if (handlePress === undefined) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${onPress ? label : t('copyValue', { label })}, ${displayedValue}`}
      onPress={() => handlePress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
});
