import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import { useMemo, type ReactElement } from 'react';

import { searchCatalog } from '../../catalog/searchCatalog';
import { CATEGORIES, type Category, type WorkspaceItem } from '../../catalog/shared';
import {
  ChipGroup,
  Icon,
  ListRow,
  ListScreen,
  NoMatchState,
  PageTitle,
  SearchField,
  type Option,
} from '../../components';
import { CatalogZonePicker, StatusBanners } from '../../containers';
import { useListFilter, useSelectedRouteParams } from '../../hooks';
import { getTranslator } from '../../i18n';
import { usePermissionDiscovery } from '../permissions/usePermissionDiscovery';
import { useCatalogEntry } from './useCatalogEntry';

const t = getTranslator('catalog');
const tCommon = getTranslator('common');

type CategoryFilter = Category | 'all';

const CATEGORY_OPTIONS: Option<CategoryFilter>[] = [
  { value: 'all', label: tCommon('all') },
  ...CATEGORIES.map(value => ({ value, label: t(`categories.${value}`) })),
];

function CatalogRow({ item }: { item: WorkspaceItem }): ReactElement {
  const { isPinned, unusableReason, openItem, pinGestureProps } = useCatalogEntry(item);
  const isUsable = unusableReason === undefined;
  return (
    <ListRow
      icon={item.icon}
      iconTone={isUsable ? 'accent' : 'neutral'}
      title={item.title}
      titleColor={isUsable ? 'text' : 'textSubtle'}
      subtitle={unusableReason ?? item.description}
      hasChevron={isUsable}
      isSelected={useSelectedRouteParams('WorkspaceItem')?.itemKey === item.key}
      onPress={openItem}
      touchableProps={pinGestureProps}
      trailing={
        <>
          {isPinned && (
            <Icon icon={Pin} size="medium" color="accent" label={t('pins.pinnedLabel')} />
          )}
          {!isUsable && <Icon icon={Lock} size="medium" />}
        </>
      }
    />
  );
}

export function CatalogScreen(): ReactElement {
  const [searchText, setSearchText] = useListFilter('catalog/search', '');
  const [category, setCategory] = useListFilter<CategoryFilter>('catalog/category', 'all');
  const items = useMemo(
    () =>
      searchCatalog(searchText).filter(item => category === 'all' || item.category === category),
    [category, searchText],
  );
  usePermissionDiscovery('background');

  // A search covers the whole catalog, so it resets the category.
  function changeSearchText(text: string): void {
    setSearchText(text);
    setCategory('all');
  }

  return (
    <ListScreen
      hasTopInset
      items={items}
      getKey={item => item.key}
      getSectionTitle={
        searchText.trim() === '' ? item => t(`categories.${item.category}`) : undefined
      }
      renderRow={item => <CatalogRow item={item} />}
      emptyState={<NoMatchState searchText={searchText} onClear={() => changeSearchText('')} />}
      header={
        <>
          <PageTitle title={tCommon('tabs.products')}>
            <CatalogZonePicker />
          </PageTitle>
          <StatusBanners />
          <SearchField
            value={searchText}
            onChangeText={changeSearchText}
            placeholder={t('searchPlaceholder')}
          />
          <ChipGroup
            label={t('categoryFilter')}
            options={CATEGORY_OPTIONS}
            value={category}
            onChange={setCategory}
          />
        </>
      }
    />
  );
}
