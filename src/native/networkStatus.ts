import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../services/appServices';

export function createNetworkStatus(): NetworkStatus {
  // The default reachability check polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is `null` while the state is unknown, which must not disable changes.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
  };
}
