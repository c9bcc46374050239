/** The id under which the document is registered with Ajv. */
export const DOCUMENT_ID = 'openapi';

export type JsonObject = Record<string, unknown>;
export type Direction = 'request' | 'response';

export interface Reference {
  $ref: string;
}

export interface Parameter {
  name: string;
  in: string;
  required?: boolean;
  schema: JsonObject;
}

/** A request body or a response. `content` is keyed by media type. */
export interface Payload {
  required?: boolean;
  content?: Record<string, { schema?: JsonObject }>;
}

export interface OperationDefinition {
  parameters?: (Parameter | Reference)[];
  requestBody?: Payload | Reference;
  responses: Record<string, Payload | Reference>;
}

export interface OpenApiDocument {
  paths: Record<string, Record<string, OperationDefinition>>;
}

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

/** Returns the object at the JSON pointer that follows the `#` of `pointer`. */
export function resolvePointer(document: OpenApiDocument, pointer: string): JsonObject {
  let node: unknown = document;
  for (const segment of pointer.split('/').slice(1)) {
    const key = segment.replaceAll('~1', '/').replaceAll('~0', '~');
    node = isJsonObject(node) ? node[key] : undefined;
  }
  if (!isJsonObject(node)) {
    throw new Error(`The OpenAPI document has no object at pointer "${pointer}".`);
  }
  return node;
}

export function resolveReference<Target extends object>(
  document: OpenApiDocument,
  node: Target | Reference,
): Target {
  if ('$ref' in node && typeof node.$ref === 'string') {
    return resolveReference(document, resolvePointer(document, node.$ref)) as Target;
  }
  return node as Target;
}
