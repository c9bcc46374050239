import type { ProviderScope } from '../core/scope/providerScope';
import { selectAccount, selectAccounts } from '../store/zones/zoneSelectors';
import { useZone } from './useScope';
import { useAppSelector } from './useStore';

interface ScopeNames {
  /** Empty when the scope has no zone. */
  zoneName: string;
  /** Empty when the token can discover no account. */
  accountName: string;
  /** The user could mistake the account for another, so a confirmation must name it. */
  hasSeveralAccounts: boolean;
}

export function useScopeNames(scope: ProviderScope): ScopeNames {
  const { connectionId, accountId } = scope;
  return {
    zoneName: useZone(scope)?.displayName ?? '',
    accountName: useAppSelector(state => selectAccount(state, connectionId, accountId)?.name ?? ''),
    hasSeveralAccounts: useAppSelector(
      state => selectAccounts(state, connectionId).length > 1 || state.connections.items.length > 1,
    ),
  };
}
