import { useState, type ReactElement } from 'react';

import { Banner, ConfirmDialog } from '../../components';
import { useAppDispatch, useAppSelector, useExclusiveTask, useToast } from '../../hooks';
import { getTranslator } from '../../i18n';
import { repairActivity } from '../../store/activity/loadActivity';
import { activityRepairDismissed } from '../../store/persistence/storageStatusSlice';

const t = getTranslator('device');

/** Opens after each failed read of the log: at launch, on Retry, and when a change is refused. */
export function ActivityRepairDialog(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { isRunning, runTask } = useExclusiveTask();
  const isUnreadable = useAppSelector(state => state.activity.status === 'unreadable');
  const isDismissed = useAppSelector(state => state.storageStatus.isActivityRepairDismissed);
  const [hasRepairFailed, setHasRepairFailed] = useState(false);

  async function repairLog(): Promise<void> {
    const isRepaired = await dispatch(repairActivity());
    setHasRepairFailed(!isRepaired);
    if (isRepaired) {
      showToast(t('activityRepair.succeeded'));
    }
  }

  return (
    <ConfirmDialog
      isVisible={isUnreadable && !isDismissed}
      isDestructive
      isConfirming={isRunning}
      title={t('activityRepair.title')}
      message={t('activityRepair.message')}
      confirmLabel={t('activityRepair.confirm')}
      cancelLabel={t('activityRepair.cancel')}
      onConfirm={() => void runTask(repairLog)}
      onClose={() => dispatch(activityRepairDismissed())}
      onHidden={() => setHasRepairFailed(false)}
    >
      {hasRepairFailed && <Banner isAlert tone="danger" message={t('activityRepair.failed')} />}
    </ConfirmDialog>
  );
}
