import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

export interface ValidationRecord {
  txt_name?: string;
  txt_value?: string;
  cname?: string;
  cname_target?: string;
  http_url?: string;
  http_body?: string;
  emails?: string[] | null;
}

export interface CertificatePack {
  id: string;
  type?: string;
  status?: string;
  hosts?: string[] | null;
  certificate_authority?: string;
  validity_days?: number;
  /** Empty until the pack is issued. */
  certificates?: { expires_on?: string | null }[] | null;
  validation_records?: ValidationRecord[] | null;
  validation_errors?: { message?: string }[] | null;
}

export interface UniversalSsl {
  enabled?: boolean;
}

// Without `status=all`, the API lists only active packs.
export function listCertificatePacks(
  client: ProviderClient,
  zoneId: string,
  options?: ListOptions<CertificatePack>,
): Promise<CertificatePack[]> {
  return listAllPages(client, encodePath`/zones/${zoneId}/ssl/certificate_packs`, {
    ...options,
    pageSize: 50,
    query: { status: 'all' },
  });
}

export function getCertificatePack(
  client: ProviderClient,
  zoneId: string,
  packId: string,
): Promise<CertificatePack> {
  return client.get(encodePath`/zones/${zoneId}/ssl/certificate_packs/${packId}`);
}

export function getUniversalSsl(client: ProviderClient, zoneId: string): Promise<UniversalSsl> {
  return client.get(encodePath`/zones/${zoneId}/ssl/universal/settings`);
}

export function setUniversalSsl(
  client: ProviderClient,
  zoneId: string,
  enabled: boolean,
): Promise<UniversalSsl> {
  return client.patch(encodePath`/zones/${zoneId}/ssl/universal/settings`, { enabled });
}
