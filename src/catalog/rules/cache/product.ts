import Layers from 'lucide-react-native/icons/layers';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';

import { matchesNoRequest } from '../../../core/expression/evaluateOutline';
import { buildOutline } from '../../../core/expression/outline';
import type { RuleDefinition, TtlSetting } from '../../../core/rules/rule';
import { getTranslator } from '../../../i18n';
import { formatDuration, formatUnknownValue, joinDetails } from '../../../i18n/format';
import type { ActionDescription } from '../shared/ruleProduct';
import { defineRulesetProduct } from '../shared/rulesetProduct';

const t = getTranslator('ruleActions');

/** With `inherit`, the rule has no `cache` parameter. */
export const CACHE_MODES = ['cache', 'bypass', 'inherit'] as const;

type CacheMode = (typeof CACHE_MODES)[number];

/** A number of seconds for `override_origin`, and the name of any other mode. */
export type TtlChoice = string | number;

const MODE_APPEARANCES = {
  cache: { icon: Zap, tone: 'accent' },
  bypass: { icon: ZapOff, tone: 'warning' },
  inherit: { icon: SlidersHorizontal, tone: 'neutral' },
} as const;
const TTL_MODE_LABELS = new Map<string, string>(
  Object.entries(t('cache.ttlModes', { returnObjects: true })),
);

export function getCacheMode({ action_parameters: parameters }: RuleDefinition): CacheMode {
  if (typeof parameters?.cache !== 'boolean') {
    return 'inherit';
  }
  return parameters.cache ? 'cache' : 'bypass';
}

export function describeCacheMode(
  mode: CacheMode,
): Pick<ActionDescription, 'label' | 'description' | 'icon' | 'tone'> {
  return {
    ...MODE_APPEARANCES[mode],
    label: t(`cache.modes.${mode}.label`),
    description: t(`cache.modes.${mode}.description`),
  };
}

export function readTtl(setting: TtlSetting | undefined): TtlChoice {
  return setting?.mode === 'override_origin' ? (setting.default ?? 0) : (setting?.mode ?? 'unset');
}

export function formatTtl(choice: TtlChoice): string {
  return typeof choice === 'number'
    ? formatDuration(choice)
    : (TTL_MODE_LABELS.get(choice) ?? formatUnknownValue(choice));
}

function describeAction(definition: RuleDefinition): ActionDescription {
  const mode = getCacheMode(definition);
  const edgeTtl = readTtl(definition.action_parameters?.edge_ttl);
  const browserTtl = readTtl(definition.action_parameters?.browser_ttl);
  return {
    ...describeCacheMode(mode),
    detail: joinDetails(
      typeof edgeTtl === 'number' && t('cache.edgeDetail', { duration: formatTtl(edgeTtl) }),
      typeof browserTtl === 'number' &&
        t('cache.browserDetail', { duration: formatTtl(browserTtl) }),
    ),
    fields: [
      { label: t('cache.edgeTtl'), value: edgeTtl === 'unset' ? '' : formatTtl(edgeTtl) },
      { label: t('cache.browserTtl'), value: browserTtl === 'unset' ? '' : formatTtl(browserTtl) },
    ],
    emphasis: [describeCacheMode(mode).label],
    formatEffect: requests => t(`cache.modes.${mode}.effect`, { requests }),
  };
}

function canCachePrivatePages({
  expression,
  action_parameters: parameters,
}: RuleDefinition): boolean {
  const outline = buildOutline(expression);
  return (
    parameters?.cache === true &&
    parameters.edge_ttl?.mode === 'override_origin' &&
    !['', 'html', 'php'].every(extension => matchesNoRequest(outline, { extension }))
  );
}

export const cacheProduct = defineRulesetProduct({
  id: 'cache',
  phase: 'http_request_cache_settings',
  icon: Layers,
  getShownPaths: () =>
    ['cache', 'edge_ttl.mode', 'edge_ttl.default', 'browser_ttl.mode', 'browser_ttl.default'].map(
      path => `action_parameters.${path}`,
    ),
  describeAction,
  getWarnings: definition => [canCachePrivatePages(definition) && t('cache.privatePageWarning')],
});
