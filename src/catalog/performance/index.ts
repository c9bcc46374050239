import type { WorkspaceItem } from '../shared';
import { cacheSettingsItem } from './cacheSettings';
import { healthChecksItem } from './healthChecks';
import { speedSettingsItem } from './speedSettings';
import { speedTestsItem } from './speedTests';
import { tieredCacheItem } from './tieredCache';

export const performanceItems: WorkspaceItem[] = [
  tieredCacheItem,
  cacheSettingsItem,
  speedSettingsItem,
  speedTestsItem,
  healthChecksItem,
];
