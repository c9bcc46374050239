import type { WorkspaceItem } from '../shared';

export const networkingItems: WorkspaceItem[] = [];
