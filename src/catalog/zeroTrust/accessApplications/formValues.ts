import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { createNormalizedTextSchema, createRequiredTextSchema } from '../../../containers';
import { normalizeDestination } from '../../../core/access/destination';
import { getTranslator } from '../../../i18n';
import type {
  AccessApplication,
  AccessApplicationInput,
} from '../../../services/provider/accessApplications';
import { sortByPrecedence } from './presentation';

const t = getTranslator('accessApplications');

export interface ApplicationFormValues {
  name: string;
  address: string;
  /** In order of precedence. */
  policyIds: string[];
  sessionDuration: string;
}

/** `currentAddress` stays valid: it can be empty for a private application, or have a partial wildcard. */
export function createApplicationFormSchema(
  currentAddress: string | undefined,
): z.ZodType<ApplicationFormValues, ApplicationFormValues> {
  return z.object({
    name: createRequiredTextSchema(255),
    address: createNormalizedTextSchema(
      text => (text === currentAddress ? text : normalizeDestination(text)),
      t('form.invalidAddress'),
    ),
    policyIds: z.array(z.string()),
    sessionDuration: z.string(),
  });
}

export function toFormValues(application: AccessApplication | undefined): ApplicationFormValues {
  return {
    name: application?.name ?? '',
    address: application?.domain ?? '',
    policyIds: application ? sortByPrecedence(application).map(({ id }) => id) : [],
    sessionDuration: application?.session_duration || '24h',
  };
}

function buildDestinations(
  address: string,
  current?: AccessApplication,
): AccessApplicationInput['destinations'] {
  // An older application has only the deprecated `self_hosted_domains`.
  const destinations =
    current?.destinations ??
    current?.self_hosted_domains?.map(uri => ({ type: 'public', uri })) ??
    [];
  if (address === '' || destinations.some(({ uri }) => uri === address)) {
    return destinations;
  }
  const primary = destinations.find(({ uri }) => uri !== undefined && uri === current?.domain);
  return [
    { ...primary, type: 'public', uri: address },
    ...destinations.filter(destination => destination !== primary),
  ];
}

export function toApplicationInput(
  { name, address, policyIds, sessionDuration }: ApplicationFormValues,
  current?: AccessApplication,
): AccessApplicationInput {
  const unchangedPolicies =
    current && isEqual(toFormValues(current).policyIds, policyIds) ? sortByPrecedence(current) : [];
  return {
    type: 'self_hosted',
    name,
    domain: address,
    destinations: buildDestinations(address, current),
    session_duration: sessionDuration,
    policies: policyIds.map((id, index) => ({
      id,
      precedence: unchangedPolicies[index]?.precedence ?? index + 1,
    })),
  };
}
