import Globe from 'lucide-react-native/icons/globe';
import History from 'lucide-react-native/icons/history';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';

import type { LucideIcon } from '../components';
import { getTranslator } from '../i18n';
import { ActivityLogScreen } from '../screens/activity/ActivityLogScreen';
import { CatalogScreen } from '../screens/catalog/CatalogScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ZoneListScreen } from '../screens/zones/ZoneListScreen';
import type { ScreenComponents, ScreenRoutes, TabName } from '../types/routes';

const t = getTranslator('common');

export interface TabDefinition {
  name: TabName;
  label: string;
  icon: LucideIcon;
  firstRouteName: keyof ScreenRoutes;
  FirstScreen: ScreenComponents[keyof ScreenRoutes];
  /** The empty detail pane of a tab that splits in a wide window. */
  placeholder?: { title: string; message: string };
}

function describeSplitTab(
  key: 'zones' | 'products' | 'activity' | 'settings',
): Pick<TabDefinition, 'label' | 'placeholder'> {
  return {
    label: t(`tabs.${key}`),
    placeholder: {
      title: t(`placeholders.${key}.title`),
      message: t(`placeholders.${key}.message`),
    },
  };
}

export const TABS: readonly TabDefinition[] = [
  {
    name: 'DashboardTab',
    label: t('tabs.dashboard'),
    icon: LayoutDashboard,
    firstRouteName: 'Dashboard',
    FirstScreen: DashboardScreen,
  },
  {
    name: 'ZonesTab',
    ...describeSplitTab('zones'),
    icon: Globe,
    firstRouteName: 'ZoneList',
    FirstScreen: ZoneListScreen,
  },
  {
    name: 'ProductsTab',
    ...describeSplitTab('products'),
    icon: LayoutGrid,
    firstRouteName: 'Catalog',
    FirstScreen: CatalogScreen,
  },
  {
    name: 'ActivityTab',
    ...describeSplitTab('activity'),
    icon: History,
    firstRouteName: 'ActivityLog',
    FirstScreen: ActivityLogScreen,
  },
  {
    name: 'SettingsTab',
    ...describeSplitTab('settings'),
    icon: Settings,
    firstRouteName: 'SettingsHome',
    FirstScreen: SettingsScreen,
  },
];
