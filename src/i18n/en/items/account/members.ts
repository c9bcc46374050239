export const members = {
  title: 'Team members',
  description: 'Invitations and roles',
  keywords:
    'account members, users, invite someone, remove a member, roles, administrator, two-factor, 2FA, offboard',
  summary_one: '{{count}} member',
  summary_other: '{{count}} members',
  detailTitle: 'Member',
  invite: 'Invite member',
  edit: 'Change access',
  empty: { title: 'No members', message: 'Invite someone to help manage this account.' },
  statuses: {
    accepted: { label: 'Active', explanation: 'This member can sign in with the access below.' },
    noTwoFactor: {
      label: 'No 2FA',
      explanation:
        'This member signs in without a second factor. Ask them to turn on two-factor authentication.',
    },
    pending: {
      label: 'Invited',
      explanation: 'They get access once they accept the email invitation.',
    },
  },
  noRoles: 'No roles',
  access: 'Access',
  fields: {
    email: 'Email address',
    roles: 'Roles',
    resources: 'Applies to',
    twoFactor: 'Two-factor authentication',
  },
  lockoutWarning:
    'If a token connected to Edgehelm belongs to this member, it loses the same access.',
  form: {
    emailQuestion: 'Who do you want to invite?',
    invalidEmail: 'Enter one address, such as team@example.com',
    duplicate: 'This address is already a member',
    accessQuestion: 'What may they do?',
    rolesHint: 'Choose the least that they need.',
    resourcesHint: 'The whole account, or only some domains.',
    missingRoles: 'Choose at least one role',
    missingResources: 'Choose where the roles apply',
    inviteEffect: 'Invite {{email}} as {{roles}} for {{resources}}.',
    editEffect: 'Make {{email}} {{roles}} for {{resources}}.',
    superAdministratorWarning:
      'A Super Administrator controls billing and can remove any member, including you.',
    legacyRolesWarning: 'Saving replaces this member’s older account-wide roles: {{roles}}.',
    send: 'Send invitation',
    sent: 'Invitation sent',
    save: 'Save access',
    saved: 'Access saved',
  },
  activity: {
    create: 'Invite {{email}}',
    update: 'Change the access of {{email}}',
    delete: 'Remove member {{email}}',
  },
  remove: {
    action: 'Remove member',
    title: 'Remove {{email}}?',
    message: 'They lose access to {{accountName}} at once, and so do their API tokens.',
    done: 'Member removed',
  },
  withdraw: {
    action: 'Withdraw invitation',
    title: 'Withdraw the invitation to {{email}}?',
    message: 'Their link to join {{accountName}} stops working.',
    done: 'Invitation withdrawn',
  },
} as const;
