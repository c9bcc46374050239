import ChartLine from 'lucide-react-native/icons/chart-line';
import Globe from 'lucide-react-native/icons/globe';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Zap from 'lucide-react-native/icons/zap';

import { getTranslator } from '../i18n';
import { encodePath } from '../services/provider/client';
import { dnsRecordUndo } from '../store/dns/dnsRecordUndo';
import { zoneSettingUndo } from '../store/zoneSettings/zoneSettingUndo';
import type { ZoneTabItem } from './shared';

const t = getTranslator('catalog');

function describeTab(
  zoneTab: ZoneTabItem['zoneTab'],
): Pick<ZoneTabItem, 'type' | 'zoneTab' | 'title' | 'description' | 'keywords'> {
  return {
    type: 'zoneTab',
    zoneTab,
    title: t(`zoneTabs.${zoneTab}.title`),
    description: t(`zoneTabs.${zoneTab}.description`),
    keywords: t(`zoneTabs.${zoneTab}.keywords`),
  };
}

export const zoneTabItems: ZoneTabItem[] = [
  {
    ...describeTab('Cache'),
    key: 'purge-cache',
    category: 'performance',
    kind: 'form',
    icon: Zap,
    requiredPermission: 'cachePurge.edit',
    otherPermissions: [],
  },
  {
    ...describeTab('Analytics'),
    key: 'analytics',
    category: 'traffic',
    kind: 'view',
    icon: ChartLine,
    requiredPermission: 'analytics.read',
    otherPermissions: [],
  },
  {
    ...describeTab('Dns'),
    key: 'dns-records',
    category: 'domain',
    kind: 'view',
    icon: Globe,
    requiredPermission: 'dns.read',
    otherPermissions: ['dns.edit'],
    getProbePath: ({ zoneId }) => encodePath`/zones/${zoneId}/dns_records`,
    undoHandlers: [dnsRecordUndo],
  },
  {
    ...describeTab('Settings'),
    key: 'zone-settings',
    category: 'domain',
    kind: 'form',
    icon: SlidersHorizontal,
    requiredPermission: 'zoneSettings.read',
    otherPermissions: ['zoneSettings.edit'],
    getProbePath: ({ zoneId }) => encodePath`/zones/${zoneId}/settings/ssl`,
    undoHandlers: [zoneSettingUndo],
  },
];
