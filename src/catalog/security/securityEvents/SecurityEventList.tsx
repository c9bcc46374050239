import { secondsInDay, secondsInHour } from 'date-fns/constants';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';

import { Button, ChipGroup, ListRow } from '../../../components';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatRecentTime, joinDetails } from '../../../i18n/format';
import {
  ResourceList,
  sortByNewest,
  sortByStatus,
  useOpenPage,
  type SortOrder,
} from '../../shared';
import { describeOutcome, describeSource, DIMENSIONS, formatEventDimension } from './presentation';
import { maxEventRangeQuery } from './queries';
import { securityEventDetailPage } from './SecurityEventDetail';
import { TopSources } from './TopSources';
import { useSecurityEvents, type KeyedEvent } from './useSecurityEvents';

const t = getTranslator('securityEvents');
const tCommon = getTranslator('common');

/** Every plan allows this range. */
const RANGES = [
  { value: secondsInHour, label: t('ranges.hour') },
  { value: 6 * secondsInHour, label: t('ranges.sixHours') },
  { value: secondsInDay, label: t('ranges.day') },
  { value: 3 * secondsInDay, label: t('ranges.threeDays') },
  { value: 7 * secondsInDay, label: t('ranges.week') },
];

const SORT_ORDERS: SortOrder<KeyedEvent>[] = [
  sortByNewest(event => event.datetime),
  sortByStatus(describeOutcome, t('fields.action')),
];

function getSearchText(event: KeyedEvent): string {
  return joinDetails(
    ...DIMENSIONS.map(dimension => formatEventDimension(event, dimension)),
    describeOutcome(event).label,
    describeSource(event).label,
    event.clientRequestHTTPHost,
    event.rayName,
    event.userAgent,
  );
}

export function SecurityEventList({ scope }: { scope: ZoneScope }): ReactElement {
  const openPage = useOpenPage();
  const [rangeSeconds, setRangeSeconds] = useState(secondsInDay);
  const { query, isLoadingOlder, loadOlderEvents } = useSecurityEvents(scope, rangeSeconds);
  const maxRangeSeconds = useProviderQuery(maxEventRangeQuery, scope).data ?? secondsInDay;
  const events = query.data ?? [];
  return (
    <ResourceList
      scope={scope}
      query={query}
      getKey={event => event.key}
      getSummary={({ length: count }) =>
        t(loadOlderEvents ? 'partialSummary' : 'summary', { count })
      }
      getSearchText={getSearchText}
      sortOrders={SORT_ORDERS}
      header={
        <>
          <ChipGroup
            label={t('range')}
            options={RANGES.filter(({ value }) => value <= maxRangeSeconds)}
            value={rangeSeconds}
            onChange={setRangeSeconds}
          />
          {events.length > 0 && <TopSources scope={scope} events={events} />}
        </>
      }
      renderRow={({ key, ...event }) => (
        <ListRow
          title={event.clientIP || tCommon('unknown')}
          subtitle={joinDetails(formatRecentTime(event.datetime), event.clientRequestPath)}
          status={describeOutcome(event)}
          maxLineCount={1}
          onPress={() => openPage(securityEventDetailPage, { scope, event })}
        />
      )}
      trailer={
        loadOlderEvents && (
          <Button
            variant="secondary"
            label={t('loadOlder')}
            isLoading={isLoadingOlder}
            onPress={loadOlderEvents}
          />
        )
      }
      emptyState={{
        icon: ShieldCheck,
        tone: 'success',
        title: t('empty.title'),
        message: t('empty.message'),
      }}
    />
  );
}
