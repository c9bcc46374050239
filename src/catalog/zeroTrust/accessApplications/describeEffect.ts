import type { FormEffect } from '../../../containers';
import { toRuleGroup } from '../../../core/access/accessRules';
import { getTranslator } from '../../../i18n';
import { formatList } from '../../../i18n/format';
import type { AccessApplication } from '../../../services/provider/accessApplications';
import type { AccessPolicy } from '../../../services/provider/accessPolicies';
import { formatShortList } from '../../shared';
import { toApplicationInput, type ApplicationFormValues } from './formValues';
import { listAddresses } from './presentation';

const t = getTranslator('accessApplications');
const tPolicies = getTranslator('accessPolicies');

/** Access stops at the first policy that matches, so a Block policy overrides no earlier one. */
function getOrderWarning(policies: readonly AccessPolicy[]): string | false {
  const allowIndex = policies.findIndex(({ decision }) => decision === 'allow');
  const allowPolicy = policies[allowIndex];
  const blockPolicy = policies.find(
    ({ decision }, index) => decision === 'deny' && index > allowIndex,
  );
  return allowPolicy && blockPolicy
    ? t('form.orderWarning', { allowName: allowPolicy.name, blockName: blockPolicy.name })
    : false;
}

/** `policies` are those of `values.policyIds`, in evaluation order. */
export function describeApplicationEffect(
  values: ApplicationFormValues,
  policies: readonly AccessPolicy[],
  current: AccessApplication | undefined,
): FormEffect {
  const addresses = listAddresses(toApplicationInput(values, current));
  const removedAddresses = listAddresses(current ?? {}).filter(
    address => !addresses.includes(address),
  );
  const names = policies.map(({ name }) => name);
  const decisions = policies.map(({ decision }) => decision);
  const openPolicy = policies.find(
    ({ decision, include }) => decision !== 'deny' && toRuleGroup(include).isEveryone,
  );
  return {
    sentence: t(names.length > 0 ? 'form.effect' : 'form.closedEffect', {
      address: formatShortList(addresses, 'and') || values.name,
      policies: formatList(names),
    }),
    emphasis: [...addresses, ...names],
    warnings: [
      !decisions.includes('allow') && t('form.lockoutWarning'),
      decisions.includes('bypass') && tPolicies('form.bypassWarning'),
      openPolicy !== undefined && t('form.everyoneWarning', { name: openPolicy.name }),
      getOrderWarning(policies),
      ...removedAddresses.map(address => t('form.movedWarning', { address })),
    ],
  };
}
