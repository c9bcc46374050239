export function removeListItem<Item>(items: Item[], item: Item): void {
  items.splice(items.indexOf(item), 1);
}
