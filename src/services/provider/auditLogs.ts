import { millisecondsInDay } from 'date-fns/constants';

import { encodePath, listAllByCursor, type ListOptions, type ProviderClient } from './client';

export interface AuditEvent {
  id: string;
  action?: { description?: string | null; result?: string; time?: string; type?: string } | null;
  actor?: {
    email?: string;
    type?: string;
    context?: string;
    ip_address?: string;
    token_name?: string;
  } | null;
  resource?: { id?: string; product?: string; type?: string } | null;
  zone?: { id?: string; name?: string } | null;
  raw?: { cf_ray_id?: string; user_agent?: string } | null;
}

// `resource` holds the request and response bodies and `raw` the URI, which can contain secrets.
function omitRequestData({ resource, raw, ...event }: AuditEvent): AuditEvent {
  return {
    ...event,
    resource: { id: resource?.id, product: resource?.product, type: resource?.type },
    raw: { cf_ray_id: raw?.cf_ray_id, user_agent: raw?.user_agent },
  };
}

/** Lists the last `dayCount` days, newest first. The bounds stay constant across cursors. */
export async function listAuditEvents(
  client: ProviderClient,
  accountId: string,
  dayCount: number,
  { onProgress }: ListOptions<AuditEvent>,
): Promise<AuditEvent[]> {
  const endTime = Date.now();
  const events = await listAllByCursor<AuditEvent>(
    client,
    encodePath`/accounts/${accountId}/logs/audit`,
    {
      query: {
        since: new Date(endTime - dayCount * millisecondsInDay).toISOString(),
        before: new Date(endTime).toISOString(),
        direction: 'desc',
        limit: 1000,
      },
      onProgress: loadedEvents => onProgress?.(loadedEvents.map(omitRequestData)),
    },
  );
  return events.map(omitRequestData);
}

/** The API requires both bounds, so the path asks for one event of the previous day. */
export function getAuditProbePath(accountId: string): string {
  const formatDay = (time: number): string => new Date(time).toISOString().slice(0, 10);
  const since = formatDay(Date.now() - millisecondsInDay);
  const before = formatDay(Date.now());
  return encodePath`/accounts/${accountId}/logs/audit?since=${since}&before=${before}&limit=1`;
}
