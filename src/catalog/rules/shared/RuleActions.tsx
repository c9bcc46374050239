import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Power from 'lucide-react-native/icons/power';
import { useState, type ReactElement } from 'react';

import { PickerSheet, type Option } from '../../../components';
import {
  ChangeRow,
  ChangeSection,
  useConfirmChange,
  type ChangeConfirmation,
} from '../../../containers';
import { isRuleEnabled, type BaseDefinition, type StoredRule } from '../../../core/rules/rule';
import { getTranslator } from '../../../i18n';
import { ConfirmationRow, DeleteResourceRow } from '../../shared';
import { buildDeleteChange, buildMoveChange, buildToggleChange, type RuleTarget } from './changes';
import { describeRuleEffect, formatRuleName } from './presentation';
import { useRuleZone } from './ruleZone';

const t = getTranslator('rules');
const tProducts = getTranslator('ruleProducts');

interface RuleActionsProps<Definition extends BaseDefinition> extends RuleTarget<Definition> {
  rules: readonly StoredRule<Definition>[];
  /** An element of `rules`. */
  rule: StoredRule<Definition>;
  onDuplicate: () => void;
}

export function RuleActions<Definition extends BaseDefinition>({
  rules,
  rule,
  onDuplicate,
  ...target
}: RuleActionsProps<Definition>): ReactElement {
  const { product, scope } = target;
  const confirmChange = useConfirmChange();
  const zone = useRuleZone(scope);
  const [isChoosingPosition, setIsChoosingPosition] = useState(false);

  const description = product.describeRule(rule);
  const name = formatRuleName(description);
  const zoneName = zone.displayName;
  const ruleIndex = rules.indexOf(rule);
  const toggle = isRuleEnabled(rule) ? 'turnOff' : 'turnOn';
  const rowTarget = { scope, permission: product.editPermission };

  function buildToggleConfirmation(): ChangeConfirmation {
    const { sentence, emphasis } = describeRuleEffect(description);
    const warnings = toggle === 'turnOn' ? product.getWarnings?.(rule, zone) : undefined;
    return {
      title: t(`${toggle}.title`, { name }),
      message: t(`${toggle}.message`, { zoneName, effect: sentence }),
      emphasis: [zoneName, ...emphasis],
      warning: warnings?.find(warning => warning !== false),
      confirmLabel: t(`${toggle}.action`),
      icon: Power,
      change: buildToggleChange(target, rule),
      successMessage: t(`${toggle}.done`),
    };
  }

  function confirmMove(index: number): void {
    if (index === ruleIndex) {
      return;
    }
    confirmChange({
      title: t('move.title', { name, position: index + 1 }),
      message: t('move.message', {
        zoneName,
        orderNote: tProducts(`products.${product.id}.orderNote`),
      }),
      emphasis: [zoneName],
      confirmLabel: t('move.confirm'),
      icon: ArrowUpDown,
      change: buildMoveChange(target, rules, rule, index),
      successMessage: t('move.done'),
    });
  }

  function toPositionOption(otherRule: StoredRule<Definition>, index: number): Option<number> {
    const side = index < ruleIndex ? 'before' : 'after';
    return {
      value: index,
      label: t(`move.${index === ruleIndex ? 'current' : side}`, {
        position: index + 1,
        name: formatRuleName(product.describeRule(otherRule)),
      }),
    };
  }

  return (
    <>
      <ChangeSection>
        <ConfirmationRow confirmation={buildToggleConfirmation()} />
        {rules.length > 1 && (
          <ChangeRow
            {...rowTarget}
            icon={ArrowUpDown}
            title={t('move.action')}
            onPress={() => setIsChoosingPosition(true)}
          />
        )}
        <ChangeRow {...rowTarget} icon={CopyPlus} title={t('duplicate')} onPress={onDuplicate} />
        <DeleteResourceRow
          title={t('remove.title', { name })}
          message={t('remove.message', { zoneName })}
          emphasis={[zoneName]}
          warning={description.isSensitive ? t('remove.noUndo') : undefined}
          confirmLabel={t('remove.action')}
          change={buildDeleteChange(target, rule)}
          successMessage={t('remove.done')}
        />
      </ChangeSection>
      <PickerSheet
        isVisible={isChoosingPosition}
        onClose={() => setIsChoosingPosition(false)}
        title={t('move.action')}
        options={rules.map(toPositionOption)}
        value={ruleIndex}
        onSelect={confirmMove}
      />
    </>
  );
}
