import type { AccountScope } from '../../../core/scope/providerScope';
import {
  listAccessApplications,
  type AccessApplication,
} from '../../../services/provider/accessApplications';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const accessApplicationsQuery = defineProviderQuery<AccountScope, AccessApplication[]>({
  name: 'accessApplications',
  permission: 'accessApps.read',
  fetch: (client, { accountId }, options) => listAccessApplications(client, accountId, options),
});
