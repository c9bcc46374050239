import type { ReactElement } from 'react';

import { Card, HStack, Meter, Text, VStack } from '../../components';
import { getTranslator } from '../../i18n';
import { formatDate, formatRelativeTime } from '../../i18n/format';
import type { Tone } from '../../theme';
import type { SortOrder } from './sortOrders';

const t = getTranslator('expiry');

const DAY_MS = 86_400_000;

type OptionalTimestamp = string | null | undefined;

/** Counts a started day as a whole one. Without a valid `expiresAt`, the result is `Infinity`. */
export function getDaysLeft(expiresAt: OptionalTimestamp): number {
  const remainingMs = Date.parse(expiresAt ?? '') - Date.now();
  return Number.isNaN(remainingMs) ? Infinity : Math.ceil(remainingMs / DAY_MS);
}

/** "12 days left", "Expired 3 days ago" */
export function formatDaysLeft(expiresAt: OptionalTimestamp): string | undefined {
  const dayCount = getDaysLeft(expiresAt);
  if (dayCount === Infinity) {
    return undefined;
  }
  return dayCount > 0
    ? t('daysLeft', { count: dayCount })
    : t('expired', { time: formatRelativeTime(expiresAt) });
}

export function sortByExpiry<Item>(getExpiry: (item: Item) => OptionalTimestamp): SortOrder<Item> {
  return {
    label: t('sort'),
    compare: (left, right) => getDaysLeft(getExpiry(left)) - getDaysLeft(getExpiry(right)) || 0,
  };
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
    <Card accessible>
      <VStack gap="sm">
        <HStack justify="space-between" rowGap="none" canWrap>
          <Text variant="heading">{headline}</Text>
          <Text variant="secondary" color="textMuted">
            {formatDate(expiresAt)}
          </Text>
        </HStack>
        <Meter ratio={getDaysLeft(expiresAt) / termDayCount} tone={tone} />
      </VStack>
    </Card>
  );
}
