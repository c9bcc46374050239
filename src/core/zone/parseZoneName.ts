import { extractHostname } from '../network/hostname';

/** Returns the Punycode domain of a typed name or a pasted URL, without `www.` and the port. */
export function parseZoneName(text: string): string | null {
  const hostname = extractHostname(text.replace(/:\d+(?=[/?#]|\s*$)/, ''));
  return hostname?.includes('.') && !hostname.includes('_')
    ? hostname.replace(/^(www\.)+(?=.+\.)/, '')
    : null;
}
