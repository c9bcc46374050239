export const ipAccessRules = {
  title: 'IP access rules',
  description: 'Allow or block an address',
  keywords:
    'block an IP, allow an IP, ban, unblock, allowlist, whitelist, blacklist, ASN, network, country, firewall',
  summary_one: '{{count}} rule',
  summary_other: '{{count}} rules',
  empty: {
    title: 'No access rules',
    message: 'Block, challenge or always allow an IP address, a network or a country.',
  },
  add: 'Add rule',
  edit: 'Edit rule',
  detailTitle: 'Access rule',
  fields: { visitor: 'Applies to', mode: 'Action', notes: 'Note' },
  targets: {
    ip: 'IP address',
    ip6: 'IP address',
    ip_range: 'IP range',
    asn: 'Network',
    country: 'Country',
  },
  modes: {
    block: {
      label: 'Block',
      description: 'Nobody who matches gets in',
      sentence: 'Block every request from {{visitor}}.',
    },
    managed_challenge: {
      label: 'Managed challenge',
      description: 'People pass, most bots do not',
      sentence: 'Challenge requests from {{visitor}} that look automated.',
    },
    whitelist: {
      label: 'Allow',
      description: 'Skips firewall and rate limiting rules',
      sentence: 'Allow {{visitor}} past firewall and rate limiting rules.',
    },
    challenge: {
      label: 'Interactive challenge',
      description: 'Everyone has to tick a box',
      sentence: 'Ask every visitor from {{visitor}} to tick a box.',
    },
    js_challenge: {
      label: 'Browser check',
      description: 'A short wait, with nothing to tap',
      sentence: 'Check the browser of every visitor from {{visitor}}.',
    },
  },
  inherited:
    'This rule covers every zone of the account, so it is changed in the Cloudflare dashboard.',
  form: {
    newTitle: 'New access rule',
    visitorQuestion: 'Who is it for?',
    modeQuestion: 'What should happen?',
    kind: 'Match by',
    kinds: { address: 'IP address', asn: 'Network', country: 'Country' },
    address: 'IP address or range',
    addressHint: 'For example 203.0.113.7 or 203.0.113.0/24.',
    invalidAddress:
      'Enter an IP address, or a range: /16 or /24 for IPv4, and /32, /48 or /64 for IPv6',
    asn: 'Network number (ASN)',
    asnHint: 'For example AS64500. It covers every address of one provider.',
    invalidAsn: 'Enter a network number such as AS64500',
    invalidCountry: 'Choose a country',
    countryBlockUnavailable: 'Needs Enterprise. Use a firewall rule instead',
    duplicate: 'There is already a rule for this',
    submit: 'Save rule',
    saved: 'Rule saved',
    lockoutWarning: 'If your own address is included, you are blocked too.',
    allowWarning: 'Attacks from here are no longer stopped by your firewall or rate limits.',
  },
  remove: {
    action: 'Delete rule',
    title: 'Delete the rule for {{visitor}}?',
    message: 'Requests from {{visitor}} to {{zoneName}} are treated like any others.',
    done: 'Rule deleted',
  },
  activity: {
    create: 'Add access rule: {{mode}} {{visitor}}',
    update: 'Edit access rule for {{visitor}}',
    delete: 'Delete access rule for {{visitor}}',
  },
} as const;
