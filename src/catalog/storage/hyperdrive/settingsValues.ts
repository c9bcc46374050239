import { z } from 'zod';

import { createIntegerTextSchema, createRequiredTextSchema } from '../../../containers';
import type { FieldValue } from '../../../core/change/fieldChanges';
import { getTranslator } from '../../../i18n';
import { formatDuration, formatOnOff } from '../../../i18n/format';
import type {
  HyperdriveConfig,
  HyperdrivePatch,
} from '../../../services/provider/hyperdriveConfigs';

const t = getTranslator('hyperdrive');

const DEFAULT_MAX_AGE_SECONDS = 60;
const DEFAULT_STALE_AGE_SECONDS = 15;

export interface HyperdriveSettingsValues {
  name: string;
  isCaching: boolean;
  maxAge: string;
  staleAge: string;
  /** Empty while the plan's default applies. */
  connectionLimit: string;
}

/** A limit that has been set cannot be removed, so it is optional only with `hasLimit` false. */
export function createHyperdriveSettingsSchema(
  hasLimit: boolean,
): z.ZodType<HyperdriveSettingsValues, HyperdriveSettingsValues> {
  const limitSchema = createIntegerTextSchema(5, 1000);
  const commonShape = {
    name: createRequiredTextSchema(2048),
    connectionLimit: hasLimit ? limitSchema : z.union([limitSchema, z.literal('')]),
  };
  return z.discriminatedUnion('isCaching', [
    z.object({
      ...commonShape,
      isCaching: z.literal(true),
      maxAge: createIntegerTextSchema(1, 3600),
      staleAge: createIntegerTextSchema(0, 86_400),
    }),
    z.object({
      ...commonShape,
      isCaching: z.literal(false),
      maxAge: z.string(),
      staleAge: z.string(),
    }),
  ]);
}

export function toSettingsValues({
  name,
  caching,
  origin_connection_limit,
}: HyperdriveConfig): HyperdriveSettingsValues {
  return {
    name,
    isCaching: !caching?.disabled,
    maxAge: String(caching?.max_age ?? DEFAULT_MAX_AGE_SECONDS),
    staleAge: String(caching?.stale_while_revalidate ?? DEFAULT_STALE_AGE_SECONDS),
    connectionLimit: String(origin_connection_limit ?? ''),
  };
}

export function toSettingsPatch(
  config: HyperdriveConfig,
  values: HyperdriveSettingsValues,
): HyperdrivePatch {
  const { max_age, stale_while_revalidate, ...otherCaching } = config.caching ?? {};
  const cacheAges = values.isCaching && {
    max_age: Number(values.maxAge),
    stale_while_revalidate: Number(values.staleAge),
  };
  return {
    name: values.name,
    caching: { ...otherCaching, disabled: !values.isCaching, ...cacheAges },
    origin_connection_limit:
      values.connectionLimit === '' ? undefined : Number(values.connectionLimit),
  };
}

export function formatCachingEffect({ name, isCaching, maxAge }: HyperdriveSettingsValues): string {
  return isCaching
    ? t('effects.cached', { name, duration: formatDuration(Number(maxAge)) })
    : t('effects.uncached', { name });
}

export function describeHyperdriveSettings({
  isCaching,
  maxAge,
  staleAge,
  connectionLimit,
}: HyperdriveSettingsValues): FieldValue[] {
  const cacheAges = isCaching
    ? [
        { label: t('fields.maxAge'), value: formatDuration(Number(maxAge)) },
        { label: t('fields.staleAge'), value: formatDuration(Number(staleAge)) },
      ]
    : [];
  return [
    { label: t('fields.isCaching'), value: formatOnOff(isCaching) },
    ...cacheAges,
    { label: t('fields.connectionLimit'), value: connectionLimit || t('planDefault') },
  ];
}
