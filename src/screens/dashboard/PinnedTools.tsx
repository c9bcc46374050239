import Pin from 'lucide-react-native/icons/pin';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { findWorkspaceItem } from '../../catalog/registry';
import type { WorkspaceItem } from '../../catalog/shared';
import {
  Card,
  HStack,
  IconTile,
  ListRow,
  RowGroup,
  Section,
  Text,
  Touchable,
  usePane,
} from '../../components';
import { useAppNavigation, useAppSelector } from '../../hooks';
import { getTranslator } from '../../i18n';
import { selectPinnedItemKeys } from '../../store/pins/pinsSlice';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { useCatalogEntry } from '../catalog/useCatalogEntry';
import { ReorderPinsSheet } from './ReorderPinsSheet';

const t = getTranslator('dashboard');

const TILE_WIDTH = 112;

function PinnedTool({ item }: { item: WorkspaceItem }): ReactElement {
  const { unusableReason, openItem, pinGestureProps } = useCatalogEntry(item);
  return (
    <Touchable {...pinGestureProps} accessibilityHint={unusableReason} onPress={openItem}>
      <Card style={styles.tile}>
        <IconTile icon={item.icon} tone={unusableReason === undefined ? 'accent' : 'neutral'} />
        <Text
          variant="secondary"
          color={unusableReason === undefined ? 'text' : 'textSubtle'}
          isStrong
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {item.title}
        </Text>
      </Card>
    </Touchable>
  );
}

export function PinnedTools(): ReactElement {
  const navigation = useAppNavigation();
  const { isWide } = usePane();
  const items = useAppSelector(selectPinnedItemKeys).flatMap(
    itemKey => findWorkspaceItem(itemKey) ?? [],
  );
  const [isReordering, setIsReordering] = useState(false);

  const tiles = (
    <HStack align="stretch" canWrap={isWide}>
      {items.map(item => (
        <PinnedTool key={item.key} item={item} />
      ))}
    </HStack>
  );
  return (
    <Section
      title={t('pins.title')}
      action={
        items.length > 1
          ? { label: t('pins.reorder'), onPress: () => setIsReordering(true) }
          : undefined
      }
    >
      {items.length === 0 && (
        <RowGroup>
          <ListRow
            icon={Pin}
            title={t('pins.emptyTitle')}
            subtitle={t('pins.emptyMessage')}
            onPress={() => navigation.navigate('Main', { screen: 'ProductsTab' })}
          />
        </RowGroup>
      )}
      {items.length > 0 && isWide && tiles}
      {items.length > 0 && !isWide && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.scrollContent}
        >
          {tiles}
        </ScrollView>
      )}
      <ReorderPinsSheet
        items={items}
        isVisible={isReordering}
        onClose={() => setIsReordering(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    width: TILE_WIDTH,
    padding: spacing.sm + spacing.xxs,
    paddingRight: spacing.xs,
  },
  scrollView: { marginHorizontal: -spacing.screen },
  scrollContent: { paddingHorizontal: spacing.screen },
});
