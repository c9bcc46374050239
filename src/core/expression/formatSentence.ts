import type { Outline } from './outline';
import type { Predicate } from './predicate';

export interface SentencePart {
  text: string;
  style: 'plain' | 'field' | 'value' | 'code';
}

interface Vocabulary {
  and: string;
  or: string;
  /** Precedes a negated group. */
  not: string;
  formatPredicate: (predicate: Predicate) => SentencePart[];
}

export function createPlainPart(text: string): SentencePart {
  return { text, style: 'plain' };
}

function wrapInParentheses(parts: SentencePart[]): SentencePart[] {
  return [createPlainPart('('), ...parts, createPlainPart(')')];
}

/** Every nested group is in parentheses, so that no reader needs the rules of precedence. */
export function formatSentence(outline: Outline, vocabulary: Vocabulary): SentencePart[] {
  if (outline.type === 'predicate') {
    return vocabulary.formatPredicate(outline.predicate);
  }
  if (outline.type !== 'group') {
    return [
      { text: outline.type === 'code' ? outline.source : String(outline.value), style: 'code' },
    ];
  }
  const parts = outline.children.flatMap((child, index) => {
    const childParts = formatSentence(child, vocabulary);
    return [
      ...(index > 0 ? [createPlainPart(` ${vocabulary[outline.operator]} `)] : []),
      ...(child.type === 'group' && !child.isNegated ? wrapInParentheses(childParts) : childParts),
    ];
  });
  return outline.isNegated
    ? [createPlainPart(`${vocabulary.not} `), ...wrapInParentheses(parts)]
    : parts;
}

export function joinSentenceParts(parts: readonly SentencePart[]): string {
  return parts.map(({ text }) => text).join('');
}
