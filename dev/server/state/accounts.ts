import { ACCOUNT_IDS } from '../fixtureIds';
import { defineSingleton, type ProviderState } from './providerState';
import { getTimestamp } from './timestamps';

export interface Account {
  id: string;
  name: string;
  type: 'standard' | 'enterprise';
  created_on: string;
  settings: { enforce_twofactor: boolean };
}

function createAccount(id: string, name: string): Account {
  return {
    id,
    name,
    type: 'standard',
    created_on: getTimestamp({ days: -1200 }),
    settings: { enforce_twofactor: false },
  };
}

export const accounts = defineSingleton(() => [
  createAccount(ACCOUNT_IDS.studio, 'Example Studio'),
  createAccount(ACCOUNT_IDS.agency, 'Example Agency'),
  createAccount(ACCOUNT_IDS.retail, 'Example Retail'),
  createAccount(ACCOUNT_IDS.sandbox, 'Example Sandbox'),
  createAccount(ACCOUNT_IDS.large, 'Example Hosting'),
]);

export function getAccount(state: ProviderState, accountId: string): Account {
  const account = accounts.get(state).find(({ id }) => id === accountId);
  if (!account) {
    throw new Error(`No account has accountId "${accountId}".`);
  }
  return account;
}
