import type { ComponentType } from 'react';

import { WorkspaceItemScreen } from '../screens/catalog/WorkspaceItemScreen';
import { WorkspacePageScreen } from '../screens/catalog/WorkspacePageScreen';
import { AddConnectionScreen } from '../screens/connect/AddConnectionScreen';
import { ReplaceTokenScreen } from '../screens/connect/ReplaceTokenScreen';
import { dnsDetailScreens, dnsModalScreens } from '../screens/dns/routes';
import { PermissionsScreen } from '../screens/permissions/PermissionsScreen';
import { purgeModalScreens } from '../screens/purge/routes';
import { settingsDetailScreens, settingsModalScreens } from '../screens/settings/routes';
import { AddZoneByIdScreen } from '../screens/zones/AddZoneByIdScreen';
import type { ScreenComponents, ScreenRoutes } from '../types/routes';
import { ZoneNavigator } from './ZoneNavigator';

type ScreenEntry = [keyof ScreenRoutes, ComponentType];

function toScreenEntries(components: ScreenComponents): ScreenEntry[] {
  return Object.entries(components) as ScreenEntry[];
}

/** Registered in every tab, so that Back returns to where the user came from. */
export const DETAIL_SCREENS = toScreenEntries({
  Permissions: PermissionsScreen,
  WorkspaceItem: WorkspaceItemScreen,
  WorkspacePage: WorkspacePageScreen,
  ZoneDetail: ZoneNavigator,
  ...dnsDetailScreens,
  ...settingsDetailScreens,
});

/** Presented above the tabs. Each draws a `ModalFrame`. */
export const MODAL_SCREENS = toScreenEntries({
  AddConnection: AddConnectionScreen,
  AddZoneById: AddZoneByIdScreen,
  ReplaceToken: ReplaceTokenScreen,
  WorkspaceForm: WorkspacePageScreen,
  ...dnsModalScreens,
  ...purgeModalScreens,
  ...settingsModalScreens,
});
