import countryNames from 'countries-list/minimal/countries.en.min.json';

/** By ISO 3166-1 alpha-2 code, plus the provider's codes for Tor and for an unknown location. */
const COUNTRY_NAMES: Readonly<Record<string, string>> = {
  ...countryNames,
  T1: 'Tor network',
  XX: 'Unknown country',
};

const collator = new Intl.Collator('en');

export const COUNTRY_OPTIONS = Object.entries(COUNTRY_NAMES)
  .map(([value, label]) => ({ value, label }))
  .sort((left, right) => collator.compare(left.label, right.label));

export function formatCountry(countryCode: string): string {
  return COUNTRY_NAMES[countryCode.toUpperCase()] ?? countryCode;
}
