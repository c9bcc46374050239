import { unparse } from 'papaparse';

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
const RECORD_SEPARATOR = '\r\n';
// Some spreadsheets trim leading whitespace, or accept the full-width forms of = + - and @.
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@\uFF1D\uFF0B\uFF0D\uFF20])/;
// Excel's limit is 32,767. A longer cell overflows into the next row.
const MAX_CELL_LENGTH = 32_000;

function truncateCell(text: string): string {
  if (text.length <= MAX_CELL_LENGTH) {
    return text;
  }
  return `${text.slice(0, MAX_CELL_LENGTH).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/** Encodes `rows` as RFC 4180 text. A cell that could run as a formula gets a leading apostrophe. */
export function encodeCsv(rows: readonly (readonly string[])[]): string {
  const records = unparse(
    rows.map(row => row.map(truncateCell)),
    { quotes: true, newline: RECORD_SEPARATOR, escapeFormulae: FORMULA_PATTERN },
  );
  return BYTE_ORDER_MARK + records + RECORD_SEPARATOR;
}
