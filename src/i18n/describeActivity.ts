import type { ActivityEntry } from '../core/activity/activityEntry';
import { getTranslator } from '.';
import { describeError, type ErrorDescription } from './describeError';

const t = getTranslator('activity');

export function formatEntryResult({ result, isOutcomeUnknown }: ActivityEntry): string {
  return t(`results.${isOutcomeUnknown ? 'unknown' : result}`);
}

export function describeEntryFailure({
  result,
  error,
  missingPermission,
}: ActivityEntry): ErrorDescription | null {
  if (result !== 'failure') {
    return null;
  }
  // A failure has no error when the process ended before the response arrived.
  return error === undefined
    ? { title: t('interrupted.title'), message: t('interrupted.message') }
    : describeError(error, missingPermission);
}
