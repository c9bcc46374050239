import type { WorkspaceItem } from '../shared';

export const domainItems: WorkspaceItem[] = [];
