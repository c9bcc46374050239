export const edgeCertificates = {
  title: 'Certificates and HSTS',
  description: 'SSL status and days left',
  keywords:
    'SSL, TLS, HTTPS, edge certificates, Universal SSL, certificate expiry, validation, strict transport security, preload',
  summary_one: '{{count}} certificate',
  summary_other: '{{count}} certificates',
  detailTitle: 'Certificate',
  empty: {
    title: 'No certificates yet',
    message: 'With Universal SSL on, Cloudflare issues a free one once the domain is active.',
  },
  statuses: {
    active: {
      label: 'Active',
      explanation: 'Visitors get this certificate for the hostnames below.',
    },
    expiring: {
      label: 'Expires soon',
      explanation:
        'It hasn’t been renewed yet. Add any validation records below, or replace it in the Cloudflare dashboard.',
    },
    pending_validation: {
      label: 'Validating',
      explanation:
        'The authority needs proof that you control these hostnames before it issues the certificate.',
    },
    issuing: {
      label: 'Being issued',
      explanation: 'Cloudflare is preparing this certificate. It usually takes a few minutes.',
    },
    timedOut: {
      label: 'Timed out',
      explanation:
        'Cloudflare couldn’t finish in time. Check the domain’s DNS, then try again in the Cloudflare dashboard.',
    },
    expired: {
      label: 'Expired',
      explanation:
        'Browsers no longer accept it. Make sure that another certificate covers these hostnames.',
    },
    backup_issued: {
      label: 'Backup',
      explanation: 'Cloudflare switches to this one if the main certificate is revoked.',
    },
  },
  types: {
    universal: 'Universal',
    advanced: 'Advanced',
    totalTls: 'Total TLS',
    custom: 'Uploaded',
  },
  authorities: { google: 'Google Trust Services', letsEncrypt: 'Let’s Encrypt', sslCom: 'SSL.com' },
  fields: { hosts: 'Hostnames', authority: 'Issued by', validity: 'Valid for' },
  validation: {
    title: 'Proof of control',
    problem: 'Validation failed',
    txt_name: 'TXT record name',
    txt_value: 'TXT record value',
    cname: 'CNAME record name',
    cname_target: 'CNAME record target',
    http_url: 'File address',
    http_body: 'File content',
    emails: 'Approval sent to',
  },
  settingsTitle: 'HTTPS settings',
  universal: {
    title: 'Universal SSL',
    hint: 'Free, renewed for you',
    enable: {
      action: 'Turn on Universal SSL',
      title: 'Turn on Universal SSL for {{zoneName}}?',
      message:
        'Cloudflare issues a free certificate for {{zoneName}} and its first-level subdomains.',
      done: 'Universal SSL turned on',
    },
    disable: {
      action: 'Turn off Universal SSL',
      title: 'Turn off Universal SSL for {{zoneName}}?',
      message: 'Cloudflare removes the free certificates of {{zoneName}}.',
      warning: 'HTTPS stops working for every hostname that no other certificate covers.',
      done: 'Universal SSL turned off',
    },
  },
  hsts: {
    title: 'HSTS',
    hint: 'Browsers insist on HTTPS',
    question: 'Should browsers insist on HTTPS?',
    enabledHint: 'Browsers refuse to open the site without HTTPS',
    maxAge: 'Browsers remember it for',
    maxAgeHint: 'Start short, and lengthen it once everything works.',
    noMaxAge: 'No time',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    reachQuestion: 'How far should it reach?',
    subdomains: 'Include subdomains',
    subdomainsHint: 'Every subdomain must support HTTPS',
    preload: 'Allow preloading',
    preloadHint: 'Browsers may ship with the rule built in',
    nosniff: 'No content sniffing',
    nosniffHint: 'Browsers trust the file types that you declare',
    enableEffect: 'Browsers open {{zoneName}} only over HTTPS for {{duration}} after each visit.',
    resetEffect: 'Browsers forget the HTTPS rule of {{zoneName}} on their next visit.',
    disableEffect: 'Stop telling browsers to insist on HTTPS for {{zoneName}}.',
    lockoutWarning:
      'If HTTPS stops working, for example when you pause Cloudflare, visitors are locked out for up to {{duration}}. Turning HSTS off doesn’t shorten that.',
    disableWarning:
      'Browsers that have already visited keep insisting on HTTPS for up to {{duration}}.',
    subdomainsWarning: 'Subdomains without HTTPS become unreachable.',
    preloadWarning:
      'Preload lists need 12 months and subdomains included. Leaving them takes months.',
    activity: 'Change HSTS for {{zoneName}}',
    submit: 'Save HSTS',
    saved: 'HSTS saved',
  },
} as const;
