export const settingGroups = {
  edit: 'Change settings',
  formTitle: 'Edit settings',
  save: 'Save settings',
  saved: 'Settings saved',
  planLocked: 'Can’t be changed on this plan',
  retry: 'Retry {{label}}',
  loading: 'The remaining settings are still loading. The summary appears here in a moment.',
  incomplete: 'Some settings didn’t load. You can retry them below, or change the others.',
  edits: {
    turnOn: 'turn on {{label}}',
    turnOff: 'turn off {{label}}',
    set: 'set {{label}} to “{{value}}”',
    sentence: '{{edits}}.',
  },
} as const;
