import type { WorkspaceItem } from '../shared';
import { d1DatabasesItem } from './d1Databases';
import { hyperdriveItem } from './hyperdrive';
import { kvKeysItem } from './kvKeys';
import { kvNamespacesItem } from './kvNamespaces';
import { queuesItem } from './queues';
import { r2BucketsItem } from './r2Buckets';

export const storageItems: WorkspaceItem[] = [
  kvNamespacesItem,
  kvKeysItem,
  r2BucketsItem,
  d1DatabasesItem,
  queuesItem,
  hyperdriveItem,
];
