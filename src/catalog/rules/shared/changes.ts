import type { UndoRecord } from '../../../core/activity/activityEntry';
import { diffFieldValues } from '../../../core/change/fieldChanges';
import { isRuleEnabled, type BaseDefinition, type StoredRule } from '../../../core/rules/rule';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { RuleEditor } from '../../../services/provider/ruleEditor';
import type { Change } from '../../../store/changes/change';
import { assertUnchanged } from '../../../store/changes/undoHandler';
import { describeRuleEffect, describeRuleFields, formatRuleName } from './presentation';
import type { RuleProduct } from './ruleProduct';
import { createRuleUndoHandler, getRuleIds, requireRule, type RuleUndoPayload } from './ruleUndo';

const t = getTranslator('rules');
const tProducts = getTranslator('ruleProducts');

export interface RuleTarget<Definition extends BaseDefinition> {
  product: RuleProduct<Definition>;
  scope: ZoneScope;
}

interface RuleWrite<Definition> {
  operation: 'create' | 'update' | 'turnOn' | 'turnOff' | 'move' | 'delete';
  /** The versions of the rule that the user saw. The first one names the activity entry. */
  definitions: [Definition, ...Definition[]];
  send: (editor: RuleEditor<Definition>) => Promise<RuleUndoPayload<Definition> | undefined>;
}

/** Every write first reads the list again, so none is based on a stale or failed read. */
function buildChange<Definition extends BaseDefinition>(
  { product, scope }: RuleTarget<Definition>,
  { operation, definitions, send }: RuleWrite<Definition>,
): Change<RuleUndoPayload<Definition> | undefined> {
  const isSensitive = (definition: Definition): boolean =>
    product.describeRule(definition).isSensitive;
  const hasSensitiveValue = operation !== 'move' && definitions.some(isSensitive);

  // The fresh copy can hold a header value that the user's copy did not.
  const isStorable = (payload: RuleUndoPayload<Definition>): boolean =>
    !('before' in payload && isSensitive(payload.before)) &&
    !('after' in payload && isSensitive(payload.after));
  const createUndo = (payload: RuleUndoPayload<Definition> | undefined): UndoRecord | undefined =>
    payload && isStorable(payload)
      ? createRuleUndoHandler(product).createRecord(payload)
      : undefined;

  return {
    scope,
    permission: product.editPermission,
    summary: t(`activity.${operation}`, {
      noun: tProducts(`products.${product.id}.noun`),
      name: formatRuleName(product.describeRule(definitions[0])),
    }),
    invalidates: [product.query],
    hasSensitiveValue,
    sendRequest: async client => send(await product.loadEditor(client, scope.zoneId)),
    createUndo: hasSensitiveValue ? undefined : createUndo,
  };
}

async function sendUpdate<Definition extends BaseDefinition>(
  { toDefinition }: RuleProduct<Definition>,
  editor: RuleEditor<Definition>,
  ruleId: string,
  applyEdits: (fresh: Definition) => Definition,
): Promise<RuleUndoPayload<Definition> | undefined> {
  const before = toDefinition(requireRule(editor, ruleId));
  const rule = await editor.updateRule(ruleId, applyEdits(before));
  return rule && { operation: 'update', ruleId, before, after: toDefinition(rule) };
}

export function buildCreateChange<Definition extends BaseDefinition>(
  target: RuleTarget<Definition>,
  definition: Definition,
  index?: number,
): Change {
  return buildChange(target, {
    operation: 'create',
    definitions: [definition],
    async send(editor) {
      const rule = await editor.createRule(definition, index);
      return (
        rule && { operation: 'create', ruleId: rule.id, after: target.product.toDefinition(rule) }
      );
    },
  });
}

/** `reviewed` is what the user confirmed. `applyEdits` makes the same edits to the fresh copy. */
export function buildUpdateChange<Definition extends BaseDefinition>(
  target: RuleTarget<Definition>,
  rule: StoredRule<Definition>,
  reviewed: Definition,
  applyEdits: (fresh: Definition) => Definition,
): Change {
  return buildChange(target, {
    operation: 'update',
    definitions: [reviewed, rule],
    send: editor => sendUpdate(target.product, editor, rule.id, applyEdits),
  });
}

/** Turning on is refused when the fresh rule has another effect than the one that was confirmed. */
export function buildToggleChange<Definition extends BaseDefinition>(
  target: RuleTarget<Definition>,
  rule: StoredRule<Definition>,
): Change {
  const { product } = target;
  const enabled = !isRuleEnabled(rule);
  const formatEffect = (definition: Definition): string =>
    describeRuleEffect(product.describeRule(definition)).sentence;

  function applyToggle(fresh: Definition): Definition {
    if (enabled) {
      assertUnchanged(formatEffect(rule), formatEffect(fresh));
    }
    return { ...fresh, enabled };
  }

  return {
    ...buildChange(target, {
      operation: enabled ? 'turnOn' : 'turnOff',
      definitions: [rule],
      send: editor => sendUpdate(product, editor, rule.id, applyToggle),
    }),
    fieldChanges: diffFieldValues(
      describeRuleFields(product, rule),
      describeRuleFields(product, { ...rule, enabled }),
    ),
  };
}

/** `index` refers to the order of `rules`, so the move is refused when that order has changed. */
export function buildMoveChange<Definition extends BaseDefinition>(
  target: RuleTarget<Definition>,
  rules: readonly StoredRule<Definition>[],
  rule: StoredRule<Definition>,
  index: number,
): Change {
  const previousIndex = getRuleIds(rules).indexOf(rule.id);
  const ruleIds = getRuleIds(rules).filter(id => id !== rule.id);
  ruleIds.splice(index, 0, rule.id);
  return {
    ...buildChange(target, {
      operation: 'move',
      definitions: [rule],
      async send(editor) {
        assertUnchanged(getRuleIds(rules), getRuleIds(editor.rules));
        await editor.moveRule(rule.id, index);
        return { operation: 'move', ruleId: rule.id, previousIndex, ruleIds };
      },
    }),
    fieldChanges: [
      { label: t('fields.position'), before: String(previousIndex + 1), after: String(index + 1) },
    ],
  };
}

export function buildDeleteChange<Definition extends BaseDefinition>(
  target: RuleTarget<Definition>,
  rule: StoredRule<Definition>,
): Change {
  return {
    ...buildChange(target, {
      operation: 'delete',
      definitions: [rule],
      async send(editor) {
        const freshRule = requireRule(editor, rule.id);
        await editor.deleteRule(rule.id);
        return {
          operation: 'delete',
          before: target.product.toDefinition(freshRule),
          followingRuleIds: getRuleIds(editor.rules.slice(editor.rules.indexOf(freshRule) + 1)),
        };
      },
    }),
    fieldChanges: diffFieldValues(describeRuleFields(target.product, rule), []),
  };
}
