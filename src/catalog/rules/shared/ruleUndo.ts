import isEqual from 'fast-deep-equal';

import { ProviderRequestError, requireResource } from '../../../core/errors/providerError';
import type { BaseDefinition, StoredRule } from '../../../core/rules/rule';
import type { RuleEditor } from '../../../services/provider/ruleEditor';
import { assertUnchanged, defineUndoHandler } from '../../../store/changes/undoHandler';
import type { RuleProduct } from './ruleProduct';

export type RuleUndoPayload<Definition> =
  | { operation: 'create'; ruleId: string; after: Definition }
  | { operation: 'update'; ruleId: string; before: Definition; after: Definition }
  | { operation: 'move'; ruleId: string; previousIndex: number; ruleIds: string[] }
  | { operation: 'delete'; before: Definition; followingRuleIds: string[] };

export function requireRule<Definition>(
  { rules }: RuleEditor<Definition>,
  ruleId: string,
): StoredRule<Definition> {
  return requireResource(rules.find(({ id }) => id === ruleId));
}

export function getRuleIds(rules: readonly { id: string }[]): string[] {
  return rules.map(({ id }) => id);
}

function revertChange<Definition extends BaseDefinition>(
  { toDefinition }: RuleProduct<Definition>,
  editor: RuleEditor<Definition>,
  payload: RuleUndoPayload<Definition>,
): Promise<unknown> {
  if (payload.operation === 'delete') {
    if (editor.rules.some(rule => isEqual(toDefinition(rule), payload.before))) {
      throw new ProviderRequestError({ kind: 'conflict' });
    }
    const index = editor.rules.findIndex(({ id }) => payload.followingRuleIds.includes(id));
    return editor.createRule(payload.before, index < 0 ? undefined : index);
  }
  if (payload.operation === 'move') {
    assertUnchanged(payload.ruleIds, getRuleIds(editor.rules));
    return editor.moveRule(payload.ruleId, payload.previousIndex);
  }
  assertUnchanged(payload.after, toDefinition(requireRule(editor, payload.ruleId)));
  return payload.operation === 'create'
    ? editor.deleteRule(payload.ruleId)
    : editor.updateRule(payload.ruleId, payload.before);
}

export function createRuleUndoHandler<Definition extends BaseDefinition>(
  product: RuleProduct<Definition>,
): ReturnType<typeof defineUndoHandler<RuleUndoPayload<Definition>>> {
  return defineUndoHandler(
    `${product.id}Rule`,
    (payload: RuleUndoPayload<Definition>, { zoneId }) => ({
      permission: product.editPermission,
      invalidates: [product.query],
      sendRequest: async client =>
        revertChange(product, await product.loadEditor(client, zoneId), payload),
    }),
  );
}
