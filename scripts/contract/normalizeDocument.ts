import { SCHEMA_DEFECTS } from './knownSchemaDefects';
import {
  DOCUMENT_ID,
  isJsonObject,
  resolvePointer,
  type Direction,
  type JsonObject,
  type OpenApiDocument,
} from './openApiDocument';

function visitObjects(node: unknown, visit: (object: JsonObject) => void): void {
  if (isJsonObject(node)) {
    visit(node);
    Object.values(node).forEach(child => visitObjects(child, visit));
  }
}

function getAllOfMembers({ allOf }: JsonObject): JsonObject[] {
  return Array.isArray(allOf) ? allOf.filter(isJsonObject) : [];
}

/** Returns `schema` and every schema that it includes through `$ref` and `allOf`. */
function flattenSchema(document: OpenApiDocument, schema: unknown): JsonObject[] {
  if (!isJsonObject(schema)) {
    return [];
  }
  const target =
    typeof schema.$ref === 'string' ? resolvePointer(document, schema.$ref) : undefined;
  const members = [target, ...getAllOfMembers(schema)];
  return [schema, ...members.flatMap(member => flattenSchema(document, member))];
}

// OpenAPI requires a readOnly property only in responses, and a writeOnly one only in requests.
function relaxRequired(document: OpenApiDocument, schema: JsonObject, direction: Direction): void {
  const keyword = direction === 'request' ? 'readOnly' : 'writeOnly';
  const optionalNames: unknown[] = flattenSchema(document, schema)
    .flatMap(({ properties }) => (isJsonObject(properties) ? Object.entries(properties) : []))
    .filter(([, property]) =>
      flattenSchema(document, property).some(part => part[keyword] === true),
    )
    .map(([name]) => name);
  for (const part of [schema, ...getAllOfMembers(schema)]) {
    if (Array.isArray(part.required)) {
      part.required = part.required.filter(name => !optionalNames.includes(name));
    }
  }
}

function convertToJsonSchema(schema: JsonObject): void {
  if (typeof schema.exclusiveMinimum === 'boolean') {
    schema.exclusiveMinimum = schema.exclusiveMinimum ? schema.minimum : undefined;
  }
  // The provider's `oneOf` branches overlap, so valid bodies match more than one.
  if (Array.isArray(schema.oneOf)) {
    schema.allOf = [...getAllOfMembers(schema), { anyOf: schema.oneOf }];
    delete schema.oneOf;
  }
  if (schema.nullable === true && Array.isArray(schema.enum) && !schema.enum.includes(null)) {
    schema.enum.push(null);
  }
  // With absolute references, Ajv can compile any subschema on its own.
  if (typeof schema.$ref === 'string') {
    schema.$ref = DOCUMENT_ID + schema.$ref;
  }
}

/** Returns a copy of `source` whose schemas Ajv can apply to messages of `direction`. */
export function normalizeDocument(source: OpenApiDocument, direction: Direction): OpenApiDocument {
  const document = structuredClone(source);
  for (const { directions, pointers, overrides } of SCHEMA_DEFECTS) {
    if (directions.includes(direction)) {
      pointers.forEach(pointer => Object.assign(resolvePointer(document, pointer), overrides));
    }
  }
  visitObjects(document, schema => relaxRequired(document, schema, direction));
  visitObjects(document, convertToJsonSchema);
  return document;
}
