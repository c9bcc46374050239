import type { FormChange, MergeRemoteValues } from '../../../containers';
import { diffFieldValues } from '../../../core/change/fieldChanges';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import {
  createIpAccessRule,
  deleteIpAccessRule,
  getIpAccessRule,
  updateIpAccessRule,
  type IpAccessRule,
  type IpAccessRuleInput,
} from '../../../services/provider/ipAccessRules';
import type { Change } from '../../../store/changes/change';
import { assertUnchanged, defineUndoHandler } from '../../../store/changes/undoHandler';
import { toFormValues, type RuleFormValues } from './formValues';
import { describeMode, describeRule, formatVisitor } from './presentation';
import { ipAccessRulesQuery } from './queries';

const t = getTranslator('ipAccessRules');

type UndoPayload =
  | { operation: 'create'; ruleId: string; after: IpAccessRuleInput }
  | { operation: 'update'; ruleId: string; before: IpAccessRuleInput; after: IpAccessRuleInput }
  | { operation: 'delete'; before: IpAccessRuleInput };

const invalidates = [ipAccessRulesQuery];

function pickInput({ mode, configuration, notes }: IpAccessRuleInput): IpAccessRuleInput {
  return { mode, configuration, notes: notes ?? '' };
}

export const ipAccessRuleUndo = defineUndoHandler(
  'ipAccessRule',
  (payload: UndoPayload, { zoneId }) => ({
    permission: 'firewallServices.edit',
    invalidates,
    async sendRequest(client) {
      if (payload.operation === 'delete') {
        return createIpAccessRule(client, zoneId, payload.before);
      }
      assertUnchanged(
        payload.after,
        pickInput(await getIpAccessRule(client, zoneId, payload.ruleId)),
      );
      return payload.operation === 'create'
        ? deleteIpAccessRule(client, zoneId, payload.ruleId)
        : updateIpAccessRule(client, zoneId, payload.ruleId, payload.before);
    },
  }),
);

export function buildCreateChange(
  { zoneId }: ZoneScope,
  input: IpAccessRuleInput,
): FormChange<IpAccessRule> {
  return {
    summary: t('activity.create', {
      mode: describeMode(input.mode).label,
      visitor: formatVisitor(input),
    }),
    invalidates,
    sendRequest: client => createIpAccessRule(client, zoneId, input),
    createUndo: rule =>
      ipAccessRuleUndo.createRecord({
        operation: 'create',
        ruleId: rule.id,
        after: pickInput(rule),
      }),
  };
}

export function buildUpdateChange(
  { zoneId }: ZoneScope,
  rule: IpAccessRule,
  mergeRemoteValues: MergeRemoteValues<RuleFormValues>,
): FormChange<UndoPayload> {
  return {
    summary: t('activity.update', { visitor: formatVisitor(rule) }),
    invalidates,
    async sendRequest(client) {
      const before = await getIpAccessRule(client, zoneId, rule.id);
      const after = await updateIpAccessRule(
        client,
        zoneId,
        rule.id,
        mergeRemoteValues(toFormValues(before)),
      );
      return {
        operation: 'update',
        ruleId: rule.id,
        before: pickInput(before),
        after: pickInput(after),
      };
    },
    createUndo: ipAccessRuleUndo.createRecord,
  };
}

export function buildDeleteChange(scope: ZoneScope, rule: IpAccessRule): Change {
  return {
    scope,
    permission: 'firewallServices.edit',
    summary: t('activity.delete', { visitor: formatVisitor(rule) }),
    fieldChanges: diffFieldValues(describeRule(rule), []),
    invalidates,
    sendRequest: client => deleteIpAccessRule(client, scope.zoneId, rule.id),
    createUndo: () =>
      ipAccessRuleUndo.createRecord({ operation: 'delete', before: pickInput(rule) }),
  };
}
