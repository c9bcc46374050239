import type { ReactElement } from 'react';

import {
  FormMultiSelect,
  FormTextField,
  GuidedForm,
  type FormEffect,
  type FormStep,
} from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { Member, MemberPolicy, MemberRole } from '../../../services/provider/members';
import { defineFormPage, getPickerHint, locateErrorByPointer } from '../../shared';
import { useFormatResourceScope } from '../useFormatResourceScope';
import { buildAccessChange, buildInviteChange } from './changes';
import {
  createInvitationSchema,
  memberAccessSchema,
  toGrantValues,
  type MemberValues,
} from './formValues';
import { formatResourceGroups, formatRoles, getMemberEmail } from './presentation';
import { memberRolesQuery, membersQuery, resourceGroupsQuery } from './queries';

const t = getTranslator('members');

interface MemberFormProps {
  scope: AccountScope;
  /** The member to edit. */
  member?: Member;
  /** The policy of `member` to edit. */
  policy?: MemberPolicy;
}

function resolveIds<Item extends { id: string }>(
  ids: string[],
  ...lists: (Item[] | null | undefined)[]
): (Item | { id: string })[] {
  const items = lists.flatMap(list => list ?? []);
  return ids.map(id => items.find(item => item.id === id) ?? { id });
}

const emailStep: FormStep<MemberValues> = {
  question: t('form.emailQuestion'),
  fieldNames: ['email'],
  render: ({ control }) => (
    <FormTextField
      control={control}
      name="email"
      keyboardType="email-address"
      label={t('fields.email')}
    />
  ),
};

function MemberForm({ scope, member, policy }: MemberFormProps): ReactElement {
  const formatScope = useFormatResourceScope(scope);
  const { data: members = [] } = useProviderQuery(membersQuery, scope);
  const roles = useProviderQuery(memberRolesQuery, scope);
  const groups = useProviderQuery(resourceGroupsQuery, scope);

  function formatValues({
    email,
    roleIds,
    resourceGroupIds,
  }: MemberValues): Record<'email' | 'roles' | 'resources', string> {
    return {
      email,
      roles: formatRoles(resolveIds(roleIds, roles.data, policy?.permission_groups)),
      resources: formatResourceGroups(
        resolveIds(resourceGroupIds, groups.data, policy?.resource_groups),
        formatScope,
      ),
    };
  }

  function describeEffect(values: MemberValues): FormEffect {
    const texts = formatValues(values);
    const initialGrant = toGrantValues(policy);
    const hasLegacyRoles = Boolean(member?.roles?.length);
    const isReduced =
      initialGrant.roleIds.some(id => !values.roleIds.includes(id)) ||
      initialGrant.resourceGroupIds.some(id => !values.resourceGroupIds.includes(id));
    return {
      sentence: t(member ? 'form.editEffect' : 'form.inviteEffect', texts),
      emphasis: Object.values(texts),
      warnings: [
        /super administrator/i.test(texts.roles) && t('form.superAdministratorWarning'),
        hasLegacyRoles && t('form.legacyRolesWarning', { roles: formatRoles(member?.roles) }),
        (isReduced || hasLegacyRoles) && t('lockoutWarning'),
      ],
    };
  }

  // The policy's own groups stay selectable when a lookup omits them.
  const listIds = (initialIds: string[], items: { id: string }[] = []): string[] => [
    ...new Set([...items.map(({ id }) => id), ...initialIds]),
  ];
  const initialValues = { email: member ? getMemberEmail(member) : '', ...toGrantValues(policy) };
  const roleOptions = resolveIds(
    listIds(initialValues.roleIds, roles.data),
    roles.data,
    policy?.permission_groups,
  ).map((role: MemberRole) => ({
    value: role.id,
    label: formatRoles([role]),
    description: role.meta?.description,
  }));
  const groupOptions = resolveIds(
    listIds(initialValues.resourceGroupIds, groups.data),
    groups.data,
    policy?.resource_groups,
  ).map(group => ({ value: group.id, label: formatResourceGroups([group], formatScope) }));

  const accessStep: FormStep<MemberValues> = {
    question: t('form.accessQuestion'),
    fieldNames: ['roleIds', 'resourceGroupIds'],
    render: ({ control }) => (
      <>
        <FormMultiSelect
          control={control}
          name="roleIds"
          label={t('fields.roles')}
          hint={getPickerHint(roles) ?? t('form.rolesHint')}
          options={roleOptions}
        />
        <FormMultiSelect
          control={control}
          name="resourceGroupIds"
          label={t('fields.resources')}
          hint={getPickerHint(groups) ?? t('form.resourcesHint')}
          options={groupOptions}
        />
      </>
    ),
  };

  return (
    <GuidedForm
      title={t(member ? 'edit' : 'invite')}
      scope={scope}
      permission="accountSettings.edit"
      isEdit={member !== undefined}
      schema={member ? memberAccessSchema : createInvitationSchema(members)}
      initialValues={initialValues}
      steps={member ? [accessStep] : [emailStep, accessStep]}
      describeValues={values =>
        (['email', 'roles', 'resources'] as const).map(field => ({
          label: t(`fields.${field}`),
          value: formatValues(values)[field],
        }))
      }
      describeEffect={describeEffect}
      createChanges={(values, mergeRemoteValues) => [
        member
          ? buildAccessChange(scope, member, policy, mergeRemoteValues)
          : buildInviteChange(scope, values),
      ]}
      locateError={error => locateErrorByPointer(error, { '/email': 'email' })}
      submitLabel={t(member ? 'form.save' : 'form.send')}
      successMessage={t(member ? 'form.saved' : 'form.sent')}
    />
  );
}

export const memberFormPage = defineFormPage('memberForm', MemberForm);
