import { cacheSettings } from './cacheSettings';
import { healthChecks } from './healthChecks';
import { settingGroups } from './settingGroups';
import { speedSettings } from './speedSettings';
import { speedTests } from './speedTests';
import { tieredCache } from './tieredCache';

export const performanceNamespaces = {
  cacheSettings,
  healthChecks,
  settingGroups,
  speedSettings,
  speedTests,
  tieredCache,
};
