import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldOff from 'lucide-react-native/icons/shield-off';

import { useConfirmChange } from '../../../containers';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useAppSelector, useScopeNames } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatOnOff, formatUnknownValue } from '../../../i18n/format';
import { getZoneSetting } from '../../../services/provider/zoneSettings';
import type { Change } from '../../../store/changes/change';
import { selectZoneChoices } from '../../../store/zones/zoneChoicesSlice';
import {
  applySettingTransition,
  storePreviousSecurityLevel,
} from '../../../store/zoneSettings/applySettingTransition';
import { zoneSettingQuery } from '../../../store/zoneSettings/zoneSettingQuery';
import { zoneSettingUndo } from '../../../store/zoneSettings/zoneSettingUndo';
import type { SettingTransition } from '../../shared/settings';
import { SECURITY_LEVEL_ID, UNDER_ATTACK_ITEM_KEY, UNDER_ATTACK_LEVEL } from './securityLevel';

const t = getTranslator('underAttackMode');

/** Restored when the mode was turned on elsewhere: the API does not report the previous level. */
const FALLBACK_LEVEL = 'medium';

/** The result is `undefined` when the mode was already in the requested state. */
function buildLevelChange(scope: ZoneScope, level: string): Change<SettingTransition | undefined> {
  const isTurningOn = level === UNDER_ATTACK_LEVEL;
  return {
    scope,
    itemKey: UNDER_ATTACK_ITEM_KEY,
    permission: 'zoneSettings.edit',
    summary: t(isTurningOn ? 'turnOn.activity' : 'turnOff.activity'),
    fieldChanges: [
      { label: t('title'), before: formatOnOff(!isTurningOn), after: formatOnOff(isTurningOn) },
    ],
    invalidates: [zoneSettingQuery],
    async sendRequest(client, dispatch) {
      const { value: before } = await getZoneSetting<string>(
        client,
        scope.zoneId,
        SECURITY_LEVEL_ID,
      );
      const needsUpdate = (before === UNDER_ATTACK_LEVEL) !== isTurningOn;
      const transition = { settingId: SECURITY_LEVEL_ID, before, after: level };
      if (needsUpdate) {
        await dispatch(applySettingTransition(client, scope, transition));
      } else if (!isTurningOn) {
        dispatch(storePreviousSecurityLevel(scope, undefined));
      }
      return needsUpdate ? transition : undefined;
    },
    createUndo: transition => transition && zoneSettingUndo.createRecord(transition),
  };
}

export function useUnderAttackActions(scope: ZoneScope): {
  confirmTurnOn: () => void;
  confirmTurnOff: () => void;
} {
  const confirmChange = useConfirmChange();
  const { zoneName } = useScopeNames(scope);
  const previousLevel = useAppSelector(
    state => selectZoneChoices(state, scope)?.securityLevelBeforeUnderAttack ?? FALLBACK_LEVEL,
  );

  return {
    confirmTurnOn: () =>
      confirmChange({
        title: t('turnOn.title'),
        message: t('turnOn.message', { zoneName }),
        emphasis: [zoneName],
        warning: t('turnOn.warning'),
        confirmLabel: t('turnOn.action'),
        icon: ShieldAlert,
        isDestructive: true,
        change: buildLevelChange(scope, UNDER_ATTACK_LEVEL),
        successMessage: t('turnOn.done'),
      }),
    confirmTurnOff: () =>
      confirmChange({
        title: t('turnOff.title'),
        message: t('turnOff.message', { zoneName, level: formatUnknownValue(previousLevel) }),
        emphasis: [zoneName],
        confirmLabel: t('turnOff.action'),
        icon: ShieldOff,
        change: buildLevelChange(scope, previousLevel),
        successMessage: t('turnOff.done'),
      }),
  };
}
