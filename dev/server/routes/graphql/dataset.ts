import type { ProviderState } from '../../state/providerState';
import type { Zone } from '../../state/zones';

export interface DatasetRequest {
  state: ProviderState;
  zone: Zone;
  /** Arguments in the query text are not evaluated, so filters must be passed as variables. */
  variables: Record<string, unknown>;
  /** `$limit`, or else the first literal `limit` of the query. */
  limit: number;
}

/** A field of `viewer.zones`. The route reduces its result to the fields that the query selects. */
export interface Dataset {
  name: string;
  resolve: (request: DatasetRequest) => unknown;
}

/** Thrown by resolvers. The route reports it in `errors`, with HTTP 200. */
export class GraphqlError extends Error {
  readonly code: string | undefined;

  constructor(message: string, code?: string) {
    super(message);
    this.code = code;
  }
}

/** Returns the `Time` or `Date` variable `name` in milliseconds since the epoch. */
export function parseTimeVariable(variables: Record<string, unknown>, name: string): number {
  const value = variables[name];
  const timeMs = typeof value === 'string' ? Date.parse(value) : NaN;
  if (Number.isNaN(timeMs)) {
    throw new GraphqlError(`variable "${name}" must be an ISO 8601 date or time`);
  }
  return timeMs;
}
