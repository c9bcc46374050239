import type { Exchange } from './exchangeLog';
import { STANDARD_ERROR_ENVELOPE } from './knownSchemaDefects';
import { resolveReference, type Payload } from './openApiDocument';
import type { Operation } from './operations';
import type { SchemaValidator } from './schemaValidator';

export function validateResponse(
  validator: SchemaValidator,
  operation: Operation,
  { status = 0, responseBody }: Exchange,
): string[] {
  const label = `response ${status}`;
  const isError = status >= 400;
  const { responses } = validator.getDefinition(operation);
  const response = responses[status] ?? responses[`${Math.floor(status / 100)}XX`];
  if (!response) {
    // Few operations declare every error status that the API's gateway can return.
    return isError ? [] : [`${label} is not one of ${Object.keys(responses).join(', ')}`];
  }
  const { content } = resolveReference<Payload>(validator.document, response);
  const schema = content?.['application/json']?.schema;
  if (!schema) {
    return [];
  }
  if (isError && validator.validateValue(label, STANDARD_ERROR_ENVELOPE, schema).length > 0) {
    return [];
  }
  return validator.validateValue(label, responseBody, schema);
}
