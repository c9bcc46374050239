import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useWindowLayout } from '../components';
import { useAppSelector, useConnectionId, useProviderQuery } from '../hooks';
import { selectActiveConnection } from '../store/connections/connectionsSlice';
import { inventoryQuery } from '../store/zones/inventoryQuery';
import type { TabRoutes } from '../types/routes';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactElement {
  const { isTwoPane, hasRail } = useWindowLayout();
  const selectedAccountId = useAppSelector(
    state => selectActiveConnection(state)?.lastAccountId ?? 'default',
  );
  // Every screen resolves its scope from the inventory, so it stays subscribed here.
  useProviderQuery(inventoryQuery, { connectionId: useConnectionId() });

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
      tabBar={({ state, navigation }) =>
        isTwoPane && (
          <TabBar
            activeTabName={TABS[state.index]?.name}
            onSelect={name => navigation.navigate(name)}
          />
        )
      }
    >
      {TABS.map(tab => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          // Switching accounts closes the previous account's zones and products.
          navigationKey={
            tab.name === 'ZonesTab' || tab.name === 'ProductsTab' ? selectedAccountId : undefined
          }
        >
          {() => <TabStack tab={tab} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
