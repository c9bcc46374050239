import type { HttpBindings } from '@hono/node-server';
import { Hono, type Context } from 'hono';

import type { FaultType } from '../faultTypes';
import type { Account } from '../state/accounts';
import type { ProviderState } from '../state/providerState';
import type { Token } from '../state/tokens';
import type { Zone } from '../state/zones';

export const API_BASE_PATH = '/client/v4';

export interface LoggedRequest {
  method: string;
  /** Relative to `baseUrl`, and still percent-encoded. */
  path: string;
  /** The values of a repeated parameter are joined with commas. */
  query: Record<string, string>;
  /** The media type of `body`, without parameters. */
  contentType?: string;
  /** Parsed JSON, multipart fields or text. */
  body?: unknown;
  /** Undefined until the request is answered. */
  status?: number;
  responseBody?: unknown;
  /** Undefined for an unknown token. */
  tokenName?: string;
  /** Set when an injected fault handled the request. */
  faultType?: FaultType;
}

export interface ProviderEnv {
  Bindings: HttpBindings;
  Variables: {
    state: ProviderState;
    loggedRequest: LoggedRequest;
    token: Token;
    /** Set under `/zones/:zoneId` only. */
    zone: Zone;
    /** Set under `/accounts/:accountId` only. */
    account: Account;
  };
}

export type ProviderContext = Context<ProviderEnv, string, object>;
export type RouteApp = Hono<ProviderEnv>;

export function createRouteApp(): RouteApp {
  return new Hono<ProviderEnv>();
}

export function getApiPath(context: ProviderContext): string {
  return new URL(context.req.url).pathname.slice(API_BASE_PATH.length);
}
