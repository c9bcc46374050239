import type { WorkspaceItem } from '../shared';

export const accountItems: WorkspaceItem[] = [];
