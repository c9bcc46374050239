export const zoneLifecycle = {
  title: 'Pause or remove a domain',
  description: 'Bypass or leave Cloudflare',
  keywords:
    'pause Cloudflare, resume, unpause, delete zone, remove site, delete domain, bypass proxy',
  explanations: {
    active:
      'Cloudflare is serving this domain. Pause it to find out whether a problem comes from your own server.',
    paused: 'DNS works, but visitors go straight to your server, with no cache or protection.',
    inactive: 'Cloudflare isn’t serving this domain, so pausing changes nothing for visitors yet.',
  },
  comparison: {
    title: 'While paused',
    dns: 'DNS records',
    proxy: 'Firewall, cache and Workers',
    certificates: 'Cloudflare’s certificates',
    origin: 'Your server’s address',
    working: 'Working',
    bypassed: 'Bypassed',
    exposed: 'Public',
  },
  pause: {
    action: 'Pause Cloudflare',
    hint: 'Keeps every record and setting',
    title: 'Pause Cloudflare on {{zoneName}}?',
    message:
      'Visitors to {{zoneName}} go straight to your server, without the firewall, Access sign-in or cache. Sites that run on Workers or a tunnel go offline.',
    warning:
      'Your server’s address becomes public, and HTTPS works only if it has a trusted certificate of its own.',
    activity: 'Pause Cloudflare on {{zoneName}}',
    done: 'Cloudflare paused',
  },
  resume: {
    action: 'Resume Cloudflare',
    hint: 'Brings back the cache and protection',
    title: 'Resume Cloudflare on {{zoneName}}?',
    message: 'Traffic to {{zoneName}} goes through Cloudflare again within a few minutes.',
    activity: 'Resume Cloudflare on {{zoneName}}',
    done: 'Cloudflare resumed',
  },
  remove: {
    action: 'Remove {{zoneName}}',
    title: 'Remove {{zoneName}} from Cloudflare?',
    message: 'Every DNS record, rule and setting of {{zoneName}} is deleted. This can’t be undone.',
    warning: 'The site and its mail go offline unless its name servers already point elsewhere.',
    activity: 'Remove domain {{zoneName}}',
    done: '{{zoneName}} removed',
  },
} as const;
