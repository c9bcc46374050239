import type { ComponentType } from 'react';

import type { LucideIcon } from '../../components';
import type { Permission } from '../../core/permissions/permission';
import type { AccountScope, ZoneScope } from '../../core/scope/providerScope';
import type { ZonePlan, ZoneTab } from '../../core/zone/zone';
import type { UndoHandler } from '../../store/changes/undoHandler';
import type { WorkspacePage } from './workspacePage';

export const CATEGORIES = [
  'security',
  'performance',
  'traffic',
  'workers',
  'storage',
  'zeroTrust',
  'networking',
  'account',
  'domain',
] as const;

export type Category = (typeof CATEGORIES)[number];

interface ItemDescription {
  /** Appears in deep links, pins and the activity log, so it never changes. */
  key: string;
  category: Category;
  title: string;
  /** A few words that fit one line of the catalog. */
  description: string;
  /** Comma-separated product names and task phrases, for search. */
  keywords: string;
  icon: LucideIcon;
  kind: 'view' | 'form';
  /** Without it the item is unusable. */
  requiredPermission: Permission;
  /** What its changes and secondary reads need. */
  otherPermissions: readonly Permission[];
  needsUserToken?: boolean;
  pages?: readonly WorkspacePage<never>[];
  undoHandlers?: readonly UndoHandler[];
}

interface ScopedItem<Scope> extends ItemDescription {
  /** The item's first screen. */
  Screen: ComponentType<{ scope: Scope }>;
  /** Returns the path of a cheap GET that succeeds exactly when `requiredPermission` is granted. */
  getProbePath: (scope: Scope) => string;
}

export interface AccountItem extends ScopedItem<AccountScope> {
  type: 'account';
}

export interface ZoneItem extends Omit<ScopedItem<ZoneScope>, 'getProbePath'> {
  type: 'zone';
  minimumPlan?: ZonePlan;
  /** Absent where no GET needs `requiredPermission`. */
  getProbePath?: ScopedItem<ZoneScope>['getProbePath'];
}

/** A catalog entry that shows a tab of Zone Detail, for the catalog's zone. */
export interface ZoneTabItem extends Omit<ZoneItem, 'type' | 'Screen'> {
  type: 'zoneTab';
  zoneTab: ZoneTab;
}

export type WorkspaceItem = AccountItem | ZoneItem | ZoneTabItem;
