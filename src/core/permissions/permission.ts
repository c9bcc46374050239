import { PERMISSION_GROUPS, type PermissionGroup } from './permissionGroups';

type PermissionGroupId = keyof typeof PERMISSION_GROUPS;

export type AccessLevel = 'read' | 'edit';
export type Permission = `${PermissionGroupId}.${AccessLevel}`;

function getGroupId(permission: Permission): PermissionGroupId {
  return permission.slice(0, permission.indexOf('.')) as PermissionGroupId;
}

export function getPermissionGroup(permission: Permission): PermissionGroup {
  return PERMISSION_GROUPS[getGroupId(permission)];
}

export function getAccessLevel(permission: Permission): AccessLevel {
  return permission.endsWith('.read') ? 'read' : 'edit';
}

export function setAccessLevel(permission: Permission, level: AccessLevel): Permission {
  return `${getGroupId(permission)}.${level}`;
}

function getLevelName(permission: Permission): string {
  const { editLevelName = 'Edit' } = getPermissionGroup(permission);
  return getAccessLevel(permission) === 'read' ? 'Read' : editLevelName;
}

/** Returns the name that the token editor uses, such as "DNS Edit" or "Cache Purge". */
export function getPermissionName(permission: Permission): string {
  const { name } = getPermissionGroup(permission);
  const levelName = getLevelName(permission);
  return name.endsWith(levelName) ? name : `${name} ${levelName}`;
}

const RESOURCE_NAMES = { zone: 'Zone', account: 'Account', user: 'User' };

/** Returns the three choices that add `permission` in the token editor: "Zone › DNS › Edit". */
export function getPermissionPath(permission: Permission): string {
  const { name, resource } = getPermissionGroup(permission);
  return [RESOURCE_NAMES[resource], name, getLevelName(permission)].join(' › ');
}
