import type { ReactElement, ReactNode } from 'react';

import { Banner, Button, ListScreen, type ListScreenProps } from '../../../components';
import {
  MissingPermissionNotice,
  QueryFallback,
  ScopedChangeButton,
  StatusBanners,
} from '../../../containers';
import type { ProviderScope } from '../../../core/scope/providerScope';
import { useRefresh } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { describeError } from '../../../i18n/describeError';
import { formatNumber } from '../../../i18n/format';
import type { PagedQueryResult } from '../queries/usePagedQuery';
import { ScopeBar } from '../ScopeBar';
import type { MainAction } from './ResourceList';

const t = getTranslator('pagedList');
const tCommon = getTranslator('common');

function NextPageStatus<Item>({ query }: { query: PagedQueryResult<Item> }): ReactElement | null {
  if (query.nextPageError) {
    return (
      <Banner
        isAlert
        tone="warning"
        message={describeError(query.nextPageError, query.permission).title}
        action={{ label: tCommon('retry'), onPress: query.loadNextPage }}
      />
    );
  }
  return query.hasNextPage ? (
    <Button
      label={t('loadMore')}
      variant="secondary"
      isLoading={query.isLoadingNextPage}
      onPress={query.loadNextPage}
    />
  ) : null;
}

/** Returns the list props that load the next page of `query` as the end comes into view. */
export function getPagingProps<Item>(
  query: PagedQueryResult<Item>,
): Pick<ListScreenProps<Item>, 'getKey' | 'trailer' | 'onEndReached'> {
  return {
    getKey: query.getKey,
    trailer: <NextPageStatus query={query} />,
    onEndReached: query.nextPageError ? undefined : query.loadNextPage,
  };
}

interface PagedListProps<Item> extends Pick<ListScreenProps<Item>, 'renderRow' | 'emptyState'> {
  scope: ProviderScope;
  query: PagedQueryResult<Item>;
  /** Describes a completely loaded list. */
  getSummary: (itemCount: number) => string;
  /** Controls that change the arguments of `query`. */
  filter: ReactNode;
  mainAction?: MainAction;
}

/** A list that is too large to download: the provider filters it, and scrolling loads its pages. */
export function PagedList<Item>({
  scope,
  query,
  getSummary,
  filter,
  mainAction,
  renderRow,
  emptyState,
}: PagedListProps<Item>): ReactElement {
  const { data, hasNextPage } = query;
  const refresh = useRefresh(scope, [query]);
  const itemCount = data?.length ?? 0;
  const summary = hasNextPage
    ? t('partialSummary', { itemCount: formatNumber(itemCount) })
    : getSummary(itemCount);
  const loadedEmptyState = hasNextPage ? null : emptyState;
  return (
    <ListScreen
      {...getPagingProps(query)}
      trailer={
        <>
          <NextPageStatus query={query} />
          {mainAction && (
            <MissingPermissionNotice scope={scope} permission={mainAction.permission} />
          )}
        </>
      }
      items={data ?? []}
      renderRow={renderRow}
      onRefresh={refresh}
      emptyState={data ? loadedEmptyState : <QueryFallback query={query} />}
      footer={mainAction && <ScopedChangeButton scope={scope} {...mainAction} />}
      header={
        <>
          <ScopeBar scope={scope} summary={itemCount > 0 ? summary : undefined} />
          <StatusBanners query={query} />
          {filter}
        </>
      }
    />
  );
}
