export const accessUsers = {
  title: 'Users and sessions',
  description: 'See who is signed in',
  keywords:
    'Access users, Zero Trust, revoke a session, sign someone out, log out, failed logins, seats, offboard',
  summary_one: '{{count}} user',
  summary_other: '{{count}} users',
  empty: {
    title: 'No users yet',
    message: 'People appear here after they sign in to a protected app or enroll a device.',
  },
  detailTitle: 'User',
  lastLogin: 'Signed in {{time}}',
  neverSignedIn: 'Never signed in',
  sortByLastLogin: 'Last sign-in',
  statuses: { active: 'Active', inactive: 'Inactive' },
  explanations: {
    active: 'This person takes one of your Zero Trust seats.',
    inactive: 'This person takes no seat until they sign in again.',
  },
  fields: { email: 'Email', deviceCount: 'Active devices', firstSeen: 'First seen' },
  sessions: {
    title: 'Signed in to',
    none: 'No active sessions.',
    unknownApp: 'Zero Trust session',
    ends: 'Ends {{time}}',
  },
  failedLogins: {
    title: 'Failed sign-ins',
    none: 'No recent failed sign-ins.',
    unknownApp: 'Unknown app',
  },
  devices: 'Devices',
  profile: 'Profile',
  revoke: {
    action: 'Sign out user',
    question: 'Where should they be signed out?',
    extent: 'Signed out of',
    apps: {
      label: 'Apps',
      description: 'Ends every session in your protected apps',
      effect: 'Sign {{email}} out of every protected app.',
    },
    devices: {
      label: 'Apps and devices',
      description: 'Also disconnects their enrolled devices',
      effect: 'Sign {{email}} out of every protected app, and disconnect their devices.',
    },
    warning:
      'They can sign in again, unless you also take them out of your Access policies or your identity provider.',
    done: 'User signed out',
    activity: 'Sign out {{email}}',
  },
} as const;
