import type { ReactElement } from 'react';

import { Card, HStack, Meter, Text, VStack } from '../../../components';
import { formatDate } from '../../../i18n/format';
import type { Tone } from '../../../theme';
import { formatDaysLeft, getDaysLeft, type OptionalTimestamp } from '../expiry';

interface ExpiryCardProps {
  expiresAt: OptionalTimestamp;
  remainingRatio: number;
  tone: Tone;
  /** The headline beside the date. */
  children: ReactElement;
}

export function ExpiryCard({
  expiresAt,
  remainingRatio,
  tone,
  children,
}: ExpiryCardProps): ReactElement {
  return (
    <Card accessible>
      <VStack gap="sm">
        <HStack justify="space-between" rowGap="none" canWrap>
          {children}
          <Text variant="secondary" color="textMuted">
            {formatDate(expiresAt)}
          </Text>
        </HStack>
        <Meter ratio={remainingRatio} tone={tone} />
      </VStack>
    </Card>
  );
}

interface ExpiryCountdownProps {
  expiresAt: OptionalTimestamp;
  /** The number of days that fills the meter. */
  termDayCount: number;
  tone: Tone;
}

export function ExpiryCountdown({
  expiresAt,
  termDayCount,
  tone,
}: ExpiryCountdownProps): ReactElement | null {
  const headline = formatDaysLeft(expiresAt);
  if (headline === undefined) {
    return null;
  }
  return (
    <ExpiryCard
      expiresAt={expiresAt}
      remainingRatio={getDaysLeft(expiresAt) / termDayCount}
      tone={tone}
    >
      <Text variant="heading">{headline}</Text>
    </ExpiryCard>
  );
}
