import type { ActivityEntry } from '../../core/activity/activityEntry';
import { isLimitReached } from '../../core/entitlement/planLimits';
import {
  exportCompleted,
  selectExportCount,
  selectPlanName,
} from '../entitlement/entitlementSlice';
import type { AppThunk } from '../storeTypes';
import { createActivityReport } from './activityReport';

export type ExportOutcome = 'shared' | 'cancelled' | 'failed' | 'empty' | 'limitReached';

/** Resolves whether the files are gone. A failure is retried at the next launch or export. */
export function deleteExportedFiles(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { services }) =>
    services.fileSharing.deleteTemporaryFiles().then(
      () => true,
      () => false,
    );
}

/** Opens the share sheet with a report of `entries`. Only `shared` counts against the limit. */
export function exportActivity(
  entries: readonly ActivityEntry[],
): AppThunk<Promise<ExportOutcome>> {
  return async (dispatch, getState, { services }) => {
    const currentTime = services.clock.getTime();
    if (entries.length === 0) {
      return 'empty';
    }
    const exportCount = selectExportCount(getState(), currentTime);
    if (isLimitReached(selectPlanName(getState()), 'exports', exportCount)) {
      return 'limitReached';
    }

    await dispatch(deleteExportedFiles());
    try {
      const outcome = await services.fileSharing.shareFile(
        createActivityReport(entries, currentTime),
      );
      if (outcome === 'shared') {
        dispatch(exportCompleted(currentTime));
      }
      return outcome;
    } catch {
      return 'failed';
    }
  };
}
