import type { Clock } from '../appServices';
import { encodePath, listAllByCursor, type ListOptions, type ProviderClient } from './client';
import { pollOperation } from './pollOperation';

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
  const isFinal = ({ state }: RegistrationWorkflow): boolean => FINAL_STATES.includes(state);
  const workflow = await client.patch<RegistrationWorkflow>(path, { auto_renew: isEnabled });
  if (isFinal(workflow)) {
    return workflow;
  }
  await clock.sleep(POLLING_INTERVAL_MS);
  return pollOperation(clock, {
    intervalMs: POLLING_INTERVAL_MS,
    maxPollCount: MAX_POLL_COUNT,
    fetchState: () => client.get<RegistrationWorkflow>(`${path}/update-status`),
    isFinal,
  });
}
