import type { WorkspaceItem } from '../shared';

export const ruleItems: WorkspaceItem[] = [];
