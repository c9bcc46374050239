import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import {
  HStack,
  IconButton,
  ListScreen,
  MessageState,
  NoMatchState,
  PickerSheet,
  SearchField,
  VStack,
  type ListScreenProps,
  type MessageStateProps,
} from '../../../components';
import {
  MissingPermissionNotice,
  QueryFallback,
  ScopedChangeButton,
  StatusBanners,
  type ScopedChangeButtonProps,
} from '../../../containers';
import type { ProviderScope } from '../../../core/scope/providerScope';
import { filterBySearchText } from '../../../core/text/search';
import { useRefresh, type QueryResult } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { ScopeBar } from '../ScopeBar';
import type { SortOrder } from './sortOrders';

const t = getTranslator('common');

/** The change that a screen's footer offers. */
export type MainAction = Omit<ScopedChangeButtonProps, 'scope'>;

interface ResourceListProps<Item> extends Pick<
  ListScreenProps<Item>,
  'getKey' | 'renderRow' | 'getSectionTitle' | 'variant' | 'trailer' | 'onEndReached'
> {
  scope: ProviderScope;
  query: QueryResult<readonly Item[]>;
  /** Describes the whole list in a few words: "4 rules". */
  getSummary: (items: readonly Item[]) => string;
  getSearchText: (item: Item) => string;
  /** A module-level array, whose first entry is the default. Without it, the order is the query's. */
  sortOrders?: readonly SortOrder<Item>[];
  emptyState: MessageStateProps;
  mainAction?: MainAction;
  /** Content between the scope bar and the search field. */
  header?: ReactNode;
}

/** A list of resources with its scope, search, sort, refresh and every loading state. */
export function ResourceList<Item>({
  scope,
  query,
  getSummary,
  getSearchText,
  sortOrders = [],
  emptyState,
  mainAction,
  header,
  trailer,
  ...listProps
}: ResourceListProps<Item>): ReactElement {
  const { data, isPartial } = query;
  const refresh = useRefresh(scope, [query], mainAction && [mainAction.permission]);
  const [searchText, setSearchText] = useState('');
  const [sortIndex, setSortIndex] = useState(0);
  const [isSortOpen, setIsSortOpen] = useState(false);

  const compare = sortOrders[sortIndex]?.compare;
  const sortedItems = useMemo(
    () => (compare && data ? [...data].sort(compare) : (data ?? [])),
    [compare, data],
  );
  const hasItems = sortedItems.length > 0;
  const summary = hasItems ? getSummary(sortedItems) : undefined;

  function renderEmptyState(): ReactElement {
    if (data === undefined || isPartial) {
      return <QueryFallback query={query} />;
    }
    return hasItems ? (
      <NoMatchState searchText={searchText} onClear={() => setSearchText('')} />
    ) : (
      <MessageState {...emptyState} />
    );
  }

  return (
    <ListScreen
      {...listProps}
      items={filterBySearchText(sortedItems, searchText, getSearchText)}
      emptyState={renderEmptyState()}
      onRefresh={refresh}
      // Without the whole list, a change could duplicate or replace a resource that is not shown.
      footer={
        mainAction &&
        (data ?? !query.error) && (
          <ScopedChangeButton
            scope={scope}
            {...mainAction}
            isDisabled={mainAction.isDisabled || data === undefined}
          />
        )
      }
      trailer={
        <>
          {trailer}
          {mainAction && data && (
            <MissingPermissionNotice scope={scope} permission={mainAction.permission} />
          )}
        </>
      }
      header={
        <>
          <ScopeBar scope={scope} summary={isPartial ? t('loadingMore') : summary} />
          <StatusBanners query={query} />
          {header}
          {(hasItems || (data === undefined && !query.error)) && (
            <HStack gap="xs">
              <VStack isFlexible>
                <SearchField value={searchText} onChangeText={setSearchText} />
              </VStack>
              {sortOrders.length > 1 && (
                <IconButton
                  icon={ArrowUpDown}
                  color="accent"
                  label={t('sort.title')}
                  onPress={() => setIsSortOpen(true)}
                />
              )}
            </HStack>
          )}
          <PickerSheet
            isVisible={isSortOpen}
            onClose={() => setIsSortOpen(false)}
            title={t('sort.title')}
            options={sortOrders.map(({ label }, index) => ({ label, value: index }))}
            value={sortIndex}
            onSelect={setSortIndex}
          />
        </>
      }
    />
  );
}
