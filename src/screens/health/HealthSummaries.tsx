import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, HStack, Icon, IconTile, SkeletonBlock, Text, VStack } from '../../components';
import { getZoneStatus } from '../../containers';
import type { Zone } from '../../core/zone/zone';
import { getTranslator } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { COMPACT_FONT_SCALE, sizes, spacing } from '../../theme';
import { getIssueTone, type ZoneHealth } from './useZoneHealth';

const t = getTranslator('health');
const tCommon = getTranslator('common');

interface HealthSummaryProps {
  zone: Zone;
  health: ZoneHealth;
}

function IssueLine({ issues: [issue, ...otherIssues] }: ZoneHealth): ReactElement | null {
  if (issue === undefined) {
    return null;
  }
  const color = getIssueTone(issue);
  return (
    <HStack>
      <Icon icon={TriangleAlert} size="medium" color={color} />
      <Text variant="secondary" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {joinDetails(
          t(`issues.${issue}.title`),
          otherIssues.length > 0 && t('moreIssues', { issueCount: otherIssues.length }),
        )}
      </Text>
    </HStack>
  );
}

export function CompactHealthSummary({ zone, health }: HealthSummaryProps): ReactElement {
  const [issue] = health.issues;
  return issue ? (
    <IconTile icon={TriangleAlert} tone={getIssueTone(issue)} />
  ) : (
    <IconTile icon={HeartPulse} tone={getZoneStatus(zone).tone} />
  );
}

export function RegularHealthSummary({ zone, health }: HealthSummaryProps): ReactElement {
  const { sslMode, sslLabel, sslTone } = health;
  return (
    <Card style={styles.regularCard}>
      <HStack gap="xs">
        <HStack gap="xs" canWrap isFlexible>
          <Badge {...getZoneStatus(zone)} hasDot />
          {sslLabel === undefined && <SkeletonBlock width={sizes.rail} height={spacing.xl} />}
          {sslLabel !== undefined && sslMode !== undefined && (
            <Badge
              icon={sslTone ? LockOpen : Lock}
              tone={sslTone}
              label={sslMode === 'off' ? t('sslOff') : sslLabel}
            />
          )}
        </HStack>
        <Text
          variant="secondary"
          color="accent"
          isStrong
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('title')}
        </Text>
        <Icon icon={ChevronRight} size="medium" />
      </HStack>
      <IssueLine {...health} />
    </Card>
  );
}

function SummaryColumn({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <VStack gap="xs" align="flex-start" style={styles.column}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {children}
    </VStack>
  );
}

export function WideHealthSummary({ zone, health }: HealthSummaryProps): ReactElement {
  const { sslMode, sslLabel, sslTone } = health;
  return (
    <Card>
      <HStack gap="md">
        <HStack gap="md" align="flex-start" canWrap isFlexible>
          <SummaryColumn label={tCommon('status')}>
            <Badge {...getZoneStatus({ ...zone, paused: false })} hasDot />
          </SummaryColumn>
          <SummaryColumn label={t('sslMode')}>
            {sslLabel === undefined ? (
              <SkeletonBlock width={sizes.rail} height={spacing.xl} />
            ) : (
              <Text
                variant={sslMode === undefined ? 'secondary' : 'body'}
                color={sslTone}
                isStrong={sslMode !== undefined}
              >
                {sslLabel}
              </Text>
            )}
          </SummaryColumn>
          <SummaryColumn label={t('paused')}>
            <Text isStrong>{tCommon(zone.paused ? 'yes' : 'no')}</Text>
          </SummaryColumn>
          <SummaryColumn label={t('nameServers')}>
            <Text variant={zone.nameServers.length > 0 ? 'mono' : 'secondary'}>
              {zone.nameServers.join('\n') || t('noNameServers')}
            </Text>
          </SummaryColumn>
        </HStack>
        <Icon icon={ChevronRight} size="medium" />
      </HStack>
      <IssueLine {...health} />
    </Card>
  );
}

const styles = StyleSheet.create({
  regularCard: { paddingVertical: spacing.sm + spacing.xxs, paddingHorizontal: spacing.md },
  column: { flexGrow: 1 },
});
