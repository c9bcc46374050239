import { z } from 'zod';

import { createOptionalTextSchema } from '../../../containers';
import { hasSameMatcher, type IngressRule } from '../../../core/tunnel/ingress';
import { buildService, SERVICE_PROTOCOLS, splitService } from '../../../core/tunnel/originService';
import { resolvePublicHostname } from '../../../core/tunnel/publicHostname';
import { getTranslator } from '../../../i18n';
import { addFieldIssue } from '../../shared';

const t = getTranslator('tunnelHostnames');

const fieldsSchema = z.object({
  zoneName: z.string(),
  subdomain: z.string(),
  path: createOptionalTextSchema(1000),
  createsDnsRecord: z.boolean(),
  protocol: z.enum(SERVICE_PROTOCOLS),
  address: z.string().trim(),
  skipsTlsVerification: z.boolean(),
});

export type HostnameFormValues = z.infer<typeof fieldsSchema>;

export function toFormValues({ path, service, originRequest }: IngressRule): HostnameFormValues {
  return {
    zoneName: '',
    subdomain: '',
    path: path ?? '',
    createsDnsRecord: false,
    ...splitService(service),
    skipsTlsVerification: originRequest?.noTLSVerify ?? false,
  };
}

/** Keeps the hostname of `rule`, and every option that the form does not show. */
export function applyFormValues(rule: IngressRule, values: HostnameFormValues): IngressRule {
  const current = toFormValues(rule);
  const isServiceEdited =
    values.protocol !== current.protocol || values.address !== current.address;
  return {
    ...rule,
    path: values.path || undefined,
    service: isServiceEdited ? (buildService(values) ?? '') : rule.service,
    originRequest:
      values.skipsTlsVerification === current.skipsTlsVerification
        ? rule.originRequest
        : { ...rule.originRequest, noTLSVerify: values.skipsTlsVerification },
  };
}

/** An invalid hostname or service is empty in the result. */
export function toNewRule(values: HostnameFormValues, zoneNames: readonly string[]): IngressRule {
  const hostname = resolvePublicHostname(values.subdomain, values.zoneName, zoneNames) ?? '';
  return applyFormValues({ hostname, service: '' }, values);
}

interface ValidationContext {
  buildRule: (values: HostnameFormValues) => IngressRule;
  otherRules: readonly IngressRule[];
  isEdit: boolean;
}

export function createHostnameFormSchema({
  buildRule,
  otherRules,
  isEdit,
}: ValidationContext): typeof fieldsSchema {
  return fieldsSchema.superRefine((values, context) => {
    const rule = buildRule(values);
    if (!isEdit && rule.hostname === '') {
      addFieldIssue(context, ['subdomain'], t('form.invalidHostname'));
    } else if (otherRules.some(otherRule => hasSameMatcher(otherRule, rule))) {
      addFieldIssue(context, [isEdit ? 'path' : 'subdomain'], t('form.duplicate'));
    }
    if (rule.service === '') {
      addFieldIssue(
        context,
        ['address'],
        t(values.protocol === 'other' ? 'form.invalidOtherAddress' : 'form.invalidAddress'),
      );
    }
  });
}
