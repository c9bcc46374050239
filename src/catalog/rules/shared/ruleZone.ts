import type { Option, OptionValue } from '../../../components';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { hasMinimumPlan, type Zone, type ZonePlan } from '../../../core/zone/zone';
import { useZone } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatUnknownValue } from '../../../i18n/format';

const t = getTranslator('ruleConditions');

export type RuleZone = Pick<Zone, 'name' | 'displayName' | 'plan'>;

const UNKNOWN_ZONE: RuleZone = { name: '', displayName: '', plan: null };

export function useRuleZone(scope: ZoneScope): RuleZone {
  return useZone(scope) ?? UNKNOWN_ZONE;
}

/** Disables `option`, with the reason, on a zone below `minimumPlan`. */
export function restrictOption<Value extends OptionValue>(
  option: Option<Value>,
  zone: RuleZone,
  minimumPlan: ZonePlan = 'free',
): Option<Value> {
  return hasMinimumPlan(zone, minimumPlan)
    ? option
    : {
        ...option,
        isDisabled: true,
        description: t('builder.needsPlan', { plan: formatUnknownValue(minimumPlan) }),
      };
}
