import { useEffect } from 'react';

import {
  useAccountScope,
  useAppDispatch,
  useAppNavigation,
  useAppSelector,
  useProviderQuery,
  useZone,
} from '../hooks';
import {
  accountSelected,
  connectionSelected,
  selectConnection,
} from '../store/connections/connectionsSlice';
import {
  navigationRequestHandled,
  type Destination,
  type NavigationRequest,
} from '../store/navigation/navigationRequestSlice';
import { inventoryQuery } from '../store/zones/inventoryQuery';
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

/** Carries out `request` in steps: the connection, the account, then the screen. */
export function useNavigationRequests(request: NavigationRequest | null): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { connectionId, accountId } = useAccountScope();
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
  const inventory = useProviderQuery(
    inventoryQuery,
    destination?.type === 'zone' ? { connectionId: targetConnectionId } : null,
  );
  // After a launch or a switch, the zone's account is unknown until the inventory has loaded.
  const isAccountUnresolved =
    destination?.type === 'zone' && inventory.data === undefined && inventory.error === undefined;

  useEffect(() => {
    if (destination === undefined || isAccountUnresolved) {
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
    isAccountUnresolved,
    navigation,
    targetAccountId,
    targetConnectionId,
  ]);
}
