import type { ReactElement } from 'react';

import type { ZoneScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { zoneSettingUndo } from '../../../store/zoneSettings/zoneSettingUndo';
import type { ZoneItem } from '../../shared';
import {
  defineSettingFormPage,
  SettingGroupSummary,
  useZoneSetting,
  ZONE_SETTINGS_ACCESS,
} from '../../shared/settings';
import { speedSettingGroup } from './speedSettingGroup';

const t = getTranslator('speedSettings');

const formPage = defineSettingFormPage('speedSettingsForm', speedSettingGroup);

function SpeedSettingsScreen({ scope }: { scope: ZoneScope }): ReactElement {
  const queries = {
    http2: useZoneSetting(scope, 'http2'),
    http3: useZoneSetting(scope, 'http3'),
    '0rtt': useZoneSetting(scope, '0rtt'),
    early_hints: useZoneSetting(scope, 'early_hints'),
    speed_brain: useZoneSetting(scope, 'speed_brain'),
    rocket_loader: useZoneSetting(scope, 'rocket_loader'),
  };
  return (
    <SettingGroupSummary
      scope={scope}
      group={speedSettingGroup}
      formPage={formPage}
      queries={queries}
    />
  );
}

export const speedSettingsItem: ZoneItem = {
  ...ZONE_SETTINGS_ACCESS,
  key: 'speed-settings',
  category: 'performance',
  kind: 'form',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: speedSettingGroup.icon,
  Screen: SpeedSettingsScreen,
  pages: [formPage],
  undoHandlers: [zoneSettingUndo],
};
