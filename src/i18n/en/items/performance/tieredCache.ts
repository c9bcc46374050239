export const tieredCache = {
  title: 'Tiered cache',
  description: 'Fewer trips to your server',
  keywords:
    'Smart Tiered Cache, Argo tiered caching, topology, origin shield, upper tier, reduce server load, cache hit ratio, save bandwidth',
  summary: {
    off: {
      headline: 'Tiered cache is off',
      explanation:
        'Every data center asks your server for a file it lacks. Turn it on to share copies.',
    },
    on: {
      headline: 'Tiered cache is on',
      explanation: 'Data centers ask a larger one first, so fewer requests reach your server.',
    },
    smart: {
      headline: 'Smart tiered cache is on',
      explanation: 'Only the data center closest to your server asks it for cacheable files.',
    },
  },
  section: { title: 'Settings', question: 'Should data centers share their cache?' },
  settings: {
    tieredCaching: { label: 'Tiered cache', description: 'Data centers ask each other first' },
    smartTopology: { label: 'Smart topology', description: 'Picks the hub closest to your server' },
  },
  smartTopologyInactive: 'Applies only while tiered cache is on',
  offWarning: 'More requests reach your server, which can raise its load and bandwidth bill.',
  diagram: {
    title: 'When a file isn’t cached nearby',
    dataCenters: 'Data centers',
    hubs_one: 'One hub',
    hubs_other: 'Hubs',
    server: 'Your server',
  },
} as const;
