import type { WorkspaceItem } from '../shared';

export const zeroTrustItems: WorkspaceItem[] = [];
