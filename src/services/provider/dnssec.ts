import { encodePath, type ProviderClient } from './client';

/** The DS fields are null while DNSSEC is disabled. */
export interface Dnssec {
  status?: string;
  ds?: string | null;
  key_tag?: number | null;
  algorithm?: string | null;
  digest_type?: string | null;
  digest?: string | null;
  flags?: number | null;
  public_key?: string | null;
}

export function getDnssec(client: ProviderClient, zoneId: string): Promise<Dnssec> {
  return client.get(encodePath`/zones/${zoneId}/dnssec`);
}

export function setDnssecEnabled(
  client: ProviderClient,
  zoneId: string,
  isEnabled: boolean,
): Promise<Dnssec> {
  return client.patch(encodePath`/zones/${zoneId}/dnssec`, {
    status: isEnabled ? 'active' : 'disabled',
  });
}
