import Ajv, { type ErrorObject } from 'ajv';
import addFormats from 'ajv-formats';

import { normalizeDocument } from './normalizeDocument';
import {
  DOCUMENT_ID,
  type Direction,
  type JsonObject,
  type OpenApiDocument,
  type OperationDefinition,
} from './openApiDocument';
import type { Operation } from './operations';

const MAX_DESCRIPTION_COUNT = 4;

export interface SchemaValidator {
  document: OpenApiDocument;
  getDefinition: (operation: Operation) => OperationDefinition;
  /** Returns one message that starts with `label`, or none when `value` is valid. */
  validateValue: (label: string, value: unknown, schema: JsonObject) => string[];
}

function describeError({ instancePath, message = 'is invalid', params }: ErrorObject): string {
  const location = instancePath.replace(/\/\d+(?=\/|$)/g, '/*');
  const detail: unknown = params.allowedValues ?? params.additionalProperty;
  return `${location} ${message} ${detail === undefined ? '' : JSON.stringify(detail)}`.trim();
}

// A failed `anyOf` reports an error per branch, mostly at the field that selects the branch. The
// location with the fewest errors is therefore the likeliest cause, and is listed first.
function describeErrors(allErrors: ErrorObject[]): string {
  const errors = allErrors.filter(({ keyword }) => keyword !== 'anyOf');
  const countErrorsAt = (location: string): number =>
    errors.filter(({ instancePath }) => instancePath === location).length;
  const descriptions = errors
    .toSorted(
      (first, second) => countErrorsAt(first.instancePath) - countErrorsAt(second.instancePath),
    )
    .map(describeError);
  return [...new Set(descriptions)].slice(0, MAX_DESCRIPTION_COUNT).join(', or ');
}

export function createSchemaValidator(
  source: OpenApiDocument,
  direction: Direction,
): SchemaValidator {
  const document = normalizeDocument(source, direction);
  // Without a logger, Ajv ignores the provider's own formats silently.
  // Without `multipleOfPrecision`, floating-point division rejects 0.57 as a multiple of 0.01.
  const ajv = new Ajv({ strict: false, logger: false, multipleOfPrecision: 8 });
  addFormats(ajv);
  ajv.addSchema(document, DOCUMENT_ID);

  return {
    document,
    getDefinition({ name, pathTemplate, method }) {
      const definition = document.paths[pathTemplate]?.[method];
      if (!definition) {
        throw new Error(`The OpenAPI document has no operation "${name}".`);
      }
      return definition;
    },
    validateValue(label, value, schema) {
      const validate = ajv.compile(schema);
      return validate(value) ? [] : [`${label}: ${describeErrors(validate.errors ?? [])}`];
    },
  };
}
