// Usage: npm run test:contract [-- Jest arguments]

import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { checkExchanges, type ContractReport } from './checkExchanges';
import { readExchanges } from './exchangeLog';
import type { OpenApiDocument } from './openApiDocument';

const DEFAULT_SCHEMA_PATH = '../shared/provider/openapi-subset.json';
const LOG_DIRECTORY = path.resolve('build/contract');
const FULL_RUN_ARGUMENTS = ['--findRelatedTests', '__tests__/support/fakeProvider.ts'];

/** Returns whether the tests passed. */
function runJest(jestArguments: string[]): boolean {
  rmSync(LOG_DIRECTORY, { recursive: true, force: true });
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const { status, error } = spawnSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...jestArguments],
    {
      stdio: 'inherit',
      env: { ...process.env, CONTRACT_LOG_DIRECTORY: LOG_DIRECTORY },
    },
  );
  if (error) {
    throw error;
  }
  return status === 0;
}

function printViolations({ testNamesByViolation }: ContractReport): void {
  for (const [violation, [firstTestName = '', ...otherTestNames]] of testNamesByViolation) {
    const suffix = otherTestNames.length > 0 ? ` (and ${otherTestNames.length} more)` : '';
    console.log(`\n${violation}\n  in ${firstTestName}${suffix}`);
  }
}

function printCoverage({ uncoveredOperationNames, operationCount }: ContractReport): void {
  console.log(`\nUncovered operations: ${uncoveredOperationNames.length} of ${operationCount}`);
  uncoveredOperationNames.forEach(name => console.log(`  ${name}`));
}

/** Returns the exit code. */
function runContractTests(jestArguments: string[]): number {
  const schemaPath = process.env.PROVIDER_OPENAPI_PATH ?? DEFAULT_SCHEMA_PATH;
  if (!existsSync(schemaPath)) {
    console.log(`Contract tests skipped: no file at ${schemaPath}. Set PROVIDER_OPENAPI_PATH.`);
    return 0;
  }
  const isFullRun = jestArguments.length === 0;
  const hasJestPassed = runJest(isFullRun ? FULL_RUN_ARGUMENTS : jestArguments);

  const document = JSON.parse(readFileSync(schemaPath, 'utf8')) as OpenApiDocument;
  const exchanges = readExchanges(LOG_DIRECTORY);
  const report = checkExchanges(document, exchanges);
  if (isFullRun) {
    printCoverage(report);
  }
  printViolations(report);
  const violationCount = report.testNamesByViolation.size;
  const jestResult = hasJestPassed ? 'passed' : 'failed';
  console.log(
    `\nContract: ${exchanges.length} exchanges, ${violationCount} violations. Jest ${jestResult}.`,
  );

  const lacksCoverage = isFullRun && report.uncoveredOperationNames.length > 0;
  return hasJestPassed && violationCount === 0 && !lacksCoverage ? 0 : 1;
}

process.exitCode = runContractTests(process.argv.slice(2));
