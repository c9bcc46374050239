import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import { useStore } from 'react-redux';

import { isLimitReached, type LimitName } from '../core/entitlement/planLimits';
import { selectPlanName } from '../store/entitlement/entitlementSlice';
import type { RootState } from '../store/storeTypes';
import { useAppNavigation } from './useAppNavigation';

type RunWithinLimit = (limitName: LimitName, usedCount: number, action: () => void) => void;

/**
 * Returns a function that runs `action` when the plan allows one more. Otherwise it opens the
 * Paywall, and runs `action` if the Paywall closes with a plan that does.
 */
export function useLimitGuard(): RunWithinLimit {
  const navigation = useAppNavigation();
  const navigationContainer = use(NavigationContainerRefContext);
  const store = useStore<RootState>();

  return (limitName, usedCount, action) => {
    const isAllowed = (): boolean =>
      !isLimitReached(selectPlanName(store.getState()), limitName, usedCount);
    const isPaywallOpen = (): boolean => navigationContainer?.getCurrentRoute()?.name === 'Paywall';

    if (isAllowed()) {
      action();
      return;
    }
    // A double tap would otherwise run `action` twice after the purchase.
    if (isPaywallOpen()) {
      return;
    }

    navigation.navigate('Paywall', {
      limitName,
      isProLimitReached: isLimitReached('pro', limitName, usedCount),
    });
    // Not an effect or a focus listener: a rotation can unmount the caller, and a list pane beside
    // its detail never regains focus.
    const unsubscribe = navigationContainer?.addListener('state', () => {
      if (isPaywallOpen()) {
        return;
      }
      unsubscribe?.();
      if (isAllowed()) {
        action();
      }
    });
  };
}
