const LINE_ENDING_PATTERN = /\r\n|\r|\n/g;

export function normalizeLineEndings(text: string): string {
  return text.replace(LINE_ENDING_PATTERN, '\n');
}

/**
 * Gives `editedText` the line endings of `originalText`, which a text input does not preserve.
 * Lines are matched from the end for as long as they are equal, and from the start otherwise.
 */
export function restoreLineEndings(originalText: string, editedText: string): string {
  if (!originalText.includes('\r')) {
    return editedText;
  }
  const endings: string[] = originalText.match(LINE_ENDING_PATTERN) ?? [];
  const originalLines = originalText.split(LINE_ENDING_PATTERN);
  const editedLines = editedText.split(LINE_ENDING_PATTERN);
  const addedLineCount = editedLines.length - originalLines.length;
  let suffixIndex = editedLines.length;
  while (
    suffixIndex > 0 &&
    editedLines[suffixIndex - 1] === originalLines[suffixIndex - 1 - addedLineCount]
  ) {
    suffixIndex -= 1;
  }
  return editedLines
    .map((line, index) => {
      const ending =
        endings[index >= suffixIndex ? index - addedLineCount : index] ?? endings[0] ?? '\n';
      return index === editedLines.length - 1 ? line : line + ending;
    })
    .join('');
}
