import path from 'node:path';

import type { LoggedRequest } from '../../dev/server/http/context';
import { startFakeProvider, type FakeProvider } from '../../dev/server/startFakeProvider';
import { appendExchanges } from '../../scripts/contract/exchangeLog';

export { getWriteRequests } from '../../dev/server/writeRequests';

let isContractCheckSkipped = false;

/** Excludes the current test, whose data violates the schema on purpose, from `test:contract`. */
export function skipContractCheck(): void {
  isContractCheckSkipped = true;
}

function recordExchanges(requests: LoggedRequest[]): void {
  const logDirectory = process.env.CONTRACT_LOG_DIRECTORY;
  if (logDirectory === undefined || isContractCheckSkipped) {
    return;
  }
  const { testPath = '', currentTestName = '' } = expect.getState();
  const testName = `${path.relative(process.cwd(), testPath)}: ${currentTestName}`;
  const exchanges = requests
    .filter(({ faultType, status }) => faultType === undefined && status !== undefined)
    .map(request => ({ ...request, testName }));
  appendExchanges(logDirectory, exchanges);
}

/** Call at the top of a test file. The server starts once and is reset after each test. */
export function setUpFakeProvider(): FakeProvider {
  let provider: FakeProvider | undefined;

  function getProvider(): FakeProvider {
    if (!provider) {
      throw new Error('The fake provider starts in beforeAll. Use it inside a test or a hook.');
    }
    return provider;
  }

  beforeAll(async () => {
    provider = await startFakeProvider();
  });

  afterEach(() => {
    recordExchanges(getProvider().requests);
    isContractCheckSkipped = false;
    getProvider().reset();
  });

  afterAll(() => getProvider().close());

  return {
    get baseUrl() {
      return getProvider().baseUrl;
    },
    get state() {
      return getProvider().state;
    },
    get requests() {
      return getProvider().requests;
    },
    get conditions() {
      return getProvider().conditions;
    },
    injectFault: fault => getProvider().injectFault(fault),
    clearFaults: () => getProvider().clearFaults(),
    setLatency: latencyMs => getProvider().setLatency(latencyMs),
    reset: () => getProvider().reset(),
    close: () => getProvider().close(),
  };
}
