/** Each `title` follows “Line 4: ”. */
export const purgeDiagnostics = {
  inputTooLarge: {
    title: 'the list is over 100 KB',
    message: 'Keep only the part with the addresses.',
  },
  tooManyTargets: {
    title: 'over the limit of {{max}}',
    message: 'The list has {{total}}. The rest will stay here.',
  },
  noTarget: { title: 'no address here', message: '“{{text}}” has nothing to purge.' },
  invalidAddress: { title: 'not a valid address', message: 'Check “{{text}}” for typos.' },
  invalidHostname: { title: 'not a hostname', message: 'A host looks like www.{{zoneName}}.' },
  unsupportedScheme: {
    title: 'not a web address',
    message: 'Only http:// and https:// addresses are cached.',
  },
  ambiguousName: { title: 'incomplete address', message: 'Did you mean {{suggestion}}?' },
  ambiguousPunctuation: { title: 'unclear punctuation', message: 'Did you mean {{suggestion}}?' },
  foreignHost: {
    title: 'not in this zone',
    message: '{{hostname}} is outside {{zoneName}}.',
  },
  wildcard: { title: '* is not supported', message: 'Purge the prefix {{suggestion}} instead.' },
  wildcardHost: { title: '* is not supported', message: 'List each host by its full name.' },
  prefixWithQuery: {
    title: 'a prefix has no query',
    message: '{{suggestion}} already covers every query string.',
  },
  prefixTooDeep: { title: 'too many folders', message: 'A prefix can have at most 31 slashes.' },
  invalidTag: {
    title: 'not a valid tag',
    message: 'A tag has only unaccented letters, digits and punctuation.',
  },
  tagWithSpace: { title: 'a tag has no spaces', message: 'Is “{{text}}” more than one tag?' },
  targetTooLong: {
    title: 'too long',
    message: 'The limit is 1,024 characters for a tag and 16,384 for an address.',
  },
  ignoredText: { title: 'other text is skipped', message: '“{{text}}” is not an address.' },
  assumedPath: { title: 'read as a path', message: 'It is sent as {{target}}' },
  credentialsRemoved: {
    title: 'sign-in details are left out',
    message: 'It is sent as {{target}}',
  },
  trailingPunctuation: {
    title: 'ends in punctuation',
    message: 'The last character is sent as part of the address.',
  },
  possiblyJoined: { title: 'sent as one piece', message: 'Did you mean {{suggestion}}?' },
  decomposedAccents: {
    title: 'unusual accents',
    message: 'They are stored apart from their letters, which makes this a different address.',
  },
  pathIgnored: {
    title: 'only the host counts',
    message: 'Every file on {{hostname}} is purged, not only this address.',
  },
  wholeSite: { title: 'covers the whole site', message: 'Every file on {{hostname}} is purged.' },
  dnsOnly: { title: 'nothing is cached here', message: '{{hostname}} is DNS only.' },
  noDnsRecord: { title: 'nothing is cached here', message: '{{hostname}} has no DNS record.' },
} as const;
