import type { Permission } from '../permissions/permission';

/** The permissions of the app's main jobs, with their `key` and `type` in a template URL. */
export const TEMPLATE_PERMISSIONS: { permission: Permission; key: string; type: string }[] = [
  { permission: 'zone.read', key: 'zone', type: 'read' },
  { permission: 'dns.edit', key: 'dns', type: 'edit' },
  { permission: 'cachePurge.edit', key: 'cache', type: 'purge' },
  { permission: 'zoneSettings.edit', key: 'zone_settings', type: 'edit' },
  { permission: 'analytics.read', key: 'analytics', type: 'read' },
  { permission: 'firewallServices.edit', key: 'firewall_services', type: 'edit' },
];

const permissionGroupKeys = encodeURIComponent(
  JSON.stringify(TEMPLATE_PERMISSIONS.map(({ key, type }) => ({ key, type }))),
);

export const USER_TOKEN_LIST_URL = 'https://dash.cloudflare.com/profile/api-tokens';
export const ACCOUNT_TOKEN_LIST_URL = 'https://dash.cloudflare.com/?to=/:account/api-tokens';

/** Opens the provider's token editor with `TEMPLATE_PERMISSIONS` filled in. */
export const TOKEN_TEMPLATE_URL = `${USER_TOKEN_LIST_URL}?permissionGroupKeys=${permissionGroupKeys}&accountId=*&zoneId=all&name=Edgehelm`;
