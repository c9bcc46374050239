import type { Tone } from '../../theme';
import type { LucideIcon } from '../atoms/Icon';

export type OptionValue = string | number;

/** One choice of a chip group, an option card list or a picker. */
export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
  isDisabled?: boolean;
}
