import type { ReactElement } from 'react';

import {
  ResourceHeading,
  RowGroup,
  Screen,
  Section,
  ValueRow,
  type ValueRowProps,
} from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useAppNavigation, useCopyToClipboard, useScreenTitle, useZone } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDateTime } from '../../../i18n/format';
import type { AuditEvent } from '../../../services/provider/auditLogs';
import { definePage } from '../../shared';
import {
  describeResult,
  formatActionName,
  formatActor,
  formatActorContext,
  formatAuditSentence,
  formatEventZone,
  formatIdentifier,
  getActionIcon,
  hasFailed,
} from './presentation';

const t = getTranslator('auditLogs');

/** Omits the rows without a value, because most fields of an event are optional. */
function EventSection({ title, rows }: { title: string; rows: ValueRowProps[] }): ReactElement {
  return (
    <Section title={title}>
      <RowGroup>
        {rows
          .filter(({ value }) => value)
          .map(row => (
            <ValueRow key={row.label} {...row} />
          ))}
      </RowGroup>
    </Section>
  );
}

function AuditEventDetail({
  scope,
  event,
}: {
  scope: AccountScope;
  event: AuditEvent;
}): ReactElement {
  const { action, actor, resource, raw } = event;
  const navigation = useAppNavigation();
  const zone = useZone({ ...scope, zoneId: event.zone?.id });
  const copyable = { isMonospace: true, onCopy: useCopyToClipboard() };
  const result = describeResult(action?.result);
  useScreenTitle(t('detailTitle'));
  return (
    <Screen>
      <ResourceHeading
        icon={getActionIcon(event)}
        iconTone={hasFailed(event) ? 'danger' : 'accent'}
        title={formatActionName(event)}
        status={result}
        caption={formatDateTime(action?.time)}
        explanation={[`${formatAuditSentence(event)}.`, result.explanation].join(' ').trim()}
      />
      <EventSection
        title={t('sections.actor')}
        rows={[
          { label: t('fields.actor'), value: formatActor(event) },
          { label: t('fields.context'), value: formatActorContext(event) },
          { label: t('fields.token'), value: actor?.email && actor.token_name },
          { label: t('fields.address'), value: actor?.ip_address, ...copyable },
          { label: t('fields.userAgent'), value: raw?.user_agent },
        ]}
      />
      <EventSection
        title={t('sections.target')}
        rows={[
          { label: t('fields.product'), value: formatIdentifier(resource?.product) },
          {
            label: t('fields.zone'),
            value: formatEventZone(event),
            onPress: zone && (() => navigation.navigate('ZoneDetail', { zoneId: zone.id })),
          },
          { label: t('fields.resourceId'), value: resource?.id, ...copyable },
          { label: t('fields.rayId'), value: raw?.cf_ray_id, ...copyable },
        ]}
      />
    </Screen>
  );
}

export const auditEventDetailPage = definePage('auditEventDetail', AuditEventDetail);
