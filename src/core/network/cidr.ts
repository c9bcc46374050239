import { IPv4, IPv6 } from 'ipaddr.js';

import { parseIpAddress, parseIpRange, type IpRange } from './ipAddress';

const ADDRESS_BIT_COUNTS = { 4: 32, 6: 128 };

/** Like `parseIpRange`, but a single address is a range of one. */
export function parseAddressOrRange(text: string): IpRange | null {
  const ipAddress = parseIpAddress(text);
  return parseIpRange(
    ipAddress ? `${ipAddress.address}/${ADDRESS_BIT_COUNTS[ipAddress.version]}` : text,
  );
}

export function countAddresses({ version, prefixLength }: IpRange): number {
  return 2 ** (ADDRESS_BIT_COUNTS[version] - prefixLength);
}

export function getFirstAddress({ cidr }: IpRange): string {
  return cidr.slice(0, cidr.indexOf('/'));
}

export function getLastAddress({ version, cidr }: IpRange): string {
  return (version === 4 ? IPv4 : IPv6).broadcastAddressFromCIDR(cidr).toString();
}
