import { getTranslator } from '../../../i18n';
import type { Tone } from '../../../theme';

const t = getTranslator('common');

export interface SortOrder<Item> {
  label: string;
  compare: (left: Item, right: Item) => number;
}

const collator = new Intl.Collator('en', { numeric: true });
const TONES_BY_URGENCY: Tone[] = ['danger', 'warning', 'accent', 'success', 'neutral'];

export function sortByText<Item>(
  getText: (item: Item) => string,
  label: string = t('sort.name'),
): SortOrder<Item> {
  return { label, compare: (left, right) => collator.compare(getText(left), getText(right)) };
}

export function sortByNewest<Item>(
  getTimestamp: (item: Item) => string | null | undefined,
  label: string = t('sort.newest'),
): SortOrder<Item> {
  const getTime = (item: Item): number => Date.parse(getTimestamp(item) ?? '') || 0;
  return { label, compare: (left, right) => getTime(right) - getTime(left) };
}

/** Puts the resources that need attention first. */
export function sortByStatus<Item>(
  getStatus: (item: Item) => { tone: Tone },
  label: string = t('sort.status'),
): SortOrder<Item> {
  const getRank = (item: Item): number => TONES_BY_URGENCY.indexOf(getStatus(item).tone);
  return { label, compare: (left, right) => getRank(left) - getRank(right) };
}
