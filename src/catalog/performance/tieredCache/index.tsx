import type { ReactElement } from 'react';

import type { ZoneScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { SMART_TOPOLOGY_ID, TIERED_CACHING_ID } from '../../../services/provider/tieredCache';
import type { ZoneItem } from '../../shared';
import {
  defineSettingFormPage,
  SettingGroupSummary,
  ZONE_SETTINGS_ACCESS,
} from '../../shared/settings';
import { tieredCacheUndo } from './changes';
import { tieredCacheSettingQuery } from './queries';
import { getTopology, tieredCacheGroup } from './tieredCacheGroup';
import { TopologyDiagram } from './TopologyDiagram';

const t = getTranslator('tieredCache');

const formPage = defineSettingFormPage('tieredCacheForm', tieredCacheGroup);

function TieredCacheScreen({ scope }: { scope: ZoneScope }): ReactElement {
  const tieredCaching = useProviderQuery(tieredCacheSettingQuery, {
    ...scope,
    settingId: TIERED_CACHING_ID,
  });
  const smartTopology = useProviderQuery(tieredCacheSettingQuery, {
    ...scope,
    settingId: SMART_TOPOLOGY_ID,
  });
  return (
    <SettingGroupSummary
      scope={scope}
      group={tieredCacheGroup}
      formPage={formPage}
      queries={{ [TIERED_CACHING_ID]: tieredCaching, [SMART_TOPOLOGY_ID]: smartTopology }}
    >
      {tieredCaching.data && smartTopology.data && (
        <TopologyDiagram
          topology={getTopology(tieredCaching.data.value, smartTopology.data.value)}
        />
      )}
    </SettingGroupSummary>
  );
}

export const tieredCacheItem: ZoneItem = {
  ...ZONE_SETTINGS_ACCESS,
  key: 'tiered-cache',
  category: 'performance',
  kind: 'form',
  title: t('title'),
  description: t('description'),
  keywords: t('keywords'),
  icon: tieredCacheGroup.icon,
  Screen: TieredCacheScreen,
  pages: [formPage],
  undoHandlers: [tieredCacheUndo],
};
