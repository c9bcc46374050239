import type { ReactElement } from 'react';

import { FormChips, GuidedForm, type FormStep } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { formatDuration } from '../../../i18n/format';
import type { Queue } from '../../../services/provider/queues';
import { createNumberOptions, defineFormPage, locateNameError } from '../../shared';
import { createNameStep } from '../shared/formSteps';
import { buildQueueCreation, buildQueueUpdate } from './changes';
import {
  createQueueSchema,
  describeQueueTiming,
  formatQueueDuration,
  NEW_QUEUE_VALUES,
  toFormValues,
  type QueueFormValues,
} from './formValues';

const t = getTranslator('queues');
const tCommon = getTranslator('common');

const DELAYS_SECONDS = [0, 30, 60, 300, 3600, 43_200];
const RETENTIONS_SECONDS = [3600, 86_400, 345_600, 604_800, 1_209_600];

function QueueForm({ scope, queue }: { scope: AccountScope; queue?: Queue }): ReactElement {
  const initialValues = queue ? toFormValues(queue) : NEW_QUEUE_VALUES;
  const timingStep: FormStep<QueueFormValues> = {
    question: t('form.timingQuestion'),
    fieldNames: ['delaySeconds', 'retentionSeconds'],
    render: ({ control }) => (
      <>
        <FormChips
          control={control}
          name="delaySeconds"
          label={t('fields.delay')}
          hint={t('form.delayHint')}
          options={createNumberOptions(
            DELAYS_SECONDS,
            initialValues.delaySeconds,
            formatQueueDuration,
          )}
        />
        <FormChips
          control={control}
          name="retentionSeconds"
          label={t('fields.retention')}
          hint={t('form.retentionHint')}
          options={createNumberOptions(
            RETENTIONS_SECONDS,
            initialValues.retentionSeconds,
            formatQueueDuration,
          )}
        />
      </>
    ),
  };

  return (
    <GuidedForm
      title={t(queue ? 'edit' : 'form.newTitle')}
      scope={scope}
      permission="queues.edit"
      isEdit={queue !== undefined}
      schema={createQueueSchema(queue === undefined)}
      initialValues={initialValues}
      steps={
        queue
          ? [timingStep]
          : [
              createNameStep<QueueFormValues>(t('form.nameQuestion'), t('form.nameHint')),
              timingStep,
            ]
      }
      describeValues={values => [
        { label: tCommon('name'), value: values.name },
        ...describeQueueTiming(values),
      ]}
      describeEffect={({ name, delaySeconds, retentionSeconds }) => ({
        sentence: t(delaySeconds === 0 ? 'form.immediateEffect' : 'form.delayedEffect', {
          name,
          delay: formatDuration(delaySeconds),
          retention: formatDuration(retentionSeconds),
        }),
        emphasis: [name],
        warnings: [
          queue !== undefined &&
            retentionSeconds < initialValues.retentionSeconds &&
            t('form.retentionWarning'),
        ],
      })}
      createChanges={(values, mergeRemoteValues) => [
        queue
          ? buildQueueUpdate(scope, queue, mergeRemoteValues)
          : buildQueueCreation(scope, values),
      ]}
      locateError={error =>
        /retention/i.test(error.pointer ?? error.message ?? '')
          ? { fieldName: 'retentionSeconds' }
          : locateNameError(error)
      }
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const queueFormPage = defineFormPage('queueForm', QueueForm);
