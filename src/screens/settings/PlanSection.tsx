import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { ListRow, RowGroup, Section } from '../../components';
import {
  useAppDispatch,
  useAppNavigation,
  useAppSelector,
  useExclusiveTask,
  useSelectedRouteParams,
  useToast,
} from '../../hooks';
import { getTranslator } from '../../i18n';
import { restorePurchases } from '../../store/entitlement/billingThunks';
import { selectPlanName } from '../../store/entitlement/entitlementSlice';
import { formatPlanStatus } from '../plans/planPresentation';

const t = getTranslator('paywall');

export function PlanSection(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const entitlement = useAppSelector(state => state.entitlement);
  const planName = useAppSelector(selectPlanName);
  const isSelected = useSelectedRouteParams('Plan') !== null;
  const { isRunning, runTask } = useExclusiveTask();

  async function requestRestore(): Promise<void> {
    const outcome = await dispatch(restorePurchases());
    if (outcome === 'active') {
      showToast(t('activated'));
    } else {
      showToast(
        `${t(`outcomes.${outcome}.title`)}. ${t(`outcomes.${outcome}.message`)}`,
        'failure',
      );
    }
  }

  return (
    <Section title={t('plan.title')}>
      <RowGroup>
        <ListRow
          icon={Sparkles}
          title={t(`planNames.${planName}`)}
          subtitle={formatPlanStatus(entitlement)}
          isSelected={isSelected}
          onPress={() => navigation.navigate('Plan')}
        />
        <ListRow
          icon={RefreshCw}
          title={t('restore')}
          subtitle={isRunning ? t('restoring') : undefined}
          hasChevron={false}
          isDisabled={isRunning}
          onPress={() => void runTask(requestRestore)}
        />
      </RowGroup>
    </Section>
  );
}
