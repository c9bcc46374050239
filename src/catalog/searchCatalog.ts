import Fuse from 'fuse.js';

import { WORKSPACE_ITEMS } from './registry';
import type { WorkspaceItem } from './shared';

const STOP_WORDS = new Set([
  'a',
  'an',
  'the',
  'my',
  'to',
  'of',
  'for',
  'and',
  'or',
  'i',
  'how',
  'do',
]);
const MAX_WORD_COUNT = 8;
const MAX_WORD_LENGTH = 32;
// In a shorter word, one wrong letter makes a different word.
const MIN_FUZZY_WORD_LENGTH = 4;

function splitWords(text: string): string[] {
  return (text.toLowerCase().match(/[^\s,.;:!?"'“”‘’()/-]+/g) ?? []).filter(
    word => !STOP_WORDS.has(word),
  );
}

const indexedItems = WORKSPACE_ITEMS.map(item => ({
  item,
  phrases: [item.title, ...item.keywords.split(',')].map(phrase => splitWords(phrase).join(' ')),
  fields: [
    { weight: 3, words: splitWords(item.title) },
    { weight: 2, words: splitWords(item.keywords) },
    { weight: 1, words: splitWords(item.description) },
  ],
}));

const vocabulary = [
  ...new Set(indexedItems.flatMap(({ fields }) => fields.flatMap(field => field.words))),
];
const fuzzyVocabulary = new Fuse(vocabulary, { threshold: 0.35, distance: 4, includeScore: true });

/** Returns the catalog's words that start with `word` or, failing that, the closest ones. */
function findMatchingWords(word: string): string[] {
  const prefixMatches = vocabulary.filter(
    candidate => candidate.startsWith(word) || `${candidate}s` === word,
  );
  if (
    prefixMatches.length > 0 ||
    word.length < MIN_FUZZY_WORD_LENGTH ||
    word.length > MAX_WORD_LENGTH
  ) {
    return prefixMatches;
  }
  const results = fuzzyVocabulary.search(word);
  return results.filter(({ score }) => score === results[0]?.score).map(result => result.item);
}

/** Returns the items that match the most words of `searchText`, best first. */
export function searchCatalog(searchText: string): WorkspaceItem[] {
  const words = splitWords(searchText).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) {
    return [...WORKSPACE_ITEMS];
  }
  const matchesByWord = words.map(findMatchingWords);
  const results = indexedItems.map(({ item, phrases, fields }) => {
    const weights = matchesByWord.flatMap(
      matches =>
        fields.find(field => field.words.some(word => matches.includes(word)))?.weight ?? [],
    );
    const phraseBonus = phrases.includes(words.join(' ')) ? words.length : 0;
    return {
      item,
      matchCount: weights.length,
      score: weights.reduce((sum, weight) => sum + weight, phraseBonus),
    };
  });
  const bestMatchCount = Math.max(1, ...results.map(result => result.matchCount));
  return results
    .filter(result => result.matchCount === bestMatchCount)
    .sort((left, right) => right.score - left.score)
    .map(result => result.item);
}
