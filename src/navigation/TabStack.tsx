import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MessageState,
  PaneProvider,
  Screen,
  usePane,
  useWindowLayout,
  VStack,
} from '../components';
import { useAppNavigation } from '../hooks';
import { sizes, typography, useColors } from '../theme';
import type { ScreenRoutes, TabName } from '../types/routes';
import { createAdaptiveStackNavigator } from './createAdaptiveStackNavigator';
import { renderRouteBoundary } from './RouteBoundary';
import { DETAIL_SCREENS } from './screens';
import { TabBar } from './TabBar';
import type { TabDefinition } from './tabs';

const Stack = createAdaptiveStackNavigator<ScreenRoutes>();

/** Describes the pane that remains beside the tab bar, where `hasTabBar`. */
function TabContentPane({
  hasTabBar,
  children,
}: PropsWithChildren<{ hasTabBar: boolean }>): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = usePane();
  const besideRail = { width: width - sizes.rail - insets.left, insets: { left: 0 } };
  const aboveBar = { bottomOffset: sizes.tabBar + insets.bottom, insets: { bottom: 0 } };
  const pane = useWindowLayout().hasRail ? besideRail : aboveBar;
  return <PaneProvider {...(hasTabBar ? pane : { insets: {} })}>{children}</PaneProvider>;
}

/** On a phone the tab bar is part of the first screen, so a pushed screen slides over it. */
function FirstScreenLayout({
  tabName,
  children,
}: PropsWithChildren<{ tabName: TabName }>): ReactElement {
  const navigation = useAppNavigation();
  const hasTabBar = !useWindowLayout().isTwoPane;
  return (
    <VStack gap="none" isFlexible>
      <TabContentPane hasTabBar={hasTabBar}>{children}</TabContentPane>
      {hasTabBar && (
        <TabBar
          activeTabName={tabName}
          onSelect={screen => navigation.navigate('Main', { screen })}
        />
      )}
    </VStack>
  );
}

export function TabStack({ tab }: { tab: TabDefinition }): ReactElement {
  const colors = useColors();
  return (
    <TabContentPane hasTabBar={useWindowLayout().isTwoPane}>
      <Stack.Navigator
        initialRouteName={tab.firstRouteName}
        screenLayout={renderRouteBoundary}
        detailPlaceholder={
          tab.placeholder && (
            <Screen>
              <MessageState icon={tab.icon} tone="neutral" {...tab.placeholder} />
            </Screen>
          )
        }
        screenOptions={{
          title: '',
          headerBackButtonDisplayMode: 'minimal',
          headerShadowVisible: false,
          headerTintColor: colors.accent,
          headerTitleAlign: 'center',
          headerTitleStyle: { color: colors.text, ...typography.navigationTitle },
        }}
      >
        <Stack.Screen
          name={tab.firstRouteName}
          component={tab.FirstScreen as ComponentType}
          options={{ headerShown: false, title: tab.label }}
          layout={props => (
            <FirstScreenLayout tabName={tab.name}>{renderRouteBoundary(props)}</FirstScreenLayout>
          )}
        />
        {DETAIL_SCREENS.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </TabContentPane>
  );
}
