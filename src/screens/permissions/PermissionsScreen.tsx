import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { selectMissingPermissions } from '../../catalog/catalogAccess';
import { WORKSPACE_ITEMS } from '../../catalog/registry';
import {
  Badge,
  Button,
  ChipGroup,
  HStack,
  IconButton,
  ListRow,
  ListScreen,
  MessageState,
  NoMatchState,
  Text,
} from '../../components';
import { CatalogZonePicker, StatusBanners } from '../../containers';
import { getAccessLevel, getPermissionName } from '../../core/permissions/permission';
import type { PermissionStatus } from '../../core/permissions/resolvePermission';
import {
  useAppSelector,
  useCatalogScope,
  useCopyToClipboard,
  useProviderQuery,
  useScreenTitle,
} from '../../hooks';
import { getTranslator } from '../../i18n';
import { selectPermissionState } from '../../store/permissions/permissionSelectors';
import { inventoryQuery } from '../../store/zones/inventoryQuery';
import { PermissionSummaryCard } from './PermissionSummaryCard';
import { usePermissionDiscovery } from './usePermissionDiscovery';

const t = getTranslator('permissions');
const tCommon = getTranslator('common');

const STATUS_BADGES: Record<PermissionStatus, ComponentProps<typeof Badge>> = {
  granted: { label: t('status.granted'), tone: 'success', icon: Check },
  denied: { label: t('status.denied'), tone: 'warning', icon: Lock },
  unknown: { label: t('status.unknown'), tone: 'neutral' },
};

// The tabs of Zone Detail come first: they are the app's main jobs.
const PRODUCT_PERMISSIONS = [
  ...WORKSPACE_ITEMS.filter(item => item.type === 'zoneTab'),
  ...WORKSPACE_ITEMS.filter(item => item.type !== 'zoneTab'),
].flatMap(item =>
  [item.requiredPermission, ...item.otherPermissions].map(permission => ({ item, permission })),
);

export function PermissionsScreen(): ReactElement {
  const scope = useCatalogScope();
  const copyToClipboard = useCopyToClipboard();
  const inventory = useProviderQuery(inventoryQuery, { connectionId: scope.connectionId });
  const { checkAgain, ...summary } = usePermissionDiscovery('exhaustive');
  const statuses = useAppSelector(
    state =>
      PRODUCT_PERMISSIONS.map(
        ({ permission }) => selectPermissionState(state, scope, permission).status,
      ),
    shallowEqual,
  );
  const missingPermissions = useAppSelector(
    state => selectMissingPermissions(state, scope),
    shallowEqual,
  );
  const [filter, setFilter] = useState<PermissionStatus | 'all'>(
    summary.gapCount > 0 ? 'denied' : 'all',
  );
  useScreenTitle(t('title'));

  const rows = PRODUCT_PERMISSIONS.map((row, index) => ({
    ...row,
    status: statuses[index] ?? 'unknown',
  }));
  return (
    <ListScreen
      items={rows.filter(row => filter === 'all' || row.status === filter)}
      getKey={({ item, permission }) => `${item.key}/${permission}`}
      getSectionTitle={({ item }) => item.title}
      onRefresh={checkAgain}
      renderRow={({ permission, status }) => {
        const name = getPermissionName(permission);
        return (
          <ListRow
            title={name}
            subtitle={t(`level.${getAccessLevel(permission)}`)}
            badge={<Badge {...STATUS_BADGES[status]} />}
            control={
              <IconButton
                icon={Copy}
                label={tCommon('copyValue', { label: name })}
                onPress={() => copyToClipboard(name)}
              />
            }
          />
        );
      }}
      header={
        <>
          <HStack>
            <CatalogZonePicker />
          </HStack>
          <StatusBanners query={inventory} />
          <PermissionSummaryCard {...summary} onCheckAgain={() => void checkAgain()} />
          <ChipGroup
            label={t('filter.label')}
            value={filter}
            onChange={setFilter}
            options={[
              { value: 'denied', label: t('filter.gaps', { total: summary.gapCount }) },
              { value: 'all', label: tCommon('all') },
              { value: 'granted', label: t('filter.granted') },
              { value: 'unknown', label: t('filter.unknown') },
            ]}
          />
          {filter === 'unknown' && (
            <Text variant="secondary" color="textMuted">
              {t('unknownHint')}
            </Text>
          )}
        </>
      }
      emptyState={
        filter === 'denied' ? (
          <MessageState
            icon={ShieldCheck}
            tone="success"
            title={t('noGaps.title')}
            message={t('noGaps.message')}
          />
        ) : (
          <NoMatchState searchText="" onClear={() => setFilter('all')} />
        )
      }
      footer={
        missingPermissions.length > 0 && (
          <Button
            label={t('copyMissing')}
            icon={Copy}
            variant="secondary"
            onPress={() => copyToClipboard(missingPermissions.map(getPermissionName).join('\n'))}
          />
        )
      }
    />
  );
}
