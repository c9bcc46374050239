import EthernetPort from 'lucide-react-native/icons/ethernet-port';

import { getTranslator } from '../../../i18n';
import { createZoneSettingChanges, isSettingOn, type SettingGroup } from '../../shared/settings';

const t = getTranslator('networkSettings');
const sections = t('sections', { returnObjects: true });
const settings = t('settings', { returnObjects: true });
const pseudoIpv4Modes = t('pseudoIpv4Modes', { returnObjects: true });

export const networkSettingGroup: SettingGroup = {
  title: t('title'),
  icon: EthernetPort,
  editPermission: 'zoneSettings.edit',
  sections: [
    {
      ...sections.connections,
      settings: [
        {
          id: 'ipv6',
          ...settings.ipv6,
          getWarning: value => value === 'off' && t('warnings.ipv6'),
        },
        {
          id: 'websockets',
          ...settings.websockets,
          getWarning: value => value === 'off' && t('warnings.websockets'),
        },
        { id: 'opportunistic_onion', ...settings.opportunistic_onion },
      ],
    },
    {
      ...sections.headers,
      settings: [
        { id: 'ip_geolocation', ...settings.ip_geolocation },
        {
          id: 'pseudo_ipv4',
          ...settings.pseudo_ipv4,
          options: [
            { value: 'off', ...pseudoIpv4Modes.off, tone: 'neutral' },
            { value: 'add_header', ...pseudoIpv4Modes.add_header },
            { value: 'overwrite_header', ...pseudoIpv4Modes.overwrite_header },
          ],
          getWarning: value => value === 'overwrite_header' && t('warnings.pseudoIpv4'),
        },
      ],
    },
  ],
  summarizeValues: ({ ipv6, websockets }) => ({
    headline: t(isSettingOn(ipv6) ? 'summary.dualStack' : 'summary.ipv4Only'),
    explanation: t(isSettingOn(websockets) ? 'summary.websocketsOn' : 'summary.websocketsOff'),
  }),
  createChanges: createZoneSettingChanges,
};
