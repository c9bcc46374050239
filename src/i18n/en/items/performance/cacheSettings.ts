export const cacheSettings = {
  title: 'Browser cache',
  description: 'How long visitors keep files',
  keywords:
    'cache settings, browser cache TTL, expiry, max-age, caching level, ignore query string, Always Online, keep the site up, Internet Archive',
  summary: {
    duration: 'Files are kept {{duration}}',
    originHeaders: 'Your server decides',
    durationExplanation:
      'Returning visitors can see an old file for that long. A purge doesn’t reach their browsers.',
    originHeadersExplanation: 'Browsers keep each file for as long as your server’s headers say.',
  },
  sections: {
    browser: { title: 'In browsers', question: 'How long should browsers keep files?' },
    edge: { title: 'At Cloudflare', question: 'Does the part after “?” matter?' },
    outage: { title: 'During an outage', question: 'What if your server goes down?' },
  },
  settings: {
    browser_cache_ttl: {
      label: 'Browser cache time',
      description: 'Unless your server asks for longer',
    },
    cache_level: {
      label: 'Caching level',
      description: 'How addresses like app.css?v=2 are cached',
    },
    always_online: {
      label: 'Always Online',
      description: 'Shows archived pages while your server is down',
    },
  },
  originHeaders: 'Server decides',
  cacheLevels: {
    aggressive: { label: 'Standard', description: 'Each query string gets its own copy' },
    simplified: {
      label: 'Ignore query string',
      description: 'Everyone gets the same copy',
    },
    basic: { label: 'No query string', description: 'Addresses with a query string aren’t cached' },
  },
  warnings: {
    longDuration:
      'A purge can’t clear browsers. Visitors may keep an old file for {{duration}} unless its name changes.',
    ignoreQueryString: 'Adding ?v=2 to a file’s address no longer fetches a new version.',
    alwaysOnline: 'Always Online shares your site’s addresses with the Internet Archive.',
  },
} as const;
