import { decodeUtf8 } from '../text/utf8';

/** A larger text makes a native input lag on every keystroke. */
export const MAX_EDITABLE_BYTE_COUNT = 32_000;

const TEXT_PREVIEW_BYTE_COUNT = 600;
const BINARY_PREVIEW_BYTE_COUNT = 64;
const TEXT_CONTROL_BYTES = [0x09, 0x0a, 0x0d];

export interface KvValue {
  /** An `oversized` value was not downloaded, so its `text` is empty. */
  format: 'text' | 'largeText' | 'binary' | 'oversized';
  /** Absent when the provider does not report the size of an `oversized` value. */
  byteCount: number | undefined;
  /** The exact value for `text`, its start for `largeText`, and its start in hex for `binary`. */
  text: string;
}

// A text input drops or replaces control characters, so a value that has any counts as binary.
function decodeText(bytes: Uint8Array): string | null {
  return bytes.every(byte => byte >= 0x20 || TEXT_CONTROL_BYTES.includes(byte))
    ? decodeUtf8(bytes)
    : null;
}

function sliceTextPreview(bytes: Uint8Array): Uint8Array {
  let endIndex = TEXT_PREVIEW_BYTE_COUNT;
  const isContinuationByte = (byte = 0): boolean => byte >= 0x80 && byte < 0xc0;
  while (endIndex > 1 && isContinuationByte(bytes[endIndex])) {
    endIndex -= 1;
  }
  return bytes.subarray(0, endIndex);
}

/** Decodes at most `MAX_EDITABLE_BYTE_COUNT` bytes, however large `bytes` is. */
export function decodeKvValue(bytes: Uint8Array): KvValue {
  const byteCount = bytes.length;
  const isLarge = byteCount > MAX_EDITABLE_BYTE_COUNT;
  const text = decodeText(isLarge ? sliceTextPreview(bytes) : bytes);
  if (text !== null) {
    return { format: isLarge ? 'largeText' : 'text', byteCount, text };
  }
  const hexBytes = Array.from(bytes.subarray(0, BINARY_PREVIEW_BYTE_COUNT), byte =>
    byte.toString(16).padStart(2, '0'),
  );
  return { format: 'binary', byteCount, text: hexBytes.join(' ') };
}

/** Returns `Infinity` when `text` has a lone surrogate, which UTF-8 cannot encode. */
export function measureUtf8Length(text: string): number {
  try {
    return encodeURIComponent(text).replace(/%../g, '_').length;
  } catch {
    return Infinity;
  }
}

export function isJsonText(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}
