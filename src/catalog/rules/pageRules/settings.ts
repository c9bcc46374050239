import type { Option, OptionValue } from '../../../components';
import type { PageRuleAction } from '../../../core/rules/pageRule';
import { hasMinimumPlan } from '../../../core/zone/zone';
import { getTranslator } from '../../../i18n';
import { formatDuration, formatUnknownValue } from '../../../i18n/format';
import { CACHE_DURATIONS_SECONDS, getEdgeCacheDurations } from '../shared/cacheDurations';
import type { RuleZone } from '../shared/ruleZone';

const t = getTranslator('ruleActions');

/** The page rule actions that the form edits as settings. */
export const SETTING_IDS = [
  'cache_level',
  'edge_cache_ttl',
  'browser_cache_ttl',
  'security_level',
  'ssl',
  'browser_check',
  'automatic_https_rewrites',
  'email_obfuscation',
  'rocket_loader',
] as const;

type SettingId = (typeof SETTING_IDS)[number];

export interface Setting {
  id: SettingId;
  value: OptionValue;
}

const VALUE_LABELS = new Map<string, string>(
  Object.entries(t('page.settingValues', { returnObjects: true })),
);
const SECURITY_LEVELS = ['essentially_off', 'low', 'medium', 'high', 'under_attack'];
const DEFAULT_VALUES: Partial<Record<SettingId, OptionValue>> = {
  cache_level: 'aggressive',
  edge_cache_ttl: 7200,
  browser_cache_ttl: 14_400,
  security_level: 'medium',
  ssl: 'strict',
};

export function isSetting(action: PageRuleAction): action is Setting {
  return (
    SETTING_IDS.some(id => id === action.id) && ['string', 'number'].includes(typeof action.value)
  );
}

export function createSetting(id: SettingId): Setting {
  return { id, value: DEFAULT_VALUES[id] ?? 'on' };
}

export function formatSettingValue(value: OptionValue): string {
  return (
    VALUE_LABELS.get(String(value)) ??
    (typeof value === 'number' ? formatDuration(value) : formatUnknownValue(value))
  );
}

function listSettingValues(id: SettingId, zone: RuleZone): OptionValue[] {
  switch (id) {
    case 'cache_level':
      return ['bypass', 'basic', 'simplified', 'aggressive', 'cache_everything'];
    case 'edge_cache_ttl':
      return getEdgeCacheDurations(zone);
    case 'browser_cache_ttl':
      return CACHE_DURATIONS_SECONDS;
    case 'security_level':
      return hasMinimumPlan(zone, 'enterprise') ? ['off', ...SECURITY_LEVELS] : SECURITY_LEVELS;
    case 'ssl':
      return ['off', 'flexible', 'full', 'strict'];
    default:
      return ['on', 'off'];
  }
}

export function getSettingOptions(setting: Setting, zone: RuleZone): Option<OptionValue>[] {
  return [...new Set([...listSettingValues(setting.id, zone), setting.value])].map(value => ({
    value,
    label: formatSettingValue(value),
  }));
}
