import type { Option } from '../../../components';
import type { FieldValue } from '../../../core/change/fieldChanges';
import { getTranslator } from '../../../i18n';
import { formatUnknownValue } from '../../../i18n/format';
import { DEFAULT_JURISDICTION } from '../../../services/provider/r2Buckets';
import { findOptionLabel } from '../../shared';

const tStorage = getTranslator('storage');

const LOCATIONS = ['wnam', 'enam', 'weur', 'eeur', 'apac', 'oc'] as const;
const JURISDICTIONS = ['default', 'eu', 'us', 'fedramp', 'fedramp-high'] as const;

export const LOCATION_OPTIONS: Option[] = [
  { value: '', label: tStorage('automaticLocation') },
  ...LOCATIONS.map(value => ({ value, label: tStorage(`locations.${value}`) })),
];
export const JURISDICTION_OPTIONS: Option[] = JURISDICTIONS.map(value => ({
  value,
  label: tStorage(`jurisdictions.${value}`),
}));

export interface Placement {
  jurisdiction: string;
  /** Empty for the provider's choice. */
  location: string;
}

function formatOptionValue(options: readonly Option[], value: string | null | undefined): string {
  return findOptionLabel(options, value?.toLowerCase()) ?? formatUnknownValue(value);
}

export function formatStorageLocation(location: string | null | undefined): string {
  return formatOptionValue(LOCATION_OPTIONS, location);
}

export function formatJurisdiction(jurisdiction: string | null | undefined): string {
  return formatOptionValue(JURISDICTION_OPTIONS, jurisdiction ?? DEFAULT_JURISDICTION);
}

/** A jurisdiction takes precedence over a location, so the hint is sent only without one. */
export function getLocationHint({ jurisdiction, location }: Placement): string | undefined {
  return jurisdiction === DEFAULT_JURISDICTION && location !== '' ? location : undefined;
}

export function describePlacement(placement: Placement): FieldValue[] {
  return [
    { label: tStorage('jurisdiction'), value: formatJurisdiction(placement.jurisdiction) },
    { label: tStorage('location'), value: formatStorageLocation(getLocationHint(placement) ?? '') },
  ];
}
