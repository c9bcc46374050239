const LOCK_TIMEOUT_MS = 60_000;

export interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

/**
 * Either clock can end the timeout: anyone can set the wall clock back, and the monotonic one can
 * pause while the device sleeps. A negative duration counts as elapsed.
 */
export function hasLockTimeoutElapsed(start: ClockReading, end: ClockReading): boolean {
  const durationsMs = [end.wallTime - start.wallTime, end.monotonicTime - start.monotonicTime];
  return !durationsMs.every(durationMs => durationMs >= 0 && durationMs < LOCK_TIMEOUT_MS);
}
