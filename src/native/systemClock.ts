import type { Clock } from '../services/appServices';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  sleep: durationMs => new Promise(resolve => setTimeout(resolve, durationMs)),
};
