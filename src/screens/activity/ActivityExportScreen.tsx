import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';

import {
  Banner,
  Button,
  ChipGroup,
  Field,
  GradientCard,
  ModalFrame,
  Screen,
  Text,
  VStack,
} from '../../components';
import { useCloseOnSuccess } from '../../containers';
import {
  EXPORT_PERIODS,
  filterByPeriod,
  type ExportPeriod,
} from '../../core/activity/exportPeriod';
import { filterEntries } from '../../core/activity/filterActivity';
import { PLAN_LIMITS } from '../../core/entitlement/planLimits';
import { useAppDispatch, useAppSelector, useExclusiveTask } from '../../hooks';
import { getTranslator } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { selectActivityEntries } from '../../store/activity/activitySlice';
import { exportActivity, type ExportOutcome } from '../../store/activity/exportActivity';
import { selectPlanName } from '../../store/entitlement/entitlementSlice';
import type { ScreenProps } from '../../types/routes';
import { formatChangeCount } from './entryPresentation';
import { ScopeFilterFields } from './ScopeFilterFields';
import { formatScopeFilter, useScopeOptions } from './useScopeOptions';
import { useStartOfToday } from './useStartOfToday';

const t = getTranslator('activity');

const PERIOD_OPTIONS = EXPORT_PERIODS.map(value => ({
  value,
  label: t(`export.periods.${value}`),
}));

export function ActivityExportScreen({
  navigation,
  route,
}: ScreenProps<'ActivityExport'>): ReactElement {
  const dispatch = useAppDispatch();
  const today = useStartOfToday();
  const entries = useAppSelector(selectActivityEntries);
  const isFree = useAppSelector(selectPlanName) === 'free';
  const { isRunning, runTask } = useExclusiveTask();
  const [period, setPeriod] = useState<ExportPeriod>('last30Days');
  const [filter, setFilter] = useState(route.params.initialFilter);
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);
  const scopeOptions = useScopeOptions(filter);
  const reportEntries = useMemo(
    () => filterByPeriod(filterEntries(entries, filter), period, today),
    [entries, filter, period, today],
  );
  const isEmpty = reportEntries.length === 0;
  useCloseOnSuccess(outcome === 'shared', t('export.shared'));

  async function shareReport(): Promise<void> {
    setOutcome(null);
    const exportOutcome = await dispatch(exportActivity(reportEntries));
    setOutcome(exportOutcome);
    // Pro expired while this screen was open.
    if (exportOutcome === 'limitReached') {
      navigation.navigate('Paywall', { limitName: 'exports' });
    }
  }

  const footer = (
    <>
      {outcome === 'failed' && (
        <Banner
          isAlert
          tone="danger"
          title={t('export.failed.title')}
          message={t('export.failed.message')}
        />
      )}
      {outcome === 'cancelled' && isFree && (
        <Banner isAlert tone="neutral" message={t('export.notCounted')} />
      )}
      <Button
        label={t('export.submit')}
        icon={Share}
        isDisabled={isEmpty}
        isLoading={isRunning || outcome === 'shared'}
        onPress={() => void runTask(shareReport)}
      />
      {(isEmpty || isFree) && (
        <Text variant="caption" color="textSubtle" align="center">
          {isEmpty ? t('export.empty') : t('export.allowance', { limit: PLAN_LIMITS.free.exports })}
        </Text>
      )}
    </>
  );

  return (
    <ModalFrame title={t('export.title')} onClose={() => navigation.goBack()}>
      <Screen footer={footer}>
        <VStack gap="screen">
          <GradientCard>
            <Text variant="caption" color="onGradientMuted">
              {joinDetails(t('export.reportCaption'), t(`export.periods.${period}`))}
            </Text>
            <Text variant="figure" color="onGradient">
              {formatChangeCount(reportEntries.length)}
            </Text>
            <Text variant="secondary" color="onGradientMuted" numberOfLines={3}>
              {formatScopeFilter(filter, scopeOptions) || t('export.unfiltered')}
            </Text>
          </GradientCard>
          <Field label={t('export.period')}>
            <ChipGroup
              layout="wrap"
              label={t('export.period')}
              options={PERIOD_OPTIONS}
              value={period}
              onChange={setPeriod}
            />
          </Field>
          <ScopeFilterFields filter={filter} options={scopeOptions} onChange={setFilter} />
        </VStack>
      </Screen>
    </ModalFrame>
  );
}
