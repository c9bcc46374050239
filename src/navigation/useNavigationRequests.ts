import { useEffect } from 'react';

import {
  useAccountScope,
  useAppDispatch,
  useAppNavigation,
  useAppSelector,
  useZone,
} from '../hooks';
import {
  accountSelected,
  connectionSelected,
  selectConnection,
} from '../store/connections/connectionsSlice';
import { selectIsLocked } from '../store/lock/lockSlice';
import {
  navigationRequestHandled,
  type Destination,
} from '../store/navigation/navigationRequestSlice';
import type { AppRoutes } from '../types/routes';

// `initial: false` keeps the tab's first screen under the destination.
function toMainParams(destination: Destination): AppRoutes['Main'] {
  switch (destination.type) {
    case 'zone':
      return {
        screen: 'ZonesTab',
        params: {
          screen: 'ZoneDetail',
          initial: false,
          params: { zoneId: destination.zoneId, screen: destination.tab },
        },
      };
    case 'workspaceItem':
      return {
        screen: 'ProductsTab',
        params: {
          screen: 'WorkspaceItem',
          initial: false,
          params: { itemKey: destination.itemKey },
        },
      };
    case 'activityEntry':
      return {
        screen: 'ActivityTab',
        params: {
          screen: 'ActivityEntry',
          initial: false,
          params: { entryId: destination.entryId },
        },
      };
  }
}

/** Carries out a `navigationRequested` in steps: the connection, the account, then the screen. */
export function useNavigationRequests(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { connectionId, accountId } = useAccountScope();
  const request = useAppSelector(state =>
    selectIsLocked(state) ? null : state.navigationRequest.pending,
  );
  const destination = request?.destination;
  const targetConnectionId = useAppSelector(
    state => selectConnection(state, request?.connectionId ?? connectionId)?.id ?? connectionId,
  );
  const targetAccountId =
    useZone({
      connectionId,
      accountId,
      zoneId: destination?.type === 'zone' ? destination.zoneId : undefined,
    })?.accountId ?? accountId;

  useEffect(() => {
    if (destination === undefined) {
      return undefined;
    }
    // A switch resets the navigators, which must commit their new state before the next step.
    const timer = setTimeout(() => {
      if (targetConnectionId !== connectionId) {
        dispatch(connectionSelected({ connectionId: targetConnectionId }));
      } else if (targetAccountId !== accountId) {
        dispatch(accountSelected({ connectionId, accountId: targetAccountId }));
      } else {
        dispatch(navigationRequestHandled());
        navigation.navigate('Main', toMainParams(destination), { pop: true });
      }
    }, 0);
    return () => clearTimeout(timer);
  }, [
    accountId,
    connectionId,
    destination,
    dispatch,
    navigation,
    targetAccountId,
    targetConnectionId,
  ]);
}
