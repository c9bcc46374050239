import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { HStack, StatCard } from '../../components';
import { useAppNavigation } from '../../hooks';
import { getTranslator } from '../../i18n';
import { usePermissionDiscovery } from '../permissions/usePermissionDiscovery';

const t = getTranslator('dashboard');

export function AccessCards(): ReactElement {
  const navigation = useAppNavigation();
  const { availableCount, gapCount, uncheckedCount, isChecking } =
    usePermissionDiscovery('background');
  const progress = isChecking ? t('checking') : t('notChecked', { total: uncheckedCount });
  const caption = uncheckedCount > 0 ? progress : undefined;
  return (
    <HStack gap="md" align="stretch">
      <StatCard
        value={String(availableCount)}
        label={t('availableProducts')}
        caption={caption}
        icon={LayoutGrid}
        onPress={() => navigation.navigate('Main', { screen: 'ProductsTab' })}
      />
      <StatCard
        value={String(gapCount)}
        label={t('permissionGaps')}
        caption={caption}
        icon={Lock}
        tone={gapCount > 0 ? 'warning' : 'success'}
        onPress={() => navigation.navigate('Permissions')}
      />
    </HStack>
  );
}
