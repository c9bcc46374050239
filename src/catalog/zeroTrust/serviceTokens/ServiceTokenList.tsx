import KeySquare from 'lucide-react-native/icons/key-square';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { ServiceToken } from '../../../services/provider/serviceTokens';
import {
  ResourceList,
  sortByNewest,
  sortByStatus,
  sortByText,
  useOpenPage,
  type SortOrder,
} from '../../shared';
import { describeTokenStatus, formatExpiry } from './presentation';
import { serviceTokensQuery } from './queries';
import { serviceTokenDetailPage } from './ServiceTokenDetail';
import { serviceTokenFormPage } from './ServiceTokenForm';

const t = getTranslator('serviceTokens');

const SORT_ORDERS: SortOrder<ServiceToken>[] = [
  sortByStatus(describeTokenStatus),
  sortByText(token => token.name),
  sortByNewest(token => token.created_at),
];

export function ServiceTokenList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(serviceTokensQuery, scope)}
      getKey={token => token.id}
      getSummary={tokens => t('summary', { count: tokens.length })}
      getSearchText={token =>
        joinDetails(token.name, token.client_id, describeTokenStatus(token).label)
      }
      sortOrders={SORT_ORDERS}
      renderRow={token => (
        <ListRow
          title={token.name}
          subtitle={formatExpiry(token)}
          status={describeTokenStatus(token)}
          maxLineCount={2}
          onPress={() => openPage(serviceTokenDetailPage, { scope, tokenId: token.id })}
        />
      )}
      emptyState={{ icon: KeySquare, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'accessServiceTokens.edit',
        onPress: () => openPage(serviceTokenFormPage, { scope }),
      }}
    />
  );
}
