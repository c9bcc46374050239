export const domainRegistrations = {
  title: 'Domain renewals',
  description: 'Expiry dates and auto-renew',
  keywords:
    'Registrar, registrations, renew a domain, auto-renew, domain expiry, transfer lock, WHOIS',
  summary_one: '{{count}} domain',
  summary_other: '{{count}} domains',
  detailTitle: 'Registration',
  empty: {
    title: 'No registered domains',
    message: 'Only domains bought from or transferred to Cloudflare Registrar appear here.',
  },
  statuses: {
    renewing: {
      label: 'Auto-renews',
      explanation: 'Cloudflare renews it before it expires, using the account’s payment method.',
    },
    manual: {
      label: 'Won’t renew',
      explanation: 'Turn on auto-renew to keep this domain after its expiry date.',
    },
    expiring: {
      label: 'Expires soon',
      explanation:
        'Auto-renew is off. Renew it in the Cloudflare dashboard now to keep the site and its mail.',
    },
    registration_pending: {
      label: 'Registering',
      explanation: 'The registry hasn’t confirmed this domain yet.',
    },
    transfer_pending: {
      label: 'Transferring',
      explanation: 'Approve the transfer at the previous registrar to speed it up.',
    },
    expired: {
      label: 'Expired',
      explanation: 'Renew it in the Cloudflare dashboard before the grace period ends.',
    },
    suspended: {
      label: 'Suspended',
      explanation: 'The domain is offline. Open the Cloudflare dashboard to see what is needed.',
    },
    redemption_period: {
      label: 'Last chance',
      explanation:
        'It has expired. You can still restore it for a fee in the Cloudflare dashboard.',
    },
    pending_delete: {
      label: 'Being released',
      explanation: 'It can no longer be restored, and anyone can register it soon.',
    },
  },
  fields: {
    autoRenew: 'Auto-renew',
    locked: 'Transfer lock',
    privacy: 'WHOIS privacy',
    registered: 'Registered',
  },
  actionRequired:
    'Cloudflare needs something from you first. Open this domain in the Cloudflare dashboard.',
  enable: {
    action: 'Turn on auto-renew',
    title: 'Renew {{name}} automatically?',
    message: 'Cloudflare renews {{name}} before each expiry date.',
    warning: 'This authorizes Cloudflare to charge the account’s payment method for each renewal.',
    activity: 'Turn on auto-renew for {{name}}',
    done: 'Auto-renew turned on',
  },
  disable: {
    action: 'Turn off auto-renew',
    title: 'Stop renewing {{name}}?',
    message: '{{name}} expires unless you renew it yourself.',
    warning: 'Once it expires, its site and mail stop working, and someone else can register it.',
    activity: 'Turn off auto-renew for {{name}}',
    done: 'Auto-renew turned off',
  },
} as const;
