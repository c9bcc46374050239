export const DIAGNOSTIC_SEVERITIES = {
  inputTooLarge: 'error',
  tooManyTargets: 'error',
  noTarget: 'error',
  invalidAddress: 'error',
  invalidHostname: 'error',
  unsupportedScheme: 'error',
  ambiguousName: 'error',
  ambiguousPunctuation: 'error',
  foreignHost: 'error',
  wildcard: 'error',
  wildcardHost: 'error',
  prefixWithQuery: 'error',
  prefixTooDeep: 'error',
  invalidTag: 'error',
  tagWithSpace: 'error',
  targetTooLong: 'error',
  ignoredText: 'warning',
  assumedPath: 'warning',
  credentialsRemoved: 'warning',
  trailingPunctuation: 'warning',
  possiblyJoined: 'warning',
  decomposedAccents: 'warning',
  pathIgnored: 'warning',
  wholeSite: 'warning',
  // These two need the zone's DNS records, so the parser does not report them.
  dnsOnly: 'warning',
  noDnsRecord: 'warning',
} as const;

export type DiagnosticCode = keyof typeof DIAGNOSTIC_SEVERITIES;
export type DiagnosticSeverity = 'error' | 'warning';

export interface ParsedValue {
  /** The value to send. Absent after an error, and for ignored text. */
  target?: string;
  hostname?: string;
  code?: DiagnosticCode;
  /** Input text that resolves `code`. For a wildcard it is a prefix, in every mode. */
  suggestion?: string;
}

/** One value of the input, or the text of a line that is not a value. */
export interface PurgeEntry extends ParsedValue {
  /** Starts at 1. */
  lineNumber: number;
  text: string;
  /** An earlier entry has the same target. */
  isDuplicate?: boolean;
}

export function getSeverity({ code }: ParsedValue): DiagnosticSeverity | undefined {
  return code && DIAGNOSTIC_SEVERITIES[code];
}

/** Returns the distinct targets in input order. The list is never truncated. */
export function getTargets(entries: readonly PurgeEntry[]): string[] {
  return entries.flatMap(({ target, isDuplicate }) => (isDuplicate ? [] : (target ?? [])));
}
