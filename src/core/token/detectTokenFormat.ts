export type TokenFormat = 'user' | 'account' | 'legacy' | 'globalApiKey' | 'malformed';

// Far above any token's length; it rejects an accidentally pasted document without a request.
const MAX_HEADER_VALUE_LENGTH = 2048;

export function detectTokenFormat(token: string): TokenFormat {
  if (token.length > MAX_HEADER_VALUE_LENGTH || !/^[\w.~+/=-]+$/.test(token)) {
    return 'malformed';
  }
  if (token.startsWith('cfk_') || /^[0-9a-f]{37,45}$/.test(token)) {
    return 'globalApiKey';
  }
  if (token.startsWith('cfat_')) {
    return 'account';
  }
  return token.startsWith('cfut_') ? 'user' : 'legacy';
}
