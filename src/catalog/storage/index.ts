import type { WorkspaceItem } from '../shared';

export const storageItems: WorkspaceItem[] = [];
