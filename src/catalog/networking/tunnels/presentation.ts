import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import Cable from 'lucide-react-native/icons/cable';

import type { Option, Status } from '../../../components';
import { getTranslator } from '../../../i18n';
import { formatUnknownValue } from '../../../i18n/format';
import type { Tunnel, TunnelConnector } from '../../../services/provider/tunnels';

const t = getTranslator('tunnels');

const STATUSES = ['healthy', 'degraded', 'down', 'inactive'] as const;
const STATUS_TONES = {
  healthy: 'success',
  degraded: 'warning',
  down: 'danger',
  inactive: 'neutral',
} as const;
const CONNECTIONS_PER_CONNECTOR = 4;

function getKnownStatus(tunnel: Tunnel): (typeof STATUSES)[number] | undefined {
  return STATUSES.find(status => status === tunnel.status);
}

export function isConnected({ status }: Tunnel): boolean {
  return status === 'healthy' || status === 'degraded';
}

export function isRemotelyManaged(tunnel: Tunnel): boolean {
  return tunnel.config_src === 'cloudflare';
}

export function describeTunnelStatus(tunnel: Tunnel): Status {
  const status = getKnownStatus(tunnel);
  return status
    ? { label: t(`statuses.${status}`), tone: STATUS_TONES[status] }
    : { label: formatUnknownValue(tunnel.status), tone: 'neutral' };
}

export function countConnections(connectors: readonly TunnelConnector[]): {
  activeCount: number;
  expectedCount: number;
} {
  const activeCount = connectors
    .flatMap(({ conns }) => conns ?? [])
    .filter(connection => !connection.is_pending_reconnect).length;
  return {
    activeCount,
    expectedCount: Math.max(activeCount, connectors.length * CONNECTIONS_PER_CONNECTOR),
  };
}

export function explainTunnelStatus(
  tunnel: Tunnel,
  connectors: readonly TunnelConnector[] = [],
): string | undefined {
  const status = getKnownStatus(tunnel);
  const counts = countConnections(connectors);
  if (status === 'degraded' && counts.activeCount < counts.expectedCount) {
    return t('degradedConnections', counts);
  }
  return status && t(`explanations.${status}`);
}

export function formatUptime(tunnel: Tunnel): string | undefined {
  if (tunnel.status === 'inactive') {
    return t('neverConnected');
  }
  const startTime = Date.parse(
    (isConnected(tunnel) ? tunnel.conns_active_at : tunnel.conns_inactive_at) ?? '',
  );
  return Number.isNaN(startTime)
    ? undefined
    : t(isConnected(tunnel) ? 'upFor' : 'downFor', {
        duration: formatDistanceToNowStrict(startTime),
      });
}

export function toTunnelOption(tunnel: Tunnel): Option {
  const { label, tone } = describeTunnelStatus(tunnel);
  return { value: tunnel.id, label: tunnel.name, description: label, icon: Cable, tone };
}

export function formatOriginIps({ conns }: TunnelConnector): string {
  return [...new Set(conns?.flatMap(connection => connection.origin_ip ?? []))].join(', ');
}

/** `colo_name` is an airport code with a site number, such as `fra08`. */
export function formatDataCenters({ conns }: TunnelConnector): string {
  const codes = conns?.flatMap(connection => connection.colo_name?.slice(0, 3).toUpperCase() ?? []);
  return [...new Set(codes)].join(', ');
}
