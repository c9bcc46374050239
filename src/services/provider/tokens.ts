import type { TokenIdentity } from '../../core/connection/connection';
import { catchErrorKinds, ProviderRequestError } from '../../core/errors/providerError';
import type { TokenPolicy } from '../../core/permissions/tokenPolicies';
import type { TokenFormat } from '../../core/token/detectTokenFormat';
import type { Account } from '../../core/zone/zone';
import { encodePath, type ProviderClient } from './client';
import {
  getAccountVerifyPath,
  getTokenErrorKind,
  USER_VERIFY_PATH,
  type TokenVerification,
} from './client/tokenVerification';
import type { ZoneResponse } from './zones';

const MIN_PAGE_SIZE = 5;

/** Verifies a user token when `accountId` is `null`. Resolves `null` when the endpoint rejects it. */
async function verifyToken(
  client: ProviderClient,
  accountId: string | null,
  currentTime: number,
): Promise<TokenIdentity | null> {
  const path = accountId === null ? USER_VERIFY_PATH : getAccountVerifyPath(accountId);
  const verification = await catchErrorKinds(client.get<TokenVerification>(path), 'unauthorized');
  if (verification === null) {
    return null;
  }
  const errorKind = getTokenErrorKind(verification, currentTime);
  if (errorKind !== null) {
    throw new ProviderRequestError({ kind: errorKind });
  }
  return {
    tokenKind: accountId === null ? 'user' : 'account',
    tokenId: verification.id,
    tokenAccountId: accountId,
    tokenExpiresAt: verification.expires_on ?? null,
  };
}

/** An account token verifies only under its account, so the account is discovered first. */
async function identifyAccountToken(
  client: ProviderClient,
  currentTime: number,
): Promise<TokenIdentity | null> {
  const query = { per_page: MIN_PAGE_SIZE };
  const [accounts, zones] = await Promise.all([
    catchErrorKinds(client.get<Account[]>('/accounts', query), 'unauthorized'),
    catchErrorKinds(client.get<ZoneResponse[]>('/zones', query), 'unauthorized'),
  ]);
  if (accounts === null && zones === null) {
    return null;
  }
  const accountId = accounts?.[0]?.id ?? zones?.[0]?.account.id;
  if (accountId === undefined) {
    return { tokenKind: 'account', tokenId: null, tokenAccountId: null, tokenExpiresAt: null };
  }
  return verifyToken(client, accountId, currentTime);
}

/** Determines who owns the token of `client`, and rejects when the token is not usable. */
export async function identifyToken(
  client: ProviderClient,
  format: TokenFormat,
  currentTime: number,
): Promise<TokenIdentity> {
  let identity = format === 'account' ? null : await verifyToken(client, null, currentTime);
  if (identity === null && format !== 'user') {
    identity = await identifyAccountToken(client, currentTime);
  }
  if (identity === null) {
    throw new ProviderRequestError({ kind: 'tokenInvalid' });
  }
  return identity;
}

/** Resolves `null` when the token may not read its own policies. */
export async function getOwnTokenPolicies(
  client: ProviderClient,
  { tokenId, tokenAccountId }: TokenIdentity,
): Promise<TokenPolicy[] | null> {
  if (tokenId === null) {
    return null;
  }
  const path =
    tokenAccountId === null
      ? encodePath`/user/tokens/${tokenId}`
      : encodePath`/accounts/${tokenAccountId}/tokens/${tokenId}`;
  const token = await catchErrorKinds(
    client.get<{ policies?: TokenPolicy[] }>(path),
    'permissionDenied',
    'notFound',
  );
  return token?.policies ?? null;
}
