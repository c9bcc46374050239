import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { ZoneScope } from '../core/scope/providerScope';
import type { ZoneTab } from '../core/zone/zone';
import { useAppDispatch, useAppSelector } from '../hooks';
import { ZoneDetailScreen } from '../screens/zoneDetail/ZoneDetailScreen';
import { ZoneHeader } from '../screens/zoneDetail/ZoneHeader';
import type { ZoneTabProps } from '../screens/zoneDetail/zoneTabProps';
import { ZONE_TAB_NAMES, ZONE_TABS } from '../screens/zoneDetail/zoneTabs';
import { selectConnection } from '../store/connections/connectionsSlice';
import { selectPermissionState } from '../store/permissions/permissionSelectors';
import { preferencesChanged } from '../store/preferences/preferencesSlice';
import type { RootState } from '../store/storeTypes';
import type { ScreenProps } from '../types/routes';

const Tab = createBottomTabNavigator<Record<ZoneTab, undefined>>();

/** Selects the last-used tab that the token may use. A zone is added by id in order to purge it. */
function selectInitialTab(state: RootState, scope: ZoneScope): ZoneTab {
  const isManualZone = selectConnection(state, scope.connectionId)?.manualZones.some(
    ({ id }) => id === scope.zoneId,
  );
  const preferredTab = isManualZone ? 'Cache' : state.preferences.lastZoneTab;
  const isAllowed = (tab: ZoneTab): boolean =>
    selectPermissionState(state, scope, ZONE_TABS[tab].permission).status !== 'denied';
  return [preferredTab, ...ZONE_TAB_NAMES].find(isAllowed) ?? preferredTab;
}

function ZoneTabBar({
  state,
  navigation,
  zone,
  scope,
}: BottomTabBarProps & ZoneTabProps): ReactElement {
  const dispatch = useAppDispatch();

  function selectTab(tab: ZoneTab): void {
    navigation.navigate(tab);
    dispatch(preferencesChanged({ lastZoneTab: tab }));
  }

  return (
    <ZoneHeader
      zone={zone}
      scope={scope}
      activeTab={ZONE_TAB_NAMES[state.index]}
      onSelectTab={selectTab}
    />
  );
}

function ZoneTabs(props: ZoneTabProps): ReactElement {
  const initialTab = useAppSelector(state => selectInitialTab(state, props.scope));
  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      backBehavior="none"
      tabBar={tabBarProps => <ZoneTabBar {...tabBarProps} {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    >
      {ZONE_TAB_NAMES.map(name => {
        const { Component } = ZONE_TABS[name];
        return (
          <Tab.Screen key={name} name={name}>
            {() => <Component {...props} />}
          </Tab.Screen>
        );
      })}
    </Tab.Navigator>
  );
}

export function ZoneNavigator({ route }: ScreenProps<'ZoneDetail'>): ReactElement {
  return (
    <ZoneDetailScreen zoneId={route.params.zoneId} renderTabs={props => <ZoneTabs {...props} />} />
  );
}
