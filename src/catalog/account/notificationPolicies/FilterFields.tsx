import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { MultiSelectField, SelectField } from '../../../components';
import { getTranslator } from '../../../i18n';
import type { AlertType } from '../../../services/provider/notificationPolicies';
import {
  formatFilterKey,
  getFilterOptions,
  isFilterRequired,
  isSingleValueFilter,
  listSelectableFilters,
  omitEmptyFilters,
} from './filters';
import type { AlertValues } from './formValues';
import type { FilterResources } from './useFilterResources';

const t = getTranslator('notificationPolicies');

interface FilterFieldsProps {
  control: Control<AlertValues>;
  type: AlertType;
  resources: FilterResources;
}

export function FilterFields({ control, type, resources }: FilterFieldsProps): ReactElement[] {
  const { field, fieldState } = useController({ control, name: 'filters' });

  function setValues(key: string, values: string[]): void {
    field.onChange(omitEmptyFilters({ ...field.value, [key]: values }));
    field.onBlur();
  }

  return listSelectableFilters(type).map(filter => {
    const key = filter.Key;
    const values = field.value[key] ?? [];
    const isRequired = isFilterRequired(filter);
    const options = getFilterOptions(filter, resources);
    const fieldProps = {
      label: formatFilterKey(key),
      hint: resources[key]?.hint,
      placeholder: isRequired ? undefined : t('anyValue'),
      error: isRequired && values.length === 0 ? fieldState.error?.message : undefined,
    };
    return isSingleValueFilter(filter) ? (
      <SelectField
        key={key}
        {...fieldProps}
        options={isRequired ? options : [{ value: '', label: t('anyValue') }, ...options]}
        value={values[0]}
        onChange={value => setValues(key, value === '' ? [] : [value])}
      />
    ) : (
      <MultiSelectField
        key={key}
        {...fieldProps}
        options={options}
        values={values}
        onChange={newValues => setValues(key, newValues)}
      />
    );
  });
}
