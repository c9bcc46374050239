import type { TokenIdentity } from '../connection/connection';

export type TokenProtection = 'connected' | 'unidentified';

/**
 * Returns why the token `tokenId` must not be disabled, rotated or deleted, or `null` if it may be.
 * A connection without a `tokenId` could be using any token of its kind.
 */
export function getTokenProtection(
  connections: readonly Pick<TokenIdentity, 'tokenId' | 'tokenKind'>[],
  tokenKind: TokenIdentity['tokenKind'],
  tokenId: string,
): TokenProtection | null {
  if (connections.some(connection => connection.tokenId === tokenId)) {
    return 'connected';
  }
  return connections.some(connection => !connection.tokenId && connection.tokenKind === tokenKind)
    ? 'unidentified'
    : null;
}
