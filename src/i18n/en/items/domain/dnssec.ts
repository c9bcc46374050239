export const dnssec = {
  title: 'DNSSEC',
  description: 'Stop forged DNS answers',
  keywords: 'DS record, sign zone, registrar, DNS security, spoofing, key tag, digest',
  statuses: {
    active: {
      label: 'On',
      explanation: 'DNS answers are signed, so resolvers can reject forged ones.',
    },
    pending: {
      label: 'Waiting for registrar',
      explanation:
        'One step is left: add the DS record at your registrar. Cloudflare Registrar does it for you.',
    },
    disabled: {
      label: 'Off',
      explanation:
        'DNS answers aren’t signed, so a forged one could send visitors to another server.',
    },
    'pending-disabled': {
      label: 'Turning off',
      explanation: 'Remove the DS record at your registrar to finish.',
    },
    error: {
      label: 'Problem',
      explanation: 'Check that the DS record at your registrar matches the values below.',
    },
  },
  inactiveZoneWarning:
    'This domain isn’t using Cloudflare’s name servers. Adding the DS record before it does takes the site and its mail offline.',
  steps: {
    title: 'How it works',
    registrarTitle: 'At your registrar',
    enable: 'Turn on DNSSEC here to get a DS record.',
    open: 'Open the DNSSEC settings where you bought the domain.',
    add: 'Add the DS record there.',
    wait: 'Wait for Cloudflare to find it. It can take a day.',
  },
  record: {
    title: 'DS record',
    keyTag: 'Key tag',
    algorithm: 'Algorithm',
    digestType: 'Digest type',
    digest: 'Digest',
  },
  alternatives: {
    title: 'If your registrar asks for more',
    ds: 'Whole record',
    flags: 'Flags',
    publicKey: 'Public key',
  },
  enable: {
    action: 'Turn on DNSSEC',
    title: 'Turn on DNSSEC for {{zoneName}}?',
    message: 'Cloudflare signs {{zoneName}} and gives you a DS record to add at your registrar.',
    activity: 'Turn on DNSSEC for {{zoneName}}',
    done: 'The DS record is ready',
  },
  disable: {
    action: 'Turn off DNSSEC',
    title: 'Turn off DNSSEC for {{zoneName}}?',
    message:
      'First remove the DS record at your registrar, and wait a day or two for it to expire. Cloudflare Registrar removes it for you.',
    warning:
      'If the registrar still publishes the DS record, the site and its mail become unreachable.',
    activity: 'Turn off DNSSEC for {{zoneName}}',
    done: 'DNSSEC is turning off',
  },
} as const;
