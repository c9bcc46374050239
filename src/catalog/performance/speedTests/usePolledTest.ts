import { useState } from 'react';

import { isConnectivityError } from '../../../core/errors/providerError';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import type { SpeedTest } from '../../../services/provider/speedTests';
import { isTestRunning } from './presentation';
import { speedTestQuery } from './queries';

const POLLING_INTERVAL_MS = 3000;

/** Returns the current state of `listedTest`, polling it until both of its reports have ended. */
export function usePolledTest(
  scope: ZoneScope,
  url: string,
  listedTest: SpeedTest | undefined,
): SpeedTest | undefined {
  const [isPolling, setIsPolling] = useState(true);
  const { data, error } = useProviderQuery(
    speedTestQuery,
    listedTest && isTestRunning(listedTest) ? { ...scope, url, testId: listedTest.id } : null,
    { pollingIntervalMs: isPolling ? POLLING_INTERVAL_MS : 0 },
  );
  // Repeating a refused request can lock the token out.
  const isRefused =
    error !== undefined && error.kind !== 'serverError' && !isConnectivityError(error);
  const shouldPoll = !isRefused && (data === undefined || isTestRunning(data));
  if (shouldPoll !== isPolling) {
    setIsPolling(shouldPoll);
  }
  return data ?? listedTest;
}
