import { toProviderError, type ProviderError } from '../../core/errors/providerError';
import type { Permission } from '../../core/permissions/permission';
import type { ProviderScope } from '../../core/scope/providerScope';
import { getOwnTokenPolicies } from '../../services/provider/tokens';
import { createConnectionClient } from '../connections/connectionClient';
import { selectConnection } from '../connections/connectionsSlice';
import type { AppThunk } from '../storeTypes';
import { inventoryQuery } from '../zones/inventoryQuery';
import { selectPermissionState } from './permissionSelectors';
import { permissionChecked, policiesChecked } from './permissionsSlice';

/** Resolves the error when the read fails; the stored policies stay as they are then. */
export function loadTokenPolicies(connectionId: string): AppThunk<Promise<ProviderError | null>> {
  return async (dispatch, getState, { services }) => {
    const connection = selectConnection(getState(), connectionId);
    const { client, isTokenCurrent } = dispatch(
      createConnectionClient(connectionId, { retriesRateLimit: false }),
    );
    try {
      const policies = connection ? await getOwnTokenPolicies(client, connection) : null;
      if (isTokenCurrent()) {
        dispatch(
          policiesChecked({ connectionId, policies, policiesCheckedAt: services.clock.getTime() }),
        );
      }
      return null;
    } catch (error) {
      return toProviderError(error);
    }
  };
}

/** Collects fresh evidence for those of `permissions` that are denied, in case the token was widened. */
export function recheckPermissions(
  scope: ProviderScope,
  permissions: readonly Permission[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { connectionId } = scope;
    const deniedPermissions = permissions.filter(
      permission => selectPermissionState(getState(), scope, permission).status === 'denied',
    );
    if (deniedPermissions.length === 0) {
      return;
    }
    const hasPolicies = Boolean(getState().permissions[connectionId]?.policies);
    const [{ error }] = await Promise.all([
      dispatch(inventoryQuery.refetch({ connectionId })),
      hasPolicies ? dispatch(loadTokenPolicies(connectionId)) : Promise.resolve(null),
    ]);
    if (error === undefined) {
      deniedPermissions.forEach(permission =>
        dispatch(permissionChecked({ scope, permission, check: undefined })),
      );
    }
  };
}

/** Overrides an inferred denial, so that the next request decides. */
export function overrideInferredDenial(scope: ProviderScope, permission: Permission): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(
      permissionChecked({
        scope,
        permission,
        check: { status: 'unknown', checkedAt: services.clock.getTime() },
      }),
    );
  };
}
