import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import {
  createOptionalTextSchema,
  FormOptionCards,
  FormSelect,
  FormTextField,
  GuidedForm,
  type FormChange,
  type FormStep,
} from '../../../containers';
import { toProviderError } from '../../../core/errors/providerError';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime, joinDetails } from '../../../i18n/format';
import { rollBackWorker } from '../../../services/provider/workerDeployments';
import { defineFormPage, SectionFallback } from '../../shared';
import type { WorkerPageProps } from '../shared/workerQueries';
import { describeWorkerDeployment, formatVersion, getRollbackBlocker } from './presentation';
import { DEPLOYMENT_QUERIES, workerDeploymentsQuery, workerVersionsQuery } from './queries';

const t = getTranslator('workerDeployments');
const tCommon = getTranslator('common');

const SECRETS_CHANGED_CODE = 10220;
const MAX_CARD_COUNT = 5;

const rollbackSchema = z.object({
  versionId: z.string().min(1, t('form.chooseVersion')),
  message: createOptionalTextSchema(1000),
});

type RollbackValues = z.infer<typeof rollbackSchema>;

function RollbackForm({
  scope,
  workerName,
  initialVersionId = '',
}: WorkerPageProps & { initialVersionId?: string }): ReactElement {
  const target = { ...scope, workerName };
  const versionsQuery = useProviderQuery(workerVersionsQuery, target);
  const versions = versionsQuery.data ?? [];
  const liveDeployment = useProviderQuery(workerDeploymentsQuery, target).data?.items[0];
  // The provider refused this version because secrets have changed. Forcing it needs the name typed.
  const [refusedVersionId, setRefusedVersionId] = useState<string>();

  const options = versions.map(({ id, annotations, created_on }) => {
    const blocker = getRollbackBlocker(id, versions, liveDeployment);
    return {
      value: id,
      label: formatVersion(id, versions),
      description:
        blocker ??
        joinDetails(
          describeWorkerDeployment({ id, annotations }, false).title,
          formatRelativeTime(created_on),
        ),
      isDisabled: blocker !== undefined,
    };
  });

  function buildRollbackChange({ versionId, message }: RollbackValues): FormChange {
    return {
      summary: t('activity.rollback', { workerName, version: formatVersion(versionId, versions) }),
      invalidates: DEPLOYMENT_QUERIES,
      async sendRequest(client) {
        try {
          return await rollBackWorker(client, target, {
            versionId,
            message,
            isForced: versionId === refusedVersionId,
          });
        } catch (error) {
          if (toProviderError(error).code === SECRETS_CHANGED_CODE) {
            setRefusedVersionId(versionId);
          }
          throw error;
        }
      },
    };
  }

  const versionStep: FormStep<RollbackValues> = {
    question: t('form.question'),
    fieldNames: ['versionId', 'message'],
    render: ({ control }) => (
      <>
        <SectionFallback query={versionsQuery} />
        {options.length > MAX_CARD_COUNT ? (
          <FormSelect
            control={control}
            name="versionId"
            label={t('fields.version')}
            options={options}
          />
        ) : (
          <FormOptionCards control={control} name="versionId" options={options} />
        )}
        <FormTextField
          control={control}
          name="message"
          variant="prose"
          label={t('fields.message')}
          placeholder={tCommon('optional')}
        />
      </>
    ),
  };

  return (
    <GuidedForm
      title={t('rollBack')}
      scope={scope}
      permission="workersScripts.edit"
      schema={rollbackSchema}
      initialValues={{ versionId: initialVersionId, message: '' }}
      steps={[versionStep]}
      describeValues={({ versionId, message }) => [
        { label: t('fields.version'), value: formatVersion(versionId, versions) },
        { label: t('fields.message'), value: message },
      ]}
      describeEffect={({ versionId }) => ({
        sentence: t('form.effect', { workerName, version: formatVersion(versionId, versions) }),
        emphasis: [workerName, formatVersion(versionId, versions)],
        warnings: [t(versionId === refusedVersionId ? 'form.secretsWarning' : 'form.dataWarning')],
        isDestructive: true,
        typedName: versionId === refusedVersionId ? workerName : undefined,
      })}
      createChanges={values => [buildRollbackChange(values)]}
      submitLabel={t('rollBack')}
      successMessage={t('form.done')}
    />
  );
}

export const rollbackFormPage = defineFormPage('workerRollbackForm', RollbackForm);
