import { cacheSettings } from './cacheSettings';
import { healthChecks } from './healthChecks';
import { speedSettings } from './speedSettings';
import { speedTests } from './speedTests';
import { tieredCache } from './tieredCache';

export const performanceNamespaces = {
  cacheSettings,
  healthChecks,
  speedSettings,
  speedTests,
  tieredCache,
};
