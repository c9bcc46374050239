export const expiry = {
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  expired: 'Expired {{time}}',
  sort: 'Expires first',
} as const;
