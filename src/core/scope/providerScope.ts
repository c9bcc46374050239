/** Identifies the connection whose token a request uses. Part of every cache key. */
export interface ConnectionScope {
  connectionId: string;
}

export interface AccountScope extends ConnectionScope {
  accountId: string;
}

export interface ZoneScope extends AccountScope {
  zoneId: string;
}

/** The account, or the zone within it, that a request addresses. */
export interface ProviderScope extends AccountScope {
  zoneId?: string;
}

export function toAccountScope({ connectionId, accountId }: AccountScope): AccountScope {
  return { connectionId, accountId };
}
