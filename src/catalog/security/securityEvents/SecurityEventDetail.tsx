import MapPin from 'lucide-react-native/icons/map-pin';
import Network from 'lucide-react-native/icons/network';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { ResourceHeading, RowGroup, Screen, Section, ValueRow } from '../../../components';
import {
  ChangeRow,
  ChangeSection,
  MissingPermissionNotice,
  ScopedChangeButton,
} from '../../../containers';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useAppNavigation, useCopyToClipboard, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDateTime, formatRelativeTime } from '../../../i18n/format';
import type { SecurityEvent } from '../../../services/provider/securityEvents';
import { definePage } from '../../shared';
import {
  describeOutcome,
  describeSource,
  formatEventDimension,
  getDimensionValue,
} from './presentation';
import { getBlockPermission, useOpenBlockForm } from './useOpenBlockForm';

const t = getTranslator('securityEvents');
const tCommon = getTranslator('common');

const FIREWALL_RULE_TARGETS = [
  { dimension: 'asn', icon: Network },
  { dimension: 'country', icon: MapPin },
  { dimension: 'path', icon: Route },
] as const;

function SecurityEventDetail({
  scope,
  event,
}: {
  scope: ZoneScope;
  event: SecurityEvent;
}): ReactElement {
  const navigation = useAppNavigation();
  const openBlockForm = useOpenBlockForm(scope);
  const copyableProps = { isMonospace: true, onCopy: useCopyToClipboard() };
  const outcome = describeOutcome(event);
  const { label: sourceLabel, itemKey } = describeSource(event);
  const address = getDimensionValue(event, 'address');
  useScreenTitle(t('detailTitle'));

  return (
    <Screen
      footer={
        <ScopedChangeButton
          scope={scope}
          permission={getBlockPermission('address')}
          label={t('block.address')}
          isDisabled={address === ''}
          onPress={() => openBlockForm('address', address)}
        />
      }
    >
      <ResourceHeading
        icon={outcome.icon}
        iconTone={outcome.tone}
        title={address || tCommon('unknown')}
        status={outcome}
        caption={formatRelativeTime(event.datetime)}
        explanation={outcome.explanation}
        explanationTone="accent"
      />
      <Section title={t('sections.request')}>
        <RowGroup>
          <ValueRow
            label={t('fields.host')}
            value={event.clientRequestHTTPHost}
            {...copyableProps}
          />
          <ValueRow label={t('fields.path')} value={event.clientRequestPath} {...copyableProps} />
          <ValueRow label={t('fields.method')} value={event.clientRequestHTTPMethodName} />
          <ValueRow label={t('fields.time')} value={formatDateTime(event.datetime)} />
          <ValueRow label={t('fields.rayId')} value={event.rayName} {...copyableProps} />
        </RowGroup>
      </Section>
      <Section title={t('sections.match')}>
        <RowGroup>
          <ValueRow
            label={t('fields.source')}
            value={sourceLabel}
            onPress={
              itemKey === undefined
                ? undefined
                : () => navigation.push('WorkspaceItem', { itemKey })
            }
          />
          <ValueRow label={t('fields.ruleId')} value={event.ruleId} {...copyableProps} />
        </RowGroup>
      </Section>
      <Section title={t('sections.visitor')}>
        <RowGroup>
          <ValueRow label={t('fields.address')} value={address} {...copyableProps} />
          <ValueRow
            label={t('fields.asn')}
            value={formatEventDimension(event, 'asn')}
            {...copyableProps}
          />
          <ValueRow label={t('fields.country')} value={formatEventDimension(event, 'country')} />
          <ValueRow label={t('fields.userAgent')} value={event.userAgent} {...copyableProps} />
        </RowGroup>
      </Section>
      <ChangeSection title={t('block.title')}>
        {FIREWALL_RULE_TARGETS.map(({ dimension, icon }) => (
          <ChangeRow
            key={dimension}
            scope={scope}
            permission={getBlockPermission(dimension)}
            icon={icon}
            title={t(`block.${dimension}`)}
            subtitle={formatEventDimension(event, dimension)}
            maxLineCount={2}
            isDisabled={getDimensionValue(event, dimension) === ''}
            onPress={() => openBlockForm(dimension, getDimensionValue(event, dimension))}
          />
        ))}
      </ChangeSection>
      <MissingPermissionNotice scope={scope} permission={getBlockPermission('address')} />
    </Screen>
  );
}

export const securityEventDetailPage = definePage('securityEventDetail', SecurityEventDetail);
