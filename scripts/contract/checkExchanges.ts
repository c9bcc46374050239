import { COVERAGE_EXEMPTIONS } from './coverageExemptions';
import type { Exchange } from './exchangeLog';
import { isJsonObject, type OpenApiDocument } from './openApiDocument';
import { findOperation, listOperations } from './operations';
import { createSchemaValidator } from './schemaValidator';
import { validateRequest } from './validateRequest';
import { validateResponse } from './validateResponse';

export interface ContractReport {
  testNamesByViolation: Map<string, Set<string>>;
  operationCount: number;
  /** Operations with neither a successful exchange nor an exemption. */
  uncoveredOperationNames: string[];
}

function isSuccessful({ status, responseBody }: Exchange): boolean {
  const hasFailureEnvelope = isJsonObject(responseBody) && responseBody.success === false;
  return status !== undefined && status < 300 && !hasFailureEnvelope;
}

export function checkExchanges(document: OpenApiDocument, exchanges: Exchange[]): ContractReport {
  const operations = listOperations(document);
  const requestValidator = createSchemaValidator(document, 'request');
  const responseValidator = createSchemaValidator(document, 'response');

  function getViolations(exchange: Exchange): string[] {
    const operation = findOperation(operations, exchange);
    if (!operation) {
      return [`${exchange.method} ${exchange.path}\n  operation is not declared`];
    }
    return [
      ...validateRequest(requestValidator, operation, exchange),
      ...validateResponse(responseValidator, operation, exchange),
    ].map(message => `${operation.name}\n  ${message}`);
  }

  // The OpenAPI document does not describe the GraphQL endpoint.
  const restExchanges = exchanges.filter(({ path }) => path !== '/graphql');
  const testNamesByViolation = new Map<string, Set<string>>();
  for (const exchange of restExchanges) {
    for (const violation of getViolations(exchange)) {
      const testNames = testNamesByViolation.get(violation) ?? new Set<string>();
      testNamesByViolation.set(violation, testNames.add(exchange.testName));
    }
  }

  const coveredOperations = new Set(
    restExchanges.filter(isSuccessful).map(exchange => findOperation(operations, exchange)),
  );
  const uncoveredOperationNames = operations
    .filter(operation => !coveredOperations.has(operation))
    .map(({ name }) => name)
    .filter(name => !(name in COVERAGE_EXEMPTIONS));
  return { testNamesByViolation, operationCount: operations.length, uncoveredOperationNames };
}
