import type { ZoneScope } from '../../../core/scope/providerScope';
import { getBotConfiguration } from '../../../services/provider/botManagement';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const botConfigurationQuery = defineProviderQuery({
  name: 'botConfiguration',
  permission: 'botManagement.read',
  fetch: (client, { zoneId }: ZoneScope) => getBotConfiguration(client, zoneId),
});
