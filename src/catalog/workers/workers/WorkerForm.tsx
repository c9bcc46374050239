import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { RowGroup } from '../../../components';
import { FormChips, FormSwitchRow, GuidedForm, type FormStep } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { WorkerScript } from '../../../services/provider/workers';
import { defineFormPage } from '../../shared';
import { buildWorkerUpdate } from './changes';
import {
  describeSettings,
  formatSamplingRate,
  toFormValues,
  workerFormSchema,
  type WorkerFormValues,
} from './formValues';

const t = getTranslator('workers');

const SAMPLING_RATES = [1, 0.5, 0.1, 0.01];

function SettingSwitch({
  control,
  name,
}: {
  control: Control<WorkerFormValues>;
  name: Exclude<keyof WorkerFormValues, 'samplingRate'>;
}): ReactElement {
  return (
    <FormSwitchRow
      control={control}
      name={name}
      title={t(`fields.${name}`)}
      subtitle={t(`form.${name}`)}
    />
  );
}

function createSteps(initialSamplingRate: number): FormStep<WorkerFormValues>[] {
  const samplingOptions = [...new Set([...SAMPLING_RATES, initialSamplingRate])].map(value => ({
    value,
    label: formatSamplingRate(value),
  }));
  return [
    {
      question: t('form.addressQuestion'),
      hint: t('form.addressHint'),
      fieldNames: ['isPublic', 'hasPreviews'],
      render: ({ control }) => (
        <RowGroup>
          <SettingSwitch control={control} name="isPublic" />
          <SettingSwitch control={control} name="hasPreviews" />
        </RowGroup>
      ),
    },
    {
      question: t('form.logQuestion'),
      fieldNames: ['isLogging', 'samplingRate', 'hasLogpush'],
      render: ({ control }, { isLogging }) => (
        <>
          <RowGroup>
            <SettingSwitch control={control} name="isLogging" />
            <SettingSwitch control={control} name="hasLogpush" />
          </RowGroup>
          {isLogging && (
            <FormChips
              control={control}
              name="samplingRate"
              label={t('fields.samplingRate')}
              hint={t('form.samplingHint')}
              options={samplingOptions}
            />
          )}
        </>
      ),
    },
  ];
}

function WorkerForm({
  scope,
  worker,
}: {
  scope: AccountScope;
  worker: WorkerScript;
}): ReactElement {
  const { name } = worker;
  const initialValues = toFormValues(worker);
  return (
    <GuidedForm
      title={t('form.title')}
      scope={scope}
      permission="workersScripts.edit"
      isEdit
      schema={workerFormSchema}
      initialValues={initialValues}
      steps={createSteps(initialValues.samplingRate)}
      describeValues={describeSettings}
      describeEffect={({ isPublic, isLogging }) => ({
        sentence: t(
          `form.effects.${isPublic ? 'public' : 'private'}${isLogging ? 'Logged' : 'Unlogged'}`,
          { name },
        ),
        emphasis: [name],
        warnings: [
          isPublic !== initialValues.isPublic &&
            t(isPublic ? 'form.openWarning' : 'form.closeWarning'),
        ],
      })}
      createChanges={(_values, mergeRemoteValues) => [
        buildWorkerUpdate({ ...scope, workerName: name }, mergeRemoteValues),
      ]}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const workerFormPage = defineFormPage('workerForm', WorkerForm);
