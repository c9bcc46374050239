import { toProviderError, type ProviderError } from '../../../core/errors/providerError';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTunnelToken } from '../../../services/provider/tunnels';
import { createConnectionClient } from '../../../store/connections/connectionClient';
import { recordPermissionOutcome } from '../../../store/permissions/recordPermissionOutcome';
import type { AppThunk } from '../../../store/storeTypes';

export interface TunnelTokenOutcome {
  token?: string;
  error?: ProviderError;
}

/** A plain thunk, because a query would put the secret in the store. The GET needs edit access. */
export function readTunnelToken(
  scope: AccountScope,
  tunnelId: string,
): AppThunk<Promise<TunnelTokenOutcome>> {
  return async dispatch => {
    const { client, isTokenCurrent } = dispatch(createConnectionClient(scope.connectionId));
    let outcome: TunnelTokenOutcome;
    try {
      outcome = { token: await getTunnelToken(client, scope.accountId, tunnelId) };
    } catch (error) {
      outcome = { error: toProviderError(error) };
    }
    if (isTokenCurrent()) {
      dispatch(recordPermissionOutcome(scope, 'tunnel.edit', outcome.error ?? null));
    }
    return outcome;
  };
}
