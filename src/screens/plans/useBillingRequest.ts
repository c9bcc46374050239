import { useState } from 'react';

import type { BannerProps } from '../../components';
import { useAppDispatch, useExclusiveTask } from '../../hooks';
import { getTranslator } from '../../i18n';
import {
  purchasePro,
  restorePurchases,
  type BillingOutcome,
} from '../../store/entitlement/billingThunks';
import type { Tone } from '../../theme';

const t = getTranslator('paywall');

type RequestType = 'purchase' | 'restore';

interface BillingRequest {
  pendingType: RequestType | null;
  /** Explains the last request, unless it activated Pro. */
  notice: BannerProps | null;
  /** Sends nothing while an earlier request is pending. */
  sendRequest: (type: RequestType) => void;
}

const OUTCOME_TONES: Record<Exclude<BillingOutcome, 'active'>, Tone> = {
  cancelled: 'neutral',
  notSubscribed: 'neutral',
  expired: 'warning',
  storeUnavailable: 'warning',
  failed: 'danger',
};

function describeOutcome(outcome: BillingOutcome): BannerProps | null {
  if (outcome === 'active') {
    return null;
  }
  return {
    isAlert: true,
    tone: OUTCOME_TONES[outcome],
    title: t(`outcomes.${outcome}.title`),
    message: t(`outcomes.${outcome}.message`),
  };
}

export function useBillingRequest(): BillingRequest {
  const dispatch = useAppDispatch();
  const { isRunning, runTask } = useExclusiveTask();
  const [lastType, setLastType] = useState<RequestType | null>(null);
  const [notice, setNotice] = useState<BannerProps | null>(null);

  return {
    pendingType: isRunning ? lastType : null,
    notice,
    sendRequest: type =>
      void runTask(async () => {
        setLastType(type);
        setNotice(null);
        const outcome = await dispatch(type === 'purchase' ? purchasePro() : restorePurchases());
        setNotice(describeOutcome(outcome));
      }),
  };
}
