import { once } from 'node:events';
import { globalAgent } from 'node:http';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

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

async function abortPendingRequests(): Promise<void> {
  const sockets = Object.values(globalAgent.sockets).flat();
  await Promise.all(sockets.map(socket => once(socket.destroy(), 'close')));
  // One more turn of the event loop lets the callers and the server handle the abort.
  await setTimeout(0);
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

  afterEach(async () => {
    await abortPendingRequests();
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
