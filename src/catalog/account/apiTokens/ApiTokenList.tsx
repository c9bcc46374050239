import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { ListRow, Text } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTokenProtection } from '../../../core/token/tokenProtection';
import { useAppSelector, useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { ApiToken } from '../../../services/provider/apiTokens';
import {
  ResourceList,
  sortByExpiry,
  sortByNewest,
  sortByText,
  useOpenPage,
  type SortOrder,
  type WorkspacePage,
} from '../../shared';
import type { ApiTokenDetailProps } from './ApiTokenDetail';
import { describeApiTokenStatus, formatApiTokenUse, getApiTokenName } from './presentation';
import { apiTokenQueries, type TokenKind } from './queries';

const t = getTranslator('apiTokens');

const SORT_ORDERS: SortOrder<ApiToken>[] = [
  sortByNewest(token => token.last_used_on, t('sortByUse')),
  sortByText(getApiTokenName),
  sortByExpiry(token => token.expires_on),
];

interface ApiTokenListProps {
  scope: AccountScope;
  kind: TokenKind;
  detailPage: WorkspacePage<ApiTokenDetailProps>;
}

export function ApiTokenList({ scope, kind, detailPage }: ApiTokenListProps): ReactElement {
  const openPage = useOpenPage();
  const connections = useAppSelector(state => state.connections.items);
  const query = useProviderQuery(apiTokenQueries[kind], scope);
  return (
    <ResourceList
      scope={scope}
      query={query}
      getKey={token => token.id}
      getSummary={tokens => t('summary', { count: tokens.length })}
      getSearchText={getApiTokenName}
      sortOrders={SORT_ORDERS}
      renderRow={token => (
        <ListRow
          title={getApiTokenName(token)}
          subtitle={formatApiTokenUse(token)}
          status={describeApiTokenStatus(token, getTokenProtection(connections, kind, token.id))}
          onPress={() => openPage(detailPage, { scope, kind, tokenId: token.id })}
        />
      )}
      emptyState={{ icon: KeyRound, title: t('emptyTitle'), message: t(`${kind}.empty`) }}
      trailer={
        query.data && (
          <Text variant="secondary" color="textMuted">
            {t(`${kind}.footnote`)}
          </Text>
        )
      }
    />
  );
}
