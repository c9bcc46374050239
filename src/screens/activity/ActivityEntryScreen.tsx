import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/history';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import {
  Banner,
  Button,
  DetailSkeleton,
  MessageState,
  ResourceHeading,
  Screen,
} from '../../components';
import { MissingPermissionNotice } from '../../containers';
import type { ActivityEntry } from '../../core/activity/activityEntry';
import {
  useAppDispatch,
  useAppSelector,
  useCopyToClipboard,
  useScreenTitle,
  useServices,
} from '../../hooks';
import { getTranslator } from '../../i18n';
import { describeEntryFailure } from '../../i18n/describeActivity';
import { formatRelativeTime } from '../../i18n/format';
import { selectActivityEntry, selectUndoAttempt } from '../../store/activity/activitySelectors';
import { selectConnections } from '../../store/connections/connectionsSlice';
import { navigationRequested } from '../../store/navigation/navigationRequestSlice';
import type { ScreenProps } from '../../types/routes';
import { formatConnectionLabel, getEntryAppearance, RETENTION_NOTICE } from './entryPresentation';
import { ChangedValueSections, EntryDetailsSection, RelatedEntrySection } from './EntrySections';
import { UndoButton } from './UndoButton';
import { UnreadableActivityState } from './UnreadableActivityState';
import { useUndoAvailability } from './useUndoAvailability';

const t = getTranslator('activity');

function FailureBanner({ entry }: { entry: ActivityEntry }): ReactElement | null {
  const copyToClipboard = useCopyToClipboard();
  const failure = describeEntryFailure(entry);
  if (failure === null) {
    return null;
  }
  const { reference, ...texts } = failure;
  return (
    <Banner
      {...texts}
      tone={entry.isOutcomeUnknown ? 'warning' : 'danger'}
      action={
        reference
          ? { label: reference, icon: Copy, onPress: () => copyToClipboard(reference) }
          : undefined
      }
    />
  );
}

function EntryDetail({ entry }: { entry: ActivityEntry }): ReactElement {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const label = formatConnectionLabel(entry, useAppSelector(selectConnections));
  const undoAttempt = useAppSelector(state => selectUndoAttempt(state, entry.id));
  const undoneEntry = useAppSelector(state => selectActivityEntry(state, entry.undoneEntryId));
  const { change, blocker } = useUndoAvailability(entry);
  const undoErrorKind = undoAttempt?.error?.kind;

  function switchConnection(): void {
    dispatch(
      navigationRequested({
        connectionId: entry.connectionId,
        destination: { type: 'activityEntry', entryId: entry.id },
      }),
    );
  }

  const footer =
    blocker === 'otherConnection' ? (
      <Button
        label={t('undo.switchConnection', { label })}
        icon={ArrowLeftRight}
        variant="tinted"
        onPress={switchConnection}
      />
    ) : (
      change && <UndoButton entry={entry} change={change} />
    );

  return (
    <Screen footer={footer}>
      <ResourceHeading
        {...getEntryAppearance(entry, undoAttempt)}
        title={entry.summary}
        caption={formatRelativeTime(entry.at, clock.getTime())}
      />
      <FailureBanner entry={entry} />
      {(undoErrorKind === 'conflict' || undoErrorKind === 'notFound') && (
        <Banner
          tone="warning"
          title={t('undo.conflict.title')}
          message={t('undo.conflict.message')}
        />
      )}
      <ChangedValueSections entry={entry} />
      {blocker !== undefined && undoneEntry === undefined && (
        <Banner tone="neutral" icon={Undo2} message={t(`undo.notes.${blocker}`, { label })} />
      )}
      {undoneEntry && <RelatedEntrySection title={t('undo.originalSection')} entry={undoneEntry} />}
      {undoAttempt && (
        <RelatedEntrySection
          title={t(blocker === 'undone' ? 'undo.undoneSection' : 'undo.attemptSection')}
          entry={undoAttempt}
        />
      )}
      <EntryDetailsSection entry={entry} />
      {change && <MissingPermissionNotice scope={change.scope} permission={change.permission} />}
    </Screen>
  );
}

export function ActivityEntryScreen({ route }: ScreenProps<'ActivityEntry'>): ReactElement {
  const status = useAppSelector(state => state.activity.status);
  const entry = useAppSelector(state => selectActivityEntry(state, route.params.entryId));
  useScreenTitle(t('entry.title'));

  if (entry !== undefined) {
    return <EntryDetail key={entry.id} entry={entry} />;
  }
  return (
    <Screen>
      {status === 'loading' && <DetailSkeleton />}
      {status === 'unreadable' && <UnreadableActivityState />}
      {status === 'loaded' && (
        <MessageState
          icon={History}
          tone="neutral"
          title={t('entry.missingTitle')}
          message={RETENTION_NOTICE}
        />
      )}
    </Screen>
  );
}
