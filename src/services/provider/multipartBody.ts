import { nanoid } from '@reduxjs/toolkit';

import type { ProviderRequest } from './client/transport';

/**
 * Encodes text `fields` as a string, which every HTTP stack sends as UTF-8. `FormData` is not used,
 * because some of its implementations rewrite line endings.
 */
export function encodeMultipartBody(
  fields: Record<string, string | undefined>,
): Pick<ProviderRequest, 'body' | 'headers'> {
  const boundary = `edgehelm-${nanoid(32)}`;
  const parts = Object.entries(fields).flatMap(([name, text]) =>
    text === undefined
      ? []
      : `--${boundary}\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${text}\r\n`,
  );
  return {
    body: `${parts.join('')}--${boundary}--\r\n`,
    headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
  };
}
