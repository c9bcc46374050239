import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, HStack, Meter, RowGroup, Screen, Section, Text, VStack } from '../../components';
import { PLAN_LIMITS, type LimitName } from '../../core/entitlement/planLimits';
import { useAppSelector, useScreenTitle, useServices } from '../../hooks';
import { getTranslator } from '../../i18n';
import { selectConnections } from '../../store/connections/connectionsSlice';
import { selectExportCount, selectPlanName } from '../../store/entitlement/entitlementSlice';
import { selectPinnedItemKeys } from '../../store/pins/pinsSlice';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { PlanHero } from './PlanHero';
import { formatExportResetDate, formatPlanStatus } from './planPresentation';

const t = getTranslator('paywall');

function UsageRow({
  limitName,
  usedCount,
}: {
  limitName: LimitName;
  usedCount: number;
}): ReactElement {
  const { clock } = useServices();
  const limit = PLAN_LIMITS[useAppSelector(selectPlanName)][limitName];
  const hasLimit = limit !== Infinity;
  const isOverLimit = usedCount > limit;
  const note =
    limitName === 'exports'
      ? hasLimit && t('plan.exportsReset', { resetDate: formatExportResetDate(clock.getTime()) })
      : isOverLimit && t(`plan.overLimit.${limitName}`);

  return (
    <VStack accessible gap="sm" style={styles.row}>
      <HStack justify="space-between" canWrap>
        <Text isStrong>{t(`plan.limits.${limitName}`)}</Text>
        <Text variant="secondary" color={isOverLimit ? 'warning' : 'textMuted'}>
          {hasLimit
            ? t('plan.usedOfLimit', { usedCount, limit })
            : t('plan.usedWithoutLimit', { usedCount })}
        </Text>
      </HStack>
      {hasLimit && <Meter ratio={usedCount / limit} tone={isOverLimit ? 'warning' : 'accent'} />}
      {note !== false && (
        <Text variant="secondary" color="textMuted">
          {note}
        </Text>
      )}
    </VStack>
  );
}

export function PlanScreen({ navigation }: ScreenProps<'Plan'>): ReactElement {
  const { clock } = useServices();
  const entitlement = useAppSelector(state => state.entitlement);
  const planName = useAppSelector(selectPlanName);
  const connectionCount = useAppSelector(selectConnections).length;
  const pinCount = useAppSelector(selectPinnedItemKeys).length;
  const exportCount = useAppSelector(state => selectExportCount(state, clock.getTime()));
  useScreenTitle(t('plan.title'));

  return (
    <Screen
      footer={
        !entitlement.isPro && (
          <Button label={t('seePro')} onPress={() => navigation.navigate('Paywall', {})} />
        )
      }
    >
      <PlanHero title={t(`planNames.${planName}`)} message={formatPlanStatus(entitlement)} />
      <Section title={t('plan.usage')} footnote={entitlement.isPro ? t('plan.manage') : undefined}>
        <RowGroup>
          <UsageRow limitName="connections" usedCount={connectionCount} />
          <UsageRow limitName="pins" usedCount={pinCount} />
          <UsageRow limitName="exports" usedCount={exportCount} />
        </RowGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.card } });
