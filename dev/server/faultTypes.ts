export const FAULT_TYPES = [
  'unauthorized',
  'invalidToken',
  'forbidden',
  'rateLimited',
  'lockout',
  'serverError',
  'htmlGateway',
  'unsuccessful',
  'malformedJson',
  'timeout',
  'droppedConnection',
  'planRestricted',
  'notEnabled',
] as const;

export type FaultType = (typeof FAULT_TYPES)[number];

/** Answers matching requests in place of their route, so they change no state. */
export interface Fault {
  type: FaultType;
  /** Defaults to every method. */
  method?: string;
  /** Regular expression source, tested against the path relative to `baseUrl`. */
  pathPattern?: string;
  /** Number of requests to fail. Defaults to all, until the faults are cleared. */
  count?: number;
  /** Value of the `Retry-After` header, which is otherwise absent. */
  retryAfterSeconds?: number;
}
