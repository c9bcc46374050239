import type { UndoHandler } from '../store/changes/undoHandler';
import { accountItems } from './account';
import { domainItems } from './domain';
import { networkingItems } from './networking';
import { performanceItems } from './performance';
import { ruleItems } from './rules';
import { securityItems } from './security';
import { CATEGORIES, type WorkspaceItem, type WorkspacePage } from './shared';
import { storageItems } from './storage';
import { trafficItems } from './traffic';
import { workersItems } from './workers';
import { zeroTrustItems } from './zeroTrust';
import { zoneTabItems } from './zoneTabItems';

/** In catalog order. */
export const WORKSPACE_ITEMS: readonly WorkspaceItem[] = [
  ...zoneTabItems,
  ...securityItems,
  ...ruleItems,
  ...performanceItems,
  ...trafficItems,
  ...workersItems,
  ...storageItems,
  ...zeroTrustItems,
  ...networkingItems,
  ...accountItems,
  ...domainItems,
].sort((left, right) => CATEGORIES.indexOf(left.category) - CATEGORIES.indexOf(right.category));

export function findWorkspaceItem(itemKey: string | undefined): WorkspaceItem | undefined {
  return WORKSPACE_ITEMS.find(item => item.key === itemKey);
}

export function findWorkspacePage(
  pageName: string,
): { itemKey: string; page: WorkspacePage<never> } | undefined {
  return WORKSPACE_ITEMS.flatMap(({ key, pages = [] }) =>
    pages.map(page => ({ itemKey: key, page })),
  ).find(({ page }) => page.name === pageName);
}

export function findUndoHandler(kind: string): UndoHandler | undefined {
  return WORKSPACE_ITEMS.flatMap(item => item.undoHandlers ?? []).find(
    handler => handler.kind === kind,
  );
}
