import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';

import { ListRow, SegmentedControl } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate, formatTime, joinDetails } from '../../../i18n/format';
import { listAuditEvents, type AuditEvent } from '../../../services/provider/auditLogs';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';
import { ResourceList, useOpenPage } from '../../shared';
import { auditEventDetailPage } from './AuditEventDetail';
import {
  describeResult,
  formatAuditSentence,
  formatEventZone,
  getActionIcon,
  hasFailed,
} from './presentation';

const t = getTranslator('auditLogs');

const PERIODS = ['day', 'week', 'month'] as const;
const DAY_COUNTS = { day: 1, week: 7, month: 30 };
const PERIOD_OPTIONS = PERIODS.map(value => ({ value, label: t(`periods.${value}`) }));

const auditEventsQuery = defineProviderQuery<AccountScope & { dayCount: number }, AuditEvent[]>({
  name: 'auditEvents',
  permission: 'auditLogs.read',
  structuralSharing: false,
  fetch: (client, { accountId, dayCount }, options) =>
    listAuditEvents(client, accountId, dayCount, options),
});

// Formatting thousands of sentences on each keystroke would delay typing.
const searchTexts = new WeakMap<AuditEvent, string>();

function getSearchText(event: AuditEvent): string {
  const text =
    searchTexts.get(event) ??
    joinDetails(
      formatAuditSentence(event),
      formatEventZone(event),
      event.actor?.ip_address,
      describeResult(event.action?.result).label,
    );
  searchTexts.set(event, text);
  return text;
}

export function AuditEventList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('week');
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(auditEventsQuery, { ...scope, dayCount: DAY_COUNTS[period] })}
      header={<SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />}
      getKey={event => event.id}
      getSummary={events => t('summary', { count: events.length })}
      getSearchText={getSearchText}
      getSectionTitle={event => formatDate(event.action?.time)}
      renderRow={event => (
        <ListRow
          icon={getActionIcon(event)}
          iconTone={hasFailed(event) ? 'danger' : 'accent'}
          title={formatAuditSentence(event)}
          subtitle={joinDetails(
            hasFailed(event) && t('results.failure.label'),
            formatTime(event.action?.time),
            formatEventZone(event),
          )}
          subtitleColor={hasFailed(event) ? 'danger' : undefined}
          onPress={() => openPage(auditEventDetailPage, { scope, event })}
        />
      )}
      emptyState={{ icon: ScrollText, title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
