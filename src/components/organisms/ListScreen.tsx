import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { VStack } from '../atoms/Stack';
import { SectionTitle } from '../molecules/Section';
import { useScreenPadding } from './layout';
import { ScreenFrame, useRefreshControl, type ScreenOptions } from './ScreenFrame';

// A very fast scroll mounts extra rows, which FlashList would otherwise keep for reuse.
const MAX_SPARE_ROW_COUNT = 20;

export interface ListScreenProps<Item>
  extends ScreenOptions, Pick<FlashListProps<Item>, 'onEndReached' | 'onViewableItemsChanged'> {
  /** Not a deferred value: FlashList updates its layouts during render, and fails if one is discarded. */
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so they must keep no state of their own. */
  renderRow: (item: Item) => ReactElement;
  /** Consecutive items with the same title form one titled group. */
  getSectionTitle?: (item: Item) => string;
  /** `grouped` joins the rows into one card, and `cards` gives each row its own. */
  variant?: 'grouped' | 'cards';
  /** Scrolls with the list, above the rows. */
  header?: ReactNode;
  /** Scrolls with the list, below the rows. */
  trailer?: ReactNode;
  /** The loading, error, empty or no-match state. */
  emptyState?: ReactElement | null;
}

/** A virtualized page: the number of mounted rows does not depend on the number of `items`. */
export function ListScreen<Item>({
  items,
  getKey,
  renderRow,
  getSectionTitle,
  variant = 'grouped',
  header,
  trailer,
  emptyState,
  footer,
  hasTopInset,
  onRefresh,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sidePadding = useScreenPadding();
  const refreshControl = useRefreshControl(onRefresh);

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const sectionTitle = getSectionTitle?.(item);
    const isOutsideSection = (neighbor: Item | undefined): boolean =>
      neighbor === undefined || getSectionTitle?.(neighbor) !== sectionTitle;
    const isFirst = isOutsideSection(items[index - 1]);
    const isLast = isOutsideSection(items[index + 1]);
    const isCard = variant === 'cards';
    return (
      <View style={sidePadding}>
        {isFirst && sectionTitle !== undefined && <SectionTitle title={sectionTitle} />}
        <View
          style={[
            styles.row,
            (isFirst || isCard) && styles.firstRow,
            (isLast || isCard) && styles.lastRow,
          ]}
        >
          {renderRow(item)}
        </View>
      </View>
    );
  }

  const startsWithTitle = getSectionTitle !== undefined && items.length > 0;
  return (
    <ScreenFrame footer={footer} hasTopInset={hasTopInset}>
      <FlashList
        {...listProps}
        data={items}
        keyExtractor={getKey}
        renderItem={renderItem}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maxItemsInRecyclePool={MAX_SPARE_ROW_COUNT}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <VStack style={[styles.header, !startsWithTitle && styles.headerAboveRows, sidePadding]}>
            {header}
          </VStack>
        }
        ListEmptyComponent={<View style={sidePadding}>{emptyState}</View>}
        ListFooterComponent={
          <VStack
            style={[sidePadding, { paddingBottom: spacing.screen + (footer ? 0 : insets.bottom) }]}
          >
            {trailer}
          </VStack>
        }
      />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  headerAboveRows: { paddingBottom: spacing.md },
  row: {
    borderWidth: sizes.border,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstRow: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: spacing.sm + spacing.xxs,
  },
}));
