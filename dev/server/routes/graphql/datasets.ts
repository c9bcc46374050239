import type { Dataset } from './dataset';
import { httpRequests1dGroups } from './httpRequests1dGroups';
import { httpRequests1hGroups } from './httpRequests1hGroups';
import { httpRequestsAdaptiveGroups } from './httpRequestsAdaptiveGroups';

export const datasets: Dataset[] = [
  httpRequests1dGroups,
  httpRequests1hGroups,
  httpRequestsAdaptiveGroups,
];
