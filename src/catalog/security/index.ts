import type { WorkspaceItem } from '../shared';
import { ipAccessRulesItem } from './ipAccessRules';

export const securityItems: WorkspaceItem[] = [ipAccessRulesItem];
