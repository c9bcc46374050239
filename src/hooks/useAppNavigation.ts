import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useLayoutEffect } from 'react';

import { useWindowLayout } from '../components';
import type { AppRoutes } from '../types/routes';

export function useAppNavigation(): NativeStackNavigationProp<AppRoutes> {
  return useNavigation();
}

export function useScreenTitle(title: string): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);
}

/** For a list pane: returns the parameters of the detail pane's first screen, if it is `routeName`. */
export function useSelectedRouteParams<Name extends keyof AppRoutes>(
  routeName: Name,
): AppRoutes[Name] | null {
  const { isTwoPane } = useWindowLayout();
  const detailRoute = useNavigationState(state => state.routes[1]);
  return isTwoPane && detailRoute?.name === routeName
    ? (detailRoute.params as AppRoutes[Name])
    : null;
}
