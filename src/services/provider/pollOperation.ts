import { ProviderRequestError, toProviderError } from '../../core/errors/providerError';
import type { Clock } from '../appServices';

interface PolledOperation<State> {
  intervalMs: number;
  maxPollCount: number;
  fetchState: () => Promise<State>;
  isFinal: (state: State) => boolean;
  /** Receives each state that is not final. */
  onProgress?: (state: State) => void;
}

/** Resolves the final state. The provider has accepted the write, so any failure has an unknown outcome. */
export async function pollOperation<State>(
  clock: Pick<Clock, 'sleep'>,
  { intervalMs, maxPollCount, fetchState, isFinal, onProgress }: PolledOperation<State>,
): Promise<State> {
  for (let pollCount = 0; pollCount < maxPollCount; pollCount += 1) {
    if (pollCount > 0) {
      await clock.sleep(intervalMs);
    }
    const state = await fetchState().catch((error: unknown) => {
      throw new ProviderRequestError({ ...toProviderError(error), isOutcomeUnknown: true });
    });
    if (isFinal(state)) {
      return state;
    }
    onProgress?.(state);
  }
  throw new ProviderRequestError({ kind: 'timeout', isOutcomeUnknown: true });
}
