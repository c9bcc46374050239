import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

interface EmailAction {
  type: string;
  value?: string[] | null;
}

export interface EmailRuleInput {
  enabled?: boolean;
  matchers?: { type: string; field?: string; value?: string }[] | null;
  actions?: EmailAction[] | null;
}

export interface EmailRule extends EmailRuleInput {
  id: string;
}

export interface EmailRoutingSettings {
  enabled: boolean;
  status?: string;
}

export interface EmailDestination {
  id: string;
  email: string;
  created?: string | null;
  /** The time of verification. */
  verified?: string | null;
}

/** Addresses the catch-all rule, which its own id does not. */
export const CATCH_ALL_RULE_ID = 'catch_all';

const PAGE_SIZE = 50;

function getRulePath(zoneId: string, ruleId: string): string {
  return encodePath`/zones/${zoneId}/email/routing/rules/${ruleId}`;
}

function omitCatchAll(rules: EmailRule[]): EmailRule[] {
  return rules.filter(rule => !rule.matchers?.some(({ type }) => type === 'all'));
}

export async function listEmailRules(
  client: ProviderClient,
  zoneId: string,
  { onProgress }: ListOptions<EmailRule>,
): Promise<EmailRule[]> {
  return omitCatchAll(
    await listAllPages<EmailRule>(client, encodePath`/zones/${zoneId}/email/routing/rules`, {
      pageSize: PAGE_SIZE,
      onProgress: rules => onProgress?.(omitCatchAll(rules)),
    }),
  );
}

export function getEmailRule(
  client: ProviderClient,
  zoneId: string,
  ruleId: string,
): Promise<EmailRule> {
  return client.get(getRulePath(zoneId, ruleId));
}

export function createEmailRule(
  client: ProviderClient,
  zoneId: string,
  input: EmailRuleInput,
): Promise<EmailRule> {
  return client.post(encodePath`/zones/${zoneId}/email/routing/rules`, input);
}

/** PUT replaces the rule, so the result of `getEdits` is merged into a fresh copy. */
export async function updateEmailRule(
  client: ProviderClient,
  zoneId: string,
  ruleId: string,
  getEdits: (rule: EmailRule) => EmailRuleInput,
): Promise<EmailRule> {
  const rule = await getEmailRule(client, zoneId, ruleId);
  return client.put(getRulePath(zoneId, ruleId), {
    ...rule,
    ...getEdits(rule),
    id: undefined,
    tag: undefined,
  });
}

export function deleteEmailRule(
  client: ProviderClient,
  zoneId: string,
  ruleId: string,
): Promise<unknown> {
  return client.delete(getRulePath(zoneId, ruleId));
}

export function getEmailRoutingSettings(
  client: ProviderClient,
  zoneId: string,
): Promise<EmailRoutingSettings> {
  return client.get(encodePath`/zones/${zoneId}/email/routing`);
}

/** Adds and locks the zone's MX and SPF records. */
export function enableEmailRouting(
  client: ProviderClient,
  zoneId: string,
): Promise<EmailRoutingSettings> {
  return client.post(encodePath`/zones/${zoneId}/email/routing/dns`, {});
}

// The `verified` filter defaults to true, so pending addresses need a request of their own.
export async function listEmailDestinations(
  client: ProviderClient,
  accountId: string,
): Promise<EmailDestination[]> {
  const lists = await Promise.all(
    ['true', 'false'].map(verified =>
      listAllPages<EmailDestination>(
        client,
        encodePath`/accounts/${accountId}/email/routing/addresses`,
        { pageSize: PAGE_SIZE, query: { verified } },
      ),
    ),
  );
  return [...new Map(lists.flat().map(destination => [destination.id, destination])).values()];
}

export function createEmailDestination(
  client: ProviderClient,
  accountId: string,
  email: string,
): Promise<EmailDestination> {
  return client.post(encodePath`/accounts/${accountId}/email/routing/addresses`, { email });
}
