export const health = {
  title: 'Health',
  sheetTitle: 'Health of {{zoneName}}',
  sslMode: 'SSL mode',
  sslOff: 'SSL off',
  paused: 'Paused',
  nameServers: 'Name servers',
  nameServersToSet: 'Set these at your registrar',
  noNameServers: 'None listed',
  moreIssues: '{{issueCount}} more',
  healthy: 'Cloudflare is serving this domain.',
  issues: {
    pending: {
      title: 'Waiting for its name servers',
      message:
        'Where you bought the domain, replace its name servers with the ones below. The change can take a day.',
    },
    moved: {
      title: 'Its name servers point elsewhere',
      message:
        'Cloudflare no longer serves this domain. Set the name servers below to bring it back. Free zones are deleted after 7 days.',
    },
    unfinished: {
      title: 'Setup isn’t finished',
      message: 'Open this domain in the Cloudflare dashboard to see the remaining steps.',
    },
    deleted: {
      title: 'Removed from Cloudflare',
      message: 'Add the domain again to use it with Cloudflare.',
    },
    paused: {
      title: 'Cloudflare is paused',
      message: 'DNS works, but visitors go straight to your server, with no cache or protection.',
      action: 'Open pause controls',
    },
    sslOff: {
      title: 'Traffic isn’t encrypted',
      message: 'SSL is off, so the site has no HTTPS. Full (strict) is the safe choice.',
      action: 'Change SSL mode',
    },
    sslFlexible: {
      title: 'Traffic to your server isn’t encrypted',
      message: 'Switch to Full (strict) once your server has a valid certificate.',
      action: 'Change SSL mode',
    },
    developmentMode: {
      title: 'Development mode is on',
      message: 'The cache is bypassed, so the site is slower and your server gets every request.',
      action: 'Change development mode',
    },
  },
  activationCheck: {
    action: 'Check name servers now',
    activity: 'Check the name servers of {{zoneName}}',
    requested: 'Cloudflare is checking. The status turns Active once it finds the name servers.',
  },
} as const;
