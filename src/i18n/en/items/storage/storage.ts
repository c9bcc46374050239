export const storage = {
  location: 'Location',
  locationQuestion: 'Where should the data live?',
  locationHint: 'Pick the region closest to most of its users. It can’t be changed later.',
  automaticLocation: 'Automatic',
  locations: {
    wnam: 'Western North America',
    enam: 'Eastern North America',
    weur: 'Western Europe',
    eeur: 'Eastern Europe',
    apac: 'Asia-Pacific',
    oc: 'Oceania',
  },
  jurisdiction: 'Data residency',
  jurisdictions: {
    default: 'Global',
    eu: 'EU only',
    us: 'US only',
    fedramp: 'FedRAMP',
    'fedramp-high': 'FedRAMP High',
  },
  prefixSearch: {
    placeholder: 'Name starts with…',
    noMatch: 'Nothing starts with “{{prefix}}”',
    noMatchHint: 'Search matches the start of a name, and capital letters matter.',
  },
} as const;
