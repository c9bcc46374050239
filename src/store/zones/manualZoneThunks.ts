import type { ManualZone } from '../../core/connection/connection';
import { catchErrorKinds } from '../../core/errors/providerError';
import { getZone } from '../../services/provider/zones';
import { createConnectionClient } from '../connections/connectionClient';
import { manualZonesChanged, selectConnection } from '../connections/connectionsSlice';
import type { AppThunk, RootState } from '../storeTypes';

function selectOtherManualZones(
  state: RootState,
  connectionId: string,
  zoneId: string,
): ManualZone[] {
  return selectConnection(state, connectionId)?.manualZones.filter(({ id }) => id !== zoneId) ?? [];
}

/**
 * Remembers a zone that the token cannot list. Where the token may read the zone and its name is
 * not `manualZone.name`, nothing is saved and the actual name is resolved instead.
 */
export function addManualZone(
  connectionId: string,
  manualZone: ManualZone,
): AppThunk<Promise<{ actualName: string } | null>> {
  return async (dispatch, getState) => {
    const { client } = dispatch(createConnectionClient(connectionId));
    const zone = await catchErrorKinds(
      getZone(client, manualZone.id),
      'permissionDenied',
      'unauthorized',
    );
    if (zone !== null && zone.name !== manualZone.name) {
      return { actualName: zone.displayName };
    }
    const manualZones = [
      ...selectOtherManualZones(getState(), connectionId, manualZone.id),
      manualZone,
    ];
    dispatch(manualZonesChanged({ connectionId, manualZones }));
    return null;
  };
}

export function removeManualZone(connectionId: string, zoneId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      manualZonesChanged({
        connectionId,
        manualZones: selectOtherManualZones(getState(), connectionId, zoneId),
      }),
    );
  };
}
