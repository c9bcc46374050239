import { ProviderRequestError, toProviderError } from '../../core/errors/providerError';
import type { ZoneScope } from '../../core/scope/providerScope';
import type { ProviderClient } from '../../services/provider/client';
import { getZoneSetting } from '../../services/provider/zoneSettings';
import type { AppThunk } from '../storeTypes';
import { applySettingTransition } from './applySettingTransition';
import { zoneSettingQuery } from './zoneSettingQuery';

export interface ZoneSettingWrite {
  settingId: string;
  before: string;
  after: string;
}

/**
 * The request of a change to one setting. It caches both responses, so that the control shows the
 * provider's value after a success, a rejection or a conflict, without refetching other settings.
 */
export function writeZoneSetting(
  client: ProviderClient,
  scope: ZoneScope,
  settingId: string,
  value: string,
): AppThunk<Promise<ZoneSettingWrite>> {
  return async (dispatch, getState) => {
    const args = { ...scope, settingId };
    const cachedValue = zoneSettingQuery.selectSnapshot(getState(), args)?.data.value;
    const current = await getZoneSetting<string>(client, scope.zoneId, settingId);
    const before = current.value;
    await dispatch(zoneSettingQuery.setData(args, current));
    // The cache holds `value` itself when an expired development mode is turned on again.
    const isEdited = cachedValue !== undefined && cachedValue !== value;
    if (isEdited && before !== cachedValue && before !== value) {
      throw new ProviderRequestError({ kind: 'conflict' });
    }
    try {
      const updated = await dispatch(
        applySettingTransition(client, scope, { settingId, before, after: value }),
      );
      await dispatch(zoneSettingQuery.setData(args, updated));
      return { settingId, before, after: updated.value };
    } catch (error) {
      if (toProviderError(error).isOutcomeUnknown) {
        void dispatch(zoneSettingQuery.refetch(args));
      }
      throw error;
    }
  };
}
