import { ERROR_CODE, getGenericPassword, type GetOptions } from 'react-native-keychain';

// Android reports a failed AES-GCM tag check, the result of a lost Keystore key, as INTERNAL_ERROR.
const DECRYPTION_ERROR_CODES = [
  ERROR_CODE.AUTH_INVALIDATED,
  ERROR_CODE.INTERNAL_ERROR,
  ERROR_CODE.STORAGE_ACCESS_ERROR,
];

export function hasErrorCode(error: unknown, code: ERROR_CODE): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/** Resolves `null` when the entry is missing or cannot be decrypted. Other errors reject. */
export async function readPassword(options: GetOptions): Promise<string | null> {
  try {
    const credentials = await getGenericPassword(options);
    return credentials ? credentials.password : null;
  } catch (error) {
    if (DECRYPTION_ERROR_CODES.some(code => hasErrorCode(error, code))) {
      return null;
    }
    throw error;
  }
}
