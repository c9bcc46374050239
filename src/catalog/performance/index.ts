import type { WorkspaceItem } from '../shared';

export const performanceItems: WorkspaceItem[] = [];
