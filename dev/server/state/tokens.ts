import { ACCOUNT_PERMISSIONS, type PermissionName } from '../permissionNames';
import { TEST_TOKENS, type TestToken, type TestTokenName } from '../testTokens';
import { deriveId } from './ids';
import { defineSingleton, type ProviderState } from './providerState';
import { getTimestamp, isPast } from './timestamps';
import type { Zone } from './zones';

export interface Token extends Omit<TestToken, 'expiresInDays' | 'startsInDays'> {
  id: string;
  /** The key in `TEST_TOKENS`. */
  name: string;
  isDisabled: boolean;
  issuedOn: string;
  expiresOn?: string;
  notBefore?: string;
}

function createToken(name: string, { expiresInDays, startsInDays, ...fields }: TestToken): Token {
  return {
    ...fields,
    id: deriveId('token', name),
    name,
    isDisabled: false,
    issuedOn: getTimestamp({ days: -45 }),
    expiresOn: expiresInDays === undefined ? undefined : getTimestamp({ days: expiresInDays }),
    notBefore: startsInDays === undefined ? undefined : getTimestamp({ days: startsInDays }),
  };
}

export const tokens = defineSingleton(() =>
  Object.entries(TEST_TOKENS).map(([name, testToken]) => createToken(name, testToken)),
);

export function getToken(state: ProviderState, tokenName: TestTokenName): Token {
  const token = tokens.get(state).find(({ name }) => name === tokenName);
  if (!token) {
    throw new Error(`No token has tokenName "${tokenName}".`);
  }
  return token;
}

export function getTokenStatus(token: Token): 'active' | 'disabled' | 'expired' {
  if (token.isDisabled) {
    return 'disabled';
  }
  return token.expiresOn !== undefined && isPast(token.expiresOn) ? 'expired' : 'active';
}

/** A Write, Edit or Admin permission includes the Read permission of the same name. */
export function hasPermission(token: Token, permission: PermissionName): boolean {
  return token.permissions.some(
    name => name === permission || name.replace(/ (Write|Edit|Admin)$/, ' Read') === permission,
  );
}

export function canAccessZone(token: Token, zone: Zone): boolean {
  return token.accountIds.includes(zone.account.id) && (token.zoneIds?.includes(zone.id) ?? true);
}

/** A token with only zone permissions reaches an account's zones, but not the account. */
export function canAccessAccount(token: Token, accountId: string): boolean {
  return (
    token.accountIds.includes(accountId) &&
    ACCOUNT_PERMISSIONS.some(name => token.permissions.includes(name))
  );
}

export function grantPermissions(
  state: ProviderState,
  tokenName: TestTokenName,
  ...permissions: PermissionName[]
): void {
  const token = getToken(state, tokenName);
  token.permissions = [...new Set([...token.permissions, ...permissions])];
}

export function revokePermissions(
  state: ProviderState,
  tokenName: TestTokenName,
  ...permissions: PermissionName[]
): void {
  const token = getToken(state, tokenName);
  token.permissions = token.permissions.filter(name => !permissions.includes(name));
}
