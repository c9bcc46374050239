export const botProtection = {
  title: 'Bot protection',
  description: 'Stop bots and AI crawlers',
  keywords:
    'Bot Fight Mode, Super Bot Fight Mode, Bot Management, block AI crawlers, block bots, stop scraping, scrapers, AI training, AI Labyrinth, robots.txt',
  summary: {
    blocked: 'Bad bots are blocked',
    challenged: 'Bad bots are challenged',
    allowed: 'Bots are let through',
    scored: 'Your rules decide on bots',
    trainingAllowed: 'AI companies may use your content for training.',
    trainingLimited: 'You have opted out of AI training on some or all of your pages.',
    trainingUnknown: 'The settings below are the ones that this zone’s plan offers.',
  },
  sections: {
    bots: { title: 'Automated traffic', question: 'What should happen to bots?' },
    ai: { title: 'AI crawlers', question: 'What may AI crawlers do?' },
    detection: { title: 'Detection', question: 'How should bots be detected?' },
  },
  settings: {
    fight_mode: { label: 'Bot Fight Mode', description: 'Challenges known bad bots' },
    sbfm_definitely_automated: { label: 'Definite bots', description: 'Scripts and scrapers' },
    sbfm_likely_automated: { label: 'Likely bots', description: 'Can include a few people' },
    sbfm_verified_bots: { label: 'Verified bots', description: 'Search engines and monitors' },
    content_bots_protection: {
      label: 'Content bots',
      description: 'Copy your pages',
    },
    ai_training: { label: 'AI training', description: 'Collects content for models' },
    ai_search: { label: 'AI search', description: 'Lists your pages in AI answers' },
    ai_user: { label: 'AI assistants', description: 'Open a page when someone asks' },
    ai_bots_protection: { label: 'AI bots', description: 'Known AI scrapers and crawlers' },
    crawler_protection: {
      label: 'AI Labyrinth',
      description: 'Leads rule-breaking crawlers astray',
    },
    bot_preference_sync_enabled: {
      label: 'Managed robots.txt',
      description: 'Tells crawlers these choices',
    },
    is_robots_txt_managed: {
      label: 'Managed robots.txt',
      description: 'Asks AI crawlers to stay away',
    },
    enable_js: { label: 'JavaScript detection', description: 'An invisible check in each page' },
    sbfm_static_resource_protection: {
      label: 'Static file protection',
      description: 'Also covers images and scripts',
    },
    optimize_wordpress: {
      label: 'WordPress support',
      description: 'Lets WordPress call its own site',
    },
    auto_update_model: {
      label: 'Automatic updates',
      description: 'Uses the newest detection model',
    },
  },
  actions: {
    allow: { label: 'Allow', description: 'They get in like anyone else' },
    challenge: { label: 'Challenge', description: 'People pass, most bots do not' },
    block: { label: 'Block', description: 'They are turned away' },
    disallow: { label: 'Ask not to', description: 'Well-behaved crawlers stay away' },
    adPages: { label: 'Block on ad pages', description: 'Pages without ads stay open' },
  },
  requiredByFightMode: 'Bot Fight Mode needs this',
  warnings: {
    fightMode:
      'Bot Fight Mode can challenge your own apps, API clients and webhooks. A firewall rule can’t exempt them.',
    automated: 'API clients and webhooks count as bots too. Exempt them with a firewall rule.',
    verifiedBots: 'Search engines can no longer read your site, so it drops out of their results.',
    staticFiles: 'Mail apps and link previews may no longer load your images.',
  },
} as const;
