export const underAttackMode = {
  title: 'Under Attack mode',
  description: 'Challenge every visitor',
  keywords:
    'I’m Under Attack, DDoS, stop an attack, site is down, traffic flood, emergency, panic, challenge everyone, security level',
  status: {
    on: {
      headline: 'Every visitor is being checked',
      explanation:
        'Turn it off once the attack is over. API clients and webhooks can’t get in until then.',
    },
    off: {
      headline: 'Is your site under attack?',
      explanation:
        'Turn this on to check every visitor before they reach your server. It works within seconds.',
    },
  },
  since: 'since {{time}}',
  effects: {
    title: 'While it’s on',
    people: { title: 'People get in', subtitle: 'After a check of a few seconds' },
    bots: { title: 'Most bots are stopped', subtitle: 'They never reach your server' },
    clients: { title: 'Apps and webhooks stop too', subtitle: 'They can’t pass the check' },
  },
  events: { title: 'See who is attacking', subtitle: 'Find and block the top addresses' },
  turnOn: {
    action: 'Turn on',
    title: 'Turn on Under Attack mode?',
    message: 'Every visitor to {{zoneName}} is checked before they get in.',
    warning: 'API clients and webhooks on this domain stop working until you turn it off.',
    done: 'Under Attack mode is on',
    activity: 'Turn on Under Attack mode',
  },
  turnOff: {
    action: 'Turn off',
    actionForZone: 'Turn off Under Attack mode for {{zoneName}}',
    title: 'Turn off Under Attack mode?',
    message:
      'Visitors reach {{zoneName}} without a check, and its security level becomes {{level}}.',
    done: 'Under Attack mode is off',
    activity: 'Turn off Under Attack mode',
  },
  banner: { zone: 'Under Attack mode is on', account: 'Under Attack mode is on for {{zoneName}}' },
} as const;
