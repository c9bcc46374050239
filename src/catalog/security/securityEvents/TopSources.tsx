import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';

import {
  Card,
  HStack,
  Icon,
  Meter,
  Section,
  SegmentedControl,
  Text,
  Touchable,
  VStack,
} from '../../../components';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useChangeAvailability } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { describeChangeBlocker } from '../../../i18n/describeError';
import { formatNumber } from '../../../i18n/format';
import type { SecurityEvent } from '../../../services/provider/securityEvents';
import { countEventsBy, DIMENSIONS, formatDimensionValue, type Dimension } from './presentation';
import { getBlockPermission, useOpenBlockForm } from './useOpenBlockForm';

const t = getTranslator('securityEvents');

const MAX_ROW_COUNT = 5;
const TABS = DIMENSIONS.map(value => ({ value, label: t(`top.tabs.${value}`) }));

interface TopSourcesProps {
  scope: ZoneScope;
  events: readonly SecurityEvent[];
}

export function TopSources({ scope, events }: TopSourcesProps): ReactElement {
  const openBlockForm = useOpenBlockForm(scope);
  const [dimension, setDimension] = useState<Dimension>('address');
  const blockerText = describeChangeBlocker(
    useChangeAvailability(scope, getBlockPermission(dimension)),
  );
  const canBlock = blockerText === undefined;
  const isMonospace = dimension !== 'country';
  return (
    <Section title={t('top.title')} hasEditLabel>
      <Card>
        <SegmentedControl options={TABS} value={dimension} onChange={setDimension} />
        <VStack gap="none">
          {countEventsBy(events, dimension)
            .slice(0, MAX_ROW_COUNT)
            .map(({ value, count }) => {
              const label = formatDimensionValue(dimension, value);
              return (
                <Touchable
                  key={value}
                  aria-label={[t(`block.${dimension}`), label, t('summary', { count })].join(', ')}
                  disabled={!canBlock}
                  onPress={() => openBlockForm(dimension, value)}
                >
                  <HStack gap="md">
                    <VStack gap="xxs" isFlexible>
                      <HStack>
                        <VStack isFlexible>
                          <Text variant={isMonospace ? 'mono' : 'secondary'} numberOfLines={1}>
                            {label}
                          </Text>
                        </VStack>
                        <Text variant="secondary" isStrong>
                          {formatNumber(count)}
                        </Text>
                      </HStack>
                      <Meter ratio={count / events.length} />
                    </VStack>
                    {canBlock && <Icon icon={Ban} color="danger" />}
                  </HStack>
                </Touchable>
              );
            })}
        </VStack>
        <VStack gap="none">
          <Text variant="caption" color="textMuted">
            {blockerText ?? t('top.hint')}
          </Text>
          <Text variant="caption" color="textSubtle">
            {t('top.footnote')}
          </Text>
        </VStack>
      </Card>
    </Section>
  );
}
