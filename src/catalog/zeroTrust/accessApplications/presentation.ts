import { getTranslator } from '../../../i18n';
import { formatUnknownValue } from '../../../i18n/format';
import type { AccessApplication } from '../../../services/provider/accessApplications';
import type { AccessPolicy } from '../../../services/provider/accessPolicies';
import type { ExplainedStatus } from '../../shared';
import { requiresSignIn } from '../accessPolicies/formValues';

const t = getTranslator('accessApplications');

const TYPES = [
  'self_hosted',
  'saas',
  'ssh',
  'vnc',
  'rdp',
  'warp',
  'biso',
  'dash_sso',
  'mcp',
  'mcp_portal',
] as const;
const PROTECTION_TONES = {
  protected: 'success',
  closed: 'danger',
  bypassed: 'warning',
  bookmark: 'neutral',
} as const;

export function formatApplicationType(application: AccessApplication): string {
  const type = TYPES.find(known => known === application.type);
  return type ? t(`types.${type}`) : formatUnknownValue(application.type);
}

export function formatApplicationName(application: AccessApplication): string {
  return application.name || formatApplicationSubtitle(application);
}

export function formatApplicationSubtitle(application: AccessApplication): string {
  return listAddresses(application)[0] ?? formatApplicationType(application);
}

/** The primary address comes first. */
export function listAddresses({
  domain,
  destinations,
}: Pick<AccessApplication, 'domain' | 'destinations'>): string[] {
  const addresses = [
    domain,
    ...(destinations ?? []).map(({ uri, hostname, cidr }) => uri ?? hostname ?? cidr),
  ];
  return [...new Set(addresses.flatMap(address => address || []))];
}

export function sortByPrecedence({
  policies,
}: AccessApplication): (AccessPolicy & { precedence?: number })[] {
  return [...(policies ?? [])].sort(
    (left, right) => (left.precedence ?? 0) - (right.precedence ?? 0),
  );
}

/** Access evaluates Bypass and Service auth policies first, whatever their precedence. */
export function sortByEvaluationOrder(policies: readonly AccessPolicy[]): AccessPolicy[] {
  return [
    ...policies.filter(({ decision }) => !requiresSignIn(decision)),
    ...policies.filter(({ decision }) => requiresSignIn(decision)),
  ];
}

function getProtection({ type, policies }: AccessApplication): keyof typeof PROTECTION_TONES {
  const decisions = (policies ?? []).map(({ decision }) => decision);
  if (type === 'bookmark') {
    return 'bookmark';
  }
  if (decisions.includes('bypass')) {
    return 'bypassed';
  }
  return decisions.every(decision => decision === 'deny') ? 'closed' : 'protected';
}

export function describeProtection(application: AccessApplication): ExplainedStatus {
  const protection = getProtection(application);
  return {
    label: t(`statuses.${protection}`),
    tone: PROTECTION_TONES[protection],
    explanation: t(`explanations.${protection}`),
  };
}
