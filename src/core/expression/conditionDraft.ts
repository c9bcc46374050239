import isEqual from 'fast-deep-equal';

import { buildPredicateNode } from './buildPredicateNode';
import {
  createConditionRow,
  parseConditionRow,
  splitRowText,
  toConditionRow,
  type ConditionRow,
  type RowError,
} from './conditionRow';
import {
  buildOutline,
  isUnconditional,
  listAlternatives,
  type Outline,
  type OutlinePredicate,
} from './outline';
import { serializeExpression } from './serializeExpression';

/** The condition of a rule while it is edited. */
export interface ConditionDraft {
  mode: 'all' | 'builder' | 'text';
  /** Groups of "and", joined by "or". */
  groups: ConditionRow[][];
  /** The expression as typed. Outside the `text` mode, the one that the draft was opened from. */
  text: string;
}

interface CompiledDraft {
  /** `null` while a row is invalid. */
  expression: string | null;
  /** Has the shape of `groups`. Empty when no row was checked. */
  rowErrors: (RowError | undefined)[][];
}

// A value that contains its row's separator would come back as two values.
function isEditable(outline: Outline): outline is OutlinePredicate {
  return (
    outline.type === 'predicate' &&
    (isEqual(splitRowText(toConditionRow(outline.predicate)), outline.predicate.values) ||
      isEqual(outline.predicate.values, ['']))
  );
}

/** Returns no groups for an outline that the builder cannot show. */
function readGroups(outline: Outline): OutlinePredicate[][] {
  const groups = listAlternatives(outline);
  return groups.every(group => group.every(isEditable)) ? groups : [];
}

function toRows(groups: OutlinePredicate[][]): ConditionRow[][] {
  return groups.map(group => group.map(({ predicate }) => toConditionRow(predicate)));
}

export function createBuilderDraft(...rows: ConditionRow[]): ConditionDraft {
  const group = rows.length > 0 ? rows : [createConditionRow('path', { operator: 'startsWith' })];
  return { mode: 'builder', groups: [group], text: '' };
}

/** Opens `expression` in the builder where it fits, and as text otherwise. */
export function createConditionDraft(expression: string): ConditionDraft {
  if (expression.trim() === '') {
    return createBuilderDraft();
  }
  const outline = buildOutline(expression);
  const groups = toRows(readGroups(outline));
  if (groups.length > 0) {
    return { mode: 'builder', groups, text: expression };
  }
  return {
    ...createBuilderDraft(),
    mode: isUnconditional(outline) ? 'all' : 'text',
    text: expression,
  };
}

/** An untouched row keeps its source, and is neither validated nor normalized. */
function compileRow(row: ConditionRow, originals: OutlinePredicate[]): string | RowError {
  const original = originals.find(({ predicate }) => isEqual(toConditionRow(predicate), row));
  if (original !== undefined) {
    return original.source;
  }
  const result = parseConditionRow(
    row,
    originals.map(({ predicate }) => predicate),
  );
  return 'code' in result ? result : serializeExpression(buildPredicateNode(result));
}

/** An untouched draft compiles to the expression that it was opened from, byte for byte. */
export function compileDraft({ mode, groups, text }: ConditionDraft): CompiledDraft {
  if (mode === 'text') {
    return { expression: text, rowErrors: [] };
  }
  const outline = buildOutline(text);
  if (mode === 'all') {
    return { expression: isUnconditional(outline) ? text : 'true', rowErrors: [] };
  }
  const originalGroups = readGroups(outline);
  if (isEqual(toRows(originalGroups), groups)) {
    return { expression: text, rowErrors: [] };
  }
  const originals = originalGroups.flat();
  const results = groups.map(group => group.map(row => compileRow(row, originals)));
  if (results.every(group => group.every(result => typeof result === 'string'))) {
    // With these parentheses, the provider's dashboard opens the rule in its builder too.
    return {
      expression: results.map(group => `(${group.join(' and ')})`).join(' or '),
      rowErrors: [],
    };
  }
  return {
    expression: null,
    rowErrors: results.map(group =>
      group.map(result => (typeof result === 'string' ? undefined : result)),
    ),
  };
}

/** Leaves out the rows with no input. Returns `null` while another row is invalid. */
export function convertDraftToText(draft: ConditionDraft): ConditionDraft | null {
  const { rowErrors } = compileDraft(draft);
  const groups = draft.groups
    .map((group, groupIndex) =>
      group.filter(
        (row, rowIndex) => row.text + row.key !== '' || !rowErrors[groupIndex]?.[rowIndex],
      ),
    )
    .filter(group => group.length > 0);
  const { expression } = compileDraft({ ...draft, groups });
  return expression === null ? null : { ...draft, mode: 'text', text: expression };
}
