import type { Fault } from './faultTypes';
import type { LoggedRequest } from './http/context';
import { createProviderState, type ProviderState } from './state/providerState';

export interface ProviderControls {
  /** Replaced by `reset`. Pass it to a collection or a state helper. */
  state: ProviderState;
  readonly requests: LoggedRequest[];
  readonly conditions: { faults: Fault[]; latencyMs: number };
  injectFault: (fault: Fault) => void;
  clearFaults: () => void;
  setLatency: (latencyMs: number) => void;
  /** Restores the fixtures, and clears the requests, the faults and the latency. */
  reset: () => void;
}

export function createProviderControls(): ProviderControls {
  const controls: ProviderControls = {
    state: createProviderState(),
    requests: [],
    conditions: { faults: [], latencyMs: 0 },
    injectFault(fault) {
      // Copied, because `count` is decremented in place.
      controls.conditions.faults.push({ ...fault });
    },
    clearFaults() {
      controls.conditions.faults = [];
    },
    setLatency(latencyMs) {
      controls.conditions.latencyMs = latencyMs;
    },
    reset() {
      controls.state = createProviderState();
      controls.requests.length = 0;
      controls.clearFaults();
      controls.setLatency(0);
    },
  };
  return controls;
}
