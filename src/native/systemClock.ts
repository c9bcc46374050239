import type { Clock } from '../services/appServices';

// React Native defines this global, but its type declarations omit it.
declare const performance: { now(): number };

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  sleep: durationMs => new Promise(resolve => setTimeout(resolve, durationMs)),
};
