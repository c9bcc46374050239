import { z } from 'zod';

import {
  createIntegerTextSchema,
  createNormalizedTextSchema,
  createRequiredTextSchema,
} from '../../../containers';
import type { FieldValue } from '../../../core/change/fieldChanges';
import { getChangedKeys } from '../../../core/change/mergeEdits';
import { normalizeHostname } from '../../../core/network/hostname';
import { parseIpAddress } from '../../../core/network/ipAddress';
import { getTranslator } from '../../../i18n';
import type {
  HyperdriveConfig,
  HyperdrivePatch,
} from '../../../services/provider/hyperdriveConfigs';
import { MASKED_VALUE } from '../../shared';

const t = getTranslator('hyperdrive');

const PUBLIC_FIELD_NAMES = ['host', 'port', 'database', 'user'] as const;

/** An empty `password` keeps the current one. */
export type HyperdriveOriginValues = Record<
  (typeof PUBLIC_FIELD_NAMES)[number] | 'password',
  string
>;

export function createHyperdriveOriginSchema(
  hasAddress: boolean,
): z.ZodType<HyperdriveOriginValues, HyperdriveOriginValues> {
  const hostSchema = createNormalizedTextSchema(
    text => parseIpAddress(text)?.address ?? normalizeHostname(text),
    t('form.invalidHost'),
  );
  return z.object({
    host: hasAddress ? hostSchema : z.string(),
    port: hasAddress ? createIntegerTextSchema(1, 65_535) : z.string(),
    database: createRequiredTextSchema(2048),
    user: createRequiredTextSchema(2048),
    password: z.string(),
  });
}

export function toOriginValues({ origin }: HyperdriveConfig): HyperdriveOriginValues {
  return {
    host: origin?.host ?? '',
    port: String(origin?.port ?? ''),
    database: origin?.database ?? '',
    user: origin?.user ?? '',
    password: '',
  };
}

/** Includes only what changed, except that the API takes `host` and `port` together. */
export function toOriginPatch(
  config: HyperdriveConfig,
  values: HyperdriveOriginValues,
): HyperdrivePatch {
  const changedKeys = getChangedKeys(toOriginValues(config), values);
  const pickChanged = (key: keyof HyperdriveOriginValues): string | undefined =>
    changedKeys.includes(key) ? values[key] : undefined;
  const address = (changedKeys.includes('host') || changedKeys.includes('port')) && {
    host: values.host,
    port: Number(values.port),
  };
  return {
    origin: {
      ...address,
      database: pickChanged('database'),
      user: pickChanged('user'),
      password: pickChanged('password'),
    },
  };
}

export function describeOriginValues(values: HyperdriveOriginValues): FieldValue[] {
  return [
    ...PUBLIC_FIELD_NAMES.map(name => ({ label: t(`fields.${name}`), value: values[name] })),
    { label: t('fields.password'), value: values.password && MASKED_VALUE, isSensitive: true },
  ].filter(({ value }) => value !== '');
}
