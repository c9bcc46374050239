export const networkSettings = {
  title: 'Network settings',
  description: 'IPv6, WebSockets and location',
  keywords:
    'IPv6, WebSockets, IP geolocation, visitor country, CF-IPCountry, Pseudo IPv4, onion routing, Tor, turn off IPv6',
  summary: {
    dualStack: 'Reachable over IPv4 and IPv6',
    ipv4Only: 'Reachable over IPv4 only',
    websocketsOn: 'Live features such as chat can keep a WebSocket connection to your server.',
    websocketsOff: 'WebSockets are off, so chat and other live features can’t connect.',
  },
  sections: {
    connections: { title: 'Connections', question: 'Which connections should work?' },
    headers: { title: 'Sent to your server', question: 'What should your server be told?' },
  },
  settings: {
    ipv6: { label: 'IPv6', description: 'Works even if your server has no IPv6' },
    websockets: { label: 'WebSockets', description: 'For chat, games and live updates' },
    opportunistic_onion: {
      label: 'Onion routing',
      description: 'A more private route for Tor users',
    },
    ip_geolocation: { label: 'IP geolocation', description: 'Adds each visitor’s country' },
    pseudo_ipv4: { label: 'Pseudo IPv4', description: 'For software that can’t read IPv6' },
  },
  pseudoIpv4Modes: {
    off: { label: 'Off', description: 'Your server sees the real IPv6 address' },
    add_header: { label: 'Add a header', description: 'Also sends a made-up IPv4 address' },
    overwrite_header: {
      label: 'Replace address',
      description: 'Sends the made-up address in place of the real one',
    },
  },
  warnings: {
    ipv6: 'Visitors on IPv6-only networks may no longer reach your site.',
    websockets: 'Apps that depend on WebSockets, such as chat and live updates, stop working.',
    pseudoIpv4: 'Your logs and IP allowlists will see made-up addresses for IPv6 visitors.',
  },
} as const;
