import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useLayoutEffect, type ReactElement } from 'react';

import { selectUnmetRequirement } from '../../catalog/catalogAccess';
import { findWorkspaceItem } from '../../catalog/registry';
import {
  ScopeBar,
  type WorkspaceItem,
  type ZoneItem,
  type ZoneTabItem,
} from '../../catalog/shared';
import { IconButton, NotFoundState, Screen, useScreenPadding, VStack } from '../../components';
import { ItemKeyContext } from '../../context/ItemKeyContext';
import type { Zone } from '../../core/zone/zone';
import {
  useAccountScope,
  useAppSelector,
  useCatalogScope,
  useZone,
  useZoneScope,
} from '../../hooks';
import type { ScreenProps } from '../../types/routes';
import { ZONE_TABS } from '../zoneDetail/zoneTabs';
import { UnmetRequirementScreen } from './UnmetRequirementScreen';
import { usePin } from './usePin';

function PinButton({ item }: { item: WorkspaceItem }): ReactElement {
  const { isPinned, actionLabel, togglePin } = usePin(item);
  return (
    <IconButton
      icon={isPinned ? PinOff : Pin}
      color="accent"
      label={actionLabel}
      onPress={togglePin}
    />
  );
}

function ZoneItemContent({
  item,
  zone,
}: {
  item: ZoneItem | ZoneTabItem;
  zone: Zone;
}): ReactElement {
  const scope = useZoneScope(zone);
  const sidePadding = useScreenPadding();
  if (item.type === 'zone') {
    return <item.Screen scope={scope} />;
  }
  const { Component } = ZONE_TABS[item.zoneTab];
  return (
    <VStack gap="xs" isFlexible>
      <VStack style={sidePadding}>
        <ScopeBar scope={scope} />
      </VStack>
      <Component zone={zone} scope={scope} />
    </VStack>
  );
}

function ItemContent({ item }: { item: WorkspaceItem }): ReactElement | undefined {
  const accountScope = useAccountScope();
  const catalogScope = useCatalogScope();
  const zone = useZone(catalogScope);
  const requirement = useAppSelector(state => selectUnmetRequirement(state, catalogScope, item));
  if (requirement !== undefined) {
    return <UnmetRequirementScreen item={item} requirement={requirement} scope={catalogScope} />;
  }
  if (item.type === 'account') {
    return <item.Screen key={accountScope.accountId} scope={accountScope} />;
  }
  return zone && <ZoneItemContent key={zone.id} item={item} zone={zone} />;
}

export function WorkspaceItemScreen({
  navigation,
  route,
}: ScreenProps<'WorkspaceItem'>): ReactElement {
  const item = findWorkspaceItem(route.params.itemKey);
  useLayoutEffect(() => {
    navigation.setOptions({
      title: item?.title ?? '',
      headerRight: () => item && <PinButton item={item} />,
    });
  }, [item, navigation]);

  if (item === undefined) {
    return (
      <Screen>
        <NotFoundState />
      </Screen>
    );
  }
  return (
    <ItemKeyContext value={item.key}>
      <ItemContent key={item.key} item={item} />
    </ItemKeyContext>
  );
}
