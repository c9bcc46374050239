import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, useMemo, type ReactElement } from 'react';

import { useWindowLayout } from '../components';
import { useAppSelector } from '../hooks';
import { OnboardingScreen } from '../screens/connect/OnboardingScreen';
import { ActivityRepairDialog } from '../screens/device/ActivityRepairDialog';
import { motion, palettes, ThemeContext, type ColorScheme } from '../theme';
import type { AppRoutes } from '../types/routes';
import { useDeepLinks } from './linking';
import { MainTabs } from './MainTabs';
import { DiscardForRequestDialog, NavigationRequestHandler } from './NavigationRequestHandler';
import { renderRouteBoundary } from './RouteBoundary';
import { MODAL_SCREENS } from './screens';

const Stack = createNativeStackNavigator<AppRoutes>();

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { accent, background, border, text } = palettes[colorScheme];
  const fontFamily = 'System';
  return {
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, primary: accent, background, card: background, border, text },
    fonts: {
      regular: { fontFamily, fontWeight: '400' },
      medium: { fontFamily, fontWeight: '500' },
      bold: { fontFamily, fontWeight: '600' },
      heavy: { fontFamily, fontWeight: '700' },
    },
  };
}

function MainScreen(): ReactElement {
  return (
    <>
      <MainTabs />
      <NavigationRequestHandler />
    </>
  );
}

/** They belong to the topmost route, because iOS presents no dialog from below a modal route. */
function AppDialogs(): ReactElement | null {
  return useIsFocused() ? (
    <>
      <ActivityRepairDialog />
      <DiscardForRequestDialog />
    </>
  ) : null;
}

function renderRootRoute(props: { children: ReactElement }): ReactElement {
  return (
    <>
      {renderRouteBoundary(props)}
      <AppDialogs />
    </>
  );
}

export function RootNavigator(): ReactElement {
  const colorScheme = use(ThemeContext);
  const theme = useMemo(() => createNavigationTheme(colorScheme), [colorScheme]);
  const { isTwoPane } = useWindowLayout();
  const connectionId = useAppSelector(state => state.connections.activeConnectionId);
  const resetCount = useAppSelector(state => state.navigationRequest.resetCount);
  useDeepLinks();

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenLayout={renderRootRoute} screenOptions={{ headerShown: false }}>
        {connectionId === null ? (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        ) : (
          // Switching connections discards every screen of the previous one.
          <Stack.Group navigationKey={`${connectionId}/${resetCount}`}>
            <Stack.Screen name="Main" component={MainScreen} options={{ animation: 'fade' }} />
            <Stack.Group
              screenOptions={{
                // Transparent, because on a tablet `ModalFrame` is a card above the tabs.
                presentation: 'containedTransparentModal',
                animation: isTwoPane ? 'fade' : 'slide_from_bottom',
                animationDuration: motion.durationMs,
              }}
            >
              {MODAL_SCREENS.map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
            </Stack.Group>
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
