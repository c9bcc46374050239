import { hasFileExtension } from './addressKind';

export const SEPARATORS = ',;|，、；';

const SENTENCE_PUNCTUATION = '.:!?…。！？';
const OPENERS_BY_CLOSER: Partial<Record<string, string>> = {
  ')': '(',
  ']': '[',
  '}': '{',
  '>': '<',
  '）': '（',
  '”': '“',
  '’': '‘',
  '»': '«',
  '"': '"',
  "'": "'",
  '`': '`',
};
// A browser percent-encodes these, so an unpaired one is not the end of a copied URL.
const NON_URL_CLOSERS = '">`”»';

function countUnpairedClosers(text: string, closer: string): number {
  const opener = OPENERS_BY_CLOSER[closer];
  if (opener === undefined) {
    return 0;
  }
  const closerCount = text.split(closer).length - 1;
  return opener === closer ? closerCount % 2 : closerCount - (text.split(opener).length - 1);
}

/**
 * Removes the separators after an address. Sentence punctuation and unpaired brackets can end a
 * valid URL, so they are removed only with `isInSentence` or directly after a file extension.
 */
export function trimTrailingPunctuation(text: string, isInSentence: boolean): string {
  const unpairedCounts = new Map<string, number>();
  let endIndex = text.length;
  let certainEndIndex = text.length;
  for (; endIndex > 0; endIndex -= 1) {
    const character = text.charAt(endIndex - 1);
    const unpairedCount = unpairedCounts.get(character) ?? countUnpairedClosers(text, character);
    unpairedCounts.set(character, unpairedCount - 1);
    if (unpairedCount <= 0 && !(SEPARATORS + SENTENCE_PUNCTUATION).includes(character)) {
      break;
    }
    if (certainEndIndex === endIndex && (SEPARATORS + NON_URL_CLOSERS).includes(character)) {
      certainEndIndex -= 1;
    }
  }
  const trimmedText = text.slice(0, endIndex);
  // `font.eot?` has an empty query, which is part of its cache key.
  const followsFileName = hasFileExtension(trimmedText) && text.charAt(endIndex) !== '?';
  return isInSentence || followsFileName ? trimmedText : text.slice(0, certainEndIndex);
}
