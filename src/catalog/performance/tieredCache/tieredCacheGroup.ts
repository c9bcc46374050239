import Network from 'lucide-react-native/icons/network';

import { getTranslator } from '../../../i18n';
import { SMART_TOPOLOGY_ID, TIERED_CACHING_ID } from '../../../services/provider/tieredCache';
import { isSettingOn, type SettingGroup } from '../../shared/settings';
import { createTieredCacheChanges } from './changes';

const t = getTranslator('tieredCache');
const settings = t('settings', { returnObjects: true });
const summaries = t('summary', { returnObjects: true });

export type Topology = 'off' | 'on' | 'smart';

export function getTopology(tieredCaching: unknown, smartTopology: unknown): Topology {
  if (!isSettingOn(tieredCaching)) {
    return 'off';
  }
  return isSettingOn(smartTopology) ? 'smart' : 'on';
}

export const tieredCacheGroup: SettingGroup = {
  title: t('title'),
  icon: Network,
  editPermission: 'zoneSettings.edit',
  sections: [
    {
      ...t('section', { returnObjects: true }),
      settings: [
        {
          id: TIERED_CACHING_ID,
          ...settings.tieredCaching,
          getWarning: value => value === 'off' && t('offWarning'),
        },
        {
          id: SMART_TOPOLOGY_ID,
          ...settings.smartTopology,
          getInactiveReason: values =>
            values[TIERED_CACHING_ID] === 'off' && t('smartTopologyInactive'),
        },
      ],
    },
  ],
  summarizeValues: values =>
    summaries[getTopology(values[TIERED_CACHING_ID], values[SMART_TOPOLOGY_ID])],
  createChanges: createTieredCacheChanges,
};
