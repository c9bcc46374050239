import { useEffect, useEffectEvent } from 'react';

import { useAppNavigation, useToast } from '../../hooks';

/** Closes a form with a toast. It runs after the render in which `DiscardGuard` became inactive. */
export function useCloseOnSuccess(hasSucceeded: boolean, successMessage?: string): void {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const closeForm = useEffectEvent(() => {
    if (successMessage !== undefined) {
      showToast(successMessage);
    }
    navigation.goBack();
  });
  useEffect(() => {
    if (hasSucceeded) {
      closeForm();
    }
  }, [hasSucceeded]);
}
