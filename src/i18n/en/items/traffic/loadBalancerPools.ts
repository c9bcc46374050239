export const loadBalancerPools = {
  title: 'Load balancer pools',
  description: 'Server health and failover',
  keywords:
    'Load Balancing, origin pool, endpoints, failover, drain a server, take a server out, maintenance, disable an origin, weights',
  summary_one: '{{count}} pool',
  summary_other: '{{count}} pools',
  empty: {
    title: 'No pools',
    message:
      'Load Balancing is a Cloudflare add-on. Pools that you set up in its dashboard appear here with their health.',
  },
  edit: 'Edit pool',
  detailTitle: 'Pool',
  originTitle: 'Server',
  originCount_one: '{{count}} server',
  originCount_other: '{{count}} servers',
  availableCount_one: '{{availableCount}} of {{count}} server up',
  availableCount_other: '{{availableCount}} of {{count}} servers up',
  share: '{{percentage}}% of traffic',
  noTraffic: 'No traffic',
  healthUnavailable: 'Couldn’t load server health',
  poolStatuses: {
    healthy: { label: 'Healthy', explanation: 'Every server that is on passes its checks.' },
    degraded: {
      label: 'Degraded',
      explanation: 'Traffic still flows, but some checks fail. Open a server to see why.',
    },
    down: {
      label: 'Down',
      explanation:
        'Too few servers are up, so load balancers use their next pool. Fix or turn on a server.',
    },
    disabled: { label: 'Off', explanation: 'Load balancers skip this pool until you turn it on.' },
    unmonitored: {
      label: 'Not monitored',
      explanation: 'Nothing checks these servers, so they get traffic even when they’re down.',
    },
    unknown: {
      label: 'On',
      explanation: 'This pool is on. The health of its servers isn’t known yet.',
    },
  },
  originStatuses: {
    healthy: {
      label: 'Healthy',
      explanation: 'This server passes its checks from every location.',
    },
    degraded: {
      label: 'Degraded',
      explanation: 'Some locations can’t reach this server. Check its network and firewall.',
    },
    down: {
      label: 'Down',
      explanation: 'This server fails its checks and gets no traffic. Check that it’s running.',
    },
    disabled: { label: 'Off', explanation: 'This server gets no traffic until you turn it on.' },
    unknown: { label: 'On', explanation: 'This server is on. There are no check results for it.' },
  },
  sections: { origins: 'Servers', probes: 'Checks by location' },
  probe: {
    passed: 'Passed',
    failed: 'Failed',
    responseCode: 'Status {{code}}',
    showMore: 'Show more locations',
  },
  fields: {
    address: 'Address',
    port: 'Port',
    weight: 'Weight',
    originWeight: 'Weight of {{name}}',
    minimumOrigins: 'Needs at least',
    steering: 'Picks a server',
    description: 'Note',
    poolId: 'Pool ID',
  },
  steeringPolicies: {
    random: 'At random, by weight',
    hash: 'By visitor address',
    least_outstanding_requests: 'With the fewest open requests',
    least_connections: 'With the fewest connections',
  },
  form: {
    weightsQuestion: 'How should traffic be shared?',
    weightsHint:
      'Give each server a weight from 0 to 100. Twice the weight gets twice the traffic.',
    disabledOrigin: 'This server is off',
    minimumQuestion: 'How many servers must be up?',
    minimumHint: 'With fewer, load balancers move this pool’s traffic to their next pool.',
    effect: 'Send {{shares}}, and fail over with fewer than {{minimum}} up.',
    originShare: '{{percentage}}% to {{name}}',
    noTrafficEffect: 'Send no traffic to the servers of this pool.',
    submit: 'Save pool',
    saved: 'Pool saved',
    activity: 'Edit pool {{name}}',
  },
  failoverWarning:
    'The pool will have too few servers up. Every load balancer that uses it fails over to its next pool.',
  enablePool: {
    action: 'Turn on pool',
    title: 'Turn on {{name}}?',
    message: 'Load balancers send traffic to {{poolName}} again once it’s healthy.',
    done: 'Pool turned on',
    activity: 'Turn on pool {{poolName}}',
  },
  disablePool: {
    action: 'Turn off pool',
    title: 'Turn off {{name}}?',
    message:
      'Every load balancer that uses {{poolName}} fails over to its next pool. Without one, visitors see errors.',
    done: 'Pool turned off',
    activity: 'Turn off pool {{poolName}}',
  },
  enableOrigin: {
    action: 'Turn on server',
    title: 'Turn on {{name}}?',
    message: 'It gets its share of the traffic to {{poolName}} again.',
    done: 'Server turned on',
    activity: 'Turn on server {{name}} in pool {{poolName}}',
  },
  disableOrigin: {
    action: 'Turn off server',
    title: 'Turn off {{name}}?',
    message: 'It no longer gets any of the traffic to {{poolName}}.',
    done: 'Server turned off',
    activity: 'Turn off server {{name}} in pool {{poolName}}',
  },
} as const;
