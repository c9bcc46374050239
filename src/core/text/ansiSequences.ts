const ESCAPE = '\u001B';
const CONTROL_SEQUENCE_PATTERN = new RegExp(`${ESCAPE}\\[[0-9;?]*[A-Za-z]`, 'g');

/** Removes the color and cursor sequences of terminal output. */
export function removeAnsiSequences(text: string): string {
  return text.replace(CONTROL_SEQUENCE_PATTERN, '');
}
