import type { AccountScope } from '../../../core/scope/providerScope';
import {
  listApiTokens,
  type ApiToken,
  type TokenOwner,
} from '../../../services/provider/apiTokens';
import {
  defineProviderQuery,
  type ProviderQuery,
} from '../../../store/queries/defineProviderQuery';

export type TokenKind = TokenOwner['kind'];

function defineTokensQuery(kind: TokenKind): ProviderQuery<AccountScope, ApiToken[]> {
  return defineProviderQuery<AccountScope, ApiToken[]>({
    name: `${kind}ApiTokens`,
    permission: `${kind}ApiTokens.read`,
    fetch: (client, { accountId }, options) => listApiTokens(client, { kind, accountId }, options),
  });
}

export const apiTokenQueries = {
  user: defineTokensQuery('user'),
  account: defineTokensQuery('account'),
};
