import { useState, type ReactElement } from 'react';
import { useFormContext, type FieldPath } from 'react-hook-form';

import { Banner, ModalFrame, RowGroup } from '../../../components';
import { ErrorState, FormSwitchRow, GuidedForm } from '../../../containers';
import type { ProviderError } from '../../../core/errors/providerError';
import type { BaseDefinition } from '../../../core/rules/rule';
import { useAppNavigation } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { buildCreateChange, buildUpdateChange } from './changes';
import { DryRunStatus } from './DryRunStatus';
import { describeRuleEffect, describeRuleFields, formatOtherSettings } from './presentation';
import {
  INDEPENDENT_FIELD_NAMES,
  type BaseFormValues,
  type RuleFormDefinition,
  type RuleFormParams,
  type RuleProduct,
} from './ruleProduct';
import { appendFields } from './rulesetForm';
import { useRuleZone } from './ruleZone';

const t = getTranslator('rules');

interface RuleFormProps<
  Definition extends BaseDefinition,
  Values extends BaseFormValues,
> extends RuleFormParams {
  product: RuleProduct<Definition>;
  form: RuleFormDefinition<Definition, Values>;
}

function StatusFields({ hasPositionChoice }: { hasPositionChoice: boolean }): ReactElement {
  const { control } = useFormContext<BaseFormValues>();
  return (
    <RowGroup>
      <FormSwitchRow control={control} name="isEnabled" title={t('form.isOn')} />
      {hasPositionChoice && (
        <FormSwitchRow control={control} name="runsFirst" title={t('form.runsFirst')} />
      )}
    </RowGroup>
  );
}

/** The outermost known property decides: `/action_parameters/uri/path/expression` is the path. */
function locateError<Values extends BaseFormValues>(
  { pointer = '', message }: ProviderError,
  errorFields: Partial<Record<string, FieldPath<Values>>>,
): { fieldName: FieldPath<Values>; message?: string } | undefined {
  const fieldName = pointer
    .split('/')
    .map(property => errorFields[property])
    .find(name => name !== undefined);
  return fieldName === undefined ? undefined : { fieldName, message };
}

export function RuleForm<Definition extends BaseDefinition, Values extends BaseFormValues>({
  product,
  form,
  scope,
  ruleId,
  isCopy,
  templateId,
  prefill,
}: RuleFormProps<Definition, Values>): ReactElement {
  const navigation = useAppNavigation();
  const zone = useRuleZone(scope);
  const rules = product.useRules(scope).data ?? [];
  // The edits are relative to the rule as it was when the form opened.
  const [sourceRule] = useState(() => rules.find(({ id }) => id === ruleId));
  if (ruleId !== undefined && sourceRule === undefined) {
    return (
      <ModalFrame title={t('edit')} onClose={() => navigation.goBack()}>
        <ErrorState error={{ kind: 'notFound' }} />
      </ModalFrame>
    );
  }

  const { editPermission, loadDryRunEditor } = product;
  const editedRule = isCopy ? undefined : sourceRule;
  const source = sourceRule ? product.toDefinition(sourceRule) : form.createBlankDefinition(zone);
  const base = isCopy ? product.createCopy(source) : source;
  const template = form.templates.find(({ id }) => id === templateId);
  const initialValues: Values = {
    ...form.readValues(base, zone),
    ...template?.createValues(zone),
    ...prefill,
  };
  const toDefinition = (values: Values): Definition => form.applyValues(base, values, zone);

  function renderDryRun(values: Values): ReactElement | undefined {
    return (
      loadDryRunEditor && (
        <DryRunStatus
          scope={scope}
          permission={editPermission}
          sendDryRun={async client => {
            const editor = await loadDryRunEditor(client, scope.zoneId);
            return editedRule
              ? editor.updateRule(editedRule.id, toDefinition(values))
              : editor.createRule(toDefinition(values));
          }}
        />
      )
    );
  }

  return (
    <GuidedForm<Values, unknown>
      title={t(editedRule ? 'edit' : 'form.newTitle')}
      scope={scope}
      permission={editPermission}
      isEdit={editedRule !== undefined}
      schema={form.createSchema(zone)}
      initialValues={initialValues}
      steps={appendFields(
        form.createSteps(scope, zone, initialValues),
        <StatusFields hasPositionChoice={!editedRule && rules.length > 0} />,
      )}
      independentFieldNames={INDEPENDENT_FIELD_NAMES}
      describeValues={values => [
        ...describeRuleFields(product, toDefinition(values)),
        { label: t('fields.position'), value: values.runsFirst ? t('form.first') : '' },
      ]}
      describeEffect={values => {
        const definition = toDefinition(values);
        const { sentence, emphasis } = describeRuleEffect(product.describeRule(definition));
        return values.isEnabled
          ? { sentence, emphasis, warnings: product.getWarnings?.(definition, zone) }
          : { sentence: t('effect.whileOff', { effect: sentence }), emphasis };
      }}
      renderReviewStatus={renderDryRun}
      renderReviewDetails={values => {
        const otherSettings = formatOtherSettings(product.describeRule(toDefinition(values)));
        return (
          otherSettings !== '' && (
            <Banner tone="neutral" title={t('form.kept')} message={otherSettings} />
          )
        );
      }}
      createChanges={(values, mergeRemoteValues) => [
        editedRule
          ? buildUpdateChange({ product, scope }, editedRule, toDefinition(values), fresh =>
              form.applyValues(fresh, mergeRemoteValues(form.readValues(fresh, zone)), zone),
            )
          : buildCreateChange(
              { product, scope },
              toDefinition(values),
              values.runsFirst ? 0 : undefined,
            ),
      ]}
      locateError={error => locateError(error, form.errorFields)}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}
