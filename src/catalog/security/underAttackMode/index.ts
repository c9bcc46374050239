import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { getTranslator } from '../../../i18n';
import { zoneSettingUndo } from '../../../store/zoneSettings/zoneSettingUndo';
import type { ZoneItem } from '../../shared';
import { ZONE_SETTINGS_ACCESS } from '../../shared/settings';
import { UNDER_ATTACK_ITEM_KEY } from './securityLevel';
import { UnderAttackScreen } from './UnderAttackScreen';

const t = getTranslator('underAttackMode');

export const underAttackModeItem: ZoneItem = {
  ...ZONE_SETTINGS_ACCESS,
  key: UNDER_ATTACK_ITEM_KEY,
  category: 'security',
  kind: 'form',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: ShieldAlert,
  Screen: UnderAttackScreen,
  undoHandlers: [zoneSettingUndo],
};
