import type { ProviderError } from '../../core/errors/providerError';
import type { Permission } from '../../core/permissions/permission';
import type { ProviderScope } from '../../core/scope/providerScope';
import type { AppThunk } from '../storeTypes';
import { permissionChecked } from './permissionsSlice';

/** A success proves `permission` and a denial disproves it. Any other `error` proves nothing. */
export function recordPermissionOutcome(
  scope: ProviderScope,
  permission: Permission,
  error: ProviderError | null,
): AppThunk {
  return (dispatch, _getState, { services }) => {
    if (error !== null && error.kind !== 'permissionDenied') {
      return;
    }
    const status = error === null ? 'granted' : 'denied';
    dispatch(
      permissionChecked({
        scope,
        permission,
        check: { status, checkedAt: services.clock.getTime() },
      }),
    );
  };
}
