import type { ReactElement } from 'react';

import { RowGroup, ValueRow } from '../../../components';
import {
  countAddresses,
  getFirstAddress,
  getLastAddress,
  parseAddressOrRange,
} from '../../../core/network/cidr';
import { useCopyToClipboard } from '../../../hooks';
import { getTranslator } from '../../../i18n';

const t = getTranslator('tunnelRoutes');

/** Spells out the addresses that CIDR notation covers. It renders nothing for invalid text. */
export function AddressRangeRows({ network }: { network: string }): ReactElement | null {
  const copyToClipboard = useCopyToClipboard();
  const range = parseAddressOrRange(network);
  if (range === null) {
    return null;
  }
  const hasSeveralAddresses = countAddresses(range) > 1;
  return (
    <RowGroup>
      <ValueRow
        label={t('addresses.range')}
        value={range.cidr}
        isMonospace
        onCopy={copyToClipboard}
      />
      {hasSeveralAddresses && (
        <ValueRow label={t('addresses.first')} value={getFirstAddress(range)} isMonospace />
      )}
      {hasSeveralAddresses && (
        <ValueRow label={t('addresses.last')} value={getLastAddress(range)} isMonospace />
      )}
    </RowGroup>
  );
}
