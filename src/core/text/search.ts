import { removeInvisibleCharacters } from './invisibleCharacters';

/** Returns the words of `searchText` in lowercase. */
export function splitSearchWords(searchText: string): string[] {
  return removeInvisibleCharacters(searchText).toLowerCase().split(/\s+/).filter(Boolean);
}

/** Keeps the items whose text contains every word of `searchText`, in any letter case. */
export function filterBySearchText<Item>(
  items: readonly Item[],
  searchText: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const words = splitSearchWords(searchText);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const text = getText(item).toLowerCase();
    return words.every(word => text.includes(word));
  });
}
