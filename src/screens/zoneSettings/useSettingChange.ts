import pLimit from 'p-limit';
import { use, useRef, useState } from 'react';

import { useConfirmChange } from '../../containers';
import { ItemKeyContext } from '../../context/ItemKeyContext';
import type { ProviderError } from '../../core/errors/providerError';
import { useAppDispatch, useToast } from '../../hooks';
import { getTranslator } from '../../i18n';
import type { Change } from '../../store/changes/change';
import { executeChange } from '../../store/changes/executeChange';
import { writeZoneSetting, type ZoneSettingWrite } from '../../store/zoneSettings/writeZoneSetting';
import { zoneSettingUndo } from '../../store/zoneSettings/zoneSettingUndo';
import type { ZoneTabProps } from '../zoneDetail/zoneTabProps';
import { formatSettingValue, getRiskConfirmation, type SettingId } from './settingDefinitions';

const t = getTranslator('zoneSettings');

interface SettingChange {
  /** The newest choice while it is being saved, and the provider's value otherwise. */
  displayedValue: string | undefined;
  isSaving: boolean;
  /** Why the newest choice was rolled back. */
  error: ProviderError | undefined;
  changeValue: (value: string) => void;
}

/** Saves each choice at once. Choices made in quick succession are sent in order, one at a time. */
export function useSettingChange(
  { zone, scope }: ZoneTabProps,
  settingId: SettingId,
  savedValue: string | undefined,
): SettingChange {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const confirmChange = useConfirmChange();
  const itemKey = use(ItemKeyContext);
  const [runInOrder] = useState(() => pLimit(1));
  const newestChange = useRef<Change>(null);
  const [pendingValue, setPendingValue] = useState<string>();
  const [error, setError] = useState<ProviderError>();
  const displayedValue = pendingValue ?? savedValue;
  const title = t(`settings.${settingId}.title`);

  function buildChange(value: string): Change<ZoneSettingWrite> {
    const after = formatSettingValue(settingId, value);
    return {
      scope,
      itemKey,
      permission: 'zoneSettings.edit',
      action: 'setting_change',
      summary: t('activity', { title, value: after }),
      fieldChanges: [
        { label: title, before: formatSettingValue(settingId, displayedValue), after },
      ],
      invalidates: [],
      sendRequest: client =>
        runInOrder(() => dispatch(writeZoneSetting(client, scope, settingId, value))),
      createUndo: write =>
        write.before === write.after ? undefined : zoneSettingUndo.createRecord(write),
    };
  }

  async function saveOptimistically(value: string, successMessage: string): Promise<void> {
    const change = buildChange(value);
    newestChange.current = change;
    setPendingValue(value);
    const outcome = await dispatch(executeChange(change));
    if (newestChange.current !== change) {
      return;
    }
    setPendingValue(undefined);
    if (outcome.status === 'success') {
      showToast(successMessage);
    } else {
      setError(outcome.error);
    }
  }

  function changeValue(value: string): void {
    if (value === displayedValue) {
      return;
    }
    const confirmation = getRiskConfirmation(settingId, value, zone.displayName);
    const successMessage = t('saved', { title, value: formatSettingValue(settingId, value) });
    setError(undefined);
    if (confirmation) {
      confirmChange({ ...confirmation, change: buildChange(value), successMessage });
    } else {
      void saveOptimistically(value, successMessage);
    }
  }

  return { displayedValue, isSaving: pendingValue !== undefined, error, changeValue };
}
