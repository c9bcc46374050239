import { d1Databases } from './d1Databases';
import { hyperdrive } from './hyperdrive';
import { kvKeys } from './kvKeys';
import { kvNamespaces } from './kvNamespaces';
import { queues } from './queues';
import { r2Buckets } from './r2Buckets';
import { storage } from './storage';

export const storageNamespaces = {
  d1Databases,
  hyperdrive,
  kvKeys,
  kvNamespaces,
  queues,
  r2Buckets,
  storage,
};
