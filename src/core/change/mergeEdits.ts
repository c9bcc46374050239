import isEqual from 'fast-deep-equal';

export interface MergeResult<Values> {
  /** The remote values with every edit applied. */
  preferringEdits: Values;
  /** The remote values with only the non-conflicting edits applied. */
  preferringRemote: Values;
  hasConflict: boolean;
}

export function getChangedKeys<Values extends object>(
  before: Values,
  after: Values,
): (keyof Values)[] {
  const keys = Object.keys({ ...before, ...after }) as (keyof Values)[];
  return keys.filter(key => !isEqual(before[key], after[key]));
}

/**
 * Merges top-level fields three ways. A field conflicts when `edited` and `remote` changed it from
 * `base` to different values.
 */
export function mergeEdits<Values extends object>(
  base: Values,
  edited: Values,
  remote: Values,
): MergeResult<Values> {
  const result = {
    preferringEdits: { ...remote },
    preferringRemote: { ...remote },
    hasConflict: false,
  };
  for (const key of getChangedKeys(base, edited)) {
    result.preferringEdits[key] = edited[key];
    if (isEqual(remote[key], base[key]) || isEqual(remote[key], edited[key])) {
      result.preferringRemote[key] = edited[key];
    } else {
      result.hasConflict = true;
    }
  }
  return result;
}
