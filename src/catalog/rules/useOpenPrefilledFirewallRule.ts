import { createBuilderDraft } from '../../core/expression/conditionDraft';
import { createConditionRow } from '../../core/expression/conditionRow';
import type { ZoneScope } from '../../core/scope/providerScope';
import { getTranslator } from '../../i18n';
import { useOpenPage } from '../shared';
import { formatFieldValue } from './conditions/sentences';
import { firewallScreens } from './firewall';

const t = getTranslator('rules');

interface RequestMatch {
  field: 'asn' | 'country' | 'path';
  value: string;
}

/** Returns a function that opens the form of a firewall rule that blocks the requests of `match`. */
export function useOpenPrefilledFirewallRule(scope: ZoneScope): (match: RequestMatch) => void {
  const openPage = useOpenPage();
  return ({ field, value }) => {
    const text = field === 'asn' ? value.replace(/^AS/i, '') : value;
    openPage(firewallScreens.formPage, {
      scope,
      prefill: {
        name: t(field === 'path' ? 'form.pathRuleName' : 'form.sourceRuleName', {
          value: formatFieldValue(field, text),
        }),
        action: 'block',
        condition: createBuilderDraft(createConditionRow(field, { text })),
      },
    });
  };
}
