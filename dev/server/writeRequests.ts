import type { LoggedRequest } from './http/context';

type WriteRequest = Pick<LoggedRequest, 'method' | 'path' | 'body'>;

/** GraphQL queries and dry runs are reads. */
export function isWriteRequest({ method, path, query }: LoggedRequest): boolean {
  return method !== 'GET' && path !== '/graphql' && query.dry_run !== 'true';
}

export function getWriteRequests({ requests }: { requests: LoggedRequest[] }): WriteRequest[] {
  return requests.filter(isWriteRequest).map(({ method, path, body }) => ({ method, path, body }));
}
