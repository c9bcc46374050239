import { encodePath, type ProviderClient } from './client';

export interface ZoneSetting<Value = unknown> {
  id: string;
  value: Value;
  /** Whether the zone's plan allows a change. It says nothing about the token. */
  editable?: boolean;
  modified_on?: string | null;
  /** Seconds until development mode ends. */
  time_remaining?: number | false;
}

export function getZoneSetting<Value>(
  client: ProviderClient,
  zoneId: string,
  settingId: string,
): Promise<ZoneSetting<Value>> {
  return client.get(encodePath`/zones/${zoneId}/settings/${settingId}`);
}

export function updateZoneSetting<Value>(
  client: ProviderClient,
  zoneId: string,
  settingId: string,
  value: Value,
): Promise<ZoneSetting<Value>> {
  return client.patch(encodePath`/zones/${zoneId}/settings/${settingId}`, { value });
}
