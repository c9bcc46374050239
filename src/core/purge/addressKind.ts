/**
 * - `url` has a scheme, or starts with `//`.
 * - `host` starts with a hostname.
 * - `path` starts with `/` or `./`.
 * - `file` has none of these, but ends in a file extension.
 */
export type AddressKind = 'url' | 'host' | 'path' | 'file';

// None of these is a top-level domain, so `logo.png` cannot be a hostname.
const FILE_EXTENSION_PATTERN =
  /\.(avif|bmp|css|csv|docx?|eot|gif|gz|html?|ico|jpe?g|[cm]?js|json|m3u8|mp[34]|ogg|otf|pdf|php|png|pptx?|rss|svg|tiff?|ttf|txt|wasm|wav|web[mp]|webmanifest|woff2?|xlsx?|xml)$/i;
const EXTENSION_OR_DOMAIN_PATTERN = /^[^/]+\.(ai|map|md|mov|py|sh|zip)$/i;
const SCHEME_PATTERN = /^(https?:|[a-z][a-z\d+.-]*:\/\/|\/\/[^/])/i;
const TOP_LEVEL_DOMAIN_PATTERN = /^([a-z\u00A1-\uFFFF]{2,}|xn--[a-z\d-]+)(:\d+)?\*?$/i;

export function hasFileExtension(text: string): boolean {
  return FILE_EXTENSION_PATTERN.test(text);
}

/** Whether `text` is valid both as a hostname and as a file name, like `archive.zip`. */
export function isHostnameOrFileName(text: string): boolean {
  return EXTENSION_OR_DOMAIN_PATTERN.test(text);
}

function isHostnameLike(authority: string): boolean {
  const labels = authority.replace(/\.(:\d+)?$/, '$1').split('.');
  return (
    labels.length > 1 &&
    labels[0] !== '' &&
    !/[@=]/.test(authority) &&
    !hasFileExtension(authority) &&
    TOP_LEVEL_DOMAIN_PATTERN.test(labels.at(-1) ?? '')
  );
}

/** Classifies `text` by its shape, without validating it. Returns `null` for any other word. */
export function getAddressKind(text: string): AddressKind | null {
  if (SCHEME_PATTERN.test(text)) {
    return 'url';
  }
  if (/^\.?\/(?!\/)/.test(text)) {
    return 'path';
  }
  const [location = ''] = text.split(/[?#]/, 1);
  const [authority = ''] = location.split('/', 1);
  if (isHostnameLike(authority)) {
    return 'host';
  }
  return hasFileExtension(location) ? 'file' : null;
}
