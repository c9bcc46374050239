import { z } from 'zod';

import {
  createIntegerTextSchema,
  createNormalizedTextSchema,
  createOptionalTextSchema,
} from '../../../containers';
import { extractHostname, removeHttpScheme } from '../../../core/network/hostname';
import { parseIpAddress } from '../../../core/network/ipAddress';
import { removeInvisibleCharacters } from '../../../core/text/invisibleCharacters';
import { getTranslator } from '../../../i18n';
import type { HealthCheckInput } from '../../../services/provider/healthChecks';
import { createIdentifierNameSchema } from '../../shared';

const t = getTranslator('healthChecks');

const portSchema = createIntegerTextSchema(1, 65_535);

export function getDefaultPort(type: string): string {
  return type === 'HTTPS' ? '443' : '80';
}

function normalizeAddress(text: string): string | null {
  const [host = ''] = removeHttpScheme(text).split('/', 1);
  return parseIpAddress(host)?.address ?? extractHostname(text);
}

function normalizePort(text: string): string | undefined {
  return text.trim() === '' ? '' : portSchema.safeParse(text).data;
}

function normalizePath(text: string): string | null {
  const path = removeInvisibleCharacters(text)
    .trim()
    .replace(/^(https?:\/\/[^/]*)?\/?/i, '/');
  return /\s/.test(path) ? null : path;
}

function splitCodes(text: string): string[] {
  return removeInvisibleCharacters(text)
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean);
}

function normalizeCodes(text: string): string | null {
  const codes = [...new Set(splitCodes(text))];
  const isValid = codes.length > 0 && codes.every(code => /^[1-5](\d\d|xx)$/.test(code));
  return isValid ? codes.join(', ') : null;
}

export const checkFormSchema = z
  .object({
    name: createIdentifierNameSchema(t('form.invalidName')),
    address: createNormalizedTextSchema(normalizeAddress, t('form.invalidAddress')),
    description: createOptionalTextSchema(500),
    type: z.string(),
    /** Empty for the default port of `type`, so that it follows a change of protocol. */
    port: createNormalizedTextSchema(normalizePort, t('form.invalidPort')),
    path: z.string().overwrite(text => normalizePath(text) ?? text),
    expectedCodes: z.string().overwrite(text => normalizeCodes(text) ?? text),
    interval: z.number(),
    failureCount: z.number(),
    regions: z.array(z.string()),
  })
  .refine(({ type, path }) => type === 'TCP' || normalizePath(path) !== null, {
    path: ['path'],
    error: t('form.invalidPath'),
  })
  .refine(({ type, expectedCodes }) => type === 'TCP' || normalizeCodes(expectedCodes) !== null, {
    path: ['expectedCodes'],
    error: t('form.invalidCodes'),
  });

export type CheckFormValues = z.infer<typeof checkFormSchema>;

/** A missing field takes the API's default. */
export function toFormValues(check: HealthCheckInput): CheckFormValues {
  const type = check.type ?? 'HTTP';
  const port = String((type === 'TCP' ? check.tcp_config : check.http_config)?.port || '');
  return {
    name: check.name,
    address: check.address,
    description: check.description ?? '',
    type,
    port: port === getDefaultPort(type) ? '' : port,
    path: check.http_config?.path || '/',
    expectedCodes: check.http_config?.expected_codes?.join(', ') || '200',
    interval: check.interval ?? 60,
    failureCount: check.consecutive_fails ?? 1,
    regions: check.check_regions ?? [],
  };
}

export const NEW_CHECK_VALUES = toFormValues({
  name: '',
  address: '',
  type: 'HTTPS',
  consecutive_fails: 2,
});

/** A write replaces the whole protocol configuration, so it starts from that of `remoteCheck`. */
export function toCheckInput(
  values: CheckFormValues,
  remoteCheck?: HealthCheckInput,
): HealthCheckInput {
  const { name, address, description, type, path, interval, regions } = values;
  const port = Number(values.port || getDefaultPort(type));
  const httpConfig = { port, path, expected_codes: splitCodes(values.expectedCodes) };
  return {
    name,
    address,
    description,
    type,
    interval,
    consecutive_fails: values.failureCount,
    check_regions: regions.length > 0 ? regions : null,
    ...(type === 'TCP'
      ? { tcp_config: { ...remoteCheck?.tcp_config, port } }
      : { http_config: { ...remoteCheck?.http_config, ...httpConfig } }),
  };
}
