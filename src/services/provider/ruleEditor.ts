import type { StoredRule } from '../../core/rules/rule';

/** A freshly read list of rules, and the writes that are based on it. */
export interface RuleEditor<Definition> {
  /** In execution order. */
  rules: StoredRule<Definition>[];
  /** Without `index`, the rule is added last. */
  createRule: (
    definition: Definition,
    index?: number,
  ) => Promise<StoredRule<Definition> | undefined>;
  updateRule: (
    ruleId: string,
    definition: Definition,
  ) => Promise<StoredRule<Definition> | undefined>;
  /** `index` is the rule's index after the move. */
  moveRule: (ruleId: string, index: number) => Promise<unknown>;
  deleteRule: (ruleId: string) => Promise<unknown>;
}
