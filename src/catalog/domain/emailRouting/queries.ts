import type { AccountScope, ZoneScope } from '../../../core/scope/providerScope';
import {
  CATCH_ALL_RULE_ID,
  getEmailRoutingSettings,
  getEmailRule,
  listEmailDestinations,
  listEmailRules,
  type EmailDestination,
  type EmailRoutingSettings,
  type EmailRule,
} from '../../../services/provider/emailRouting';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const emailRulesQuery = defineProviderQuery<ZoneScope, EmailRule[]>({
  name: 'emailRules',
  permission: 'emailRoutingRules.read',
  fetch: (client, { zoneId }, options) => listEmailRules(client, zoneId, options),
});

export const catchAllQuery = defineProviderQuery<ZoneScope, EmailRule>({
  name: 'emailCatchAll',
  permission: 'emailRoutingRules.read',
  fetch: (client, { zoneId }) => getEmailRule(client, zoneId, CATCH_ALL_RULE_ID),
});

export const routingSettingsQuery = defineProviderQuery<ZoneScope, EmailRoutingSettings>({
  name: 'emailRoutingSettings',
  permission: 'zoneSettings.read',
  fetch: (client, { zoneId }) => getEmailRoutingSettings(client, zoneId),
});

export const destinationsQuery = defineProviderQuery<AccountScope, EmailDestination[]>({
  name: 'emailDestinations',
  permission: 'emailRoutingAddresses.read',
  fetch: (client, { accountId }) => listEmailDestinations(client, accountId),
});
