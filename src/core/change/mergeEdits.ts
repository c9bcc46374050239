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

/** Groups the fields of `values` into the units that merge or conflict together. */
function getMergeUnits<Values extends object>(
  values: Values,
  independentKeys?: readonly (keyof Values)[],
): (keyof Values)[][] {
  const keys = Object.keys(values) as (keyof Values)[];
  const separateKeys = independentKeys ?? keys;
  return [...separateKeys.map(key => [key]), keys.filter(key => !separateKeys.includes(key))];
}

/**
 * Merges top-level fields three ways. A field conflicts when `edited` and `remote` changed it from
 * `base` to different values. With `independentKeys`, all other fields count as one field.
 */
export function mergeEdits<Values extends object>(
  base: Values,
  edited: Values,
  remote: Values,
  independentKeys?: readonly (keyof Values)[],
): MergeResult<Values> {
  const result = {
    preferringEdits: { ...remote },
    preferringRemote: { ...remote },
    hasConflict: false,
  };
  for (const keys of getMergeUnits({ ...base, ...edited }, independentKeys)) {
    const isUnitEqual = (left: Values, right: Values): boolean =>
      keys.every(key => isEqual(left[key], right[key]));
    if (isUnitEqual(base, edited)) {
      continue;
    }
    const edits = Object.fromEntries(keys.map(key => [key, edited[key]]));
    Object.assign(result.preferringEdits, edits);
    if (isUnitEqual(remote, base) || isUnitEqual(remote, edited)) {
      Object.assign(result.preferringRemote, edits);
    } else {
      result.hasConflict = true;
    }
  }
  return result;
}
