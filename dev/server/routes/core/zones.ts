import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, UNAUTHORIZED_RESOURCE } from '../../http/errors';
import { getPage } from '../../http/pagination';
import { parseQuery } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import type { PermissionName } from '../../permissionNames';
import { canAccessZone, hasPermission, type Token } from '../../state/tokens';
import { ZONE_STATUSES } from '../../state/zoneFixtures';
import { zones, type Zone } from '../../state/zones';
import { getDevelopmentModeSeconds } from '../../state/zoneSettings';

interface ZoneResponse extends Zone {
  development_mode: number;
  permissions?: string[];
}

const PERMISSIONS_BY_ZONE_ENTRY: Record<string, PermissionName> = {
  '#analytics:read': 'Analytics Read',
  '#cache_purge:edit': 'Cache Purge',
  '#dns_records:edit': 'DNS Write',
  '#dns_records:read': 'DNS Read',
  '#ssl:edit': 'SSL and Certificates Write',
  '#ssl:read': 'SSL and Certificates Read',
  '#zone:edit': 'Zone Write',
  '#zone:read': 'Zone Read',
  '#zone_settings:edit': 'Zone Settings Write',
  '#zone_settings:read': 'Zone Settings Read',
};

const filterSchema = z.object({
  'account.id': z.string().optional(),
  name: z.string().toLowerCase().optional(),
  status: z.enum(ZONE_STATUSES).optional(),
});

// Zone details accept far more permissions than the list, which needs Zone Read.
const requireDetailsRead = requirePermission(
  'Zone Read',
  'Analytics Read',
  'Cache Purge',
  'DNS Read',
  'Firewall Services Read',
  'Page Rules Read',
  'SSL and Certificates Read',
  'Workers Routes Read',
  'Zone Settings Read',
);

function getPermissionEntries(token: Token): string[] {
  return Object.entries(PERMISSIONS_BY_ZONE_ENTRY)
    .filter(([, permission]) => hasPermission(token, permission))
    .map(([entry]) => entry);
}

function matchesName(zone: Zone, nameFilter: string): boolean {
  const substring = /^contains:(.*)$/.exec(nameFilter)?.[1];
  return substring === undefined ? zone.name === nameFilter : zone.name.includes(substring);
}

/** Adds the fields that depend on the time and on the request's token. */
export function serializeZone(context: ProviderContext, zone: Zone): ZoneResponse {
  const { state, token } = context.var;
  return {
    ...zone,
    development_mode: getDevelopmentModeSeconds(state, zone.id),
    permissions: token.omitsZonePermissions ? undefined : getPermissionEntries(token),
  };
}

export const zoneRoutes = createRouteApp();

zoneRoutes.get('/zones', context => {
  const { state, token } = context.var;
  if (!hasPermission(token, 'Zone Read')) {
    throw new ApiError(403, UNAUTHORIZED_RESOURCE);
  }
  const { 'account.id': accountId, name, status } = parseQuery(context, filterSchema);
  const matchingZones = token.accountIds
    .filter(id => accountId === undefined || id === accountId)
    .flatMap(id => zones.get(state, id))
    .filter(zone => canAccessZone(token, zone))
    .filter(zone => name === undefined || matchesName(zone, name))
    .filter(zone => status === undefined || zone.status === status)
    .sort((first, second) => first.name.localeCompare(second.name));
  const { items, resultInfo } = getPage(context, matchingZones, {
    minPageSize: 5,
    maxPageSize: 50,
  });
  const result = items.map(zone => serializeZone(context, zone));
  return sendResult(context, result, { resultInfo });
});

zoneRoutes.get('/zones/:zoneId', requireDetailsRead, context =>
  sendResult(context, serializeZone(context, context.var.zone)),
);
