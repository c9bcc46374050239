export const connect = {
  headline: 'Your domains,\nin your pocket',
  introduction:
    'Connect with a Cloudflare API token. It stays encrypted on this device and goes only to Cloudflare.',
  addTitle: 'Add Connection',
  label: 'Label',
  labelPlaceholder: 'Production, or a client’s name',
  labelRequired: 'Give this connection a name',
  token: 'API token',
  tokenRequired: 'Paste your API token',
  connect: 'Connect',
  clipboardEmpty: 'There is no text to paste',
  failure: {
    malformed: 'This doesn’t look like an API token. Copy it again, without any other text.',
    globalApiKey:
      'This is a Global API Key, which controls your whole account. Create an API token instead.',
    alreadyConnected: 'This token is already connected as “{{connectionLabel}}”.',
    notStored: 'The token couldn’t be saved to this device’s encrypted storage. Try again.',
  },
  help: {
    title: 'Need a token?',
    subtitle: 'Create one with the right access',
    sheetTitle: 'Create a token',
    openStep: 'Open Cloudflare and sign in. The permissions below are already filled in.',
    createStep: 'Choose the zones to include, then tap Continue to summary and Create Token.',
    pasteStep: 'Copy the token, come back here and tap Paste.',
    footnote: 'Other products tell you which permission to add when you need them.',
    open: 'Open Cloudflare',
  },
  replace: {
    title: 'Replace token',
    introduction: 'Enter a new token for {{label}}. Its history, pins and saved purges are kept.',
    submit: 'Save token',
    saved: 'Token saved',
    otherAccountsTitle: 'Use a token for other accounts?',
    otherAccountsMessage:
      'The new token doesn’t reach {{accountNames}}. {{label}} will show only what the new token reaches, and its offline data is cleared.',
    otherAccountsConfirm: 'Use this token',
  },
} as const;
