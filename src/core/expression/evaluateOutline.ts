import { listPredicates, type Outline } from './outline';
import { FIELDS, type FieldId, type Predicate } from './predicate';
import { matchesWildcard } from './wildcard';

// These functions try an outline on sample requests. They feed warnings, and prove nothing.

/** Field values as text. A boolean is `true` or `false`. */
export type RequestFacts = Partial<Record<FieldId, string>>;

/** Like `RequestFacts`, with one entry per key of a `map` field. */
type SampleRequest = Partial<Record<string, string>>;

const MAX_SAMPLE_COUNT = 500;
const UNIVERSAL_REGEX_PATTERN = /^\^?\.\*\$?$/;

function getSampleKey({ field, key }: Predicate): string {
  return key === '' ? field : `${field}/${key}`;
}

/** Returns `undefined` for a regex: the provider's dialect differs, and a match can take minutes. */
function compareValue(
  { field, operator }: Predicate,
  actual: string,
  expected: string,
): boolean | undefined {
  switch (operator) {
    case 'startsWith':
      return actual.startsWith(expected);
    case 'endsWith':
      return actual.endsWith(expected);
    case 'contains':
      return actual.includes(expected);
    case 'pattern':
      return matchesWildcard(actual, expected.split('*'));
    case 'regex':
      return UNIVERSAL_REGEX_PATTERN.test(expected) || undefined;
    case 'lt':
      return Number(actual) < Number(expected);
    case 'le':
      return Number(actual) <= Number(expected);
    case 'gt':
      return Number(actual) > Number(expected);
    case 'ge':
      return Number(actual) >= Number(expected);
    default:
      return actual === expected || (field === 'ip' && expected === '0.0.0.0/0');
  }
}

/** Three-valued logic, in which `undefined` is an unknown result. */
function combineResults(
  results: (boolean | undefined)[],
  operator: 'and' | 'or',
  isNegated: boolean,
): boolean | undefined {
  const decisiveResult = operator === 'or';
  if (results.includes(decisiveResult)) {
    return decisiveResult !== isNegated;
  }
  return results.includes(undefined) ? undefined : decisiveResult === isNegated;
}

function evaluatePredicate(predicate: Predicate, request: SampleRequest): boolean | undefined {
  const { values, ignoresCase, isNegated } = predicate;
  const foldCase = (text: string): string => (ignoresCase ? text.toLowerCase() : text);
  const actual = foldCase(request[getSampleKey(predicate)] ?? '');
  const results =
    values.length === 0
      ? [actual !== '' && actual !== 'false']
      : values.map(value => compareValue(predicate, actual, foldCase(value)));
  return combineResults(results, 'or', isNegated);
}

function evaluateOutline(outline: Outline, request: SampleRequest): boolean | undefined {
  switch (outline.type) {
    case 'constant':
      return outline.value;
    case 'code':
      return undefined;
    case 'predicate':
      return evaluatePredicate(outline.predicate, request);
    case 'group': {
      const results = outline.children.map(child => evaluateOutline(child, request));
      return combineResults(results, outline.operator, outline.isNegated);
    }
  }
}

/** Returns ordinary values of `field`, and those of `mentionedValues` that a request can have. */
function listSampleValues(field: FieldId, mentionedValues: string[], hostname = ''): string[] {
  if (field === 'path' || field === 'pathAndQuery' || field === 'fullUrl') {
    const root = field === 'fullUrl' ? `https://${hostname}/` : '/';
    return [
      root,
      `${root}sample`,
      ...mentionedValues.map(value => (value.startsWith(root) ? value : root + value)),
    ];
  }
  return [
    ...(FIELDS[field].kind === 'number' ? ['0', '99999'] : ['', 'sample']),
    ...mentionedValues,
  ];
}

/** Returns one result per combination of sample values, or none when there are too many. */
function evaluateSamples(outline: Outline, facts: RequestFacts): (boolean | undefined)[] {
  const predicates = listPredicates(outline)
    .map(({ predicate }) => predicate)
    .filter(({ field }) => facts[field] === undefined);
  let requests: SampleRequest[] = [facts];
  for (const [sampleKey, field] of new Map(
    predicates.map(predicate => [getSampleKey(predicate), predicate.field]),
  )) {
    const mentionedValues = predicates
      .filter(predicate => getSampleKey(predicate) === sampleKey)
      .flatMap(({ values }) => values);
    const sampleValues = [...new Set(listSampleValues(field, mentionedValues, facts.hostname))];
    if (requests.length * sampleValues.length > MAX_SAMPLE_COUNT) {
      return [];
    }
    requests = requests.flatMap(request =>
      sampleValues.map(value => ({ ...request, [sampleKey]: value })),
    );
  }
  return requests.map(request => evaluateOutline(outline, request));
}

export function matchesEveryRequest(outline: Outline, facts: RequestFacts): boolean {
  const results = evaluateSamples(outline, facts);
  return results.length > 0 && results.every(result => result === true);
}

export function matchesSomeRequest(outline: Outline, facts: RequestFacts): boolean {
  return evaluateSamples(outline, facts).includes(true);
}

export function matchesNoRequest(outline: Outline, facts: RequestFacts): boolean {
  const results = evaluateSamples(outline, facts);
  return results.length > 0 && results.every(result => result === false);
}
