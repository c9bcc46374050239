import { ApiError } from '../../http/errors';

const MALFORMED_BODY = { code: 10012, message: 'could not parse the multipart body' };

/** Returns the exact bytes of each part by name. `Request.formData` decodes them as text. */
export function parseMultipartBody(body: Buffer, contentType: string): Map<string, Buffer> {
  const boundary = /boundary="?([^";]+)/.exec(contentType)?.[1];
  // Latin-1 maps each byte to one character and back.
  const [, ...sections] = `\r\n${body.toString('latin1')}`.split(`\r\n--${boundary ?? ''}`);
  if (boundary === undefined || !sections.pop()?.startsWith('--')) {
    throw new ApiError(400, MALFORMED_BODY);
  }
  return new Map(
    sections.map(section => {
      const [, headers = '', content] = /^\r\n(.*?)\r\n\r\n(.*)$/s.exec(section) ?? [];
      const name = /; name="([^"]+)"/.exec(headers)?.[1];
      if (name === undefined || content === undefined) {
        throw new ApiError(400, MALFORMED_BODY);
      }
      return [name, Buffer.from(content, 'latin1')];
    }),
  );
}
