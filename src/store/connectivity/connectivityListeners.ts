import type { Unsubscribe } from '../../services/appServices';
import { selectActiveConnection } from '../connections/connectionsSlice';
import { providerApi } from '../queries/providerApi';
import type { AppThunk, StartListening } from '../storeTypes';
import { inventoryQuery } from '../zones/inventoryQuery';
import { networkChanged, reachabilityChanged } from './connectivitySlice';

export const REACHABILITY_RETRY_INTERVAL_MS = 3000;
// A read that never gets an answer disables changes again each time that it is repeated.
export const UNANSWERED_RETRY_INTERVAL_MS = 60_000;

/** Refetches the visible data when the network returns and when the app leaves the background. */
export function subscribeToConnectivity(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services }) => {
    const unsubscribeFromNetwork = services.networkStatus.subscribe(isConnected => {
      const wasConnected = getState().connectivity.isNetworkAvailable;
      dispatch(networkChanged(isConnected));
      if (isConnected && !wasConnected) {
        dispatch(providerApi.util.invalidateTags(['Query']));
      }
    });

    let wasInBackground = false;
    const unsubscribeFromLifecycle = services.appLifecycle.subscribe(status => {
      if (status === 'background') {
        wasInBackground = true;
      } else if (status === 'active' && wasInBackground) {
        wasInBackground = false;
        dispatch(providerApi.util.invalidateTags(['Query']));
      }
    });

    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromLifecycle();
    };
  };
}

/** Retries a read while the provider is unreachable, then repeats the reads that got no response. */
export function startConnectivityListeners(startListening: StartListening): void {
  let nextRepeatTime = -Infinity;
  startListening({
    actionCreator: reachabilityChanged,
    async effect(
      { payload: isReachable },
      { cancelActiveListeners, dispatch, extra, getState, pause },
    ) {
      const { appLifecycle, clock } = extra.services;
      cancelActiveListeners();
      if (isReachable) {
        const delayMs = nextRepeatTime - clock.getMonotonicTime();
        if (delayMs > 0) {
          await pause(clock.sleep(delayMs));
        }
        nextRepeatTime = clock.getMonotonicTime() + UNANSWERED_RETRY_INTERVAL_MS;
        dispatch(providerApi.util.invalidateTags(['Unanswered']));
        return;
      }
      while (!getState().connectivity.isProviderReachable) {
        await pause(clock.sleep(REACHABILITY_RETRY_INTERVAL_MS));
        const connection = selectActiveConnection(getState());
        if (connection === undefined) {
          return;
        }
        if (
          getState().connectivity.isNetworkAvailable &&
          appLifecycle.getStatus() !== 'background'
        ) {
          await pause(dispatch(inventoryQuery.refetch({ connectionId: connection.id })));
        }
      }
    },
  });
}
