import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Permission } from '../../core/permissions/permission';
import {
  getCheckKey,
  type PermissionCheck,
  type PermissionEvidence,
} from '../../core/permissions/resolvePermission';
import type { ConnectionScope, ProviderScope } from '../../core/scope/providerScope';
import { connectionRemoved, tokenReplaced } from '../connections/connectionsSlice';

/** Why a product is unusable although no permission is missing. */
export type Restriction = 'notEnabled' | 'planRestricted' | 'userTokenRequired';

interface ConnectionPermissions extends Pick<PermissionEvidence, 'checks' | 'policies'> {
  /** `null` until the app has tried to read the token's policies. */
  policiesCheckedAt: number | null;
  /** By check key. */
  restrictions: Partial<Record<string, Restriction>>;
}

export type PermissionsState = Partial<Record<string, ConnectionPermissions>>;

type PermissionAction<Fields> = PayloadAction<
  { scope: ProviderScope; permission: Permission } & Fields
>;

const initialState: PermissionsState = {};

function getOrCreatePermissions(
  state: PermissionsState,
  connectionId: string,
): ConnectionPermissions {
  state[connectionId] ??= { checks: {}, policies: null, policiesCheckedAt: null, restrictions: {} };
  return state[connectionId];
}

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionsRestored: (_state, { payload }: PayloadAction<PermissionsState>) => payload,
    /** An `undefined` check discards the recorded one. */
    permissionChecked(
      state,
      {
        payload: { scope, permission, check },
      }: PermissionAction<{ check: PermissionCheck | undefined }>,
    ) {
      const { checks, restrictions } = getOrCreatePermissions(state, scope.connectionId);
      checks[getCheckKey(permission, scope)] = check;
      restrictions[getCheckKey(permission, scope)] = undefined;
    },
    restrictionFound(
      state,
      {
        payload: { scope, permission, restriction },
      }: PermissionAction<{ restriction: Restriction }>,
    ) {
      getOrCreatePermissions(state, scope.connectionId).restrictions[
        getCheckKey(permission, scope)
      ] = restriction;
    },
    policiesChecked(
      state,
      {
        payload: { connectionId, ...fields },
      }: PayloadAction<
        ConnectionScope & Pick<ConnectionPermissions, 'policies' | 'policiesCheckedAt'>
      >,
    ) {
      Object.assign(getOrCreatePermissions(state, connectionId), fields);
    },
    permissionsCleared(state, { payload }: PayloadAction<ConnectionScope>) {
      state[payload.connectionId] = undefined;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(connectionRemoved, tokenReplaced), (state, { payload }) => {
      state[payload.connectionId] = undefined;
    });
  },
});

export const {
  permissionChecked,
  permissionsCleared,
  permissionsRestored,
  policiesChecked,
  restrictionFound,
} = permissionsSlice.actions;
