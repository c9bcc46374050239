import type { Dataset } from './dataset';
import { datasetSettings, firewallEventsAdaptive } from './firewallEventsAdaptive';
import { httpRequests1dGroups } from './httpRequests1dGroups';
import { httpRequests1hGroups } from './httpRequests1hGroups';
import { httpRequestsAdaptiveGroups } from './httpRequestsAdaptiveGroups';

export const datasets: Dataset[] = [
  datasetSettings,
  firewallEventsAdaptive,
  httpRequests1dGroups,
  httpRequests1hGroups,
  httpRequestsAdaptiveGroups,
];
