import type { WorkspaceItem } from '../shared';
import { botProtectionItem } from './botProtection';
import { ipAccessRulesItem } from './ipAccessRules';
import { securityEventsItem } from './securityEvents';
import { underAttackModeItem } from './underAttackMode';

export const securityItems: WorkspaceItem[] = [
  underAttackModeItem,
  securityEventsItem,
  ipAccessRulesItem,
  botProtectionItem,
];
