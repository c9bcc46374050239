import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, iconSizes, radius, sizes } from '../../theme';
import { Icon } from '../atoms/Icon';
import { ListRow } from './ListRow';
import type { Option, OptionValue } from './option';

interface OptionRowProps {
  option: Option<OptionValue>;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function OptionRow({ option, role, isChecked, onPress }: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      iconTone={option.tone}
      isDisabled={option.isDisabled}
      hasChevron={false}
      onPress={onPress}
      touchableProps={{
        role,
        'aria-checked': isChecked,
        'aria-label': option.label,
        accessibilityHint: option.description,
      }}
      trailing={
        <View style={[styles.indicator, styles[role], isChecked && styles.checked]}>
          {isChecked && <Icon icon={Check} size="small" color="onAccent" />}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  indicator: {
    width: iconSizes.large,
    height: iconSizes.large,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.textSubtle,
  },
  radio: { borderRadius: radius.pill },
  checkbox: { borderRadius: radius.small },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
