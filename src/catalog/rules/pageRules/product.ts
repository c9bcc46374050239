import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import FileCog from 'lucide-react-native/icons/file-cog';
import Lock from 'lucide-react-native/icons/lock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import type { Outline } from '../../../core/expression/outline';
import {
  getForwarding,
  getUrlPattern,
  hasHeaderAction,
  isForwardingLoop,
  type PageRule,
  type PageRuleAction,
  type PageRuleDefinition,
} from '../../../core/rules/pageRule';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import {
  getPageRulesPath,
  listPageRules,
  loadPageRuleEditor,
} from '../../../services/provider/pageRules';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';
import { describeRedirect, getRedirectWarnings } from '../redirects/presentation';
import type { ActionDescription, RuleProduct } from '../shared/ruleProduct';
import { formatSettingValue, isSetting } from './settings';

const t = getTranslator('ruleActions');

/** `forward` and `https` each stand for one action that excludes all others. */
export const PAGE_RULE_MODES = ['settings', 'forward', 'https'] as const;
export const MODE_ICONS = { settings: SlidersHorizontal, forward: CornerUpRight, https: Lock };

const pageRulesQuery = defineProviderQuery<ZoneScope, PageRule[]>({
  name: 'pageRules',
  permission: 'pageRules.read',
  fetch: (client, { zoneId }) => listPageRules(client, zoneId),
});

export function getPageRuleMode(definition: PageRuleDefinition): (typeof PAGE_RULE_MODES)[number] {
  if (getForwarding(definition)) {
    return 'forward';
  }
  return definition.actions.map(({ id }) => id).join() === 'always_use_https'
    ? 'https'
    : 'settings';
}

/** Returns the actions that the form does not show. */
export function listOtherActions(definition: PageRuleDefinition): PageRuleAction[] {
  return getPageRuleMode(definition) === 'settings'
    ? definition.actions.filter(action => !isSetting(action))
    : [];
}

function describeAction(definition: PageRuleDefinition): ActionDescription {
  const forwarding = getForwarding(definition);
  if (forwarding) {
    return describeRedirect({ mode: 'url', text: forwarding.url ?? '' }, forwarding.status_code);
  }
  const mode = getPageRuleMode(definition);
  const label =
    mode === 'https'
      ? t('page.modes.https.label')
      : t('page.settingsLabel', { count: definition.actions.length });
  const fields = definition.actions.filter(isSetting).map(({ id, value }) => ({
    label: t(`page.settings.${id}`),
    value: formatSettingValue(value),
  }));
  return {
    label,
    icon: MODE_ICONS[mode],
    tone: 'accent',
    detail: fields.map(field => `${field.label}: ${field.value}`).join('\n'),
    fields,
    emphasis: [label],
    formatEffect: requests => t('page.settingsEffect', { action: label, requests }),
  };
}

function buildPatternOutline(urlPattern: string): Outline {
  return {
    type: 'predicate',
    source: urlPattern,
    predicate: {
      field: 'fullUrl',
      key: '',
      operator: 'pattern',
      isNegated: false,
      ignoresCase: false,
      values: [urlPattern],
    },
  };
}

function getWarnings(definition: PageRuleDefinition): (string | false)[] {
  const forwarding = getForwarding(definition);
  if (forwarding) {
    return getRedirectWarnings(isForwardingLoop(definition), forwarding.status_code);
  }
  const values = new Map(definition.actions.map(({ id, value }) => [id, value]));
  return [
    values.get('cache_level') === 'cache_everything' &&
      values.has('edge_cache_ttl') &&
      t('cache.privatePageWarning'),
    (values.get('ssl') === 'off' || values.get('ssl') === 'flexible') &&
      t('page.unencryptedWarning'),
  ];
}

export const pageRuleProduct: RuleProduct<PageRuleDefinition> = {
  id: 'page',
  icon: FileCog,
  editPermission: 'pageRules.edit',
  quotas: { free: 3, pro: 20, business: 50 },
  query: pageRulesQuery,
  getListPath: getPageRulesPath,
  useRules: scope => useProviderQuery(pageRulesQuery, scope),
  loadEditor: loadPageRuleEditor,
  toDefinition: ({ targets, actions, enabled }) => ({ targets, actions, enabled }),
  createCopy: definition => definition,
  describeRule: definition => ({
    name: getUrlPattern(definition),
    outline: buildPatternOutline(getUrlPattern(definition)),
    action: describeAction(definition),
    otherParameters: listOtherActions(definition).map(({ id }) => id),
    isSensitive: hasHeaderAction(definition),
  }),
  getWarnings,
};
