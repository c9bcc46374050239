import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { FieldChangeList } from '../../components';
import { ScopedChangeButton, useConfirmChange } from '../../containers';
import type { ActivityEntry } from '../../core/activity/activityEntry';
import { useAppSelector } from '../../hooks';
import { getTranslator } from '../../i18n';
import { selectUndoAttempt } from '../../store/activity/activitySelectors';
import type { Change } from '../../store/changes/change';
import { getTargetName } from './entryPresentation';

const t = getTranslator('activity');

export function UndoButton({
  entry,
  change,
}: {
  entry: ActivityEntry;
  change: Change;
}): ReactElement {
  const confirmChange = useConfirmChange();
  const undoAttempt = useAppSelector(state => selectUndoAttempt(state, entry.id));

  function reviewUndo(): void {
    const { fieldChanges = [] } = change;
    const targetName = getTargetName(entry);
    confirmChange({
      change,
      icon: Undo2,
      title: t('undo.confirmTitle'),
      message: t('undo.confirmMessage', { summary: entry.summary, targetName }),
      emphasis: [entry.summary, targetName],
      details: <FieldChangeList fieldChanges={fieldChanges} />,
      warning: undoAttempt?.isOutcomeUnknown ? t('undo.unconfirmedWarning') : undefined,
      // Undoing a creation deletes the resource.
      isDestructive:
        fieldChanges.length > 0 && fieldChanges.every(({ after }) => after === undefined),
      confirmLabel: t('undo.confirmLabel'),
      successMessage: t('undo.done'),
    });
  }

  return (
    <ScopedChangeButton
      scope={change.scope}
      permission={change.permission}
      label={t('undo.action')}
      icon={Undo2}
      isLoading={undoAttempt?.result === 'pending'}
      onPress={reviewUndo}
    />
  );
}
