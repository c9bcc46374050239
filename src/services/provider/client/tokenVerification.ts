import type { TokenIdentity } from '../../../core/connection/connection';
import { encodePath } from './encodePath';

export interface TokenVerification {
  id: string;
  status: string;
  not_before?: string | null;
  expires_on?: string | null;
}

export const USER_VERIFY_PATH = '/user/tokens/verify';

export function getAccountVerifyPath(accountId: string): string {
  return encodePath`/accounts/${accountId}/tokens/verify`;
}

/** Returns `null` for an account token whose account is unknown. */
export function getVerifyPath({ tokenKind, tokenAccountId }: TokenIdentity): string | null {
  if (tokenKind === 'user') {
    return USER_VERIFY_PATH;
  }
  return tokenAccountId === null ? null : getAccountVerifyPath(tokenAccountId);
}

/** Verification answers HTTP 200 for unusable tokens too. Returns `null` for a usable one. */
export function getTokenErrorKind(
  verification: TokenVerification,
  currentTime: number,
): 'tokenInvalid' | 'tokenExpired' | 'tokenNotYetValid' | null {
  if (verification.status === 'expired') {
    return 'tokenExpired';
  }
  if (verification.status !== 'active') {
    return 'tokenInvalid';
  }
  const startTime = verification.not_before ? Date.parse(verification.not_before) : 0;
  return startTime > currentTime ? 'tokenNotYetValid' : null;
}
