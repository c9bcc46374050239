import type { Unsubscribe } from '../../services/appServices';
import { entryUpdated } from '../activity/activitySlice';
import { selectConnections } from '../connections/connectionsSlice';
import { navigationRequested } from '../navigation/navigationRequestSlice';
import type { AppThunk, RootState, StartListening } from '../storeTypes';
import { inventoryQuery } from '../zones/inventoryQuery';
import {
  createFailureNotification,
  createZoneStatusNotification,
  parseNotificationData,
  type ZoneStatusChange,
} from './notificationContent';

/** The stored inventory counts as the previous refresh, so a change between launches is found. */
function findZoneStatusChanges(
  previousState: RootState,
  state: RootState,
  connectionId: string,
): ZoneStatusChange[] {
  const previous = inventoryQuery.selectSnapshot(previousState, { connectionId });
  const current = inventoryQuery.selectSnapshot(state, { connectionId });
  // When an unused response is evicted, an older stored copy can take its place.
  if (!previous || !current || current === previous || current.fetchedAt < previous.fetchedAt) {
    return [];
  }
  const previousStatuses = new Map(previous.data.zones.map(({ id, status }) => [id, status]));
  return current.data.zones.flatMap(zone => {
    const previousStatus = previousStatuses.get(zone.id) ?? zone.status;
    return previousStatus === zone.status ? [] : [{ connectionId, zone, previousStatus }];
  });
}

export function startNotificationListeners(startListening: StartListening): void {
  startListening({
    actionCreator: entryUpdated,
    async effect({ payload: entry }, { extra, getState }) {
      const { appLock, notifyOnFailure } = getState().preferences;
      if (notifyOnFailure && entry.result === 'failure') {
        await extra.services.notifications.displayNotification(
          createFailureNotification(entry, appLock),
        );
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.preferences.notifyZoneStatus &&
      state.providerApi.queries !== previousState.providerApi.queries,
    async effect(_action, { extra, getOriginalState, getState }) {
      const state = getState();
      const changes = selectConnections(state).flatMap(({ id }) =>
        findZoneStatusChanges(getOriginalState(), state, id),
      );
      for (const change of changes) {
        await extra.services.notifications.displayNotification(
          createZoneStatusNotification(change, state.preferences.appLock),
        );
      }
    },
  });
}

export function subscribeToNotificationPresses(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services }) =>
    services.notifications.subscribeToPresses(data => {
      const request = parseNotificationData(data);
      if (request !== null) {
        dispatch(navigationRequested(request));
      }
    });
}
