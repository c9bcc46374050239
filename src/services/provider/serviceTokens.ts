import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

interface ServiceTokenInput {
  name: string;
  /** A Go duration such as `8760h`, or `forever`. */
  duration?: string;
  enabled?: boolean;
}

export interface ServiceToken extends ServiceTokenInput {
  id: string;
  client_id?: string | null;
  expires_at?: string | null;
  last_seen_at?: string | null;
  leak_reported_at?: string | null;
  leak_reporter?: string | null;
  leak_report_url?: string | null;
  created_at?: string | null;
  updated_at?: string | null;
}

/** Only creation and rotation return the secret. It must not enter the store. */
export interface IssuedServiceToken extends ServiceToken {
  client_secret?: string;
}

function getTokensPath(accountId: string): string {
  return encodePath`/accounts/${accountId}/access/service_tokens`;
}

export function listServiceTokens(
  client: ProviderClient,
  accountId: string,
  options?: ListOptions<ServiceToken>,
): Promise<ServiceToken[]> {
  return listAllPages(client, getTokensPath(accountId), { ...options, pageSize: 1000 });
}

export function createServiceToken(
  client: ProviderClient,
  accountId: string,
  input: ServiceTokenInput,
): Promise<IssuedServiceToken> {
  return client.post(getTokensPath(accountId), input);
}

/** Re-reads the token, and sends its writable fields with the result of `getEdits`. */
export async function updateServiceToken(
  client: ProviderClient,
  accountId: string,
  tokenId: string,
  getEdits: (current: ServiceToken) => Partial<ServiceTokenInput>,
): Promise<ServiceToken> {
  const path = getTokensPath(accountId) + encodePath`/${tokenId}`;
  const current = await client.get<ServiceToken>(path);
  const {
    id,
    client_id,
    expires_at,
    last_seen_at,
    leak_reported_at,
    leak_reporter,
    leak_report_url,
    created_at,
    updated_at,
    ...writableFields
  } = current;
  return client.put(path, { ...writableFields, ...getEdits(current) });
}

export function deleteServiceToken(
  client: ProviderClient,
  accountId: string,
  tokenId: string,
): Promise<unknown> {
  return client.delete(getTokensPath(accountId) + encodePath`/${tokenId}`);
}

export function renewServiceToken(
  client: ProviderClient,
  accountId: string,
  tokenId: string,
): Promise<ServiceToken> {
  return client.post(getTokensPath(accountId) + encodePath`/${tokenId}/refresh`);
}

/** Without `previousSecretExpiresAt`, the previous secret stops working at once. */
export function rotateServiceToken(
  client: ProviderClient,
  accountId: string,
  tokenId: string,
  previousSecretExpiresAt?: string,
): Promise<IssuedServiceToken> {
  return client.post(getTokensPath(accountId) + encodePath`/${tokenId}/rotate`, {
    previous_client_secret_expires_at: previousSecretExpiresAt,
  });
}
