import { z } from 'zod';

import { getTranslator } from '../../../i18n';
import type { Member, MemberPolicy } from '../../../services/provider/members';
import { createEmailAddressSchema } from '../../shared';
import { getMemberEmail } from './presentation';

const t = getTranslator('members');

export interface MemberValues {
  email: string;
  roleIds: string[];
  resourceGroupIds: string[];
}

/** An edit neither shows nor sends `email`, so any value is valid. */
export const memberAccessSchema = z.object({
  email: z.string(),
  roleIds: z.array(z.string()).min(1, t('form.missingRoles')),
  resourceGroupIds: z.array(z.string()).min(1, t('form.missingResources')),
});

export function createInvitationSchema(
  otherMembers: readonly Member[],
): z.ZodType<MemberValues, MemberValues> {
  const usedEmails = otherMembers.map(member => getMemberEmail(member).toLowerCase());
  return memberAccessSchema.extend({
    email: createEmailAddressSchema(t('form.invalidEmail')).refine(
      email => !usedEmails.includes(email.toLowerCase()),
      t('form.duplicate'),
    ),
  });
}

export function toGrantValues(policy: MemberPolicy | undefined): Omit<MemberValues, 'email'> {
  return {
    roleIds: policy?.permission_groups?.map(({ id }) => id) ?? [],
    resourceGroupIds: policy?.resource_groups?.map(({ id }) => id) ?? [],
  };
}

export function toMemberPolicy({ roleIds, resourceGroupIds }: MemberValues): MemberPolicy {
  return {
    access: 'allow',
    permission_groups: roleIds.map(id => ({ id })),
    resource_groups: resourceGroupIds.map(id => ({ id })),
  };
}
