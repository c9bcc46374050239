/** Caches every result of `computeResult` for as long as the returned function is referenced. */
export function memoizeByText<Result>(
  computeResult: (text: string) => Result,
): (text: string) => Result {
  const cache = new Map<string, { result: Result }>();
  return text => {
    let entry = cache.get(text);
    if (entry === undefined) {
      entry = { result: computeResult(text) };
      cache.set(text, entry);
    }
    return entry.result;
  };
}
