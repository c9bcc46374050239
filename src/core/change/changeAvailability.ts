import type { Permission } from '../permissions/permission';

export type ChangeBlocker = 'locked' | 'tokenInactive' | 'readOnly' | 'denied' | 'offline';

export interface ChangeAvailability {
  permission: Permission;
  /** `null` when the change can be sent. */
  blocker: ChangeBlocker | null;
}
