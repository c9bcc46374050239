import { hasLockTimeoutElapsed } from '../../src/core/lock/lockTimeout';

test.each([
  ['59 seconds on both clocks', 59_000, 59_010, false],
  ['60 seconds on both clocks', 60_000, 60_000, true],
  ['a sleep that paused the monotonic clock', 3_600_000, 5000, true],
  ['a wall clock set back into the timeout after a sleep', 45_000, 20_000, true],
])(
  'after %s (%d and %d ms), the timeout has elapsed: %s',
  (_description, wallTime, monotonicTime, hasElapsed) => {
    expect(
      hasLockTimeoutElapsed({ wallTime: 0, monotonicTime: 0 }, { wallTime, monotonicTime }),
    ).toBe(hasElapsed);
  },
);
