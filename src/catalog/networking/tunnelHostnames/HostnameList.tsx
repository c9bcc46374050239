import Cable from 'lucide-react-native/icons/cable';
import FileCog from 'lucide-react-native/icons/file-cog';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';

import { MessageState, Screen, SelectField, Text } from '../../../components';
import { QueryFallback, StatusBanners } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useAppNavigation, useListFilter, useProviderQuery, useRefresh } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { ResourceList, ScopeBar, useOpenPage } from '../../shared';
import { isRemotelyManaged, toTunnelOption } from '../tunnels/presentation';
import { tunnelsQuery } from '../tunnels/queries';
import { hostnameFormPage } from './HostnameForm';
import { HostnameRow } from './HostnameRow';
import { formatRuleName } from './presentation';
import { tunnelHostnamesQuery } from './queries';

const t = getTranslator('tunnelHostnames');

export function HostnameList({ scope }: { scope: AccountScope }): ReactElement {
  const navigation = useAppNavigation();
  const openPage = useOpenPage();
  const tunnelsResult = useProviderQuery(tunnelsQuery, scope);
  const refreshTunnels = useRefresh(scope, [tunnelsResult]);
  const [selectedId, setSelectedId] = useListFilter(`tunnelHostnames/${scope.accountId}`, '');
  const tunnels = tunnelsResult.data ?? [];
  const tunnel =
    tunnels.find(({ id }) => id === selectedId) ?? tunnels.find(isRemotelyManaged) ?? tunnels[0];
  const isEditable = tunnel !== undefined && isRemotelyManaged(tunnel);
  const hostnames = useProviderQuery(
    tunnelHostnamesQuery,
    isEditable ? { ...scope, tunnelId: tunnel.id } : null,
  );
  const tunnelPicker = tunnel && (
    <SelectField
      label={t('fields.tunnel')}
      options={tunnels.map(toTunnelOption)}
      value={tunnel.id}
      onChange={setSelectedId}
    />
  );

  if (!isEditable) {
    return (
      <Screen onRefresh={refreshTunnels}>
        <ScopeBar scope={scope} />
        <StatusBanners query={tunnelsResult} />
        {tunnelPicker}
        {tunnel && (
          <MessageState
            icon={FileCog}
            tone="neutral"
            title={t('local.title')}
            message={t('local.message')}
          />
        )}
        {tunnelsResult.data === undefined && <QueryFallback query={tunnelsResult} />}
        {tunnelsResult.data?.length === 0 && (
          <MessageState
            icon={Cable}
            title={t('noTunnels.title')}
            message={t('noTunnels.message')}
            action={{
              label: t('noTunnels.action'),
              onPress: () => navigation.replace('WorkspaceItem', { itemKey: 'tunnels' }),
            }}
          />
        )}
      </Screen>
    );
  }
  return (
    <ResourceList
      scope={scope}
      query={hostnames}
      header={tunnelPicker}
      getKey={({ index }) => String(index)}
      getSummary={entries => t('summary', { count: entries.length })}
      getSearchText={({ rule }) => joinDetails(formatRuleName(rule), rule.service)}
      renderRow={({ rule }) => <HostnameRow scope={scope} tunnel={tunnel} rule={rule} />}
      trailer={
        (hostnames.data?.length ?? 0) > 1 && (
          <Text variant="secondary" color="textSubtle">
            {t('orderHint')}
          </Text>
        )
      }
      emptyState={{ icon: Globe, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'tunnel.edit',
        onPress: () => openPage(hostnameFormPage, { scope, tunnel }),
      }}
    />
  );
}
