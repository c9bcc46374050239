import type { AccountScope } from '../../../core/scope/providerScope';
import {
  listAccessUsers,
  listFailedLogins,
  listUserSessions,
  type AccessSession,
  type AccessUser,
  type FailedLogin,
} from '../../../services/provider/accessUsers';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

interface UserScope extends AccountScope {
  userId: string;
}

export const accessUsersQuery = defineProviderQuery<AccountScope, AccessUser[]>({
  name: 'accessUsers',
  permission: 'accessUsers.read',
  fetch: (client, { accountId }, options) => listAccessUsers(client, accountId, options),
});

export const userSessionsQuery = defineProviderQuery<UserScope, AccessSession[]>({
  name: 'accessUserSessions',
  permission: 'accessUsers.read',
  fetch: (client, { accountId, userId }) => listUserSessions(client, accountId, userId),
});

export const failedLoginsQuery = defineProviderQuery<UserScope, FailedLogin[]>({
  name: 'accessFailedLogins',
  permission: 'accessUsers.read',
  fetch: (client, { accountId, userId }) => listFailedLogins(client, accountId, userId),
});
