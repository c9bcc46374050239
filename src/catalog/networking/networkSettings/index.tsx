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
import { networkSettingGroup } from './networkSettingGroup';

const t = getTranslator('networkSettings');

const formPage = defineSettingFormPage('networkSettingsForm', networkSettingGroup);

function NetworkSettingsScreen({ scope }: { scope: ZoneScope }): ReactElement {
  const queries = {
    ipv6: useZoneSetting(scope, 'ipv6'),
    websockets: useZoneSetting(scope, 'websockets'),
    opportunistic_onion: useZoneSetting(scope, 'opportunistic_onion'),
    ip_geolocation: useZoneSetting(scope, 'ip_geolocation'),
    pseudo_ipv4: useZoneSetting(scope, 'pseudo_ipv4'),
  };
  return (
    <SettingGroupSummary
      scope={scope}
      group={networkSettingGroup}
      formPage={formPage}
      queries={queries}
    />
  );
}

export const networkSettingsItem: ZoneItem = {
  ...ZONE_SETTINGS_ACCESS,
  key: 'network-settings',
  category: 'networking',
  kind: 'form',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: networkSettingGroup.icon,
  Screen: NetworkSettingsScreen,
  pages: [formPage],
  undoHandlers: [zoneSettingUndo],
};
