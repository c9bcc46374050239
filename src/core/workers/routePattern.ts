import { isHostnameInZone, normalizeHostname } from '../network/hostname';
import { removeInvisibleCharacters } from '../text/invisibleCharacters';

interface RoutePattern {
  /** Empty when the pattern matches both HTTP and HTTPS. */
  scheme: string;
  /** `*` matches the hostname and its subdomains, and `*.` only its subdomains. */
  hostWildcard: string;
  hostname: string;
  /** Without the trailing wildcard. */
  path: string;
  hasPathWildcard: boolean;
}

type RoutePatternError =
  'invalidHostname' | 'outsideZone' | 'hasQuery' | 'hasWhitespace' | 'infixWildcard';

/** Returns the parts of a Worker route pattern, or the reason why `input` is not one of `zoneName`. */
export function parseRoutePattern(
  input: string,
  zoneName?: string,
): RoutePattern | RoutePatternError {
  const text = removeInvisibleCharacters(input).trim();
  if (/\s/.test(text)) {
    return 'hasWhitespace';
  }
  if (/[?#]/.test(text)) {
    return 'hasQuery';
  }
  const [, scheme = '', hostWildcard = '', host = '', path = '/', pathWildcard] =
    /^(?:(https?):\/\/)?(\*\.?)?([^/]*?)(\/.*?)?(\*)?$/i.exec(text) ?? [];
  if (`${host}${path}`.includes('*')) {
    return 'infixWildcard';
  }
  const hostname = normalizeHostname(host);
  if (hostname === null) {
    return 'invalidHostname';
  }
  if (zoneName !== undefined && !isHostnameInZone(hostname, zoneName)) {
    return 'outsideZone';
  }
  return {
    scheme: scheme.toLowerCase(),
    hostWildcard,
    hostname,
    path,
    hasPathWildcard: pathWildcard !== undefined,
  };
}

export function serializeRoutePattern({
  scheme,
  hostWildcard,
  hostname,
  path,
  hasPathWildcard,
}: RoutePattern): string {
  return [scheme && `${scheme}://`, hostWildcard, hostname, path, hasPathWildcard ? '*' : ''].join(
    '',
  );
}
