import { buildOutline } from '../../../core/expression/outline';
import { setAccessLevel } from '../../../core/permissions/permission';
import {
  hasHeaderValue,
  toRuleDefinition,
  type RuleDefinition,
  type RulesetPhase,
} from '../../../core/rules/rule';
import { listOtherParameters } from '../../../core/rules/ruleParameters';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { getEntryPointPath, loadRulesetEditor } from '../../../services/provider/rulesets';
import { rulesetQueries } from '../../../store/rulesets/rulesetQueries';
import type { ActionDescription, RuleProduct } from './ruleProduct';

const t = getTranslator('rules');

type RulesetProduct = RuleProduct<RuleDefinition>;

interface RulesetProductOptions extends Pick<RulesetProduct, 'id' | 'icon' | 'getWarnings'> {
  phase: RulesetPhase;
  quotas?: RulesetProduct['quotas'];
  /** Returns the dotted paths, within a rule, of the settings that the product's form shows. */
  getShownPaths: (definition: RuleDefinition) => string[];
  describeAction: (definition: RuleDefinition) => ActionDescription;
}

const STANDARD_QUOTAS = { free: 10, pro: 25, business: 50 };
const COMMON_PATHS = [
  'id',
  'ref',
  'version',
  'last_updated',
  'categories',
  'description',
  'enabled',
  'expression',
  'action',
];

export function defineRulesetProduct({
  phase,
  quotas = STANDARD_QUOTAS,
  getShownPaths,
  describeAction,
  ...options
}: RulesetProductOptions): RulesetProduct {
  const query = rulesetQueries[phase];
  return {
    ...options,
    quotas,
    query,
    editPermission: setAccessLevel(query.permission, 'edit'),
    getListPath: zoneId => getEntryPointPath(zoneId, phase),
    useRules(scope) {
      const result = useProviderQuery(query, scope);
      return { ...result, data: result.data?.rules };
    },
    loadEditor: (client, zoneId) => loadRulesetEditor(client, zoneId, phase),
    loadDryRunEditor: (client, zoneId) =>
      loadRulesetEditor(client, zoneId, phase, { isDryRun: true }),
    toDefinition: toRuleDefinition,
    createCopy: ({ ref, description, ...definition }) => ({
      ...definition,
      description: t('form.copyName', { name: description || t('unnamed') }),
    }),
    describeRule: definition => ({
      name: definition.description ?? '',
      expression: definition.expression,
      outline: buildOutline(definition.expression),
      action: describeAction(definition),
      otherParameters: listOtherParameters(definition, [
        ...COMMON_PATHS,
        ...getShownPaths(definition),
      ]),
      isSensitive: hasHeaderValue(definition),
    }),
  };
}
