import type { Exchange } from './exchangeLog';
import {
  isJsonObject,
  resolvePointer,
  resolveReference,
  type Parameter,
  type Payload,
} from './openApiDocument';
import type { Operation } from './operations';
import type { SchemaValidator } from './schemaValidator';

function getPathParameters(operation: Operation, exchange: Exchange): Record<string, string> {
  const entries = Object.entries(operation.pathPattern.exec(exchange.path)?.groups ?? {});
  return Object.fromEntries(entries.map(([name, text]) => [name, decodeURIComponent(text)]));
}

/** Returns the values that a parameter's `text` can encode, the most specific first. */
function getCandidateValues(text: string): unknown[] {
  const isJsonScalar = /^(true|false|-?(0|[1-9]\d*)(\.\d+)?)$/.test(text);
  return isJsonScalar ? [JSON.parse(text), text, [text]] : [text, text.split(',')];
}

function validateParameter(
  validator: SchemaValidator,
  parameter: Parameter,
  text: string | undefined,
): string[] {
  const label = `${parameter.in} parameter "${parameter.name}"`;
  if (text === undefined) {
    return parameter.required ? [`${label} is required`] : [];
  }
  const results = getCandidateValues(text).map(value =>
    validator.validateValue(label, value, parameter.schema),
  );
  return results.some(messages => messages.length === 0) ? [] : results.flat().slice(0, 1);
}

function validateParameters(
  validator: SchemaValidator,
  operation: Operation,
  location: 'path' | 'query',
  values: Record<string, string>,
): string[] {
  const parameters = (validator.getDefinition(operation).parameters ?? [])
    .map(parameter => resolveReference<Parameter>(validator.document, parameter))
    .filter(parameter => parameter.in === location);
  const undeclaredNames = Object.keys(values).filter(
    name => !parameters.some(parameter => parameter.name === name),
  );
  return [
    ...undeclaredNames.map(name => `${location} parameter "${name}" is not declared`),
    ...parameters.flatMap(parameter =>
      validateParameter(validator, parameter, values[parameter.name]),
    ),
  ];
}

function validateBody(
  validator: SchemaValidator,
  operation: Operation,
  { body, contentType = 'none' }: Exchange,
): string[] {
  const { requestBody = {} } = validator.getDefinition(operation);
  const { required, content = {} } = resolveReference<Payload>(validator.document, requestBody);
  if (body === undefined) {
    return required ? ['request body is required'] : [];
  }
  const schema = content[contentType]?.schema;
  if (!schema) {
    return [`request body of media type "${contentType}" is not declared`];
  }
  // Multipart fields are logged as text, while their schemas describe the decoded values.
  return contentType.endsWith('json') ? validator.validateValue('request body', body, schema) : [];
}

// The operation's own schema accepts the value of any setting for every `settingId`.
function validateSettingValue(
  validator: SchemaValidator,
  settingId: string | undefined,
  body: unknown,
): string[] {
  if (settingId === undefined || !isJsonObject(body)) {
    return [];
  }
  const schemas = resolvePointer(validator.document, '#/components/schemas');
  const schema = schemas[`zones_${settingId}_value`];
  return isJsonObject(schema)
    ? validator.validateValue(`value of setting "${settingId}"`, body.value, schema)
    : [`setting "${settingId}" is not declared`];
}

export function validateRequest(
  validator: SchemaValidator,
  operation: Operation,
  exchange: Exchange,
): string[] {
  const pathParameters = getPathParameters(operation, exchange);
  return [
    ...validateParameters(validator, operation, 'path', pathParameters),
    ...validateParameters(validator, operation, 'query', exchange.query),
    ...validateBody(validator, operation, exchange),
    ...validateSettingValue(validator, pathParameters.setting_id, exchange.body),
  ];
}
