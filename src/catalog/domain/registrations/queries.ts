import type { AccountScope } from '../../../core/scope/providerScope';
import {
  getDomainRegistration,
  listDomainRegistrations,
  type DomainRegistration,
} from '../../../services/provider/registrations';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const registrationsQuery = defineProviderQuery<AccountScope, DomainRegistration[]>({
  name: 'domainRegistrations',
  permission: 'registrar.read',
  fetch: (client, { accountId }, options) => listDomainRegistrations(client, accountId, options),
});

export const registrationQuery = defineProviderQuery<
  AccountScope & { domainName: string },
  DomainRegistration
>({
  name: 'domainRegistration',
  permission: 'registrar.read',
  fetch: (client, { accountId, domainName }) =>
    getDomainRegistration(client, accountId, domainName),
});
