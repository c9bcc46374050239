import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash2 from 'lucide-react-native/icons/trash-2';

import type { LucideIcon } from '../../../components';
import { formatHostname } from '../../../core/network/hostname';
import { getTranslator } from '../../../i18n';
import { formatUnknownValue } from '../../../i18n/format';
import type { AuditEvent } from '../../../services/provider/auditLogs';
import { defineStatuses } from '../../shared';

const t = getTranslator('auditLogs');

const VERBS = [
  'add',
  'change',
  'create',
  'delete',
  'deploy',
  'disable',
  'edit',
  'enable',
  'invite',
  'purge',
  'remove',
  'revoke',
  'roll',
  'rotate',
  'update',
  'upload',
  'view',
] as const;
const ACRONYM_PATTERN = /\b(api|d1|dns|dnssec|https?|ip|kv|r2|ssl|tls|url|waf)\b/gi;
const VOWEL_SOUND_PATTERN = /^([aeio]|up|[AHIRS][A-Z\d])/;
const DEFINITE_NOUN_PATTERN = /([^s]s|cache|content)$/;

const ACTION_ICONS: Partial<Record<string, LucideIcon>> = {
  create: Plus,
  update: Pencil,
  delete: Trash2,
  view: Eye,
};
const CONTEXT_LABELS: Partial<Record<string, string>> = {
  dash: t('contexts.dashboard'),
  api: t('contexts.api'),
  api_key: t('contexts.apiKey'),
  api_token: t('contexts.apiToken'),
  oauth: t('contexts.oauth'),
  origin_ca_key: t('contexts.originCaKey'),
};

export const describeResult = defineStatuses(
  { success: 'success', failure: 'danger' },
  (key, part) => t(`results.${key}.${part}`),
);

function capitalizeAcronyms(text: string): string {
  return text.replace(ACRONYM_PATTERN, acronym => acronym.toUpperCase());
}

/** `dns_records` is "DNS records". */
export function formatIdentifier(identifier: string | null | undefined): string {
  return capitalizeAcronyms(formatUnknownValue(identifier));
}

function formatObject(words: string[]): string {
  const noun = capitalizeAcronyms(words.join(' '));
  if (/^(an?|the|all) /.test(noun)) {
    return noun;
  }
  if (DEFINITE_NOUN_PATTERN.test(noun)) {
    return t('objects.definite', { noun });
  }
  return t(VOWEL_SOUND_PATTERN.test(noun) ? 'objects.vowel' : 'objects.consonant', { noun });
}

export function hasFailed({ action }: AuditEvent): boolean {
  return action?.result === 'failure';
}

export function formatActor({ actor }: AuditEvent): string {
  if (actor?.email) {
    return actor.email;
  }
  if (actor?.token_name) {
    return t('actors.token', { name: actor.token_name });
  }
  return t(
    actor?.type === 'system' || actor?.type === 'cloudflare_admin'
      ? 'actors.provider'
      : 'actors.unknown',
  );
}

export function formatActionName({ action, resource }: AuditEvent): string {
  return formatIdentifier(action?.description || [action?.type, resource?.type].join(' '));
}

/** Turns a description such as "Create DNS Record" into "ops@example.com created a DNS record". */
export function formatAuditSentence(event: AuditEvent): string {
  const actor = formatActor(event);
  const description = formatActionName(event);
  const [firstWord, ...objectWords] = description.toLowerCase().split(/\s+/);
  const verb = VERBS.find(knownVerb => knownVerb === firstWord);
  if (verb === undefined || objectWords.length === 0) {
    return t(hasFailed(event) ? 'sentences.otherFailure' : 'sentences.otherSuccess', {
      actor,
      description,
    });
  }
  const object = formatObject(objectWords);
  return hasFailed(event)
    ? t('sentences.failure', { actor, verb, object })
    : t('sentences.success', { actor, verb: t(`verbs.${verb}`), object });
}

export function getActionIcon({ action }: AuditEvent): LucideIcon {
  return ACTION_ICONS[action?.type ?? ''] ?? ScrollText;
}

export function formatActorContext({ actor }: AuditEvent): string | undefined {
  return actor?.context && (CONTEXT_LABELS[actor.context] ?? formatIdentifier(actor.context));
}

export function formatEventZone({ zone }: AuditEvent): string {
  return formatHostname(zone?.name ?? '');
}
