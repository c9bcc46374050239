/** Returns the names of the properties of `value` that no dotted path of `shownPaths` covers. */
export function listOtherParameters(value: object, shownPaths: readonly string[]): string[] {
  return Object.entries(value).flatMap(([name, property]: [string, unknown]) => {
    if (property === undefined || property === null || shownPaths.includes(name)) {
      return [];
    }
    const nestedPaths = shownPaths
      .filter(path => path.startsWith(`${name}.`))
      .map(path => path.slice(name.length + 1));
    return nestedPaths.length > 0 && typeof property === 'object'
      ? listOtherParameters(property, nestedPaths)
      : name;
  });
}

/** The provider rejects an empty object or array where it accepts an absent one. */
export function omitIfEmpty<Value extends object>(value: Value): Value | undefined {
  return Object.values(value).some(property => property !== undefined) ? value : undefined;
}
