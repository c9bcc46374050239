import { appendFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LoggedRequest } from '../../dev/server/http/context';

export interface Exchange extends LoggedRequest {
  testName: string;
}

// Scale tests return tens of thousands of generated items of one shape.
const MAX_ARRAY_LENGTH = 1000;

function truncateArray(_key: string, value: unknown): unknown {
  return Array.isArray(value) ? value.slice(0, MAX_ARRAY_LENGTH) : value;
}

/** Writes one file per process, because Jest workers run concurrently. */
export function appendExchanges(logDirectory: string, exchanges: Exchange[]): void {
  const lines = exchanges.map(exchange => `${JSON.stringify(exchange, truncateArray)}\n`);
  appendFileSync(path.join(logDirectory, `${process.pid}.jsonl`), lines.join(''));
}

export function readExchanges(logDirectory: string): Exchange[] {
  return readdirSync(logDirectory)
    .flatMap(fileName => readFileSync(path.join(logDirectory, fileName), 'utf8').split('\n'))
    .filter(line => line !== '')
    .map(line => JSON.parse(line) as Exchange);
}
