// A wildcard pattern is handled as its segments: the literal texts between its `*` metacharacters.

/** Returns `null` for a pattern that the provider rejects: one with `**` or an unknown escape. */
export function parseWildcard(pattern: string): string[] | null {
  const segments: string[] = [];
  let segment = '';
  for (const token of pattern.match(/\\[*\\]|[^]/g) ?? []) {
    if (token === '\\' || (token === '*' && segment === '' && segments.length > 0)) {
      return null;
    }
    if (token === '*') {
      segments.push(segment);
      segment = '';
    } else {
      segment += token.slice(-1);
    }
  }
  return [...segments, segment];
}

export function serializeWildcard(segments: readonly string[]): string {
  return segments.map(segment => segment.replace(/[*\\]/g, '\\$&')).join('*');
}

export function matchesWildcard(text: string, segments: readonly string[]): boolean {
  const [prefix = '', ...innerSegments] = segments;
  const suffix = innerSegments.pop();
  if (suffix === undefined) {
    return text === prefix;
  }
  let offset = prefix.length;
  for (const segment of innerSegments) {
    const index = text.indexOf(segment, offset);
    if (index < 0) {
      return false;
    }
    offset = index + segment.length;
  }
  return text.startsWith(prefix) && text.slice(offset).endsWith(suffix);
}
