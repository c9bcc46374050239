import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import {
  selectAccessSummary,
  selectPendingProbes,
  type AccessSummary,
} from '../../catalog/catalogAccess';
import { useAppDispatch, useAppSelector, useCatalogScope, useExclusiveTask } from '../../hooks';
import { selectActiveConnection } from '../../store/connections/connectionsSlice';
import {
  discoverPermissions,
  type DiscoveryOptions,
} from '../../store/permissions/discoverPermissions';
import { permissionsCleared } from '../../store/permissions/permissionsSlice';
import { inventoryQuery } from '../../store/zones/inventoryQuery';

interface PermissionDiscovery extends AccessSummary {
  isChecking: boolean;
  /** Discards what is known, and collects it again. */
  checkAgain: () => Promise<unknown>;
}

/** Fills in the unknown permissions of the catalog's scope while the calling screen is focused. */
export function usePermissionDiscovery(mode: DiscoveryOptions['mode']): PermissionDiscovery {
  const dispatch = useAppDispatch();
  const scope = useCatalogScope();
  const { connectionId } = scope;
  const summary = useAppSelector(state => selectAccessSummary(state, scope), shallowEqual);
  const { tokenRef, tokenStatus } = useAppSelector(selectActiveConnection) ?? {};
  const isNetworkAvailable = useAppSelector(state => state.connectivity.isNetworkAvailable);
  const canDiscover = useIsFocused() && isNetworkAvailable && tokenStatus === 'active';
  const { isRunning: isRefetching, runTask } = useExclusiveTask();
  const [restartCount, setRestartCount] = useState(0);
  const [isDiscovering, setIsDiscovering] = useState(canDiscover);

  useEffect(() => {
    setIsDiscovering(canDiscover);
    if (!canDiscover) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    void dispatch(
      discoverPermissions({ scope, selectProbes: selectPendingProbes, mode, signal }),
    ).then(() => {
      if (!signal.aborted) {
        setIsDiscovering(false);
      }
    });
    return () => controller.abort();
  }, [canDiscover, dispatch, mode, restartCount, scope, tokenRef]);

  async function restartDiscovery(): Promise<void> {
    const { error } = await dispatch(inventoryQuery.refetch({ connectionId }));
    if (error === undefined) {
      dispatch(permissionsCleared({ connectionId }));
      setRestartCount(count => count + 1);
    }
  }

  return {
    ...summary,
    isChecking: isDiscovering || isRefetching,
    checkAgain: () => runTask(restartDiscovery),
  };
}
