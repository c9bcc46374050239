import { z } from 'zod';

import { Banner } from '../../../components';
import {
  createIntegerTextSchema,
  createNormalizedTextSchema,
  FormTextField,
  type FormStep,
} from '../../../containers';
import { extractHostname } from '../../../core/network/hostname';
import { omitIfEmpty } from '../../../core/rules/ruleParameters';
import { hasMinimumPlan } from '../../../core/zone/zone';
import { getTranslator } from '../../../i18n';
import { defineRulesetForm, rulesetFormSchema } from '../shared/rulesetForm';
import type { RuleZone } from '../shared/ruleZone';
import { OVERRIDE_NAMES, readOverrides } from './product';

const t = getTranslator('ruleActions');
const tForms = getTranslator('forms');

const hostnameSchema = createNormalizedTextSchema(
  text => (text.trim() === '' ? '' : extractHostname(text)),
  t('origin.invalidHostname'),
);

const schema = rulesetFormSchema
  .extend({
    port: createIntegerTextSchema(1, 65_535).or(z.literal('')),
    host: hostnameSchema,
    // Unlike a hostname, it can include a port.
    hostHeader: z
      .string()
      .trim()
      .regex(/^[^\s/]*$/, t('origin.invalidHostname')),
    serverName: hostnameSchema,
  })
  .refine(values => OVERRIDE_NAMES.some(name => values[name] !== ''), {
    path: ['port'],
    error: tForms('required'),
  });

type Values = z.infer<typeof schema>;

function createOriginStep(zone: RuleZone, initialValues: Values): FormStep<Values> {
  const isEnterprise = hasMinimumPlan(zone, 'enterprise');
  const names = OVERRIDE_NAMES.filter(
    name => name === 'port' || isEnterprise || initialValues[name] !== '',
  );
  return {
    question: t('origin.question'),
    fieldNames: names,
    render: ({ control }) => (
      <>
        {names.map(name => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            variant="code"
            keyboardType={name === 'port' ? 'number-pad' : 'url'}
            label={t(`origin.${name}.label`)}
            hint={t(`origin.${name}.hint`)}
            placeholder={names.length > 1 ? t('origin.unchanged') : undefined}
          />
        ))}
        {!isEnterprise && <Banner tone="neutral" message={t('origin.enterpriseNote')} />}
      </>
    ),
  };
}

export const originForm = defineRulesetForm<Values>({
  createBlankAction: () => ({ action: 'route' }),
  createSchema: () => schema,
  createActionSteps: (zone, initialValues) => [createOriginStep(zone, initialValues)],
  readAction: readOverrides,
  writeAction: ({ port, host, hostHeader, serverName }, { action_parameters: parameters }) => ({
    action_parameters: {
      ...parameters,
      origin: omitIfEmpty({
        ...parameters?.origin,
        host: host || undefined,
        port: Number(port) || undefined,
      }),
      host_header: hostHeader || undefined,
      sni: serverName === '' ? undefined : { ...parameters?.sni, value: serverName },
    },
  }),
  errorFields: { port: 'port', host: 'host', host_header: 'hostHeader', sni: 'serverName' },
});
