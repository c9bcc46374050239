import type { WorkspaceItem } from '../shared';

export const trafficItems: WorkspaceItem[] = [];
