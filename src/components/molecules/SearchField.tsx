import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { getTranslator } from '../../i18n';
import { createThemedStyles, radius, sizes, spacing, typography, useColors } from '../../theme';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { HStack } from '../atoms/Stack';
import { LITERAL_INPUT_PROPS } from './TextField';

const t = getTranslator('common');

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
}

export function SearchField({
  value,
  onChangeText,
  placeholder = t('search.placeholder'),
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <HStack style={styles.box}>
      <Icon icon={Search} size="medium" />
      <TextInput
        {...LITERAL_INPUT_PROPS}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSubtle}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label={t('search.clearText')} onPress={() => onChangeText('')} />
      )}
    </HStack>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    paddingLeft: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.none,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
