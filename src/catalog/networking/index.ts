import type { WorkspaceItem } from '../shared';
import { networkSettingsItem } from './networkSettings';

export const networkingItems: WorkspaceItem[] = [networkSettingsItem];
