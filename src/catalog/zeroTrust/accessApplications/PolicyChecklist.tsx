import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Chip, HStack, OptionRow, RowGroup } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useOptionalProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { AccessPolicy } from '../../../services/provider/accessPolicies';
import { useOpenPage } from '../../shared';
import { policyFormPage } from '../accessPolicies/PolicyForm';
import { describePolicyEffect } from '../accessPolicies/presentation';
import { serviceTokensQuery } from '../serviceTokens/queries';
import type { ApplicationFormValues } from './formValues';

const t = getTranslator('accessApplications');

interface PolicyChecklistProps {
  scope: AccountScope;
  control: Control<ApplicationFormValues>;
  policies: readonly AccessPolicy[];
}

export function PolicyChecklist({ scope, control, policies }: PolicyChecklistProps): ReactElement {
  const openPage = useOpenPage();
  const { data: serviceTokens = [] } = useOptionalProviderQuery(serviceTokensQuery, scope);
  const { value: policyIds, onChange } = useController({ control, name: 'policyIds' }).field;

  function togglePolicy(policyId: string): void {
    onChange(
      policyIds.includes(policyId)
        ? policyIds.filter(id => id !== policyId)
        : [...policyIds, policyId],
    );
  }

  return (
    <>
      <RowGroup>
        {policies.map(policy => (
          <OptionRow
            key={policy.id}
            role="checkbox"
            option={{
              value: policy.id,
              label: policy.name,
              description: describePolicyEffect(policy, serviceTokens).sentence,
            }}
            isChecked={policyIds.includes(policy.id)}
            onPress={() => togglePolicy(policy.id)}
          />
        ))}
      </RowGroup>
      <HStack>
        <Chip
          icon={Plus}
          label={t('form.newPolicy')}
          onPress={() => openPage(policyFormPage, { scope })}
        />
      </HStack>
    </>
  );
}
