import { extractHostname } from '../network/hostname';
import { parseIpAddress, parseIpRange } from '../network/ipAddress';
import { removeInvisibleCharacters } from '../text/invisibleCharacters';
import { canIgnoreCase, FIELDS, isTextField, type FieldId, type Predicate } from './predicate';
import { parseUnquotedMember } from './tokenize';

/** A predicate while it is edited. */
export interface ConditionRow extends Omit<Predicate, 'values'> {
  /** The value as typed, or several values with separators. */
  text: string;
}

type RowErrorCode =
  | 'missingKey'
  | 'invalidHeaderName'
  | 'missingValue'
  | 'multilineValue'
  | 'missingChoice'
  | 'invalidIp'
  | 'invalidNumber'
  | 'invalidAsn'
  | 'invalidHostname'
  | 'invalidPath'
  | 'queryInPath'
  | 'invalidUrl';

export interface RowError {
  code: RowErrorCode;
  /** The value that is invalid. */
  value?: string;
}

export const HEADER_NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]+$/;

// Whitespace can be a significant part of these values.
const VERBATIM_FIELDS: FieldId[] = ['userAgent', 'cookie', 'header', 'namedCookie'];
// Lone surrogates are excluded, because `encodeURI` throws for them.
const UNENCODED_CHARACTER_PATTERN = /[ \u0080-\uD7FF\uE000-\u{10FFFF}]/gu;

export function createConditionRow(
  field: FieldId,
  overrides?: Partial<ConditionRow>,
): ConditionRow {
  return {
    field,
    key: '',
    operator: 'is',
    isNegated: false,
    ignoresCase: false,
    text: '',
    ...overrides,
  };
}

/** The values of these fields hold no space or comma, so either can separate them. */
export function hasSingleWordValues(field: FieldId): boolean {
  return !isTextField(field) || field === 'hostname' || field === 'extension';
}

export function isVerbatimRow({ field, operator }: ConditionRow): boolean {
  return operator === 'regex' || VERBATIM_FIELDS.includes(field);
}

export function toConditionRow({ values, ...predicate }: Predicate): ConditionRow {
  return { ...predicate, text: values.join(hasSingleWordValues(predicate.field) ? ', ' : '\n') };
}

export function splitRowText({ field, operator, text }: ConditionRow): string[] {
  const isList = operator === 'oneOf' || (operator === 'is' && !isTextField(field));
  const separator = hasSingleWordValues(field) ? /[\s,;]+/ : /[\r\n]+/;
  return (isList ? text.split(separator) : [text]).filter(value => value !== '');
}

/** Percent-encodes the characters that a browser encodes before it sends `path`. */
export function encodeRequestPath(path: string): string {
  return path.replace(UNENCODED_CHARACTER_PATTERN, encodeURI);
}

