export const permissions = {
  title: 'Permissions',
  availableCount: '{{availableCount}} of {{productCount}}',
  productsAvailable: 'products available',
  checking: 'Checking, without changing anything…',
  checkingSlowly: 'Checking {{total}} more, slowly enough that Cloudflare doesn’t lock the token…',
  checkedAt: 'Checked {{time}}, without changing anything',
  notChecked: 'Not checked yet',
  checkAgain: 'Check again',
  editToken: 'Edit token',
  filter: { label: 'Show', gaps: 'Gaps {{total}}', granted: 'Granted', unknown: 'Not yet known' },
  level: { read: 'Read access', edit: 'Edit access' },
  status: { granted: 'Granted', denied: 'Missing', unknown: 'Not yet known' },
  unknownHint:
    'Cloudflare confirms some edit permissions only when you use them. They stay available until then.',
  copyMissing: 'Copy missing permissions',
  noGaps: {
    title: 'No gaps',
    message: 'This token isn’t missing any permission that Edgehelm knows of.',
  },
} as const;
