const LOCK_TIMEOUT_MS = 60_000;
const MAX_CLOCK_DIFFERENCE_MS = 500;

export interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

/**
 * Anyone can set the wall clock back, and the monotonic one can pause while the device sleeps. When
 * the two disagree, the real duration is unknown and counts as elapsed.
 */
export function hasLockTimeoutElapsed(start: ClockReading, end: ClockReading): boolean {
  const wallDurationMs = end.wallTime - start.wallTime;
  const monotonicDurationMs = end.monotonicTime - start.monotonicTime;
  const isDurationReliable =
    Math.abs(wallDurationMs - monotonicDurationMs) <= MAX_CLOCK_DIFFERENCE_MS;
  return !isDurationReliable || wallDurationMs < 0 || wallDurationMs >= LOCK_TIMEOUT_MS;
}
