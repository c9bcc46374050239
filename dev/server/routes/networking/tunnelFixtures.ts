import { defineAccountResources } from '../../state/accountResources';
import { deriveUuid } from '../../state/ids';
import { getTimestamp } from '../../state/timestamps';

export const TUNNEL_IDS = {
  office: deriveUuid('tunnel', 'office'),
  production: deriveUuid('tunnel', 'production'),
  warehouse: deriveUuid('tunnel', 'warehouse'),
  staging: deriveUuid('tunnel', 'staging'),
  deleted: deriveUuid('tunnel', 'deleted'),
};

export const VIRTUAL_NETWORK_IDS = {
  production: deriveUuid('virtualNetwork', 'production'),
  staging: deriveUuid('virtualNetwork', 'staging'),
  lab: deriveUuid('virtualNetwork', 'lab'),
};

/** A deleted resource stays in its list, with `deleted_at` set. */
export interface SoftDeletable {
  id: string;
  created_at: string;
  deleted_at?: string;
}

interface Connector {
  id: string;
  arch: string;
  version: string;
  run_at: string;
  conns: {
    id: string;
    colo_name: string;
    origin_ip: string;
    opened_at: string;
    is_pending_reconnect: boolean;
  }[];
}

export interface Tunnel extends SoftDeletable {
  name: string;
  status: 'inactive' | 'degraded' | 'healthy' | 'down';
  config_src: 'local' | 'cloudflare';
  conns_active_at?: string;
  conns_inactive_at?: string;
  // Served by their own endpoints.
  connectors: Connector[];
  configuration: { version: number; config?: Record<string, unknown> };
}

export interface TunnelRoute extends SoftDeletable {
  network: string;
  tunnel_id: string;
  virtual_network_id?: string;
  comment: string;
}

export interface VirtualNetwork extends SoftDeletable {
  name: string;
  comment: string;
  is_default_network: boolean;
}

function createConnector(originIp: string, coloNames: string[], startedAt: string): Connector {
  return {
    id: deriveUuid('connector', originIp),
    arch: 'linux_amd64',
    version: '2026.11.2',
    run_at: startedAt,
    conns: coloNames.map(coloName => ({
      id: deriveUuid('connection', originIp, coloName),
      colo_name: coloName,
      origin_ip: originIp,
      opened_at: startedAt,
      is_pending_reconnect: false,
    })),
  };
}

function createConfiguration(...rules: object[]): Tunnel['configuration'] {
  return {
    version: 7,
    config: {
      ingress: [...rules, { service: 'http_status:404' }],
      originRequest: { connectTimeout: 20 },
    },
  };
}

export const tunnels = defineAccountResources('tunnelId', (): Tunnel[] => [
  {
    id: TUNNEL_IDS.office,
    name: 'office-gateway',
    status: 'degraded',
    config_src: 'cloudflare',
    created_at: getTimestamp({ days: -300 }),
    conns_active_at: getTimestamp({ days: -12 }),
    connectors: [createConnector('198.51.100.7', ['fra08', 'ams01'], getTimestamp({ days: -12 }))],
    configuration: createConfiguration(
      {
        hostname: 'wiki.example.com',
        service: 'http://localhost:8080',
        originRequest: { httpHostHeader: 'wiki.internal' },
      },
      { hostname: 'ssh.example.com', service: 'ssh://localhost:22' },
    ),
  },
  {
    id: TUNNEL_IDS.production,
    name: 'production-cluster',
    status: 'healthy',
    config_src: 'cloudflare',
    created_at: getTimestamp({ days: -410 }),
    conns_active_at: getTimestamp({ days: -26 }),
    connectors: ['192.0.2.20', '192.0.2.21'].map(originIp =>
      createConnector(originIp, ['lhr01', 'lhr09', 'cdg07', 'cdg11'], getTimestamp({ days: -26 })),
    ),
    configuration: createConfiguration(
      { hostname: 'admin.example.com', path: '^/reports', service: 'http://10.10.0.14:3000' },
      {
        hostname: 'admin.example.com',
        service: 'https://10.10.0.12:8443',
        originRequest: { noTLSVerify: true },
      },
      { hostname: 'metrics.example.com', service: 'http://10.10.0.30:9090' },
    ),
  },
  {
    id: TUNNEL_IDS.warehouse,
    name: 'warehouse-nas',
    status: 'down',
    config_src: 'local',
    created_at: getTimestamp({ days: -150 }),
    conns_inactive_at: getTimestamp({ hours: -3 }),
    connectors: [],
    configuration: { version: 0 },
  },
  {
    id: TUNNEL_IDS.staging,
    name: 'staging',
    status: 'inactive',
    config_src: 'cloudflare',
    created_at: getTimestamp({ days: -2 }),
    connectors: [],
    configuration: { version: 0 },
  },
  {
    id: TUNNEL_IDS.deleted,
    name: 'old-office',
    status: 'down',
    config_src: 'local',
    created_at: getTimestamp({ days: -700 }),
    deleted_at: getTimestamp({ days: -300 }),
    connectors: [],
    configuration: { version: 0 },
  },
]);

export const virtualNetworks = defineAccountResources('networkId', (): VirtualNetwork[] =>
  [
    { id: VIRTUAL_NETWORK_IDS.production, name: 'Production', comment: 'Offices and live servers' },
    { id: VIRTUAL_NETWORK_IDS.staging, name: 'Staging', comment: 'Reuses the production ranges' },
    { id: VIRTUAL_NETWORK_IDS.lab, name: 'Lab', comment: '' },
  ].map((network, index) => ({
    ...network,
    is_default_network: index === 0,
    created_at: getTimestamp({ days: -410 + index * 150 }),
  })),
);

export const tunnelRoutes = defineAccountResources('routeId', (): TunnelRoute[] =>
  [
    { network: '192.168.10.0/24', tunnel_id: TUNNEL_IDS.office, comment: 'Office LAN' },
    { network: '10.10.0.0/16', tunnel_id: TUNNEL_IDS.production, comment: 'Cluster services' },
    { network: '192.168.40.5/32', tunnel_id: TUNNEL_IDS.warehouse, comment: 'File server' },
    {
      network: '10.10.0.0/20',
      tunnel_id: TUNNEL_IDS.staging,
      comment: '',
      virtual_network_id: VIRTUAL_NETWORK_IDS.staging,
    },
  ].map((route, index) => ({
    id: deriveUuid('tunnelRoute', index),
    virtual_network_id: VIRTUAL_NETWORK_IDS.production,
    created_at: getTimestamp({ days: -140 + index * 46 }),
    ...route,
  })),
);
