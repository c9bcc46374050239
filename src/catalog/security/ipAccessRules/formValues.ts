import { z } from 'zod';

import { createOptionalTextSchema } from '../../../containers';
import { parseIpAddress, parseIpRange } from '../../../core/network/ipAddress';
import { getTranslator } from '../../../i18n';
import type { IpAccessRuleInput } from '../../../services/provider/ipAccessRules';
import { addFieldIssue } from '../../shared';

const t = getTranslator('ipAccessRules');

export const VISITOR_KINDS = ['address', 'asn', 'country'] as const;

type VisitorKind = (typeof VISITOR_KINDS)[number];
type Configuration = IpAccessRuleInput['configuration'];

const SUPPORTED_PREFIX_LENGTHS = { 4: [16, 24], 6: [32, 48, 64] };
const INVALID_VISITOR_MESSAGES = {
  address: t('form.invalidAddress'),
  asn: t('form.invalidAsn'),
  country: t('form.invalidCountry'),
};

function parseAddress(text: string): Configuration | null {
  const range = parseIpRange(text);
  const isSingleAddressRange = range?.prefixLength === (range?.version === 4 ? 32 : 128);
  const ipAddress = parseIpAddress(isSingleAddressRange ? text.slice(0, text.indexOf('/')) : text);
  if (ipAddress !== null) {
    return { target: ipAddress.version === 4 ? 'ip' : 'ip6', value: ipAddress.address };
  }
  return range && SUPPORTED_PREFIX_LENGTHS[range.version].includes(range.prefixLength)
    ? { target: 'ip_range', value: range.cidr }
    : null;
}

function parseConfiguration(kind: VisitorKind, text: string): Configuration | null {
  if (kind === 'address') {
    return parseAddress(text);
  }
  if (kind === 'country') {
    return text === '' ? null : { target: 'country', value: text };
  }
  const digits = /^(?:ASN?\s*)?(\d{1,10})$/i.exec(text.trim())?.[1];
  return digits === undefined ? null : { target: 'asn', value: `AS${digits}` };
}

// Each kind has its own field, so that switching kinds loses no input.
export const ruleFormSchema = z
  .object({
    kind: z.enum(VISITOR_KINDS),
    address: z.string(),
    asn: z.string(),
    country: z.string(),
    mode: z.string(),
    notes: createOptionalTextSchema(1000),
  })
  .superRefine((values, context) => {
    if (parseConfiguration(values.kind, values[values.kind]) === null) {
      addFieldIssue(context, [values.kind], INVALID_VISITOR_MESSAGES[values.kind]);
    }
  });

export type RuleFormValues = z.infer<typeof ruleFormSchema>;

export const EMPTY_FORM_VALUES: RuleFormValues = {
  kind: 'address',
  address: '',
  asn: '',
  country: '',
  mode: 'managed_challenge',
  notes: '',
};

export function toFormValues({ configuration, mode, notes }: IpAccessRuleInput): RuleFormValues {
  const kind = VISITOR_KINDS.find(knownKind => knownKind === configuration.target) ?? 'address';
  return { ...EMPTY_FORM_VALUES, kind, [kind]: configuration.value, mode, notes: notes ?? '' };
}

export function toRuleInput({ kind, mode, notes, ...visitors }: RuleFormValues): IpAccessRuleInput {
  return {
    mode,
    notes,
    configuration: parseConfiguration(kind, visitors[kind]) ?? {
      target: kind,
      value: visitors[kind],
    },
  };
}
