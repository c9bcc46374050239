import type { ReactElement } from 'react';

import {
  FormChips,
  FormMultiSelect,
  FormOptionCards,
  FormTextField,
  GuidedForm,
  type FormStep,
} from '../../../containers';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { hasMinimumPlan } from '../../../core/zone/zone';
import { useZone } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDuration } from '../../../i18n/format';
import {
  AddressAndNameFields,
  createNumberOptions,
  defineFormPage,
  locateErrorByPointer,
} from '../../shared';
import { buildCreateChange, buildUpdateChange } from './changes';
import {
  checkFormSchema,
  getDefaultPort,
  NEW_CHECK_VALUES,
  type CheckFormValues,
} from './formValues';
import { describeCheck, REGION_OPTIONS } from './presentation';

const t = getTranslator('healthChecks');

const INTERVALS = [60, 300, 900];
const BUSINESS_INTERVALS = [15, ...INTERVALS];
const FAILURE_COUNTS = [1, 2, 3];
const TYPE_OPTIONS = Object.entries(t('types', { returnObjects: true })).map(
  ([value, description]) => ({ value, label: value, description }),
);
const FIELD_NAMES_BY_POINTER: Partial<Record<string, keyof CheckFormValues>> = {
  '/name': 'name',
  '/address': 'address',
  '/interval': 'interval',
  '/check_regions': 'regions',
  '/http_config/path': 'path',
  '/http_config/port': 'port',
  '/tcp_config/port': 'port',
};

const serverStep: FormStep<CheckFormValues> = {
  question: t('form.serverQuestion'),
  fieldNames: ['address', 'name', 'description'],
  render: () => (
    <AddressAndNameFields
      addressLabel={t('fields.address')}
      addressHint={t('form.addressHint')}
      nameHint={t('form.nameHint')}
      descriptionLabel={t('fields.description')}
    />
  ),
};

const protocolStep: FormStep<CheckFormValues> = {
  question: t('form.protocolQuestion'),
  fieldNames: ['type', 'port', 'path', 'expectedCodes'],
  render: ({ control }, { type }) => (
    <>
      <FormOptionCards control={control} name="type" options={TYPE_OPTIONS} />
      <FormTextField
        control={control}
        name="port"
        keyboardType="number-pad"
        label={t('fields.port')}
        placeholder={getDefaultPort(type)}
      />
      {type !== 'TCP' && (
        <>
          <FormTextField
            control={control}
            name="path"
            variant="code"
            keyboardType="url"
            label={t('fields.path')}
          />
          <FormTextField
            control={control}
            name="expectedCodes"
            keyboardType="numbers-and-punctuation"
            label={t('fields.expectedCodes')}
            hint={t('form.codesHint')}
          />
        </>
      )}
    </>
  ),
};

function createScheduleStep(
  intervals: number[],
  initialValues: CheckFormValues,
): FormStep<CheckFormValues> {
  return {
    question: t('form.scheduleQuestion'),
    fieldNames: ['interval', 'failureCount', 'regions'],
    render: ({ control }) => (
      <>
        <FormChips
          control={control}
          name="interval"
          label={t('fields.interval')}
          options={createNumberOptions(intervals, initialValues.interval, formatDuration)}
        />
        <FormChips
          control={control}
          name="failureCount"
          label={t('fields.failureCount')}
          hint={t('form.failureCountHint')}
          options={createNumberOptions(FAILURE_COUNTS, initialValues.failureCount, count =>
            t('failureCount', { count }),
          )}
        />
        <FormMultiSelect
          control={control}
          name="regions"
          label={t('fields.regions')}
          placeholder={t('automaticRegion')}
          options={REGION_OPTIONS}
        />
      </>
    ),
  };
}

interface HealthCheckFormProps {
  scope: ZoneScope;
  /** The check to edit. The resource itself holds header values, so it is not a route parameter. */
  checkId?: string;
  initialValues?: CheckFormValues;
}

function HealthCheckForm({
  scope,
  checkId,
  initialValues = NEW_CHECK_VALUES,
}: HealthCheckFormProps): ReactElement {
  const zone = useZone(scope);
  const intervals = zone && hasMinimumPlan(zone, 'business') ? BUSINESS_INTERVALS : INTERVALS;
  const isEdit = checkId !== undefined;
  return (
    <GuidedForm
      title={t(isEdit ? 'edit' : 'form.newTitle')}
      scope={scope}
      permission="healthChecks.edit"
      isEdit={isEdit}
      schema={checkFormSchema}
      initialValues={initialValues}
      steps={[serverStep, protocolStep, createScheduleStep(intervals, initialValues)]}
      describeValues={describeCheck}
      describeEffect={({ address, type, interval }) => ({
        sentence: t('form.effect', { address, type, interval: formatDuration(interval) }),
        emphasis: [address, formatDuration(interval)],
      })}
      createChanges={(values, mergeRemoteValues) => [
        isEdit
          ? buildUpdateChange(scope, { id: checkId, name: initialValues.name }, mergeRemoteValues)
          : buildCreateChange(scope, values),
      ]}
      locateError={error => locateErrorByPointer(error, FIELD_NAMES_BY_POINTER)}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const healthCheckFormPage = defineFormPage('healthCheckForm', HealthCheckForm);
