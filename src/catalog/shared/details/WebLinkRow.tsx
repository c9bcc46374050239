import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { IconButton, ListRow, type ListRowProps } from '../../../components';
import { useCopyToClipboard, useOpenUrl } from '../../../hooks';
import { getTranslator } from '../../../i18n';

const tCommon = getTranslator('common');

/** Opens `address`, a hostname or an HTTPS URL, in the browser, and offers to copy it. */
export function WebLinkRow({
  address,
  ...rowProps
}: { address: string } & Pick<ListRowProps, 'subtitle' | 'status'>): ReactElement {
  const openUrl = useOpenUrl();
  const copyToClipboard = useCopyToClipboard();
  const label = address.replace(/^https:\/\//, '');
  const url = `https://${label}`;
  return (
    <ListRow
      {...rowProps}
      title={label}
      titleVariant="mono"
      titleColor="accent"
      hasChevron={false}
      touchableProps={{ role: 'link' }}
      onPress={() => openUrl(url)}
      control={
        <IconButton
          icon={Copy}
          label={tCommon('copyValue', { label })}
          onPress={() => copyToClipboard(url)}
        />
      }
    />
  );
}
