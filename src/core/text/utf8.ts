/** Returns `null` when `bytes` is not valid UTF-8. Hermes has no `TextDecoder`. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  const percentEncoded = Array.from(bytes, byte => `%${byte.toString(16).padStart(2, '0')}`);
  try {
    return decodeURIComponent(percentEncoded.join(''));
  } catch {
    return null;
  }
}
