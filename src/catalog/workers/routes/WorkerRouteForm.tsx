import Code from 'lucide-react-native/icons/code';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { Banner, type Option } from '../../../components';
import {
  FormOptionCards,
  FormSelect,
  FormTextField,
  GuidedForm,
  type FormChange,
  type FormStep,
} from '../../../containers';
import type { ProviderError } from '../../../core/errors/providerError';
import { toAccountScope, type ZoneScope } from '../../../core/scope/providerScope';
import { parseRoutePattern } from '../../../core/workers/routePattern';
import { useOptionalProviderQuery, useZone, type QueryResult } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { WorkerRoute } from '../../../services/provider/workerRoutes';
import type { WorkerScript } from '../../../services/provider/workers';
import { defineFormPage } from '../../shared';
import { formatDeploymentTime } from '../shared/WorkerPicker';
import { workersQuery } from '../shared/workerQueries';
import { buildWorkerRouteCreation, buildWorkerRouteUpdate } from './changes';
import { createRouteSchema, toFormValues, toRouteInput, type RouteFormValues } from './formValues';
import { describeRoute, formatRouteEffect, formatRouteMatch } from './presentation';

const t = getTranslator('workerRoutes');

const ACTION_OPTIONS: Option[] = [
  { value: 'run', label: t('form.runWorker'), description: t('form.runWorkerHint'), icon: Code },
  {
    value: 'bypass',
    label: t('noWorker'),
    description: t('noWorkerHint'),
    icon: Server,
    tone: 'neutral',
  },
];

function WorkerField({
  control,
  workers,
}: {
  control: Control<RouteFormValues>;
  workers: QueryResult<WorkerScript[]>;
}): ReactElement {
  if (workers.data === undefined && !workers.isFetching) {
    return (
      <FormTextField
        control={control}
        name="script"
        variant="code"
        label={t('fields.worker')}
        hint={t('form.workerNameHint')}
      />
    );
  }
  const options = (workers.data ?? []).map(worker => ({
    value: worker.name,
    label: worker.name,
    description: formatDeploymentTime(worker),
  }));
  return (
    <FormSelect control={control} name="script" label={t('fields.worker')} options={options} />
  );
}

function locateRouteError({
  kind,
  pointer,
  message,
}: ProviderError): { fieldName: 'pattern' | 'script' } | undefined {
  const fieldName = (['pattern', 'script'] as const).find(name =>
    (pointer ?? message)?.toLowerCase().includes(name),
  );
  return kind === 'rejected' && fieldName ? { fieldName } : undefined;
}

function WorkerRouteForm({
  scope,
  route,
}: {
  scope: ZoneScope;
  route?: WorkerRoute;
}): ReactElement {
  const zoneName = useZone(scope)?.name;
  const workers = useOptionalProviderQuery(workersQuery, toAccountScope(scope));
  const steps: FormStep<RouteFormValues>[] = [
    {
      question: t('form.patternQuestion'),
      hint: t('dnsNote'),
      fieldNames: ['pattern'],
      render: ({ control }, { pattern }) => (
        <>
          <FormTextField
            control={control}
            name="pattern"
            variant="code"
            keyboardType="url"
            label={t('fields.pattern')}
            hint={t('form.patternHint', { zoneName: zoneName ?? '' })}
          />
          {typeof parseRoutePattern(pattern, zoneName) !== 'string' && (
            <Banner
              tone="accent"
              message={t('form.preview', { match: formatRouteMatch(pattern) })}
            />
          )}
        </>
      ),
    },
    {
      question: t('form.workerQuestion'),
      fieldNames: ['action', 'script'],
      render: ({ control }, { action }) => (
        <>
          <FormOptionCards control={control} name="action" options={ACTION_OPTIONS} />
          {action === 'run' && <WorkerField control={control} workers={workers} />}
        </>
      ),
    },
  ];

  return (
    <GuidedForm
      title={t(route ? 'edit' : 'form.newTitle')}
      scope={scope}
      permission="workersRoutes.edit"
      isEdit={route !== undefined}
      schema={createRouteSchema(zoneName, route?.pattern)}
      initialValues={route ? toFormValues(route) : { pattern: '', action: 'run', script: '' }}
      steps={steps}
      describeValues={values => describeRoute(toRouteInput(values))}
      describeEffect={values => ({
        sentence: formatRouteEffect(toRouteInput(values)),
        emphasis: [values.script],
        warnings: [
          values.action === 'run' &&
            /^(https?:\/\/)?[^/]+\/\*$/.test(values.pattern) &&
            t('form.wholeSiteWarning'),
        ],
      })}
      createChanges={(values, mergeRemoteValues): FormChange[] => [
        route
          ? buildWorkerRouteUpdate(scope, route, mergeRemoteValues)
          : buildWorkerRouteCreation(scope, toRouteInput(values)),
      ]}
      locateError={locateRouteError}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const workerRouteFormPage = defineFormPage('workerRouteForm', WorkerRouteForm);
