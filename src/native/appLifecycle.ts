import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, AppStatus } from '../services/appServices';

function normalizeStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appLifecycle: AppLifecycle = {
  getStatus: () => normalizeStatus(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(normalizeStatus(status)),
    );
    return () => subscription.remove();
  },
};
