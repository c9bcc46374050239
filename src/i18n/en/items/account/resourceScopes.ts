export const resourceScopes = {
  allAccounts: 'All accounts',
  allZones: 'All domains',
  zonesOfAccount: 'All domains in {{accountName}}',
  otherAccount: 'Another account',
  otherZone: 'Another domain',
  user: 'Your profile',
  other: 'Other resources',
  denied: 'Denied',
} as const;
