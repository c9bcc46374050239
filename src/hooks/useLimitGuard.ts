import { PLAN_LIMITS, type LimitName } from '../core/entitlement/planLimits';
import { selectPlanName } from '../store/entitlement/entitlementSlice';
import { useAppNavigation } from './useAppNavigation';
import { useAppSelector } from './useStore';

type RunWithinLimit = (limitName: LimitName, usedCount: number, action: () => void) => void;

/** Returns a function that runs `action` when the plan allows one more, and opens the Paywall otherwise. */
export function useLimitGuard(): RunWithinLimit {
  const navigation = useAppNavigation();
  const planName = useAppSelector(selectPlanName);
  return (limitName, usedCount, action) => {
    if (usedCount < PLAN_LIMITS[planName][limitName]) {
      action();
    } else {
      navigation.navigate('Paywall', { limitName });
    }
  };
}
