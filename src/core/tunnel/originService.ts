import { normalizeHostname } from '../network/hostname';
import { parseIpAddress } from '../network/ipAddress';
import { removeInvisibleCharacters } from '../text/invisibleCharacters';

export const SERVICE_PROTOCOLS = ['http', 'https', 'ssh', 'rdp', 'tcp', 'other'] as const;

/** With the protocol `other`, `address` is the whole service, such as `unix:/run/app.sock`. */
interface OriginService {
  protocol: (typeof SERVICE_PROTOCOLS)[number];
  address: string;
}

const ADDRESS_PATTERN = /^(?:([a-z][a-z\d+]*):\/\/)?(\[[^\]]+\]|[^:/]+)(?::(\d{1,5}))?\/?$/i;
const BUILT_IN_SERVICE_PATTERN =
  /^(unix(\+tls)?:\S+|http_status:[1-5]\d\d|hello[_-]world|bastion|socks-proxy)$/;
const MAX_PORT = 65_535;

export function splitService(service: string): OriginService {
  const protocol = SERVICE_PROTOCOLS.find(name => service.startsWith(`${name}://`));
  return protocol
    ? { protocol, address: service.slice(`${protocol}://`.length) }
    : { protocol: 'other', address: service };
}

function normalizeHost(host: string): string | null {
  const ipAddress = parseIpAddress(host.replace(/^\[(.*)\]$/, '$1'));
  if (ipAddress === null) {
    return normalizeHostname(host);
  }
  return ipAddress.version === 6 ? `[${ipAddress.address}]` : ipAddress.address;
}

/** A scheme in `address` overrides `protocol`. A path is invalid, because cloudflared rejects it. */
export function buildService({ protocol, address }: OriginService): string | null {
  const text = removeInvisibleCharacters(address).trim();
  if (BUILT_IN_SERVICE_PATTERN.test(text)) {
    return text;
  }
  const [, scheme = protocol, hostText = '', port] = ADDRESS_PATTERN.exec(text) ?? [];
  const host = normalizeHost(hostText);
  if (host === null || scheme === 'other' || Number(port) === 0 || Number(port) > MAX_PORT) {
    return null;
  }
  return `${scheme.toLowerCase()}://${host}${port === undefined ? '' : `:${port}`}`;
}
