import type { ZoneScope } from '../../../core/scope/providerScope';
import { listIpAccessRules, type IpAccessRule } from '../../../services/provider/ipAccessRules';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const ipAccessRulesQuery = defineProviderQuery<ZoneScope, IpAccessRule[]>({
  name: 'ipAccessRules',
  permission: 'firewallServices.read',
  fetch: (client, { zoneId }, options) => listIpAccessRules(client, zoneId, options),
});
