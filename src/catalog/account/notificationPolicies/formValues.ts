import { z } from 'zod';

import { createOptionalTextSchema } from '../../../containers';
import { splitNormalizedValues } from '../../../core/access/pastedValues';
import { normalizeEmailAddress } from '../../../core/network/emailAddress';
import { getTranslator } from '../../../i18n';
import type {
  AlertFilterOption,
  AlertFilters,
  AlertPolicy,
  AlertPolicyInput,
  AlertType,
} from '../../../services/provider/notificationPolicies';
import { createValueListSchema } from '../../shared';
import { isFilterRequired, listSelectableFilters, omitEmptyFilters } from './filters';
import {
  findAlertType,
  formatAlertType,
  listEmailRecipients,
  listOtherRecipients,
} from './presentation';

const t = getTranslator('notificationPolicies');

export interface AlertValues {
  type: string;
  filters: AlertFilters;
  /** One address per line. */
  emails: string;
  name: string;
}

/** `policy` is the one that is being edited. */
export function createAlertSchema(
  types: readonly AlertType[] | undefined,
  policy: AlertPolicy | undefined,
): z.ZodType<AlertValues, AlertValues> {
  const hasOtherRecipients = listOtherRecipients(policy ?? {}).length > 0;
  const listFilters = (type: string): AlertFilterOption[] =>
    listSelectableFilters(findAlertType(types, type));
  // The provider has accepted `policy`, so an edit does not require a filter that it lacks.
  const isValueRequired = (filter: AlertFilterOption): boolean =>
    isFilterRequired(filter) && (!policy || filter.Key in omitEmptyFilters(policy.filters));
  return z
    .object({
      type: z.string().min(1, t('form.missingType')),
      filters: z.record(z.string(), z.array(z.string())),
      emails: createValueListSchema(normalizeEmailAddress, t('form.expectedEmail')).refine(
        emails => emails !== '' || hasOtherRecipients,
        t('form.missingEmails'),
      ),
      name: createOptionalTextSchema(200),
    })
    .refine(
      ({ type, filters }) =>
        listFilters(type)
          .filter(isValueRequired)
          .every(filter => filter.Key in filters),
      { path: ['filters'], error: t('form.missingFilter') },
    )
    .overwrite(values => ({
      ...values,
      name: values.name || formatAlertType(findAlertType(types, values.type)),
      // A new alert drops the filters of a type that was chosen earlier.
      filters: policy
        ? values.filters
        : Object.fromEntries(
            Object.entries(values.filters).filter(([key]) =>
              listFilters(values.type).some(filter => filter.Key === key),
            ),
          ),
    }));
}

export function toAlertValues(policy: AlertPolicyInput): AlertValues {
  return {
    type: policy.alert_type ?? '',
    filters: omitEmptyFilters(policy.filters),
    emails: listEmailRecipients(policy).join('\n'),
    name: policy.name ?? '',
  };
}

export function toAlertInput(
  { type, filters, emails, name }: AlertValues,
  policy?: AlertPolicy,
): AlertPolicyInput {
  return {
    name,
    alert_type: type,
    enabled: policy?.enabled ?? true,
    filters,
    mechanisms: {
      ...policy?.mechanisms,
      email: emails === '' ? undefined : splitNormalizedValues(emails).map(id => ({ id })),
    },
  };
}
