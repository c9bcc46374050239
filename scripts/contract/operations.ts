import type { OpenApiDocument } from './openApiDocument';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

export interface Operation {
  /** For example `GET /zones/{zone_id}`. */
  name: string;
  /** Lowercase, as in the document. */
  method: string;
  pathTemplate: string;
  /** Captures each path parameter in a group of its name. */
  pathPattern: RegExp;
}

function countParameters({ pathTemplate }: Operation): number {
  return pathTemplate.split('{').length - 1;
}

/** Orders literal paths (`/tokens/verify`) before the templates that also match them. */
export function listOperations(document: OpenApiDocument): Operation[] {
  return Object.entries(document.paths)
    .flatMap(([pathTemplate, pathItem]) =>
      METHODS.filter(method => method in pathItem).map(method => ({
        name: `${method.toUpperCase()} ${pathTemplate}`,
        method,
        pathTemplate,
        pathPattern: new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
      })),
    )
    .sort((first, second) => countParameters(first) - countParameters(second));
}

export function findOperation(
  operations: Operation[],
  request: { method: string; path: string },
): Operation | undefined {
  return operations.find(
    ({ method, pathPattern }) =>
      method === request.method.toLowerCase() && pathPattern.test(request.path),
  );
}
