import type { ReactElement } from 'react';

import { RowGroup } from '../../../components';
import { FormSwitchRow, FormTextField, GuidedForm, type FormStep } from '../../../containers';
import { getTranslator } from '../../../i18n';
import { defineFormPage, locateNameError } from '../../shared';
import { buildHyperdriveUpdate, type HyperdrivePageProps } from './changes';
import {
  createHyperdriveSettingsSchema,
  describeHyperdriveSettings,
  formatCachingEffect,
  toSettingsPatch,
  toSettingsValues,
  type HyperdriveSettingsValues,
} from './settingsValues';

const t = getTranslator('hyperdrive');
const tCommon = getTranslator('common');

const STEPS: FormStep<HyperdriveSettingsValues>[] = [
  {
    question: t('form.cachingQuestion'),
    fieldNames: ['maxAge', 'staleAge'],
    render: ({ control }, { isCaching }) => (
      <>
        <RowGroup>
          <FormSwitchRow
            control={control}
            name="isCaching"
            title={t('fields.isCaching')}
            subtitle={t('form.cachingHint')}
          />
        </RowGroup>
        {isCaching &&
          (['maxAge', 'staleAge'] as const).map(name => (
            <FormTextField
              key={name}
              control={control}
              name={name}
              keyboardType="number-pad"
              label={t(`fields.${name}`)}
              suffix={t('form.seconds')}
            />
          ))}
      </>
    ),
  },
  {
    question: t('form.poolQuestion'),
    fieldNames: ['name', 'connectionLimit'],
    render: ({ control }) => (
      <>
        <FormTextField control={control} name="name" label={tCommon('name')} />
        <FormTextField
          control={control}
          name="connectionLimit"
          keyboardType="number-pad"
          label={t('fields.connectionLimit')}
          hint={t('form.limitHint')}
        />
      </>
    ),
  },
];

function HyperdriveSettingsForm(props: HyperdrivePageProps): ReactElement {
  const initialValues = toSettingsValues(props.config);
  return (
    <GuidedForm
      title={t('form.settingsTitle')}
      scope={props.scope}
      permission="hyperdrive.edit"
      isEdit
      schema={createHyperdriveSettingsSchema(initialValues.connectionLimit !== '')}
      initialValues={initialValues}
      steps={STEPS}
      describeValues={values => [
        { label: tCommon('name'), value: values.name },
        ...describeHyperdriveSettings(values),
      ]}
      describeEffect={values => ({
        sentence: formatCachingEffect(values),
        emphasis: [values.name],
        warnings: [initialValues.isCaching && !values.isCaching && t('form.uncachedWarning')],
      })}
      createChanges={(_values, mergeRemoteValues) => [
        buildHyperdriveUpdate(props, config =>
          toSettingsPatch(config, mergeRemoteValues(toSettingsValues(config))),
        ),
      ]}
      locateError={error =>
        /connection.limit/i.test(error.pointer ?? error.message ?? '')
          ? { fieldName: 'connectionLimit' }
          : locateNameError(error)
      }
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const hyperdriveSettingsFormPage = defineFormPage(
  'hyperdriveSettingsForm',
  HyperdriveSettingsForm,
);
