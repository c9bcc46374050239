import type { WorkspaceItem } from '../shared';
import { accountApiTokensItem, userApiTokensItem } from './apiTokens';
import { auditLogsItem } from './auditLogs';
import { membersItem } from './members';
import { notificationPoliciesItem } from './notificationPolicies';
import { subscriptionsItem } from './subscriptions';

export const accountItems: WorkspaceItem[] = [
  auditLogsItem,
  membersItem,
  notificationPoliciesItem,
  userApiTokensItem,
  accountApiTokensItem,
  subscriptionsItem,
];
