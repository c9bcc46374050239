export const speedSettings = {
  title: 'Speed and protocols',
  description: 'HTTP/3, Early Hints and more',
  keywords:
    'speed settings, make my site faster, optimization, HTTP/2, HTTP2, HTTP/3, HTTP3, QUIC, 0-RTT, Early Hints, Rocket Loader, Speed Brain, prefetch',
  summary: {
    headline: '{{enabledCount}} of {{totalCount}} are on',
    http3Off:
      'Turn on HTTP/3 first. It helps most on mobile networks, and needs no change to your site.',
    earlyHintsOff: 'Early Hints is a safe one to try next. Run a speed test to see the difference.',
    rocketLoaderOn: 'If a page misbehaves, try it with Rocket Loader off first.',
    complete: 'The ones that suit every site are on. Run a speed test to see the difference.',
  },
  sections: {
    connections: { title: 'Connections', question: 'How should browsers connect?' },
    loading: { title: 'Page loading', question: 'How should pages load?' },
  },
  settings: {
    http2: { label: 'HTTP/2', description: 'Loads many files over one connection' },
    http3: { label: 'HTTP/3', description: 'Faster on mobile and weak networks' },
    '0rtt': { label: '0-RTT resumption', description: 'Returning visitors connect sooner' },
    early_hints: { label: 'Early Hints', description: 'Starts loading files before the page' },
    speed_brain: { label: 'Speed Brain', description: 'Fetches the next page ahead of time' },
    rocket_loader: { label: 'Rocket Loader', description: 'Shows content before scripts run' },
  },
  warnings: {
    http2: 'Pages with many files load more slowly without HTTP/2.',
    rocketLoader:
      'Rocket Loader changes the order in which scripts run and can break pages. Check your site afterwards.',
  },
} as const;
