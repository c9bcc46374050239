import { apiTokens } from './apiTokens';
import { auditLogs } from './auditLogs';
import { members } from './members';
import { notificationPolicies } from './notificationPolicies';
import { resourceScopes } from './resourceScopes';
import { subscriptions } from './subscriptions';

export const accountNamespaces = {
  apiTokens,
  auditLogs,
  members,
  notificationPolicies,
  resourceScopes,
  subscriptions,
};
