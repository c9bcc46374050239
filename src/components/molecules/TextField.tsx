import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { getTranslator } from '../../i18n';
import { sizes, spacing, typography, useColors } from '../../theme';
import { IconButton } from '../atoms/IconButton';
import { Text } from '../atoms/Text';
import { Field, useFieldStyles, type FieldProps } from './Field';

const t = getTranslator('common');

/** Stops the keyboard from capitalizing, correcting or inserting smart quotes. */
export const LITERAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  smartInsertDelete: false,
  spellCheck: false,
} satisfies TextInputProps;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  label: string;
  /** The label still names the input for screen readers. */
  isLabelHidden?: boolean;
  /** Only `prose` lets the keyboard correct the text. `code` is monospace, and `secret` is masked. */
  variant?: 'literal' | 'prose' | 'code' | 'secret';
  /** Fixed text after the input, such as a unit. */
  suffix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  variant = 'literal',
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        <TextInput
          {...(variant === 'prose' ? undefined : LITERAL_INPUT_PROPS)}
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSubtle}
          returnKeyType={inputProps.multiline ? undefined : 'done'}
          secureTextEntry={variant === 'secret' && !isRevealed}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            variant === 'code' && styles.code,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
          ]}
        />
        {suffix !== undefined && (
          <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {variant === 'secret' && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'secret.hide' : 'secret.show', { label })}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2 * sizes.border,
    padding: spacing.none,
    fontSize: typography.body.fontSize,
  },
  code: { fontFamily: typography.mono.fontFamily, fontSize: typography.secondary.fontSize },
  multiline: {
    minHeight: sizes.multilineInput,
    maxHeight: 2 * sizes.multilineInput,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  suffix: { maxWidth: '45%' },
});
