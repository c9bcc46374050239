import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { CrashBoundary, SheetQueueProvider } from './components';
import { ServicesContext } from './context/ServicesContext';
import { ToastProvider } from './context/ToastContext';
import { useAppDispatch, useAppSelector, useServices, useToast } from './hooks';
import { getTranslator } from './i18n';
import { PrivacyGuard } from './screens/device/PrivacyGuard';
import type { AppServices } from './services/appServices';
import { loadActivity } from './store/activity/loadActivity';
import type { AppStore } from './store/createAppStore';
import type { Preferences } from './store/preferences/preferencesSlice';
import { ThemeContext } from './theme';

const t = getTranslator('errors');

function ThemeProvider({
  theme,
  children,
}: PropsWithChildren<Pick<Preferences, 'theme'>>): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  return (
    <ThemeContext value={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

/** The providers that need no stored data. */
export function DeviceProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <services.SafeAreaProvider>
          <KeyboardProvider>
            <SheetQueueProvider>
              <ThemeProvider theme="system">
                <CrashBoundary>{children}</CrashBoundary>
              </ThemeProvider>
            </SheetQueueProvider>
          </KeyboardProvider>
        </services.SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function StorageEffects(): null {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const writeFailureCount = useAppSelector(state => state.storageStatus.writeFailureCount);

  useEffect(() => {
    void dispatch(loadActivity());
  }, [dispatch]);

  useEffect(() => {
    if (writeFailureCount > 0) {
      showToast(t('storageWriteFailed'), 'failure');
    }
  }, [showToast, writeFailureCount]);

  return null;
}

function PreferenceProviders({ children }: PropsWithChildren): ReactElement {
  const { appearance } = useServices();
  const theme = useAppSelector(state => state.preferences.theme);

  useEffect(() => {
    appearance.setColorScheme(theme);
  }, [appearance, theme]);

  return (
    <ThemeProvider theme={theme}>
      <PrivacyGuard>
        <ToastProvider>
          <StorageEffects />
          {children}
        </ToastProvider>
      </PrivacyGuard>
    </ThemeProvider>
  );
}

/** The store, and the providers that read it. */
export function StoreProviders({
  store,
  children,
}: PropsWithChildren<{ store: AppStore }>): ReactElement {
  return (
    <Provider store={store}>
      <PreferenceProviders>{children}</PreferenceProviders>
    </Provider>
  );
}
