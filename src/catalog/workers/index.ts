import type { WorkspaceItem } from '../shared';

export const workersItems: WorkspaceItem[] = [];
