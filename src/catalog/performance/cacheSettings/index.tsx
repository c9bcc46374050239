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
import { cacheSettingGroup } from './cacheSettingGroup';

const t = getTranslator('cacheSettings');

const formPage = defineSettingFormPage('cacheSettingsForm', cacheSettingGroup);

function CacheSettingsScreen({ scope }: { scope: ZoneScope }): ReactElement {
  const queries = {
    browser_cache_ttl: useZoneSetting(scope, 'browser_cache_ttl'),
    cache_level: useZoneSetting(scope, 'cache_level'),
    always_online: useZoneSetting(scope, 'always_online'),
  };
  return (
    <SettingGroupSummary
      scope={scope}
      group={cacheSettingGroup}
      formPage={formPage}
      queries={queries}
    />
  );
}

export const cacheSettingsItem: ZoneItem = {
  ...ZONE_SETTINGS_ACCESS,
  key: 'cache-settings',
  category: 'performance',
  kind: 'form',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: cacheSettingGroup.icon,
  Screen: CacheSettingsScreen,
  pages: [formPage],
  undoHandlers: [zoneSettingUndo],
};
