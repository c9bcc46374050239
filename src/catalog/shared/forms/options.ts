import type { Option } from '../../../components';

export function findOptionLabel<Value>(
  options: readonly { value: Value; label: string }[] | undefined,
  value: Value | null | undefined,
): string | undefined {
  return options?.find(option => option.value === value)?.label;
}

/** Sorts `presets` with `currentValue`, so that a value set elsewhere stays selectable. */
export function createNumberOptions(
  presets: readonly number[],
  currentValue: number,
  formatLabel: (value: number) => string,
): Option<number>[] {
  return [...new Set([...presets, currentValue])]
    .sort((left, right) => left - right)
    .map(value => ({ value, label: formatLabel(value) }));
}
