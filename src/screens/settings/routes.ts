import type { ScreenComponents } from '../../types/routes';
import { ActivityEntryScreen } from '../activity/ActivityEntryScreen';
import { ActivityExportScreen } from '../activity/ActivityExportScreen';
import { RenameConnectionScreen } from '../connect/RenameConnectionScreen';
import { PaywallScreen } from '../plans/PaywallScreen';
import { PlanScreen } from '../plans/PlanScreen';
import { AboutScreen } from './AboutScreen';
import { ConnectionScreen } from './ConnectionScreen';
import { LicenseListScreen, LicenseScreen } from './LicenseScreens';

export const settingsDetailScreens: ScreenComponents = {
  About: AboutScreen,
  ActivityEntry: ActivityEntryScreen,
  Connection: ConnectionScreen,
  License: LicenseScreen,
  Licenses: LicenseListScreen,
  Plan: PlanScreen,
};

export const settingsModalScreens: ScreenComponents = {
  ActivityExport: ActivityExportScreen,
  Paywall: PaywallScreen,
  RenameConnection: RenameConnectionScreen,
};
