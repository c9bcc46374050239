import { GraphqlError } from './dataset';

/** Maps each selected field to its own selection, which is empty for a scalar. */
export interface Selection {
  [fieldName: string]: Selection;
}

/** Parses the field tree of `query`. Aliases, fragments and directives are not supported. */
export function parseSelection(query: string): Selection {
  const withoutArguments = query.replace(/\([^)]*\)/g, ' ');
  const tokens = withoutArguments.replace(/^[^{]*/, '').match(/\w+|[{}]/g) ?? [];
  const root: Selection = {};
  const openSelections: Selection[] = [];
  let lastSelection = root;
  for (const token of tokens) {
    const parent = openSelections.at(-1);
    if (token === '{') {
      openSelections.push(lastSelection);
    } else if (!parent) {
      throw new GraphqlError(`syntax error: unexpected "${token}"`);
    } else if (token === '}') {
      openSelections.pop();
    } else {
      lastSelection = {};
      parent[token] = lastSelection;
    }
  }
  if (openSelections.length > 0) {
    throw new GraphqlError('syntax error: expected "}"');
  }
  return root;
}

/** Reduces `value` to the fields of `selection`, and throws for a field that `value` lacks. */
export function selectFields(value: unknown, selection: Selection): unknown {
  if (Array.isArray(value)) {
    return value.map(item => selectFields(item, selection));
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  const fields = new Map<string, unknown>(Object.entries(value));
  return Object.fromEntries(
    Object.entries(selection).map(([name, fieldSelection]) => {
      if (!fields.has(name)) {
        throw new GraphqlError(`unknown field "${name}"`);
      }
      return [name, selectFields(fields.get(name), fieldSelection)];
    }),
  );
}
