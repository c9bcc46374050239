/** One field of a resource, formatted for people. Labels are unique within a resource. */
export interface FieldValue {
  label: string;
  value: string;
  /** The value is shown for review but never stored: secrets, KV values and header values. */
  isSensitive?: boolean;
}

/** `before` is absent for an added field, and `after` for a removed one. */
export interface FieldChange {
  label: string;
  before?: string;
  after?: string;
  isSensitive?: boolean;
}

/** Pass an empty `before` for a creation, and an empty `after` for a deletion. */
export function diffFieldValues(
  before: readonly FieldValue[],
  after: readonly FieldValue[],
): FieldChange[] {
  const labels = new Set([...after, ...before].map(field => field.label));
  return [...labels].flatMap(label => {
    const beforeField = before.find(field => field.label === label && field.value !== '');
    const afterField = after.find(field => field.label === label && field.value !== '');
    if (beforeField?.value === afterField?.value) {
      return [];
    }
    const isSensitive = beforeField?.isSensitive || afterField?.isSensitive;
    return { label, before: beforeField?.value, after: afterField?.value, isSensitive };
  });
}

export function redactFieldChanges(fieldChanges: readonly FieldChange[]): FieldChange[] {
  return fieldChanges.map(change =>
    change.isSensitive ? { label: change.label, isSensitive: true } : change,
  );
}
