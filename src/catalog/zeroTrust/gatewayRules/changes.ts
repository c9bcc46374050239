import type { FormChange, MergeRemoteValues } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import {
  createGatewayRule,
  deleteGatewayRule,
  getGatewayRule,
  listGatewayRules,
  patchGatewayRule,
  updateGatewayRule,
  type GatewayRule,
} from '../../../services/provider/gatewayRules';
import type { Change } from '../../../store/changes/change';
import { assertUnchanged, defineUndoHandler } from '../../../store/changes/undoHandler';
import { toFormValues, toRuleInput, type RuleFormValues } from './formValues';
import { describeRuleEffect } from './presentation';
import { gatewayRulesQuery } from './queries';

const t = getTranslator('gatewayRules');

interface RuleToggle {
  ruleId: string;
  isEnabled: boolean;
  updatedAt: GatewayRule['updated_at'];
}

const RULE_CHANGE = { permission: 'zeroTrust.edit', invalidates: [gatewayRulesQuery] } as const;

export const ruleToggleUndo = defineUndoHandler(
  'gatewayRuleToggle',
  ({ ruleId, isEnabled, updatedAt }: RuleToggle, { accountId }) => ({
    ...RULE_CHANGE,
    async sendRequest(client) {
      const current = await getGatewayRule(client, accountId, ruleId);
      assertUnchanged([isEnabled, updatedAt], [current.enabled, current.updated_at]);
      return patchGatewayRule(client, accountId, ruleId, { enabled: !isEnabled });
    },
  }),
);

export function buildCreateChange({ accountId }: AccountScope, values: RuleFormValues): FormChange {
  return {
    ...RULE_CHANGE,
    summary: t('activity.create', { name: values.name }),
    sendRequest: client => createGatewayRule(client, accountId, toRuleInput(values)),
  };
}

export function buildUpdateChange(
  { accountId }: AccountScope,
  { id, name }: GatewayRule,
  mergeRemoteValues: MergeRemoteValues<RuleFormValues>,
): FormChange {
  return {
    ...RULE_CHANGE,
    summary: t('activity.update', { name }),
    async sendRequest(client) {
      const current = await getGatewayRule(client, accountId, id);
      return updateGatewayRule(
        client,
        accountId,
        current,
        toRuleInput(mergeRemoteValues(toFormValues(current)), current),
      );
    },
  };
}

export function buildToggleChange(
  scope: AccountScope,
  { id: ruleId, name }: GatewayRule,
  isEnabled: boolean,
): Change<GatewayRule> {
  return {
    ...RULE_CHANGE,
    scope,
    summary: t(isEnabled ? 'activity.enable' : 'activity.disable', { name }),
    sendRequest: client =>
      patchGatewayRule(client, scope.accountId, ruleId, { enabled: isEnabled }),
    createUndo: rule =>
      ruleToggleUndo.createRecord({ ruleId, isEnabled, updatedAt: rule.updated_at }),
  };
}

function getPrecedencesById(rules: readonly GatewayRule[]): Record<string, unknown> {
  return Object.fromEntries(rules.map(({ id, precedence }) => [id, precedence]));
}

/** `precedence` is relative to `allRules`, so the move is refused when their order has changed. */
export function buildMoveUpChange(
  scope: AccountScope,
  { id, name }: GatewayRule,
  precedence: number,
  allRules: readonly GatewayRule[],
): Change {
  return {
    ...RULE_CHANGE,
    scope,
    summary: t('activity.moveUp', { name }),
    async sendRequest(client) {
      const currentRules = await listGatewayRules(client, scope.accountId);
      assertUnchanged(getPrecedencesById(allRules), getPrecedencesById(currentRules));
      return patchGatewayRule(client, scope.accountId, id, { precedence });
    },
  };
}

export function buildDeleteChange(scope: AccountScope, rule: GatewayRule): Change {
  return {
    ...RULE_CHANGE,
    scope,
    summary: t('activity.delete', { name: rule.name }),
    fieldChanges: [{ label: t('detailTitle'), before: describeRuleEffect(rule).sentence }],
    sendRequest: client => deleteGatewayRule(client, scope.accountId, rule.id),
  };
}
