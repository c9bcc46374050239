import type { ReactElement } from 'react';

import {
  FormChips,
  FormTextField,
  GuidedForm,
  type FormEffect,
  type FormStep,
} from '../../../containers';
import type { FieldValue } from '../../../core/change/fieldChanges';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { formatList } from '../../../i18n/format';
import type { Pool } from '../../../services/provider/loadBalancerPools';
import { defineFormPage, locateErrorByPointer } from '../../shared';
import { buildUpdateChange } from './changes';
import { poolFormSchema, type PoolFormValues } from './formValues';
import { computePercentage } from './poolHealth';
import { formatTrafficShare } from './presentation';

const t = getTranslator('loadBalancerPools');
const tCommon = getTranslator('common');

interface PoolFormProps {
  scope: AccountScope;
  /** The whole pool holds header values, so it is not a route parameter. */
  pool: Pick<Pool, 'id' | 'name'>;
  initialValues: PoolFormValues;
  enabledOriginKeys: string[];
  /** How many origins are enabled and not known to be down. */
  availableOriginCount: number;
}

/** Returns the share of traffic that each enabled origin gets while all of them are healthy. */
function computeShares(
  { origins }: PoolFormValues,
  enabledOriginKeys: string[],
): { key: string; name: string; percentage: number }[] {
  const enabledOrigins = origins
    .filter(({ key }) => enabledOriginKeys.includes(key))
    .map(origin => ({ ...origin, weight: Number(origin.weight) || 0 }));
  const weights = enabledOrigins.map(({ weight }) => weight);
  return enabledOrigins.map(({ key, name, weight }) => ({
    key,
    name,
    percentage: computePercentage(weight, weights),
  }));
}

function createWeightsStep(enabledOriginKeys: string[]): FormStep<PoolFormValues> {
  return {
    question: t('form.weightsQuestion'),
    hint: t('form.weightsHint'),
    fieldNames: ['origins'],
    render: ({ control }, values) => {
      const shares = computeShares(values, enabledOriginKeys);
      return values.origins.map(({ key, name }, index) => {
        const share = shares.find(candidate => candidate.key === key);
        return (
          <FormTextField
            key={key}
            control={control}
            name={`origins.${index}.weight`}
            keyboardType="number-pad"
            label={t('fields.originWeight', { name })}
            suffix={share ? formatTrafficShare(share.percentage) : t('form.disabledOrigin')}
          />
        );
      });
    },
  };
}

const minimumStep: FormStep<PoolFormValues> = {
  question: t('form.minimumQuestion'),
  hint: t('form.minimumHint'),
  fieldNames: ['minimumOriginCount', 'description'],
  render: ({ control }, { origins }) => (
    <>
      <FormChips
        control={control}
        name="minimumOriginCount"
        label={t('fields.minimumOrigins')}
        options={origins.map((_, index) => ({
          value: index + 1,
          label: t('originCount', { count: index + 1 }),
        }))}
      />
      <FormTextField
        control={control}
        name="description"
        variant="prose"
        label={t('fields.description')}
        placeholder={tCommon('optional')}
      />
    </>
  ),
};

function describeValues({
  origins,
  minimumOriginCount,
  description,
}: PoolFormValues): FieldValue[] {
  return [
    ...origins.map(({ name, weight }) => ({
      label: t('fields.originWeight', { name }),
      value: weight,
    })),
    { label: t('fields.minimumOrigins'), value: t('originCount', { count: minimumOriginCount }) },
    { label: t('fields.description'), value: description },
  ];
}

function describeEffect(
  values: PoolFormValues,
  { enabledOriginKeys, availableOriginCount }: PoolFormProps,
): FormEffect {
  const shares = computeShares(values, enabledOriginKeys).filter(
    ({ percentage }) => percentage > 0,
  );
  const shareTexts = shares.map(({ name, percentage }) =>
    t('form.originShare', { name, percentage }),
  );
  const minimum = t('originCount', { count: values.minimumOriginCount });
  return {
    sentence:
      shares.length > 0
        ? t('form.effect', { shares: formatList(shareTexts), minimum })
        : t('form.noTrafficEffect'),
    emphasis: [...shares.map(({ name }) => name), minimum],
    warnings: [availableOriginCount < values.minimumOriginCount && t('failoverWarning')],
    isDestructive: shares.length === 0,
  };
}

function PoolForm(props: PoolFormProps): ReactElement {
  const { scope, pool, initialValues, enabledOriginKeys } = props;
  return (
    <GuidedForm
      title={t('edit')}
      scope={scope}
      permission="loadBalancerPools.edit"
      isEdit
      schema={poolFormSchema}
      initialValues={initialValues}
      steps={[createWeightsStep(enabledOriginKeys), minimumStep]}
      describeValues={describeValues}
      describeEffect={values => describeEffect(values, props)}
      createChanges={(_values, mergeRemoteValues) => [
        buildUpdateChange(scope, pool, mergeRemoteValues),
      ]}
      locateError={error =>
        locateErrorByPointer(error, { '/minimum_origins': 'minimumOriginCount' })
      }
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const poolFormPage = defineFormPage('loadBalancerPoolForm', PoolForm);
