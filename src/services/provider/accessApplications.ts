import type { AccessPolicy } from './accessPolicies';
import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

interface ApplicationSettings {
  type: string;
  name?: string | null;
  /** The primary hostname and path. */
  domain?: string | null;
  destinations?: { type?: string; uri?: string; hostname?: string; cidr?: string }[] | null;
  session_duration?: string | null;
}

export interface AccessApplicationInput extends ApplicationSettings {
  policies: { id: string; precedence: number }[];
}

export interface AccessApplication extends ApplicationSettings {
  id: string;
  aud?: string | null;
  policies?: (AccessPolicy & { precedence?: number })[] | null;
  self_hosted_domains?: string[] | null;
  created_at?: string | null;
  updated_at?: string | null;
}

function getApplicationsPath(accountId: string): string {
  return encodePath`/accounts/${accountId}/access/apps`;
}

// A response can include SCIM and SaaS credentials, which must not enter the store.
function pickDisplayedFields(application: AccessApplication): AccessApplication {
  const {
    id,
    type,
    name,
    domain,
    destinations,
    session_duration,
    aud,
    policies,
    created_at,
    updated_at,
  } = application;
  return {
    id,
    type,
    name,
    domain,
    destinations,
    session_duration,
    aud,
    policies,
    created_at,
    updated_at,
  };
}

export async function listAccessApplications(
  client: ProviderClient,
  accountId: string,
  options?: ListOptions<AccessApplication>,
): Promise<AccessApplication[]> {
  const applications = await listAllPages<AccessApplication>(
    client,
    getApplicationsPath(accountId),
    {
      pageSize: 1000,
      onProgress: firstPages => options?.onProgress?.(firstPages.map(pickDisplayedFields)),
    },
  );
  return applications.map(pickDisplayedFields);
}

export function getAccessApplication(
  client: ProviderClient,
  accountId: string,
  applicationId: string,
): Promise<AccessApplication> {
  return client.get(getApplicationsPath(accountId) + encodePath`/${applicationId}`);
}

export function createAccessApplication(
  client: ProviderClient,
  accountId: string,
  input: AccessApplicationInput,
): Promise<AccessApplication> {
  return client.post(getApplicationsPath(accountId), input);
}

/** PUT replaces the application, so every writable field of `current` is sent again. */
export function updateAccessApplication(
  client: ProviderClient,
  accountId: string,
  current: AccessApplication,
  input: AccessApplicationInput,
): Promise<AccessApplication> {
  const { id, aud, created_at, updated_at, self_hosted_domains, ...writableFields } = current;
  return client.put(getApplicationsPath(accountId) + encodePath`/${id}`, {
    ...writableFields,
    ...input,
  });
}

export function deleteAccessApplication(
  client: ProviderClient,
  accountId: string,
  applicationId: string,
): Promise<unknown> {
  return client.delete(getApplicationsPath(accountId) + encodePath`/${applicationId}`);
}

export function revokeApplicationSessions(
  client: ProviderClient,
  accountId: string,
  applicationId: string,
): Promise<unknown> {
  return client.post(getApplicationsPath(accountId) + encodePath`/${applicationId}/revoke_tokens`);
}
