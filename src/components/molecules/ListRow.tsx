import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, sizes, spacing, type ColorName, type Tone } from '../../theme';
import { Badge, type Status } from '../atoms/Badge';
import { Icon, type LucideIcon } from '../atoms/Icon';
import { IconTile } from '../atoms/IconTile';
import { Text } from '../atoms/Text';
import { Touchable, type TouchableProps } from '../atoms/Touchable';

const MIN_TEXT_WIDTH = 140;

export interface ListRowProps {
  title: string;
  titleVariant?: 'body' | 'mono';
  titleColor?: ColorName;
  subtitle?: string;
  subtitleVariant?: 'secondary' | 'mono';
  subtitleColor?: ColorName;
  /** Truncates the title and the subtitle. By default both wrap in full. */
  maxLineCount?: number;
  icon?: LucideIcon;
  iconTone?: Tone;
  status?: Status;
  /** Like `status`, it moves below the text when the row is too narrow for both. */
  badge?: ReactNode;
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** A control of its own, beside the row's touch target. */
  control?: ReactNode;
  onPress?: () => void;
  /** Defaults to whether `onPress` is set. */
  hasChevron?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  touchableProps?: TouchableProps;
}

export function ListRow({
  title,
  titleVariant = 'body',
  titleColor = 'text',
  subtitle,
  subtitleVariant = 'secondary',
  subtitleColor = 'textMuted',
  maxLineCount,
  icon,
  iconTone,
  status,
  badge,
  leading,
  trailing,
  control,
  onPress,
  hasChevron = onPress !== undefined,
  isSelected,
  isDisabled,
  touchableProps,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const lineCount = maxLineCount && Math.round(maxLineCount * Math.max(fontScale, 1));
  const contentStyle = [styles.content, Boolean(control) && styles.contentBesideControl];
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={isDisabled ? 'neutral' : iconTone} />}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text
            variant={titleVariant}
            color={isDisabled ? 'textSubtle' : titleColor}
            isStrong
            numberOfLines={lineCount}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant={subtitleVariant} color={subtitleColor} numberOfLines={lineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {badge}
        {status && <Badge label={status.label} tone={status.tone} hasDot />}
      </View>
      {trailing}
      {hasChevron && !isDisabled && <Icon icon={ChevronRight} size="medium" />}
    </>
  );
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {onPress ? (
        <Touchable
          {...touchableProps}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.accentTint },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  contentBesideControl: { paddingRight: spacing.xs },
  control: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
}));
