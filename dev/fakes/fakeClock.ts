import type { Clock } from '../../src/services/appServices';

export interface FakeClock extends Clock {
  /** The duration of every `sleep` so far. */
  sleepDurationsMs: number[];
  /** Moves the time, also backwards, and ends the sleeps that are due. */
  advance: (durationMs: number) => void;
  /** `realTime` waits, `manual` waits for `advance`, and `immediate` advances by itself. */
  setSleepMode: (mode: SleepMode) => void;
}

type SleepMode = 'realTime' | 'manual' | 'immediate';

/** The system time plus an adjustable offset. */
export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  let monotonicOffsetMs = 0;
  let sleepMode: SleepMode = 'realTime';
  let pendingSleeps: { dueTime: number; resolve: () => void }[] = [];

  const clock: FakeClock = {
    sleepDurationsMs: [],
    getTime: () => Date.now() + offsetMs,
    getMonotonicTime: () => Date.now() + monotonicOffsetMs,
    setSleepMode(mode) {
      sleepMode = mode;
    },
    advance(durationMs) {
      offsetMs += durationMs;
      monotonicOffsetMs += Math.max(durationMs, 0);
      const dueSleeps = pendingSleeps.filter(({ dueTime }) => dueTime <= clock.getTime());
      pendingSleeps = pendingSleeps.filter(sleep => !dueSleeps.includes(sleep));
      dueSleeps.forEach(({ resolve }) => resolve());
    },
    sleep: durationMs =>
      new Promise(resolve => {
        clock.sleepDurationsMs.push(durationMs);
        pendingSleeps.push({ dueTime: clock.getTime() + durationMs, resolve });
        if (sleepMode === 'realTime') {
          setTimeout(resolve, durationMs);
        } else if (sleepMode === 'immediate') {
          clock.advance(durationMs);
        }
      }),
  };
  return clock;
}
