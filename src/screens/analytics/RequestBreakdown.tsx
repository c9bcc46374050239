import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, HStack, Meter, Section, Text, VStack } from '../../components';
import type { RequestCount } from '../../core/analytics/traffic';
import { formatCount, joinDetails } from '../../i18n/format';
import { spacing, type Tone } from '../../theme';
import { formatShare } from './presentation';

interface RequestBreakdownProps {
  title: string;
  /** In descending order. */
  counts: readonly RequestCount[];
  width: number;
  formatKey: (key: string) => string;
  getTone?: (key: string) => Tone;
}

const MAX_ROW_COUNT = 6;

/** The largest shares of the requests, as bars. */
export function RequestBreakdown({
  title,
  counts,
  width,
  formatKey,
  getTone,
}: RequestBreakdownProps): ReactElement | null {
  const totalRequests = counts.reduce((total, { requests }) => total + requests, 0);
  if (totalRequests === 0) {
    return null;
  }
  return (
    <View style={{ width }}>
      <Section title={title}>
        <Card style={styles.card}>
          {counts.slice(0, MAX_ROW_COUNT).map(({ key, requests }) => (
            <VStack key={key} accessible gap="xs">
              <HStack justify="space-between" rowGap="none" canWrap>
                <Text variant="secondary" isStrong>
                  {formatKey(key)}
                </Text>
                <Text variant="secondary" color="textMuted">
                  {joinDetails(formatCount(requests), formatShare(requests / totalRequests))}
                </Text>
              </HStack>
              <Meter ratio={requests / totalRequests} tone={getTone?.(key)} />
            </VStack>
          ))}
        </Card>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.card } });
