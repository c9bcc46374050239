import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';

import { ChangeRow, ChangeSection } from '../../../containers';
import { findPrecedenceBefore } from '../../../core/gateway/precedence';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { GatewayRule } from '../../../services/provider/gatewayRules';
import { ConfirmationRow, DeleteResourceRow } from '../../shared';
import { buildDeleteChange, buildMoveUpChange, buildToggleChange } from './changes';
import { describeRuleEffect, locateRule } from './presentation';

const t = getTranslator('gatewayRules');

interface GatewayRuleActionsProps {
  scope: AccountScope;
  rule: GatewayRule;
  allRules: readonly GatewayRule[];
}

export function GatewayRuleActions({
  scope,
  rule,
  allRules,
}: GatewayRuleActionsProps): ReactElement {
  const { name, enabled: isEnabled = false } = rule;
  const toggleAction = isEnabled ? 'disable' : 'enable';
  const { previousRule } = locateRule(allRules, rule);

  function renderMoveUpRow(otherRule: GatewayRule): ReactElement {
    const usedPrecedences = allRules.map(other => other.precedence ?? 0);
    const precedence = findPrecedenceBefore(usedPrecedences, otherRule.precedence ?? 0);
    return precedence === null ? (
      <ChangeRow
        scope={scope}
        permission="zeroTrust.edit"
        icon={ArrowUp}
        title={t('moveUp.action')}
        subtitle={t('moveUp.noGap')}
        isDisabled
      />
    ) : (
      <ConfirmationRow
        confirmation={{
          icon: ArrowUp,
          title: t('moveUp.title', { name }),
          message: t('moveUp.message', { otherName: otherRule.name }),
          emphasis: [otherRule.name],
          confirmLabel: t('moveUp.action'),
          change: buildMoveUpChange(scope, rule, precedence, allRules),
          successMessage: t('moveUp.done'),
        }}
      />
    );
  }

  return (
    <ChangeSection>
      <ConfirmationRow
        confirmation={{
          icon: Power,
          title: t(`${toggleAction}.title`, { name }),
          message: isEnabled ? t('disable.message') : describeRuleEffect(rule).sentence,
          warning: !isEnabled && rule.action === 'block' ? t('form.lockoutWarning') : undefined,
          confirmLabel: t(`${toggleAction}.action`),
          change: buildToggleChange(scope, rule, !isEnabled),
          successMessage: t(`${toggleAction}.done`),
        }}
      />
      {previousRule && renderMoveUpRow(previousRule)}
      <DeleteResourceRow
        title={t('remove.title', { name })}
        message={t('remove.message')}
        confirmLabel={t('remove.action')}
        change={buildDeleteChange(scope, rule)}
        successMessage={t('remove.done')}
      />
    </ChangeSection>
  );
}
