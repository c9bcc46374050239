import { combineSlices } from '@reduxjs/toolkit';

import { activitySlice } from './activity/activitySlice';
import { connectionsSlice } from './connections/connectionsSlice';
import { connectivitySlice } from './connectivity/connectivitySlice';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { listFiltersSlice } from './listFilters/listFiltersSlice';
import { lockSlice } from './lock/lockSlice';
import { navigationRequestSlice } from './navigation/navigationRequestSlice';
import { discoverySlice } from './permissions/discoverySlice';
import { permissionsSlice } from './permissions/permissionsSlice';
import { storageStatusSlice } from './persistence/storageStatusSlice';
import { pinsSlice } from './pins/pinsSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { purgeDraftsSlice } from './purge/purgeDraftsSlice';
import { savedPurgesSlice } from './purge/savedPurgesSlice';
import { providerApi } from './queries/providerApi';
import { snapshotsSlice } from './queries/snapshotsSlice';
import { zoneChoicesSlice } from './zones/zoneChoicesSlice';

export const rootReducer = combineSlices(
  activitySlice,
  connectionsSlice,
  connectivitySlice,
  discoverySlice,
  entitlementSlice,
  listFiltersSlice,
  lockSlice,
  navigationRequestSlice,
  permissionsSlice,
  pinsSlice,
  preferencesSlice,
  providerApi,
  purgeDraftsSlice,
  savedPurgesSlice,
  snapshotsSlice,
  storageStatusSlice,
  zoneChoicesSlice,
);
