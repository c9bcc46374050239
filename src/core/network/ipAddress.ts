import { IPv4, IPv6 } from 'ipaddr.js';

import { removeInvisibleCharacters } from '../text/invisibleCharacters';

export interface IpAddress {
  version: 4 | 6;
  /** The canonical text form. */
  address: string;
}

export interface IpRange {
  version: 4 | 6;
  prefixLength: number;
  /** The canonical CIDR notation, with the host bits cleared. */
  cidr: string;
}

const MAX_ADDRESS_LENGTH = 45;

/** Rejects the octal, hexadecimal and short IPv4 forms, and IPv6 zone identifiers. */
export function parseIpAddress(input: string): IpAddress | null {
  const text = removeInvisibleCharacters(input).trim();
  if (text.length > MAX_ADDRESS_LENGTH) {
    return null;
  }
  if (IPv4.isValidFourPartDecimal(text)) {
    return { version: 4, address: text };
  }
  if (IPv6.isValid(text) && !text.includes('%')) {
    return { version: 6, address: IPv6.parse(text).toRFC5952String() };
  }
  return null;
}

export function parseIpRange(input: string): IpRange | null {
  const [addressText = '', prefixText = '', ...extraParts] =
    removeInvisibleCharacters(input).split('/');
  const ipAddress = parseIpAddress(addressText);
  if (ipAddress === null || extraParts.length > 0 || !/^\d{1,3}$/.test(prefixText.trim())) {
    return null;
  }
  const { version, address } = ipAddress;
  const prefixLength = Number(prefixText);
  if (prefixLength > (version === 4 ? 32 : 128)) {
    return null;
  }
  const network = (version === 4 ? IPv4 : IPv6).networkAddressFromCIDR(
    `${address}/${prefixLength}`,
  );
  return { version, prefixLength, cidr: `${network.toString()}/${prefixLength}` };
}
