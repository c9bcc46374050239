import type { TokenIdentity } from '../../core/connection/connection';
import type { TokenPolicy } from '../../core/permissions/tokenPolicies';
import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

interface IpFilter {
  in?: string[] | null;
  not_in?: string[] | null;
}

export interface ApiToken {
  id: string;
  name?: string;
  status?: string;
  issued_on?: string | null;
  last_used_on?: string | null;
  not_before?: string | null;
  expires_on?: string | null;
  /** The schema names the filter `request_ip`, and the provider's Go SDK reads `request.ip`. */
  condition?: { request_ip?: IpFilter | null; 'request.ip'?: IpFilter | null } | null;
  policies?: Partial<TokenPolicy>[] | null;
}

export interface TokenOwner {
  kind: TokenIdentity['tokenKind'];
  accountId: string;
}

const READ_ONLY_FIELDS = [
  'id',
  'issued_on',
  'modified_on',
  'last_used_on',
  'creator_email_at_creation',
  'provisioner_id',
  'provisioner_type',
  'token_prefix',
  'token_suffix',
];

export function getApiTokensPath({ kind, accountId }: TokenOwner): string {
  return kind === 'user' ? '/user/tokens' : encodePath`/accounts/${accountId}/tokens`;
}

function getTokenPath(owner: TokenOwner, tokenId: string): string {
  return getApiTokensPath(owner) + encodePath`/${tokenId}`;
}

export function listApiTokens(
  client: ProviderClient,
  owner: TokenOwner,
  options?: ListOptions<ApiToken>,
): Promise<ApiToken[]> {
  return listAllPages(client, getApiTokensPath(owner), {
    ...options,
    pageSize: 50,
    query: { include_expired: 'true' },
  });
}

/** PUT replaces the token, and an omitted restriction would widen it, so a fresh copy is resent. */
export async function setApiTokenStatus(
  client: ProviderClient,
  owner: TokenOwner,
  tokenId: string,
  status: 'active' | 'disabled',
): Promise<unknown> {
  const token = await client.get<ApiToken>(getTokenPath(owner, tokenId));
  const writableEntries = Object.entries(token).filter(
    ([name, value]) => value !== null && !READ_ONLY_FIELDS.includes(name),
  );
  return client.put(getTokenPath(owner, tokenId), {
    ...Object.fromEntries(writableEntries),
    status,
  });
}

/** Resolves the new secret, which the provider returns only once. */
export function rotateApiToken(
  client: ProviderClient,
  owner: TokenOwner,
  tokenId: string,
): Promise<string> {
  return client.put(`${getTokenPath(owner, tokenId)}/value`);
}

export function deleteApiToken(
  client: ProviderClient,
  owner: TokenOwner,
  tokenId: string,
): Promise<unknown> {
  return client.delete(getTokenPath(owner, tokenId));
}
