export const ruleProducts = {
  items: {
    'waf-custom-rules': {
      title: 'Firewall rules',
      description: 'Block or challenge requests',
      keywords:
        'WAF, custom rules, block a country, geoblock, protect admin, allow my office, challenge, captcha, block a bot, user agent, skip',
    },
    'rate-limiting-rules': {
      title: 'Rate limiting',
      description: 'Slow down repeated requests',
      keywords: 'rate limit rules, throttle, brute force, limit login attempts, flood, abuse, WAF',
    },
    'cache-rules': {
      title: 'Cache rules',
      description: 'Choose what is cached',
      keywords:
        'bypass the cache, cache everything, cache static files, edge TTL, browser TTL, CDN',
    },
    'redirect-rules': {
      title: 'Redirects',
      description: 'Send visitors to another address',
      keywords: 'redirect rules, single redirects, forward, 301, 302, www, apex, moved page',
    },
    'transform-rules': {
      title: 'Headers and URL rewrites',
      description: 'Change requests and responses',
      keywords:
        'transform rules, security headers, CORS, CSP, request header, response header, rewrite a path',
    },
    'origin-rules': {
      title: 'Origin rules',
      description: 'Route requests to another port',
      keywords: 'destination port, host header, SNI, resolve override, backend, server',
    },
    'page-rules': {
      title: 'Page rules',
      description: 'Settings by URL pattern',
      keywords: 'forwarding URL, cache everything, always use HTTPS, cache level, legacy rules',
    },
  },
  products: {
    firewall: {
      title: 'Firewall rule',
      noun: 'firewall rule',
      emptyTitle: 'No firewall rules',
      emptyMessage: 'Block, challenge or allow requests by path, country, address and more.',
      orderNote: 'The first rule that blocks, challenges or skips the rest decides.',
    },
    rateLimit: {
      title: 'Rate limit',
      noun: 'rate limit',
      emptyTitle: 'No rate limits',
      emptyMessage: 'Stop visitors who send too many requests in a short time.',
      orderNote: 'The first limit that a visitor goes over decides.',
    },
    cache: {
      title: 'Cache rule',
      noun: 'cache rule',
      emptyTitle: 'No cache rules',
      emptyMessage:
        'Images, scripts and styles are cached by default. A rule changes what is kept, and for how long.',
      orderNote: 'When rules disagree, the last one that matches wins.',
    },
    redirect: {
      title: 'Redirect',
      noun: 'redirect',
      emptyTitle: 'No redirects',
      emptyMessage: 'Send visitors from an old address to a new one, without touching your server.',
      orderNote: 'Only the first redirect that matches is used.',
    },
    responseHeader: {
      title: 'Response header rule',
      noun: 'response header rule',
      emptyTitle: 'No response header rules',
      emptyMessage: 'Add, change or remove the headers that visitors receive.',
      orderNote: 'When rules change the same header, the last one wins.',
    },
    requestHeader: {
      title: 'Request header rule',
      noun: 'request header rule',
      emptyTitle: 'No request header rules',
      emptyMessage: 'Add, change or remove the headers that your server receives.',
      orderNote: 'When rules change the same header, the last one wins.',
    },
    urlRewrite: {
      title: 'URL rewrite',
      noun: 'URL rewrite',
      emptyTitle: 'No URL rewrites',
      emptyMessage:
        'Ask your server for another path, while the visitor’s address bar stays the same.',
      orderNote: 'When rules change the same part of the URL, the last one wins.',
    },
    origin: {
      title: 'Origin rule',
      noun: 'origin rule',
      emptyTitle: 'No origin rules',
      emptyMessage: 'Send some requests to another port of your server.',
      orderNote: 'When rules disagree, the last one that matches wins.',
    },
    page: {
      title: 'Page rule',
      noun: 'page rule',
      emptyTitle: 'No page rules',
      emptyMessage: 'Forward the URLs that match a pattern, or give them settings of their own.',
      orderNote: 'Only the first page rule that matches is used.',
    },
  },
  transformTabs: { responseHeader: 'Response', requestHeader: 'Request', urlRewrite: 'Rewrites' },
  templates: {
    blockCountries: { title: 'Block countries', description: 'Keep out the countries you choose' },
    protectAdmin: { title: 'Protect an admin path', description: 'Challenge visitors to /admin' },
    allowOffice: { title: 'Allow my office', description: 'Let your addresses skip the rules' },
    limitLogins: { title: 'Limit login attempts', description: 'Stop password guessing' },
    wwwToApex: { title: 'Remove www', description: 'www.{{zoneName}} goes to {{zoneName}}' },
    apexToWww: { title: 'Add www', description: '{{zoneName}} goes to www.{{zoneName}}' },
    movedPage: { title: 'Moved page', description: 'An old path goes to its new address' },
    cacheStaticFiles: {
      title: 'Cache static files',
      description: 'Keep images, scripts and fonts longer',
    },
    bypassCache: {
      title: 'Bypass the cache for a path',
      description: 'For carts, accounts and APIs',
    },
    securityHeaders: {
      title: 'Add security headers',
      description: 'Against framing, sniffing and leaks',
    },
  },
} as const;
