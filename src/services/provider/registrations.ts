import { ProviderRequestError, toProviderError } from '../../core/errors/providerError';
import type { Clock } from '../appServices';
import { encodePath, listAllByCursor, type ListOptions, type ProviderClient } from './client';

export interface DomainRegistration {
  domain_name: string;
  status?: string;
  created_at?: string | null;
  expires_at?: string | null;
  auto_renew?: boolean;
  locked?: boolean;
  privacy_mode?: string;
}

export interface RegistrationWorkflow {
  state: string;
  error?: { message?: string } | null;
}

const POLLING_INTERVAL_MS = 2000;
const MAX_POLL_COUNT = 10;
const FINAL_STATES = ['succeeded', 'failed', 'action_required'];

function getRegistrationPath(accountId: string, domainName: string): string {
  return encodePath`/accounts/${accountId}/registrar/registrations/${domainName}`;
}

export function listDomainRegistrations(
  client: ProviderClient,
  accountId: string,
  options?: ListOptions<DomainRegistration>,
): Promise<DomainRegistration[]> {
  return listAllByCursor(client, encodePath`/accounts/${accountId}/registrar/registrations`, {
    ...options,
    query: { per_page: 50 },
  });
}

export function getDomainRegistration(
  client: ProviderClient,
  accountId: string,
  domainName: string,
): Promise<DomainRegistration> {
  return client.get(getRegistrationPath(accountId, domainName));
}

/** Resolves the workflow in a final state. After `MAX_POLL_COUNT` polls, the outcome is unknown. */
export async function setAutoRenew(
  client: ProviderClient,
  clock: Pick<Clock, 'sleep'>,
  {
    accountId,
    domainName,
    isEnabled,
  }: { accountId: string; domainName: string; isEnabled: boolean },
): Promise<RegistrationWorkflow> {
  const path = getRegistrationPath(accountId, domainName);
  let workflow = await client.patch<RegistrationWorkflow>(path, { auto_renew: isEnabled });
  for (let pollCount = 0; !FINAL_STATES.includes(workflow.state); pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) {
      throw new ProviderRequestError({ kind: 'timeout', isOutcomeUnknown: true });
    }
    await clock.sleep(POLLING_INTERVAL_MS);
    try {
      workflow = await client.get(`${path}/update-status`);
    } catch (error) {
      // The provider has accepted the update, so a failed poll does not mean a failed update.
      throw new ProviderRequestError({ ...toProviderError(error), isOutcomeUnknown: true });
    }
  }
  return workflow;
}
