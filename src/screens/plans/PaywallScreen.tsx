import type { ReactElement } from 'react';

import { Banner, Button, ModalFrame, Screen, Text } from '../../components';
import { useCloseOnSuccess } from '../../containers';
import { PLAN_LIMITS, type LimitName } from '../../core/entitlement/planLimits';
import { useAppSelector, useServices } from '../../hooks';
import { getTranslator } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { PlanComparison } from './PlanComparison';
import { PlanHero } from './PlanHero';
import { formatExportResetDate, formatPlanStatus } from './planPresentation';
import { useBillingRequest } from './useBillingRequest';

const t = getTranslator('paywall');
const tCommon = getTranslator('common');

function describeOffer(limitName: LimitName | undefined, currentTime: number): string {
  if (limitName === undefined) {
    return t('offer');
  }
  return t(`limitOffer.${limitName}`, {
    free: PLAN_LIMITS.free[limitName],
    pro: PLAN_LIMITS.pro[limitName],
    resetDate: formatExportResetDate(currentTime),
  });
}

function SubscriptionOffer({ limitName }: { limitName?: LimitName }): ReactElement {
  const { clock } = useServices();
  const entitlement = useAppSelector(state => state.entitlement);
  const { pendingType, notice, sendRequest } = useBillingRequest();
  const hasProEnded = !entitlement.isPro && entitlement.expiresAt !== null;
  useCloseOnSuccess(entitlement.isPro, t('activated'));

  return (
    // The key scrolls the page back to its top, where the notice is.
    <Screen
      key={notice?.title}
      footer={
        <>
          <Button
            label={t('subscribe')}
            isLoading={pendingType === 'purchase'}
            isDisabled={pendingType === 'restore'}
            onPress={() => sendRequest('purchase')}
          />
          <Button
            label={t('restore')}
            variant="secondary"
            isLoading={pendingType === 'restore'}
            isDisabled={pendingType === 'purchase'}
            onPress={() => sendRequest('restore')}
          />
        </>
      }
    >
      {notice && <Banner {...notice} />}
      {hasProEnded && !notice && (
        <Banner tone="warning" title={formatPlanStatus(entitlement)} message={t('endedMessage')} />
      )}
      <PlanHero title={t('planNames.pro')} message={describeOffer(limitName, clock.getTime())} />
      <PlanComparison highlightedLimit={limitName} />
      <Text variant="caption" color="textSubtle" align="center">
        {t('terms')}
      </Text>
    </Screen>
  );
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { limitName, isProLimitReached } = route.params;
  const closePaywall = (): void => navigation.goBack();

  return (
    <ModalFrame title={t('title')} closeLabel={tCommon('close')} onClose={closePaywall}>
      {isProLimitReached && (limitName === 'connections' || limitName === 'pins') ? (
        <Screen footer={<Button label={tCommon('done')} onPress={closePaywall} />}>
          <PlanHero
            title={t('proLimit.title')}
            message={t(`proLimit.${limitName}`, { pro: PLAN_LIMITS.pro[limitName] })}
          />
          <PlanComparison highlightedLimit={limitName} />
        </Screen>
      ) : (
        <SubscriptionOffer limitName={limitName} />
      )}
    </ModalFrame>
  );
}
