export interface PermissionGroup {
  /** As the token editor spells it. */
  name: string;
  resource: 'zone' | 'account' | 'user';
  /** Other names under which a token policy grants the group: API spellings and broader groups. */
  aliases?: readonly string[];
  /** The prefix of the group's entries in a zone's `permissions` array. */
  zoneEntry?: string;
  /** The token editor's word for the edit level, where it is not "Edit". */
  editLevelName?: string;
}

const ACCESS_ALIASES = ['Access: Apps and Policies', 'Zero Trust'];

export const PERMISSION_GROUPS = {
  zone: { name: 'Zone', resource: 'zone', zoneEntry: '#zone' },
  dns: { name: 'DNS', resource: 'zone', zoneEntry: '#dns_records' },
  cachePurge: {
    name: 'Cache Purge',
    resource: 'zone',
    zoneEntry: '#cache_purge',
    editLevelName: 'Purge',
  },
  zoneSettings: { name: 'Zone Settings', resource: 'zone', zoneEntry: '#zone_settings' },
  analytics: { name: 'Analytics', resource: 'zone', zoneEntry: '#analytics' },
  certificates: { name: 'SSL and Certificates', resource: 'zone', zoneEntry: '#ssl' },
  firewallServices: { name: 'Firewall Services', resource: 'zone' },
  zoneWaf: { name: 'Zone WAF', resource: 'zone' },
  botManagement: { name: 'Bot Management', resource: 'zone' },
  cacheRules: { name: 'Cache Rules', resource: 'zone', aliases: ['Cache Settings'] },
  healthChecks: { name: 'Health Checks', resource: 'zone' },
  singleRedirect: { name: 'Single Redirect', resource: 'zone', aliases: ['Dynamic URL Redirects'] },
  pageRules: { name: 'Page Rules', resource: 'zone' },
  transformRules: { name: 'Transform Rules', resource: 'zone', aliases: ['Zone Transform Rules'] },
  originRules: { name: 'Origin Rules', resource: 'zone', aliases: ['Origin'] },
  waitingRoom: { name: 'Waiting Room', resource: 'zone', aliases: ['Waiting Rooms'] },
  workersRoutes: { name: 'Workers Routes', resource: 'zone' },
  emailRoutingRules: { name: 'Email Routing Rules', resource: 'zone' },
  emailRoutingAddresses: { name: 'Email Routing Addresses', resource: 'account' },
  loadBalancerPools: { name: 'Load Balancing: Monitors and Pools', resource: 'account' },
  workersScripts: { name: 'Workers Scripts', resource: 'account', aliases: ['Workers'] },
  pages: { name: 'Cloudflare Pages', resource: 'account', aliases: ['Pages'] },
  workersKv: { name: 'Workers KV Storage', resource: 'account' },
  workersR2: { name: 'Workers R2 Storage', resource: 'account' },
  d1: { name: 'D1', resource: 'account' },
  queues: { name: 'Queues', resource: 'account', aliases: ['Workers Scripts'] },
  hyperdrive: { name: 'Hyperdrive', resource: 'account' },
  accessApps: { name: 'Access: Apps', resource: 'account', aliases: ACCESS_ALIASES },
  accessPolicies: { name: 'Access: Policies', resource: 'account', aliases: ACCESS_ALIASES },
  accessServiceTokens: { name: 'Access: Service Tokens', resource: 'account' },
  accessUsers: { name: 'Access: Users', resource: 'account', aliases: ['Access: Audit Logs'] },
  accessOrganizations: {
    name: 'Access: Organizations',
    resource: 'account',
    aliases: ['Access: Organizations, Identity Providers, and Groups'],
  },
  zeroTrust: { name: 'Zero Trust', resource: 'account' },
  tunnel: {
    name: 'Cloudflare Tunnel',
    resource: 'account',
    aliases: ['Cloudflare One Connectors', 'Cloudflare One Connector: cloudflared'],
  },
  networks: {
    name: 'Cloudflare One Networks',
    resource: 'account',
    aliases: ['Cloudflare Tunnel'],
  },
  filterLists: {
    name: 'Account Filter Lists',
    resource: 'account',
    aliases: ['Account Rule Lists'],
  },
  accountSettings: { name: 'Account Settings', resource: 'account' },
  auditLogs: { name: 'Audit Logs', resource: 'account', aliases: ['Account Settings'] },
  notifications: { name: 'Notifications', resource: 'account', aliases: ['Account Settings'] },
  accountApiTokens: { name: 'Account API Tokens', resource: 'account' },
  billing: { name: 'Billing', resource: 'account' },
  registrar: { name: 'Registrar Domains', resource: 'account', editLevelName: 'Admin' },
  userApiTokens: { name: 'API Tokens', resource: 'user' },
} as const satisfies Record<string, PermissionGroup>;
