import type { ReactElement } from 'react';

import { Icon, Touchable, type LucideIcon } from '../../../components';
import { createThemedStyles, radius, sizes, spacing } from '../../../theme';

interface InputToggleProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** An option at the trailing edge of a `TextField`. */
export function InputToggle({ icon, label, isOn, onChange }: InputToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      aria-label={label}
      onPress={() => onChange(!isOn)}
      style={[styles.toggle, isOn && styles.checked]}
    >
      <Icon icon={icon} color={isOn ? 'accent' : 'textSubtle'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  toggle: {
    alignItems: 'center',
    marginRight: sizes.border - spacing.card,
    borderRadius: radius.input - spacing.xxs,
  },
  checked: { backgroundColor: colors.accentTint },
}));
