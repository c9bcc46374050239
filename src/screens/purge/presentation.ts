import type { ActivityEntry } from '../../core/activity/activityEntry';
import type { FieldValue } from '../../core/change/fieldChanges';
import type { CacheKeyVariant, PurgeOptions, PurgeRequest } from '../../core/purge/purgeRequest';
import { getTranslator } from '../../i18n';
import { formatCountry } from '../../i18n/countries';
import { joinDetails } from '../../i18n/format';
import type { Tone } from '../../theme';

const t = getTranslator('purge');

type PurgeStatus = 'pending' | 'accepted' | 'failed' | 'unknown';

export type PurgeAttempt = Pick<ActivityEntry, 'at' | 'result' | 'error' | 'isOutcomeUnknown'> & {
  purge: PurgeRequest;
};

export const PURGE_STATUS_TONES: Record<PurgeStatus, Tone> = {
  pending: 'accent',
  accepted: 'success',
  failed: 'danger',
  unknown: 'warning',
};

export function getPurgeStatus({ result, isOutcomeUnknown }: PurgeAttempt): PurgeStatus {
  if (result === 'failure') {
    return isOutcomeUnknown ? 'unknown' : 'failed';
  }
  return result === 'success' ? 'accepted' : 'pending';
}

/** "3 URLs", "Everything" */
export function formatPurgeSubject({ mode, targets }: PurgeRequest): string {
  return mode === 'everything'
    ? t('modes.everything.label')
    : t(`modes.${mode}.count`, { count: targets.length });
}

/** "Purge 3 URLs", "Mark everything as stale" */
export function formatPurgeAction(request: PurgeRequest): string {
  const subject = request.mode === 'everything' ? t('everything') : formatPurgeSubject(request);
  return t(request.isInvalidation ? 'invalidateSubject' : 'purgeSubject', { subject });
}

export function describeVariant(variant: CacheKeyVariant = {}): FieldValue[] {
  const { deviceType, country = '', language = '', origin = '' } = variant;
  return [
    {
      label: t('options.deviceType'),
      value: deviceType ? t(`options.deviceTypes.${deviceType}`) : '',
    },
    { label: t('options.country'), value: formatCountry(country) },
    { label: t('options.language'), value: language },
    { label: t('options.origin'), value: origin },
  ].filter(({ value }) => value !== '');
}

/** "Mark as stale · Mobile". Empty for a standard purge. */
export function formatPurgeOptions({ isInvalidation, variant }: PurgeOptions): string {
  return joinDetails(
    isInvalidation && t('options.invalidationSummary'),
    ...describeVariant(variant).map(({ value }) => value),
  );
}
