import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormOptionCards, GuidedForm, type FormStep } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { createNameSchema, defineFormPage, locateNameError } from '../../shared';
import { createNameStep, createPlacementStep } from '../shared/formSteps';
import { describePlacement, getLocationHint, JURISDICTION_OPTIONS } from '../shared/placement';
import { buildBucketCreation } from './changes';
import { formatStorageClass, STORAGE_CLASS_OPTIONS } from './presentation';
import { useListedJurisdiction } from './queries';

const t = getTranslator('r2Buckets');
const tCommon = getTranslator('common');

const bucketSchema = z.object({
  name: createNameSchema(/^[a-z\d][a-z\d-]{1,61}[a-z\d]$/, t('form.invalidName')),
  jurisdiction: z.string(),
  location: z.string(),
  storageClass: z.string(),
});

const STEPS: FormStep<z.infer<typeof bucketSchema>>[] = [
  createNameStep(t('form.nameQuestion'), t('form.nameHint')),
  createPlacementStep(JURISDICTION_OPTIONS),
  {
    question: t('form.classQuestion'),
    fieldNames: ['storageClass'],
    render: ({ control }) => (
      <FormOptionCards control={control} name="storageClass" options={STORAGE_CLASS_OPTIONS} />
    ),
  },
];

function R2BucketForm({ scope }: { scope: AccountScope }): ReactElement {
  const [listedJurisdiction, setListedJurisdiction] = useListedJurisdiction(scope);
  return (
    <GuidedForm
      title={t('form.title')}
      scope={scope}
      permission="workersR2.edit"
      schema={bucketSchema}
      initialValues={{
        name: '',
        jurisdiction: listedJurisdiction,
        location: '',
        storageClass: 'Standard',
      }}
      steps={STEPS}
      describeValues={values => [
        { label: tCommon('name'), value: values.name },
        ...describePlacement(values),
        { label: t('storageClass'), value: formatStorageClass(values.storageClass) },
      ]}
      describeEffect={({ name }) => ({ sentence: t('form.effect', { name }), emphasis: [name] })}
      createChanges={({ name, storageClass, jurisdiction, location }) => [
        buildBucketCreation(
          { ...scope, jurisdiction },
          { name, storageClass, locationHint: getLocationHint({ jurisdiction, location }) },
          () => setListedJurisdiction(jurisdiction),
        ),
      ]}
      locateError={locateNameError}
      submitLabel={t('add')}
      successMessage={t('form.saved')}
    />
  );
}

export const r2BucketFormPage = defineFormPage('r2BucketForm', R2BucketForm);
