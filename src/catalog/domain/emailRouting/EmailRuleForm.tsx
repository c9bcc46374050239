import Inbox from 'lucide-react-native/icons/inbox';
import Mail from 'lucide-react-native/icons/mail';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { RowGroup, type Option } from '../../../components';
import {
  FormOptionCards,
  FormSwitchRow,
  FormTextField,
  GuidedForm,
  type FormChange,
  type FormStep,
} from '../../../containers';
import { formatHostname } from '../../../core/network/hostname';
import { toAccountScope, type ZoneScope } from '../../../core/scope/providerScope';
import { useOptionalProviderQuery, useProviderQuery, useZone } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import {
  CATCH_ALL_RULE_ID,
  createEmailRule,
  updateEmailRule,
  type EmailRule,
  type EmailRuleInput,
} from '../../../services/provider/emailRouting';
import { defineFormPage } from '../../shared';
import { DestinationField } from './DestinationField';
import {
  createEmailRuleSchema,
  NEW_RULE_VALUES,
  toEmailRuleInput,
  toEmailRuleValues,
  type EmailRuleValues,
} from './formValues';
import {
  describeEmailRule,
  formatRuleAction,
  formatRuleAddress,
  formatRuleEffect,
} from './presentation';
import { catchAllQuery, emailRulesQuery, routingSettingsQuery } from './queries';

const t = getTranslator('emailRouting');

function createAddressStep(domain: string): FormStep<EmailRuleValues> {
  return {
    question: t('form.addressQuestion'),
    fieldNames: ['localPart'],
    render: ({ control }) => (
      <FormTextField
        control={control}
        name="localPart"
        keyboardType="email-address"
        label={t('fields.address')}
        hint={t('form.addressHint')}
        suffix={`@${formatHostname(domain)}`}
      />
    ),
  };
}

function createActionStep(
  scope: ZoneScope,
  rule: EmailRule | undefined,
): FormStep<EmailRuleValues> {
  const options: Option[] = [
    { value: 'forward', label: t('form.forward'), description: t('form.forwardHint'), icon: Inbox },
    {
      value: 'drop',
      label: t('form.drop'),
      description: t('form.dropHint'),
      icon: Trash2,
      tone: 'danger',
    },
  ];
  if (rule && toEmailRuleValues(rule).action === 'keep') {
    options.unshift({
      value: 'keep',
      label: t('form.keep'),
      description: formatRuleAction(rule),
      icon: Mail,
    });
  }
  return {
    question: t('form.actionQuestion'),
    fieldNames: ['action', 'destination', 'enabled'],
    render: ({ control }, { action }) => (
      <>
        {rule && (
          <RowGroup>
            <FormSwitchRow control={control} name="enabled" title={t('fields.enabled')} />
          </RowGroup>
        )}
        <FormOptionCards control={control} name="action" options={options} />
        {action === 'forward' && (
          <DestinationField scope={toAccountScope(scope)} control={control} />
        )}
      </>
    ),
  };
}

interface EmailRuleFormProps {
  scope: ZoneScope;
  /** The rule to edit. The catch-all rule must have the id `CATCH_ALL_RULE_ID`. */
  rule?: EmailRule;
}

function EmailRuleForm({ scope, rule }: EmailRuleFormProps): ReactElement {
  const zoneName = useZone(scope)?.name ?? '';
  const { data: rules = [] } = useProviderQuery(emailRulesQuery, scope);
  const isRoutingDisabled =
    useOptionalProviderQuery(routingSettingsQuery, scope).data?.enabled === false;
  const currentAddress = rule?.matchers?.[0]?.value;
  // An existing address can be on a subdomain of the zone.
  const domain =
    rule?.id === CATCH_ALL_RULE_ID ? null : (currentAddress?.split('@')[1] ?? zoneName);
  const actionStep = createActionStep(scope, rule);
  const toInput = (values: EmailRuleValues): EmailRuleInput =>
    toEmailRuleInput(values, domain, rule);

  return (
    <GuidedForm
      title={domain === null ? t('catchAll.title') : t(rule ? 'edit' : 'add')}
      scope={scope}
      permission="emailRoutingRules.edit"
      isEdit={rule !== undefined}
      schema={createEmailRuleSchema(
        domain,
        rules.filter(({ matchers }) => matchers?.[0]?.value !== currentAddress),
        currentAddress?.split('@')[0],
      )}
      initialValues={rule ? toEmailRuleValues(rule) : NEW_RULE_VALUES}
      steps={domain === null ? [actionStep] : [createAddressStep(domain), actionStep]}
      describeValues={values => describeEmailRule(toInput(values))}
      describeEffect={values => ({
        sentence: formatRuleEffect(toInput(values)),
        emphasis: [formatRuleAddress(toInput(values)), values.destination].filter(Boolean),
        warnings: [
          values.enabled && values.action === 'drop' && t('form.dropWarning'),
          isRoutingDisabled && t('routing.offMessage'),
        ],
      })}
      createChanges={(values, mergeRemoteValues): FormChange[] => [
        {
          summary: t(rule ? 'activity.update' : 'activity.create', {
            address: formatRuleAddress(toInput(values)),
          }),
          invalidates: [emailRulesQuery, catchAllQuery],
          sendRequest: client =>
            rule
              ? updateEmailRule(client, scope.zoneId, rule.id, remoteRule =>
                  toEmailRuleInput(
                    mergeRemoteValues(toEmailRuleValues(remoteRule)),
                    domain,
                    remoteRule,
                  ),
                )
              : createEmailRule(client, scope.zoneId, toInput(values)),
        },
      ]}
      locateError={({ pointer = '' }, { action }) => {
        if (pointer.startsWith('/matchers')) {
          return { fieldName: 'localPart' };
        }
        return pointer.startsWith('/actions')
          ? { fieldName: action === 'forward' ? 'destination' : 'action' }
          : undefined;
      }}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const emailRuleFormPage = defineFormPage('emailRuleForm', EmailRuleForm);
