import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, RowGroup, Sheet, Text, VStack } from '../../../components';
import { ScopedChangeButton } from '../../../containers';
import type { PurgeRequest } from '../../../core/purge/purgeRequest';
import { listStaleCauses } from '../../../core/purge/staleCauses';
import { useZoneScope } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { spacing } from '../../../theme';
import { formatPurgeAction } from '../presentation';
import { PURGE_PERMISSION } from '../purgeChange';
import type { PurgeSheetProps } from './purgeSheetProps';

const t = getTranslator('purge');
const tCommon = getTranslator('common');

interface StaleCausesSheetProps extends PurgeSheetProps {
  /** The purge that was accepted. */
  request: PurgeRequest;
  onPurge: (nextRequest: PurgeRequest) => void;
}

export function StaleCausesSheet({
  zone,
  request,
  onPurge,
  ...sheetProps
}: StaleCausesSheetProps): ReactElement {
  const scope = useZoneScope(zone);
  return (
    <Sheet
      {...sheetProps}
      title={t('staleCauses.title')}
      footer={<Button variant="secondary" label={tCommon('done')} onPress={sheetProps.onClose} />}
    >
      <RowGroup>
        {listStaleCauses(request, zone.name).map(({ code, nextRequest }) => (
          <VStack key={code} gap="sm" align="flex-start" style={styles.cause}>
            <VStack accessible gap="xxs" style={styles.texts}>
              <Text isStrong>{t(`staleCauses.${code}.title`)}</Text>
              <Text variant="secondary" color="textMuted">
                {t(`staleCauses.${code}.message`)}
              </Text>
            </VStack>
            {nextRequest && (
              <ScopedChangeButton
                scope={scope}
                permission={PURGE_PERMISSION}
                variant="tinted"
                size="compact"
                icon={Zap}
                label={formatPurgeAction(nextRequest)}
                onPress={() => onPurge(nextRequest)}
              />
            )}
          </VStack>
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cause: { paddingHorizontal: spacing.card, paddingVertical: spacing.md },
  texts: { alignSelf: 'stretch' },
});
