// Soft hyphen, zero-width characters, bidirectional controls and the byte order mark.
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}
