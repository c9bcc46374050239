export const zoneSettings = {
  sections: { encryption: 'Encryption', speed: 'Speed', security: 'Security' },
  settings: {
    ssl: { title: 'SSL mode', explanation: 'Encryption to your server' },
    always_use_https: { title: 'Always Use HTTPS', explanation: 'Redirect http:// visits' },
    min_tls_version: { title: 'Minimum TLS', explanation: 'Older browsers are refused' },
    development_mode: { title: 'Development mode', explanation: 'Bypass the cache for 3 hours' },
    brotli: { title: 'Brotli', explanation: 'Compression, now automatic' },
    security_level: { title: 'Security level', explanation: 'Who gets a challenge' },
  },
  sslModes: {
    strict: {
      label: 'Full (strict)',
      description: 'Encrypted. Your server needs a valid certificate.',
    },
    full: { label: 'Full', description: 'Encrypted. Any certificate is accepted.' },
    flexible: {
      label: 'Flexible',
      description: 'Not encrypted between Cloudflare and your server.',
    },
    off: { label: 'Off', description: 'No encryption. HTTPS stops working.' },
  },
  tlsVersions: {
    v10: 'Accepts every browser',
    v11: 'Outdated, like 1.0',
    v12: 'Recommended',
    v13: 'Refuses older phones and API clients',
  },
  securityLevels: {
    off: { label: 'Off', description: 'No challenges. Enterprise only.' },
    essentially_off: {
      label: 'Essentially off',
      description: 'Challenges only the worst offenders',
    },
    low: { label: 'Low', description: 'Challenges serious threats' },
    medium: { label: 'Medium', description: 'Challenges moderate threats too' },
    high: { label: 'High', description: 'Challenges any recent threat' },
    under_attack: { label: 'Under Attack', description: 'Challenges every visitor' },
  },
  securityNote:
    'Cloudflare now tunes this by itself. Under Attack is the choice that still matters.',
  remainingTime: {
    hoursAndMinutes: 'Cache bypassed for {{hours}} h {{minutes}} min',
    hours: 'Cache bypassed for {{hours}} h',
    minutes: 'Cache bypassed for {{minutes}} min',
    unknown: 'Cache bypassed for up to 3 hours',
  },
  lockedByPlan: 'Can’t be changed on this plan',
  saving: 'Saving…',
  saved: '{{title}}: {{value}}',
  retry: 'Retry {{title}}',
  activity: 'Set {{title}} to {{value}}',
  risks: {
    sslOff: {
      title: 'Turn SSL off for {{zoneName}}?',
      message:
        'HTTPS stops working. Browsers warn your visitors, and those that require HTTPS can’t open the site.',
      confirm: 'Turn SSL off',
    },
    sslFlexible: {
      title: 'Switch {{zoneName}} to Flexible?',
      message:
        'Traffic to your server is no longer encrypted. If the server redirects to HTTPS, the site goes down in a redirect loop.',
      confirm: 'Switch to Flexible',
    },
    securityOff: {
      title: 'Turn challenges off for {{zoneName}}?',
      message: 'Visitors with a record of attacks reach the site without a check.',
      confirm: 'Turn challenges off',
    },
    underAttack: {
      title: 'Turn on Under Attack mode for {{zoneName}}?',
      message:
        'Every visitor must pass a browser check first. APIs, webhooks and apps can’t, and stop working until you turn it off.',
      confirm: 'Turn on',
    },
  },
} as const;
