export const apiTokens = {
  user: {
    title: 'My API tokens',
    description: 'Review and revoke tokens',
    keywords:
      'user API tokens, API key, revoke a token, rotate secret, roll token, leaked token, credentials',
    empty: 'Tokens that you create in your Cloudflare profile appear here.',
    footnote:
      'Read access is enough to review tokens. Edit access also lets a token create more powerful ones.',
  },
  account: {
    title: 'Account API tokens',
    description: 'Tokens the account owns',
    keywords:
      'account-owned API tokens, API key, CI token, revoke a token, rotate secret, roll token, leaked token, credentials',
    empty: 'Tokens that the account owns appear here. Create them in the Cloudflare dashboard.',
    footnote:
      'Your role may show only the tokens that you created. Read access is enough to review them. Edit access also lets a token create more powerful ones.',
  },
  summary_one: '{{count}} token',
  summary_other: '{{count}} tokens',
  detailTitle: 'API token',
  emptyTitle: 'No tokens',
  statuses: {
    active: {
      label: 'Active',
      explanation: 'Anyone who has its secret can do what is listed below.',
    },
    connected: {
      label: 'This app',
      explanation:
        'Edgehelm connects with this token, so you can disable, rotate or delete it only in the Cloudflare dashboard.',
    },
    expiring: {
      label: 'Expires soon',
      explanation:
        'Whatever uses this token stops working when it expires. Extend it in the Cloudflare dashboard.',
    },
    scheduled: {
      label: 'Not started',
      explanation: 'Cloudflare refuses this token until its start date.',
    },
    disabled: {
      label: 'Disabled',
      explanation: 'Cloudflare refuses this token until you enable it.',
    },
    expired: {
      label: 'Expired',
      explanation: 'It no longer works. Delete it, or extend it in the Cloudflare dashboard.',
    },
  },
  protections: {
    connected: 'Edgehelm connects with this token',
    unidentified: 'Edgehelm can’t tell whether it connects with this token',
  },
  lastUsed: 'Used {{time}}',
  neverUsed: 'Never used',
  sortByUse: 'Last used',
  access: 'What it can do',
  permissionCount_one: '{{count}} permission',
  permissionCount_other: '{{count}} permissions',
  show: 'Show',
  hide: 'Hide',
  fields: {
    allowedAddresses: 'Works from',
    blockedAddresses: 'Refused from',
    starts: 'Starts',
    expires: 'Expires',
  },
  anyAddress: 'Any IP address',
  never: 'Never',
  enable: {
    action: 'Enable token',
    title: 'Enable “{{name}}”?',
    message: 'Anyone who has its secret can use it again.',
    activity: 'Enable API token {{name}}',
    done: 'Token enabled',
  },
  disable: {
    action: 'Disable token',
    title: 'Disable “{{name}}”?',
    message: 'Whatever uses it stops working until you enable it again.',
    activity: 'Disable API token {{name}}',
    done: 'Token disabled',
  },
  rotate: {
    action: 'Rotate secret',
    title: 'Rotate the secret of “{{name}}”?',
    message: 'The current secret stops working at once. The new one is shown only once.',
    activity: 'Rotate the secret of API token {{name}}',
    done: 'Secret rotated',
  },
  remove: {
    action: 'Delete token',
    title: 'Delete “{{name}}”?',
    message: 'Whatever uses it stops working. This can’t be undone.',
    activity: 'Delete API token {{name}}',
    done: 'Token deleted',
  },
  secret: {
    label: 'New secret',
    warning: 'Copy it now. Edgehelm doesn’t keep it, and it can’t be shown again.',
    dismiss: 'I’ve saved it',
    discard: {
      title: 'Leave without saving the secret?',
      message: 'It can’t be shown again, and the old one no longer works.',
      confirm: 'Leave',
      cancel: 'Stay',
    },
  },
} as const;
