import { toProviderError } from '../../core/errors/providerError';
import type { ZoneScope } from '../../core/scope/providerScope';
import type { ProviderClient } from '../../services/provider/client';
import { updateZoneSetting, type ZoneSetting } from '../../services/provider/zoneSettings';
import type { AppThunk } from '../storeTypes';
import { zoneChoicesChanged } from '../zones/zoneChoicesSlice';

export function storePreviousSecurityLevel(scope: ZoneScope, level: string | undefined): AppThunk {
  return dispatch => {
    dispatch(zoneChoicesChanged({ scope, choices: { securityLevelBeforeUnderAttack: level } }));
  };
}

/**
 * Writes `after`. For the security level it also tracks the level before Under Attack mode, which
 * the API does not report, so every write of that setting must use it.
 */
export function applySettingTransition<Value>(
  client: ProviderClient,
  scope: ZoneScope,
  { settingId, before, after }: { settingId: string; before: Value; after: Value },
): AppThunk<Promise<ZoneSetting<Value>>> {
  return async dispatch => {
    const isTurningOn = after === 'under_attack' && before !== after;
    // Stored before the write, because a write that times out may still be applied.
    if (isTurningOn) {
      dispatch(storePreviousSecurityLevel(scope, String(before)));
    }
    try {
      const setting = await updateZoneSetting(client, scope.zoneId, settingId, after);
      if (settingId === 'security_level' && after !== 'under_attack') {
        dispatch(storePreviousSecurityLevel(scope, undefined));
      }
      return setting;
    } catch (error) {
      if (isTurningOn && !toProviderError(error).isOutcomeUnknown) {
        dispatch(storePreviousSecurityLevel(scope, undefined));
      }
      throw error;
    }
  };
}
