import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { Button, ListRow } from '../../components';
import type { Zone } from '../../core/zone/zone';
import { useChangeAvailability, useZoneScope } from '../../hooks';
import { getTranslator } from '../../i18n';
import { describeChangeBlocker } from '../../i18n/describeError';
import { PURGE_PERMISSION } from './purgeChange';

const t = getTranslator('purge');

interface PurgeShortcutRowProps {
  zone: Zone;
  title: string;
  subtitle: string;
  onOpen: () => void;
  onPurge: () => void;
}

/** A purge that one tap confirms. Place it in a section with the Edit label. */
export function PurgeShortcutRow({
  zone,
  title,
  subtitle,
  onOpen,
  onPurge,
}: PurgeShortcutRowProps): ReactElement {
  const reason = describeChangeBlocker(useChangeAvailability(useZoneScope(zone), PURGE_PERMISSION));
  return (
    <ListRow
      icon={Zap}
      title={title}
      subtitle={reason === undefined ? subtitle : `${subtitle}\n${reason}`}
      hasChevron={false}
      onPress={onOpen}
      control={
        <Button
          variant="tinted"
          size="compact"
          label={t('saved.purge')}
          accessibilityLabel={t('purgeSubject', { subject: title })}
          accessibilityHint={reason}
          isDisabled={reason !== undefined}
          onPress={onPurge}
        />
      }
    />
  );
}
