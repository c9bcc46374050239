export const settings = {
  connections: {
    title: 'Connections',
    add: 'Add Connection',
    current: 'In use',
    readOnly: 'Read-only',
  },
  connection: {
    title: 'Connection',
    tokenStatus: {
      active: 'Token active',
      invalid: 'Token invalid',
      expired: 'Token expired',
      expiring: 'Token expires {{time}}',
      pastExpiry: 'Token may have expired',
    },
    explanations: {
      invalid: 'Cloudflare no longer accepts this token. Replace it to use this connection again.',
      expired: 'Extend the token in the Cloudflare dashboard, or replace it here.',
      expiring: 'Unless you have extended it in the Cloudflare dashboard, replace this token.',
    },
    token: 'API token',
    tokenFootnote: 'The token is encrypted on this device and is never shown or exported.',
    tokenKind: 'Type',
    tokenKinds: { user: 'User token', account: 'Account token' },
    expiry: 'Expiry date',
    added: 'Connected',
    manage: 'Manage',
    switch: 'Switch to this connection',
    permissions: 'Permissions',
    rename: 'Rename',
    renamed: 'Connection renamed',
    replaceToken: 'Replace token',
    delete: 'Delete connection',
    deleteTitle: 'Delete {{label}}?',
    deleteMessage:
      'This removes the token, offline data and saved purges of {{label}} from this device. Its changes stay in Activity, and nothing changes at Cloudflare.',
    deleteLastWarning: 'This is your only connection. You’ll need a token to use Edgehelm again.',
    deleted: '{{label}} deleted',
    deleteFailed: 'Couldn’t remove all of {{label}} from this device’s storage',
  },
  appearance: {
    title: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
  },
  about: {
    title: 'About',
    row: 'About Edgehelm',
    version: 'Version {{version}}',
    trademark: 'Cloudflare is a trademark of Cloudflare, Inc.',
    stored: 'What is stored',
    sent: 'What is sent',
    facts: {
      tokens: {
        title: 'Your tokens',
        message: 'In this device’s encrypted storage. They are never logged or exported.',
      },
      activity: {
        title: 'Activity and preferences',
        message:
          'Settings, pins, saved purges and your newest {{total}} changes. No secret values.',
      },
      caches: {
        title: 'Offline copies',
        message:
          'Accounts, zones, DNS records, permissions and traffic totals, until you delete their connection.',
      },
      requests: {
        title: 'Requests to Cloudflare',
        message: 'Straight from this device. Edgehelm has no server, no sign-in and no analytics.',
      },
      reports: {
        title: 'Reports that you share',
        message: 'Only when you export one, and only to the app that you choose.',
      },
    },
  },
  licenses: {
    title: 'Open-source licenses',
    detailTitle: 'License',
    introduction: 'Edgehelm is built with these packages.',
    searchPlaceholder: 'Search {{total}} packages',
    noText: 'This package names its license, but doesn’t include the text.',
  },
  otherZones: {
    title: 'In other accounts',
    hint: 'Opening one switches to its account.',
    more: '{{total}} more. Keep typing to narrow the search.',
  },
} as const;
