export const catalog = {
  searchPlaceholder: 'Try “block an IP” or “rollback”',
  categoryFilter: 'Category',
  categories: {
    security: 'Security',
    performance: 'Performance',
    traffic: 'Traffic',
    workers: 'Workers',
    storage: 'Storage',
    zeroTrust: 'Zero Trust',
    networking: 'Networking',
    account: 'Account',
    domain: 'Domain',
  },
  access: {
    noZone: 'Needs a zone',
    noAccount: 'Needs access to an account',
    notEnabled: 'Not enabled',
    planRestricted: 'Not on this plan',
    userTokenRequired: 'Needs a user token',
  },
  noAccountMessage:
    'This token cannot see any account. Add an account permission to it, such as {{path}}.',
  minimumPlanMessage:
    'This needs the {{planName}} or higher. Choose another zone, or upgrade this one in the Cloudflare dashboard.',
  pins: {
    pin: 'Pin to Dashboard',
    unpin: 'Unpin from Dashboard',
    pinnedLabel: 'Pinned',
    pinned: '{{title}} pinned',
    unpinned: '{{title}} unpinned',
  },
  zoneTabs: {
    Cache: {
      title: 'Purge cache',
      description: 'Clear stale files after a deploy',
      keywords: 'clear cache, flush, invalidate, stale page, CDN, purge URL, purge everything',
    },
    Analytics: {
      title: 'Analytics',
      description: 'Requests, bandwidth and threats',
      keywords: 'traffic, statistics, visitors, charts, status codes, countries',
    },
    Dns: {
      title: 'DNS records',
      description: 'Point names at servers',
      keywords:
        'add a record, subdomain, AAAA, CNAME, TXT, MX, NS, SRV, CAA, SPF, DKIM, DMARC, proxy, TTL',
    },
    Settings: {
      title: 'Zone settings',
      description: 'SSL, HTTPS and development mode',
      keywords:
        'SSL, SSL mode, minimum TLS, Always Use HTTPS, Brotli, security level, development mode',
    },
  },
} as const;
