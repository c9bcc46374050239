import type { FieldPath } from 'react-hook-form';

import type { Option } from '../../../components';
import { FormChips, FormSelect, FormTextField, type FormStep } from '../../../containers';
import { getTranslator } from '../../../i18n';
import { DEFAULT_JURISDICTION } from '../../../services/provider/r2Buckets';
import { LOCATION_OPTIONS, type Placement } from './placement';

const tCommon = getTranslator('common');
const tStorage = getTranslator('storage');

export function createNameStep<Values extends { name: string }>(
  question: string,
  hint: string,
): FormStep<Values> {
  const name = 'name' as FieldPath<Values>;
  return {
    question,
    fieldNames: [name],
    render: ({ control }) => (
      <FormTextField control={control} name={name} label={tCommon('name')} hint={hint} />
    ),
  };
}

export function createPlacementStep<Values extends Placement>(
  jurisdictionOptions: readonly Option[],
): FormStep<Values> {
  const jurisdictionName = 'jurisdiction' as FieldPath<Values>;
  const locationName = 'location' as FieldPath<Values>;
  return {
    question: tStorage('locationQuestion'),
    fieldNames: [jurisdictionName, locationName],
    render: ({ control }, { jurisdiction }) => (
      <>
        <FormChips
          control={control}
          name={jurisdictionName}
          label={tStorage('jurisdiction')}
          options={jurisdictionOptions}
        />
        {jurisdiction === DEFAULT_JURISDICTION && (
          <FormSelect
            control={control}
            name={locationName}
            label={tStorage('location')}
            hint={tStorage('locationHint')}
            options={LOCATION_OPTIONS}
          />
        )}
      </>
    ),
  };
}
