import Ban from 'lucide-react-native/icons/ban';
import Bot from 'lucide-react-native/icons/bot';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { Option } from '../../../components';
import { getTranslator } from '../../../i18n';
import type { BotConfiguration } from '../../../services/provider/botManagement';
import type { SettingDefinition, SettingGroup, SettingValues } from '../../shared/settings';
import { createBotChanges } from './changes';

const t = getTranslator('botProtection');
const sections = t('sections', { returnObjects: true });
const settings = t('settings', { returnObjects: true });
const actions = t('actions', { returnObjects: true });

const SUCCESSORS_BY_DEPRECATED_FIELD: Partial<Record<string, string>> = {
  ai_bots_protection: 'ai_training',
  is_robots_txt_managed: 'bot_preference_sync_enabled',
};

const ALLOW: Option = { value: 'allow', ...actions.allow, icon: CircleCheck, tone: 'success' };
const CHALLENGE: Option = {
  value: 'managed_challenge',
  ...actions.challenge,
  icon: ShieldCheck,
  tone: 'warning',
};
const BLOCK: Option = { value: 'block', ...actions.block, icon: Ban, tone: 'danger' };
const AI_ALLOW: Option = { ...ALLOW, value: 'disabled' };
const AI_DISALLOW: Option = { ...CHALLENGE, value: 'disallow', ...actions.disallow };
const AI_AD_PAGES: Option = { ...CHALLENGE, value: 'only_on_ad_pages', ...actions.adPages };

const AI_CHOICE = { options: [AI_ALLOW, AI_AD_PAGES, BLOCK] };
const AUTOMATED_TRAFFIC_CHOICE: Partial<SettingDefinition> = {
  options: [ALLOW, CHALLENGE, BLOCK],
  getWarning: value => value !== 'allow' && t('warnings.automated'),
};

function defineSetting(
  id: keyof typeof settings,
  overrides?: Partial<SettingDefinition>,
): SettingDefinition {
  return { id, ...settings[id], ...overrides };
}

/** The plan determines which fields exist, and a deprecated field yields to its successor. */
export function isSettingOffered(configuration: BotConfiguration, settingId: string): boolean {
  const hasField = (name: string): boolean => (configuration[name] ?? null) !== null;
  const successor = SUCCESSORS_BY_DEPRECATED_FIELD[settingId];
  return hasField(settingId) && (successor === undefined || !hasField(successor));
}

function summarizeBots(values: SettingValues): string {
  const action = values.sbfm_definitely_automated;
  if (action === 'block') {
    return t('summary.blocked');
  }
  if (action === 'managed_challenge' || values.fight_mode === true) {
    return t('summary.challenged');
  }
  return t('auto_update_model' in values ? 'summary.scored' : 'summary.allowed');
}

function summarizeAiTraining(values: SettingValues): string {
  const action = values.ai_training ?? values.ai_bots_protection;
  if (action === undefined) {
    return t('summary.trainingUnknown');
  }
  return t(action === 'disabled' ? 'summary.trainingAllowed' : 'summary.trainingLimited');
}

export const botSettingGroup: SettingGroup = {
  title: t('title'),
  icon: Bot,
  editPermission: 'botManagement.edit',
  sections: [
    {
      ...sections.bots,
      settings: [
        defineSetting('fight_mode', {
          getWarning: value => value === true && t('warnings.fightMode'),
        }),
        defineSetting('sbfm_definitely_automated', AUTOMATED_TRAFFIC_CHOICE),
        defineSetting('sbfm_likely_automated', AUTOMATED_TRAFFIC_CHOICE),
        defineSetting('sbfm_verified_bots', {
          options: [ALLOW, BLOCK],
          getWarning: value => value === 'block' && t('warnings.verifiedBots'),
        }),
        defineSetting('content_bots_protection', { options: [AI_ALLOW, BLOCK] }),
      ],
    },
    {
      ...sections.ai,
      settings: [
        defineSetting('ai_training', { options: [AI_ALLOW, AI_DISALLOW, AI_AD_PAGES, BLOCK] }),
        defineSetting('ai_search', AI_CHOICE),
        defineSetting('ai_user', AI_CHOICE),
        defineSetting('ai_bots_protection', AI_CHOICE),
        defineSetting('bot_preference_sync_enabled'),
        defineSetting('is_robots_txt_managed'),
        defineSetting('crawler_protection'),
      ],
    },
    {
      ...sections.detection,
      settings: [
        defineSetting('enable_js', {
          getInactiveReason: values => values.fight_mode === true && t('requiredByFightMode'),
        }),
        defineSetting('sbfm_static_resource_protection', {
          getWarning: value => value === true && t('warnings.staticFiles'),
        }),
        defineSetting('optimize_wordpress'),
        defineSetting('auto_update_model'),
      ],
    },
  ],
  summarizeValues: values => ({
    headline: summarizeBots(values),
    explanation: summarizeAiTraining(values),
  }),
  createChanges: createBotChanges,
};
