import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { Chip, Field, HStack, ListRow, RowGroup, VStack } from '../../../components';
import { FormMultiSelect, FormTextField } from '../../../containers';
import type { QueryResult } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { COUNTRY_OPTIONS } from '../../../i18n/countries';
import type { ServiceToken } from '../../../services/provider/serviceTokens';
import { getPickerHint } from '../../shared';
import {
  getMainField,
  requiresSignIn,
  RULE_FIELDS,
  type PolicyFormValues,
  type RuleField,
} from './formValues';
import { describeGroup, type GroupName } from './presentation';

const t = getTranslator('accessPolicies');

interface RuleGroupFieldsProps {
  control: Control<PolicyFormValues>;
  values: PolicyFormValues;
  groupName: GroupName;
  serviceTokens: QueryResult<ServiceToken[]>;
}

/** Shows the fields of one rule group that have values, and offers the others. */
export function RuleGroupFields({
  control,
  values: { access },
  groupName,
  serviceTokens,
}: RuleGroupFieldsProps): ReactElement {
  const group = access[groupName];
  const [openedFields, setOpenedFields] = useState(() =>
    RULE_FIELDS.filter(field => group[field].length > 0),
  );
  const mainField =
    groupName === 'include' && !group.isEveryone ? getMainField(access.decision) : undefined;
  const shownFields = RULE_FIELDS.filter(
    field => field === mainField || openedFields.includes(field) || group[field].length > 0,
  );
  const offeredFields = RULE_FIELDS.filter(
    field =>
      !shownFields.includes(field) && (field !== 'identities' || requiresSignIn(access.decision)),
  );

  // Only the include step has a switch for `everyone`.
  const keptRules =
    group.isEveryone && groupName !== 'include'
      ? [{ everyone: {} }, ...group.otherRules]
      : group.otherRules;
  const tokenNames = new Map(serviceTokens.data?.map(({ id, name }) => [id, name]));
  const tokenOptions = [...new Set([...tokenNames.keys(), ...group.serviceTokenIds])].map(id => ({
    value: id,
    label: tokenNames.get(id) ?? t('form.unknownServiceToken'),
  }));

  function renderField(field: RuleField): ReactElement {
    const props = {
      control,
      name: `access.${groupName}.${field}`,
      label: t(`form.labels.${groupName}.${field}`),
    } as const;
    switch (field) {
      case 'identities':
        return (
          <FormTextField
            key={field}
            {...props}
            multiline
            keyboardType="email-address"
            hint={t('form.identitiesHint')}
          />
        );
      case 'ipRanges':
        return (
          <FormTextField
            key={field}
            {...props}
            multiline
            variant="code"
            keyboardType="numbers-and-punctuation"
            hint={t('form.ipRangesHint')}
          />
        );
      case 'countryCodes':
        return <FormMultiSelect key={field} {...props} options={COUNTRY_OPTIONS} />;
      case 'serviceTokenIds':
        return (
          <FormMultiSelect
            key={field}
            {...props}
            options={tokenOptions}
            hint={getPickerHint(serviceTokens)}
          />
        );
    }
  }

  return (
    <VStack gap="card">
      {shownFields.map(renderField)}
      <HStack rowGap="none" canWrap>
        {offeredFields.map(field => (
          <Chip
            key={field}
            icon={Plus}
            label={t(`form.labels.include.${field}`)}
            accessibilityLabel={t('form.addField', {
              label: t(`form.labels.${groupName}.${field}`),
            })}
            onPress={() => setOpenedFields([...openedFields, field])}
          />
        ))}
      </HStack>
      {keptRules.length > 0 && (
        <Field label={t('form.otherRules')} hint={t('form.otherRulesHint')}>
          <RowGroup>
            {describeGroup({ [groupName]: keptRules }, groupName, serviceTokens.data ?? []).map(
              ({ icon, title }, index) => (
                <ListRow key={index} icon={icon} iconTone="neutral" title={title} />
              ),
            )}
          </RowGroup>
        </Field>
      )}
    </VStack>
  );
}
