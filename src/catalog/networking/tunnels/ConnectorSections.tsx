import type { ReactElement } from 'react';

import { RowGroup, Section, ValueRow } from '../../../components';
import { useCopyToClipboard, type QueryResult } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime } from '../../../i18n/format';
import type { TunnelConnector } from '../../../services/provider/tunnels';
import { RelatedSection } from '../../shared';
import { countConnections, formatDataCenters, formatOriginIps } from './presentation';

const t = getTranslator('tunnels');

export function ConnectorSections({
  query,
}: {
  query: QueryResult<TunnelConnector[]>;
}): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  const connectors = query.data ?? [];
  if (connectors.length === 0) {
    return (
      <RelatedSection title={t('connector.title')} query={query} emptyMessage={t('connector.none')}>
        {() => []}
      </RelatedSection>
    );
  }
  return (
    <>
      {connectors.map((connector, index) => (
        <Section
          key={connector.id}
          title={
            connectors.length > 1
              ? t('connector.numberedTitle', { number: index + 1 })
              : t('connector.title')
          }
        >
          <RowGroup>
            <ValueRow
              label={t('connector.connections')}
              value={t('connector.connectionCount', countConnections([connector]))}
            />
            <ValueRow label={t('connector.dataCenters')} value={formatDataCenters(connector)} />
            <ValueRow
              label={t('connector.originIp')}
              value={formatOriginIps(connector)}
              isMonospace
              onCopy={copyToClipboard}
            />
            <ValueRow label={t('connector.version')} value={connector.version} />
            <ValueRow label={t('connector.started')} value={formatRelativeTime(connector.run_at)} />
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
