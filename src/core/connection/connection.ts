export const MAX_CONNECTION_LABEL_LENGTH = 40;

export type TokenStatus = 'active' | 'invalid' | 'expired';

/** What verification revealed about a token. It never holds the token itself. */
export interface TokenIdentity {
  tokenKind: 'user' | 'account';
  /** `null` for an account token whose account is undiscoverable. */
  tokenId: string | null;
  /** The owner of an account token. */
  tokenAccountId: string | null;
  tokenExpiresAt: string | null;
}

/** A zone that the user added by id, because the token cannot list it. */
export interface ManualZone {
  id: string;
  name: string;
  accountId: string;
}

export interface Connection extends TokenIdentity {
  id: string;
  label: string;
  /** The key of the token in `TokenStorage`. It changes when the token is replaced. */
  tokenRef: string;
  tokenStatus: TokenStatus;
  createdAt: string;
  lastAccountId: string | null;
  manualZones: ManualZone[];
}
