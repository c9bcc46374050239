import { encodePath, type ProviderClient } from './client';

/** Its fields depend on the zone's plan. */
export type BotConfiguration = Record<string, unknown>;

export function getBotConfiguration(
  client: ProviderClient,
  zoneId: string,
): Promise<BotConfiguration> {
  return client.get(encodePath`/zones/${zoneId}/bot_management`);
}

/** `configuration` must be complete. Its read-only fields are left out of the request. */
export function replaceBotConfiguration(
  client: ProviderClient,
  zoneId: string,
  configuration: BotConfiguration,
): Promise<BotConfiguration> {
  const { using_latest_model, stale_zone_configuration, ...writableFields } = configuration;
  return client.put(encodePath`/zones/${zoneId}/bot_management`, writableFields);
}
