import { catchErrorKinds, toProviderError } from '../../core/errors/providerError';
import type { Permission } from '../../core/permissions/permission';
import type { ProviderScope } from '../../core/scope/providerScope';
import { createConnectionClient } from '../connections/connectionClient';
import type { AppThunk, RootState } from '../storeTypes';
import { DENIAL_WINDOW_MS, probeDenied, selectRecentDenialCount } from './discoverySlice';
import { restrictionFound } from './permissionsSlice';
import { loadTokenPolicies } from './recheckPermissions';
import { recordPermissionOutcome } from './recordPermissionOutcome';

// Repeated denials can lock the token out, so discovery limits how many it causes.
const MAX_CONCURRENT_PROBE_COUNT = 3;
const MAX_CONSECUTIVE_DENIAL_COUNT = 3;
const MAX_DENIALS_PER_WINDOW = 10;

/** A GET that succeeds exactly when `permission` is granted. */
export interface PermissionProbe {
  permission: Permission;
  path: string;
}

type ProbeResult = 'answered' | 'denied' | 'aborted';

export interface DiscoveryOptions {
  scope: ProviderScope;
  selectProbes: (state: RootState, scope: ProviderScope) => PermissionProbe[];
  /** `background` stops at the denial limits. `exhaustive` waits for the next window instead. */
  mode: 'background' | 'exhaustive';
  signal: AbortSignal;
}

function sendProbe(
  scope: ProviderScope,
  { permission, path }: PermissionProbe,
): AppThunk<Promise<ProbeResult>> {
  return async (dispatch, _getState, { services }) => {
    const { client, isTokenCurrent } = dispatch(
      createConnectionClient(scope.connectionId, { retriesRateLimit: false }),
    );
    // Only an authorized request learns that a resource does not exist yet.
    const error = await catchErrorKinds(client.get(path), 'notFound').then(
      () => null,
      toProviderError,
    );
    if (!isTokenCurrent()) {
      return 'aborted';
    }
    dispatch(recordPermissionOutcome(scope, permission, error));
    switch (error?.kind) {
      case 'permissionDenied':
        dispatch(probeDenied(services.clock.getTime()));
        return 'denied';
      case 'notEnabled':
      case 'planRestricted':
      case 'userTokenRequired':
        dispatch(restrictionFound({ scope, permission, restriction: error.kind }));
        return 'answered';
      case undefined:
      case 'rejected':
      case 'serverError':
        return 'answered';
      default:
        return 'aborted';
    }
  };
}

/** Reads the token's policies once and, where they are unreadable, probes. It sends no write. */
export function discoverPermissions({
  scope,
  selectProbes,
  mode,
  signal,
}: DiscoveryOptions): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock } }) => {
    const hasCheckedPolicies = Boolean(
      getState().permissions[scope.connectionId]?.policiesCheckedAt,
    );
    if (!hasCheckedPolicies && (await dispatch(loadTokenPolicies(scope.connectionId))) !== null) {
      return;
    }

    const probes = selectProbes(getState(), scope);
    let consecutiveDenialCount = 0;
    while (probes.length > 0 && !signal.aborted) {
      // A batch is small enough to stay within the limits even if all of it is denied.
      const batchSize = Math.min(
        MAX_CONCURRENT_PROBE_COUNT,
        MAX_DENIALS_PER_WINDOW - selectRecentDenialCount(getState(), clock.getTime()),
        mode === 'background' ? MAX_CONSECUTIVE_DENIAL_COUNT - consecutiveDenialCount : Infinity,
      );
      if (batchSize <= 0) {
        if (mode === 'background') {
          return;
        }
        await clock.sleep(DENIAL_WINDOW_MS);
        continue;
      }
      const results = await Promise.all(
        probes.splice(0, batchSize).map(probe => dispatch(sendProbe(scope, probe))),
      );
      if (results.includes('aborted')) {
        return;
      }
      consecutiveDenialCount = results.reduce(
        (count, result) => (result === 'denied' ? count + 1 : 0),
        consecutiveDenialCount,
      );
    }
  };
}
