import type { Option } from '../../../components';
import type { FieldValue } from '../../../core/change/fieldChanges';
import { getTranslator } from '../../../i18n';
import { formatList, formatUnknownValue } from '../../../i18n/format';
import type {
  AlertFilterOption,
  AlertFilters,
  AlertType,
} from '../../../services/provider/notificationPolicies';
import { findOptionLabel } from '../../shared';
import { RESOURCE_FILTER_KEYS, type FilterResources } from './useFilterResources';

const t = getTranslator('notificationPolicies');

const LABELLED_KEYS = [
  'zones',
  'slo',
  'incident_impact',
  'new_status',
  'pool_id',
  'tunnel_id',
  'health_check_id',
] as const;
const RESOURCE_ID_PATTERN = /^[\da-f-]{32,36}$/;
const ENUM_VALUE_PATTERN = /^[a-z]+(_[a-z]+)+$/i;

export function formatFilterKey(key: string): string {
  const labelledKey = LABELLED_KEYS.find(knownKey => knownKey === key);
  return labelledKey ? t(`filters.${labelledKey}`) : formatUnknownValue(key);
}

export function isFilterRequired(filter: AlertFilterOption): boolean {
  return /^[1-9]/.test(filter.Range ?? '');
}

export function isSingleValueFilter(filter: AlertFilterOption): boolean {
  return /(^|-)1$/.test(filter.Range ?? '');
}

/** Returns whether the app can list the values of `filter`. */
function isFilterSelectable(filter: AlertFilterOption): boolean {
  return RESOURCE_FILTER_KEYS.includes(filter.Key) || Boolean(filter.AvailableValues?.length);
}

export function listSelectableFilters(type: AlertType): AlertFilterOption[] {
  return type.filter_options?.filter(isFilterSelectable) ?? [];
}

export function canCreateAlert(type: AlertType): boolean {
  return type.filter_options?.filter(isFilterRequired).every(isFilterSelectable) ?? true;
}

export function getFilterOptions(filter: AlertFilterOption, resources: FilterResources): Option[] {
  return (
    resources[filter.Key]?.options ??
    (filter.AvailableValues ?? []).map(value => ({
      value: value.ID,
      label: value.Description || formatUnknownValue(value.ID),
    }))
  );
}

export function describeFilters(
  filters: AlertFilters,
  type: AlertType,
  resources: FilterResources,
): FieldValue[] {
  return Object.entries(filters).map(([key, values]) => {
    const options = getFilterOptions(
      type.filter_options?.find(filter => filter.Key === key) ?? { Key: key },
      resources,
    );
    const labels = values
      .map(
        value =>
          findOptionLabel(options, value) ??
          (ENUM_VALUE_PATTERN.test(value) ? formatUnknownValue(value) : value),
      )
      .filter(label => !RESOURCE_ID_PATTERN.test(label));
    if (labels.length < values.length) {
      labels.push(t('unnamedValues', { count: values.length - labels.length }));
    }
    return { label: formatFilterKey(key), value: formatList(labels) };
  });
}

/** The provider can return a filter without values as null or as an empty array. */
export function omitEmptyFilters(filters: AlertFilters | null | undefined): AlertFilters {
  return Object.fromEntries(
    Object.entries(filters ?? {}).filter(
      ([, values]) => Array.isArray(values) && values.length > 0,
    ),
  );
}
