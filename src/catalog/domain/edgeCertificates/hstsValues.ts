import { secondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { Option } from '../../../components';
import type { FormEffect } from '../../../containers';
import { getTranslator } from '../../../i18n';
import { formatDuration } from '../../../i18n/format';
import { createNumberOptions } from '../../shared';

const t = getTranslator('edgeCertificates');

export const HSTS_SETTING_ID = 'security_header';

const MONTH_COUNTS_BY_MAX_AGE = new Map([
  [30 * secondsInDay, 1],
  [180 * secondsInDay, 6],
  [365 * secondsInDay, 12],
]);

export const hstsSchema = z.object({
  enabled: z.boolean(),
  max_age: z.number(),
  include_subdomains: z.boolean(),
  preload: z.boolean(),
  nosniff: z.boolean(),
});

export type HstsValues = z.infer<typeof hstsSchema>;

export interface SecurityHeader {
  strict_transport_security?: Partial<HstsValues> | null;
}

/** Fills in absent fields, because a write must send all five. */
export function toHstsValues(settingValue: unknown): HstsValues {
  const hsts = (settingValue as SecurityHeader | undefined)?.strict_transport_security;
  return {
    enabled: hsts?.enabled ?? false,
    max_age: hsts?.max_age ?? 0,
    include_subdomains: hsts?.include_subdomains ?? false,
    preload: hsts?.preload ?? false,
    nosniff: hsts?.nosniff ?? false,
  };
}

export function formatMaxAge(seconds: number): string {
  const monthCount = MONTH_COUNTS_BY_MAX_AGE.get(seconds);
  if (monthCount !== undefined) {
    return t('hsts.months', { count: monthCount });
  }
  return seconds === 0 ? t('hsts.noMaxAge') : formatDuration(seconds);
}

export function getMaxAgeOptions(currentMaxAge: number): Option<number>[] {
  return createNumberOptions(
    [0, secondsInDay, ...MONTH_COUNTS_BY_MAX_AGE.keys()],
    currentMaxAge,
    formatMaxAge,
  );
}

export function describeHstsEffect(
  before: HstsValues,
  after: HstsValues,
  zoneName: string,
): FormEffect {
  if (!after.enabled) {
    return {
      sentence: t('hsts.disableEffect', { zoneName }),
      warnings: [
        before.enabled &&
          before.max_age > 0 &&
          t('hsts.disableWarning', { duration: formatMaxAge(before.max_age) }),
      ],
    };
  }
  if (after.max_age === 0) {
    return { sentence: t('hsts.resetEffect', { zoneName }) };
  }
  const duration = formatMaxAge(after.max_age);
  return {
    sentence: t('hsts.enableEffect', { zoneName, duration }),
    emphasis: [zoneName, duration],
    isDestructive: true,
    warnings: [
      t('hsts.lockoutWarning', { duration }),
      after.include_subdomains && t('hsts.subdomainsWarning'),
      after.preload && t('hsts.preloadWarning'),
    ],
  };
}
