import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';

import type { UnmetRequirement } from '../../catalog/catalogAccess';
import { ScopeBar, type WorkspaceItem } from '../../catalog/shared';
import { MessageState, Screen } from '../../components';
import { ErrorState, QueryFallback, StatusBanners } from '../../containers';
import { getPermissionPath } from '../../core/permissions/permission';
import type { ProviderScope } from '../../core/scope/providerScope';
import { useProviderQuery } from '../../hooks';
import { getTranslator } from '../../i18n';
import { inventoryQuery } from '../../store/zones/inventoryQuery';
import { NoZonesState } from '../zones/NoZonesState';

const t = getTranslator('catalog');
const tZones = getTranslator('zones');

interface UnmetRequirementProps {
  item: WorkspaceItem;
  requirement: UnmetRequirement;
}

function UnmetRequirementState({ item, requirement }: UnmetRequirementProps): ReactElement {
  if (requirement === 'noZone') {
    return <NoZonesState />;
  }
  if (requirement === 'noAccount') {
    return (
      <MessageState
        icon={Building2}
        tone="neutral"
        title={t('access.noAccount')}
        message={t('noAccountMessage', { path: getPermissionPath('accountSettings.read') })}
      />
    );
  }
  const minimumPlan =
    requirement === 'planRestricted' && item.type === 'zone' ? item.minimumPlan : undefined;
  return (
    <ErrorState
      error={{ kind: requirement }}
      message={minimumPlan && t('minimumPlanMessage', { planName: tZones(`plan.${minimumPlan}`) })}
    />
  );
}

export function UnmetRequirementScreen({
  scope,
  ...stateProps
}: UnmetRequirementProps & { scope: ProviderScope }): ReactElement {
  const inventory = useProviderQuery(inventoryQuery, { connectionId: scope.connectionId });
  return (
    <Screen onRefresh={inventory.refetch}>
      {stateProps.requirement === 'planRestricted' && <ScopeBar scope={scope} />}
      <StatusBanners query={inventory} />
      {inventory.data ? (
        <UnmetRequirementState {...stateProps} />
      ) : (
        <QueryFallback query={inventory} />
      )}
    </Screen>
  );
}
