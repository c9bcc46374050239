import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import {
  Button,
  HStack,
  IconTile,
  ListRow,
  RowGroup,
  Sheet,
  Text,
  VStack,
} from '../../../components';
import { ScopedChangeButton } from '../../../containers';
import { useZoneScope } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatRecentTime, joinDetails } from '../../../i18n/format';
import {
  formatPurgeSubject,
  getPurgeStatus,
  PURGE_STATUS_TONES,
  type PurgeAttempt,
} from '../presentation';
import { PURGE_PERMISSION } from '../purgeChange';
import { useIsPurgeSaved } from '../saved/useSavedPurges';
import { PurgeErrorBanner } from './PurgeErrorBanner';
import type { PurgeSheetProps } from './purgeSheetProps';
import { RequestDetails } from './RequestDetails';

const t = getTranslator('purge');
const tCommon = getTranslator('common');

const STATUS_ICONS = {
  pending: Hourglass,
  accepted: Check,
  failed: X,
  unknown: CircleQuestionMark,
};

interface PurgeResultSheetProps extends PurgeSheetProps {
  attempt: PurgeAttempt;
  footer: ReactElement;
  onShowCauses: () => void;
}

interface FooterProps extends Pick<PurgeResultSheetProps, 'zone' | 'attempt'> {
  onSave: () => void;
}

export function AcceptedPurgeFooter({
  zone,
  attempt,
  onSave,
  onDone,
}: FooterProps & { onDone: () => void }): ReactElement {
  const isSaved = useIsPurgeSaved(zone, attempt.purge);
  return (
    <>
      <Button label={tCommon('done')} onPress={onDone} />
      {!isSaved && (
        <Button variant="secondary" icon={Bookmark} label={t('result.save')} onPress={onSave} />
      )}
    </>
  );
}

export function RecentPurgeFooter({
  zone,
  attempt,
  onSave,
  onRepeat,
  onEdit,
}: FooterProps & { onRepeat: () => void; onEdit: () => void }): ReactElement {
  const isSaved = useIsPurgeSaved(zone, attempt.purge);
  return (
    <>
      <ScopedChangeButton
        scope={useZoneScope(zone)}
        permission={PURGE_PERMISSION}
        label={t('result.repeat')}
        onPress={onRepeat}
      />
      <HStack align="stretch">
        <VStack isFlexible>
          <Button variant="secondary" icon={Pencil} label={t('result.edit')} onPress={onEdit} />
        </VStack>
        {!isSaved && (
          <VStack isFlexible>
            <Button variant="secondary" icon={Bookmark} label={tCommon('save')} onPress={onSave} />
          </VStack>
        )}
      </HStack>
    </>
  );
}

/** The outcome of one attempt. The provider only accepts a purge, so nothing here says "verified". */
export function PurgeResultSheet({
  zone,
  attempt,
  onShowCauses,
  ...sheetProps
}: PurgeResultSheetProps): ReactElement {
  const { purge: request, error } = attempt;
  const status = getPurgeStatus(attempt);
  const title = t(`result.titles.${status}`);
  return (
    <Sheet {...sheetProps} accessibilityLabel={title}>
      <VStack gap="sm" align="center">
        <IconTile icon={STATUS_ICONS[status]} tone={PURGE_STATUS_TONES[status]} size="hero" />
        <VStack gap="xxs" align="center">
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text variant="secondary" color="textMuted" align="center">
            {joinDetails(
              t('result.subtitle', {
                subject: formatPurgeSubject(request),
                zoneName: zone.displayName,
              }),
              request.isInvalidation && t('options.invalidationSummary'),
              formatRecentTime(attempt.at),
            )}
          </Text>
        </VStack>
      </VStack>
      {attempt.result === 'failure' && <PurgeErrorBanner error={error} />}
      {status === 'accepted' && (
        <RowGroup>
          <ListRow
            icon={CircleQuestionMark}
            iconTone="neutral"
            title={t('staleCauses.title')}
            onPress={onShowCauses}
          />
        </RowGroup>
      )}
      <RequestDetails request={request} />
    </Sheet>
  );
}
