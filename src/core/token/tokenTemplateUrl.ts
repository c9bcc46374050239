const TEMPLATE_PERMISSIONS = [
  { key: 'zone', type: 'read' },
  { key: 'dns', type: 'edit' },
  { key: 'cache', type: 'purge' },
  { key: 'zone_settings', type: 'edit' },
  { key: 'analytics', type: 'read' },
  { key: 'firewall_services', type: 'edit' },
];

export const TOKEN_LIST_URL = 'https://dash.cloudflare.com/profile/api-tokens';

/** Opens the provider's token editor with the permissions of the app's main jobs filled in. */
export const TOKEN_TEMPLATE_URL =
  `${TOKEN_LIST_URL}?permissionGroupKeys=${encodeURIComponent(JSON.stringify(TEMPLATE_PERMISSIONS))}` +
  '&accountId=*&zoneId=all&name=Edgehelm';
