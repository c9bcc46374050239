/**
 * Template tag that percent-encodes each interpolated value as one path segment. It throws for the
 * values that URL resolution removes, because they would address the parent resource.
 */
export function encodePath(literals: TemplateStringsArray, ...segments: string[]): string {
  const encodedSegments = segments.map(segment => {
    if (['', '.', '..'].includes(segment)) {
      throw new RangeError(`Path segment "${segment}" does not identify a resource`);
    }
    return encodeURIComponent(segment);
  });
  return String.raw(literals, ...encodedSegments);
}
