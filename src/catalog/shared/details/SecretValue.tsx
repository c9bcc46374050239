import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';

import { IconButton, ListRow } from '../../../components';
import { useCopyToClipboard } from '../../../hooks';
import { getTranslator } from '../../../i18n';

const t = getTranslator('common');

export const MASKED_VALUE = '•'.repeat(16);

/** A masked row for a secret that is held in component state only. Place it in a `RowGroup`. */
export function SecretValue({ label, value }: { label: string; value: string }): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <ListRow
      title={label}
      subtitle={isRevealed ? value : MASKED_VALUE}
      subtitleVariant="mono"
      control={
        <>
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'secret.hide' : 'secret.show', { label })}
            onPress={() => setIsRevealed(!isRevealed)}
          />
          <IconButton
            icon={Copy}
            color="accent"
            label={t('copyValue', { label })}
            onPress={() => copyToClipboard(value)}
          />
        </>
      }
    />
  );
}
