export const paywall = {
  title: 'Plans',
  planNames: { free: 'Free plan', pro: 'Edgehelm Pro' },
  offer: 'Every control is free. Pro is for people who look after several accounts.',
  limitOffer: {
    connections:
      'The free plan holds {{free}} connection. Pro keeps up to {{pro}}, so every client is one tap away.',
    pins: 'The free plan holds {{free}} pinned tools. Pro keeps up to {{pro}} on your Dashboard.',
    exports:
      'The free plan includes {{free}} export a month, and the next is on {{resetDate}}. Pro has no limit.',
  },
  proLimit: {
    title: 'That’s the maximum',
    connections:
      'Edgehelm Pro keeps up to {{pro}} connections. Delete one in Settings to make room for another.',
    pins: 'Edgehelm Pro keeps up to {{pro}} pinned tools. Unpin one to make room for another.',
  },
  comparison: {
    free: 'Free',
    pro: 'Pro',
    rowLabel: '{{label}}. Free: {{free}}. Pro: {{pro}}',
    controls: 'Every control',
    included: 'Included',
    connections: 'Connections',
    pins: 'Pinned tools',
    exports: 'Report exports',
    perMonth: '{{total}} a month',
    unlimited: 'Unlimited',
    ads: 'Ads',
    banner: 'Banner',
    noAds: 'None',
  },
  subscribe: 'Subscribe',
  restore: 'Restore Purchases',
  restoring: 'Asking the app store…',
  terms: 'The app store shows the price before you confirm. Pro renews until you cancel it there.',
  activated: 'Edgehelm Pro is active',
  outcomes: {
    cancelled: { title: 'Cancelled', message: 'Your plan hasn’t changed.' },
    failed: {
      title: 'That didn’t go through',
      message: 'Your plan hasn’t changed. Check your app store account and try again.',
    },
    storeUnavailable: {
      title: 'Couldn’t reach the app store',
      message: 'You keep your current plan. Try again later.',
    },
    notSubscribed: {
      title: 'No subscription found',
      message: 'Check that this device is signed in to the app store account that bought Pro.',
    },
    expired: {
      title: 'Your subscription has ended',
      message: 'There is nothing to restore. Subscribe again to get Pro back.',
    },
  },
  status: {
    free: 'Every control, with ads',
    active: 'Active',
    activeUntil: 'Active until {{date}}',
    endedOn: 'Pro ended on {{date}}',
  },
  endedMessage: 'Your connections and pinned tools are all still here.',
  seePro: 'See Edgehelm Pro',
  readOnly: {
    title: '{{label}} is read-only',
    message:
      'On the free plan, only your oldest connection, {{editableLabel}}, can make changes. Nothing was deleted.',
  },
  plan: {
    title: 'Plan',
    usage: 'What you use',
    usedOfLimit: '{{usedCount}} of {{limit}}',
    usedWithoutLimit: '{{usedCount}}, with no limit',
    limits: { connections: 'Connections', pins: 'Pinned tools', exports: 'Exports this month' },
    overLimit: {
      connections: 'All but the oldest are read-only.',
      pins: 'They all stay, but you can’t add more.',
    },
    exportsReset: 'Starts again on {{resetDate}}.',
    manage: 'To change or cancel Pro, open Subscriptions in your app store account.',
  },
} as const;
