import type { PropsWithChildren, ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

/** `initialMetrics` lets the first frame render without waiting for a native measurement. */
export function WindowSafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  return <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>;
}
