import Globe from 'lucide-react-native/icons/globe';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState, type ReactElement } from 'react';

import { ListRow, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeRow, ChangeSection } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { followIngressEntry, type IngressEntry } from '../../../core/tunnel/ingress';
import { getTunnelDnsTarget } from '../../../core/tunnel/tunnelDns';
import { useCopyToClipboard, useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { Tunnel } from '../../../services/provider/tunnels';
import {
  ConfirmationRow,
  definePage,
  DeleteResourceRow,
  ResourceDetail,
  useOpenPage,
} from '../../shared';
import { applicationDetailPage } from '../../zeroTrust/accessApplications/ApplicationDetail';
import { applicationFormPage } from '../../zeroTrust/accessApplications/ApplicationForm';
import {
  describeProtection,
  formatApplicationName,
} from '../../zeroTrust/accessApplications/presentation';
import { tunnelsQuery } from '../tunnels/queries';
import { buildDnsRecordChange, buildRemoveChange } from './changes';
import { hostnameFormPage } from './HostnameForm';
import {
  describeReachability,
  formatCertificateCheck,
  formatRuleHostname,
  formatRuleName,
} from './presentation';
import { tunnelHostnamesQuery } from './queries';
import { useHostnameChecks } from './useHostnameChecks';

const t = getTranslator('tunnelHostnames');

interface HostnameDetailProps {
  scope: AccountScope;
  tunnel: Tunnel;
  hostname: string;
  path: string;
}

function HostnameDetail({
  scope,
  tunnel: initialTunnel,
  hostname,
  path,
}: HostnameDetailProps): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const tunnels = useProviderQuery(tunnelsQuery, scope);
  const tunnel = tunnels.data?.find(({ id }) => id === initialTunnel.id) ?? initialTunnel;
  const query = useProviderQuery(tunnelHostnamesQuery, { ...scope, tunnelId: tunnel.id });
  const [initialEntries] = useState<readonly IngressEntry[]>(query.data ?? []);
  const { dns, application, queries } = useHostnameChecks(scope, tunnel.id, hostname);
  useScreenTitle(t('detailTitle'));

  return (
    <ResourceDetail
      scope={scope}
      query={query}
      otherQueries={[tunnels, ...queries]}
      selectResource={entries => followIngressEntry(initialEntries, entries, { hostname, path })}
      getMainAction={entry => ({
        label: t('edit'),
        permission: 'tunnel.edit',
        onPress: () => openPage(hostnameFormPage, { scope, tunnel, entry }),
      })}
    >
      {entry => (
        <>
          <ResourceHeading
            icon={Globe}
            title={formatRuleHostname(entry.rule)}
            caption={t('via', { tunnelName: tunnel.name })}
            {...describeReachability(tunnel, entry.rule, dns?.status)}
          />
          <Section title={t('routing')}>
            <RowGroup>
              <ValueRow
                label={t('fields.path')}
                value={entry.rule.path || t('allPaths')}
                isMonospace={Boolean(entry.rule.path)}
              />
              <ValueRow
                label={t('fields.service')}
                value={entry.rule.service}
                isMonospace
                onCopy={copyToClipboard}
              />
              {formatCertificateCheck(entry.rule) !== '' && (
                <ValueRow
                  label={t('fields.certificate')}
                  value={formatCertificateCheck(entry.rule)}
                />
              )}
              {dns && (
                <ValueRow
                  label={t('fields.dnsRecord')}
                  value={t(`dns.statuses.${dns.status}`)}
                  tone={dns.status === 'linked' ? 'success' : 'warning'}
                />
              )}
              <ValueRow
                label={t('dns.target')}
                value={getTunnelDnsTarget(tunnel.id)}
                isMonospace
                onCopy={copyToClipboard}
              />
            </RowGroup>
          </Section>
          {application !== undefined && (
            <Section title={t('access.title')}>
              <RowGroup>
                {application ? (
                  <ListRow
                    icon={ShieldCheck}
                    status={describeProtection(application)}
                    title={formatApplicationName(application)}
                    subtitle={t('access.application')}
                    onPress={() =>
                      openPage(applicationDetailPage, { scope, applicationId: application.id })
                    }
                  />
                ) : (
                  <ListRow
                    icon={LockOpen}
                    iconTone="warning"
                    title={t('access.public')}
                    subtitle={t('access.publicHint')}
                  />
                )}
              </RowGroup>
            </Section>
          )}
          <ChangeSection>
            {dns?.status === 'missing' && (
              <ConfirmationRow
                confirmation={{
                  icon: Signpost,
                  title: t('dns.createTitle', { hostname: formatRuleHostname(entry.rule) }),
                  message: t('dns.createMessage', { tunnelName: tunnel.name }),
                  warning: application ? undefined : t('form.publicWarning'),
                  confirmLabel: t('dns.create'),
                  change: buildDnsRecordChange(dns.scope, tunnel.id, hostname),
                  successMessage: t('dns.created'),
                }}
              />
            )}
            {application === null && (
              <ChangeRow
                scope={scope}
                permission="accessApps.edit"
                icon={ShieldCheck}
                title={t('access.protect')}
                onPress={() => openPage(applicationFormPage, { scope, address: hostname })}
              />
            )}
            <DeleteResourceRow
              title={t('remove.title', { hostname: formatRuleName(entry.rule) })}
              message={t('remove.message', { service: entry.rule.service })}
              emphasis={[entry.rule.service]}
              confirmLabel={t('remove.action')}
              change={buildRemoveChange(scope, tunnel, entry)}
              successMessage={t('remove.done')}
            />
          </ChangeSection>
        </>
      )}
    </ResourceDetail>
  );
}

export const hostnameDetailPage = definePage('tunnelHostnameDetail', HostnameDetail);
