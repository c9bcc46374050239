import type { ReactElement } from 'react';
import { z } from 'zod';

import { GuidedForm, type FormStep } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { DEFAULT_JURISDICTION } from '../../../services/provider/r2Buckets';
import { createNameSchema, defineFormPage, locateNameError } from '../../shared';
import { createNameStep, createPlacementStep } from '../shared/formSteps';
import { describePlacement, JURISDICTION_OPTIONS } from '../shared/placement';
import { buildDatabaseCreation } from './changes';

const t = getTranslator('d1Databases');
const tCommon = getTranslator('common');

const databaseSchema = z.object({
  name: createNameSchema(/^[a-z\d][\w-]*$/i, t('form.invalidName')),
  jurisdiction: z.string(),
  location: z.string(),
});

const STEPS: FormStep<z.infer<typeof databaseSchema>>[] = [
  createNameStep(t('form.nameQuestion'), t('form.nameHint')),
  createPlacementStep(JURISDICTION_OPTIONS.filter(({ value }) => value !== 'fedramp-high')),
];

function D1DatabaseForm({ scope }: { scope: AccountScope }): ReactElement {
  return (
    <GuidedForm
      title={t('form.title')}
      scope={scope}
      permission="d1.edit"
      schema={databaseSchema}
      initialValues={{ name: '', jurisdiction: DEFAULT_JURISDICTION, location: '' }}
      steps={STEPS}
      describeValues={values => [
        { label: tCommon('name'), value: values.name },
        ...describePlacement(values),
      ]}
      describeEffect={({ name }) => ({ sentence: t('form.effect', { name }), emphasis: [name] })}
      createChanges={values => [buildDatabaseCreation(scope, values)]}
      locateError={locateNameError}
      submitLabel={t('add')}
      successMessage={t('form.saved')}
    />
  );
}

export const d1DatabaseFormPage = defineFormPage('d1DatabaseForm', D1DatabaseForm);