function normalizePathStart(value: string, field: 'path' | 'pathAndQuery'): string | RowError {
  const path = value.replace(/^https?:\/\/[^/?#]+\/?/i, '/');
  if (!path.startsWith('/')) {
    return { code: 'invalidPath', value };
  }
  return field === 'path' && /[?#]/.test(path)
    ? { code: 'queryInPath', value }
    : encodeRequestPath(path);
}

/** A request's URL has a lowercase origin and a path of at least `/`. */
function normalizeUrlStart(value: string, isWholeValue: boolean): string | RowError {
  const [, origin, path = ''] = /^(https?:\/*[^/?]*)([^]*)$/i.exec(value) ?? [];
  if (origin === undefined) {
    return { code: 'invalidUrl', value };
  }
  const needsRootPath = !path.startsWith('/') && (isWholeValue || path !== '');
  return origin.toLowerCase() + encodeRequestPath(needsRootPath ? `/${path}` : path);
}

function normalizeIp(value: string): string | RowError {
  const member = parseUnquotedMember(value);
  if (member?.type === 'range' && member.from.type === 'ip') {
    return value;
  }
  return (
    parseIpAddress(value)?.address ?? parseIpRange(value)?.cidr ?? { code: 'invalidIp', value }
  );
}

function normalizeNumber(value: string, { field, operator }: ConditionRow): string | RowError {
  const pattern = operator === 'is' ? /^\d{1,10}(\.\.\d{1,10})?$/ : /^\d{1,10}$/;
  // The provider reads a leading zero as octal.
  return pattern.test(value)
    ? value.split('..').map(Number).join('..')
    : { code: field === 'asn' ? 'invalidAsn' : 'invalidNumber', value };
}

function normalizeValue(value: string, row: ConditionRow): string | RowError {
  if (/[\r\n]/.test(value)) {
    return { code: 'multilineValue' };
  }
  const isWholeValue = row.operator === 'is' || row.operator === 'oneOf';
  const isAnchoredAtStart = isWholeValue || row.operator === 'startsWith';
  switch (row.field) {
    case 'hostname':
      return isWholeValue
        ? (extractHostname(value) ?? { code: 'invalidHostname', value })
        : value.toLowerCase();
    case 'path':
    case 'pathAndQuery':
      return isAnchoredAtStart ? normalizePathStart(value, row.field) : encodeRequestPath(value);
    case 'fullUrl':
      return isAnchoredAtStart ? normalizeUrlStart(value, isWholeValue) : value;
    case 'query':
      return isAnchoredAtStart ? value.replace(/^\?(?=.)/, '') : value;
    case 'extension':
      return value.replace(/^\*?\.(?=.)/, '').toLowerCase();
    case 'ip':
      return row.operator === 'inList' ? value : normalizeIp(value);
    default:
      return FIELDS[row.field].kind === 'number' ? normalizeNumber(value, row) : value;
  }
}

/** Returns the values that `originals` compare in the same way as `row` does. */
function listOriginalValues(row: ConditionRow, originals: readonly Predicate[]): Set<string> {
  const getBaseOperator = ({ operator }: Pick<Predicate, 'operator'>): string =>
    operator === 'oneOf' ? 'is' : operator;
  return new Set(
    originals
      .filter(
        original =>
          original.field === row.field &&
          original.key === row.key &&
          getBaseOperator(original) === getBaseOperator(row),
      )
      .flatMap(({ values }) => values),
  );
}

function normalizeValues(row: ConditionRow, originalValues: Set<string>): (string | RowError)[] {
  if (row.text === '' && row.operator === 'is' && originalValues.has('')) {
    return [''];
  }
  if (isVerbatimRow(row)) {
    return splitRowText(row);
  }
  const text = row.field === 'asn' ? row.text.replace(/\bASN?\s*(?=\d)/gi, '') : row.text;
  return splitRowText({ ...row, text }).flatMap(value => {
    const cleanValue = removeInvisibleCharacters(value).trim();
    const originalValue = [value, cleanValue].find(
      candidate => candidate !== '' && originalValues.has(candidate),
    );
    return originalValue ?? (cleanValue === '' ? [] : normalizeValue(cleanValue, row));
  });
}

function normalizeKey({ field, key }: ConditionRow): string | RowError {
  const name = removeInvisibleCharacters(key).trim();
  if (name === '') {
    return { code: 'missingKey' };
  }
  if (field !== 'header') {
    return name;
  }
  const headerName = name.replace(/:$/, '').toLowerCase();
  return HEADER_NAME_PATTERN.test(headerName) ? headerName : { code: 'invalidHeaderName' };
}

/** A value that `originals` already have is neither validated nor normalized. */
export function parseConditionRow(
  row: ConditionRow,
  originals: readonly Predicate[],
): Predicate | RowError {
  const { field, operator, isNegated } = row;
  const { kind } = FIELDS[field];
  const key = kind === 'map' ? normalizeKey(row) : '';
  if (typeof key !== 'string') {
    return key;
  }
  const predicate = {
    field,
    key,
    operator,
    isNegated,
    ignoresCase: row.ignoresCase && canIgnoreCase(row),
  };
  if (kind === 'boolean' || operator === 'exists') {
    return { ...predicate, values: [] };
  }
  const results = normalizeValues(row, listOriginalValues(row, originals));
  if (results.length === 0) {
    return { code: kind === 'choice' || operator === 'inList' ? 'missingChoice' : 'missingValue' };
  }
  const error = results.find(result => typeof result !== 'string');
  return (
    error ?? {
      ...predicate,
      values: [...new Set(results.filter(result => typeof result === 'string'))],
    }
  );
}
