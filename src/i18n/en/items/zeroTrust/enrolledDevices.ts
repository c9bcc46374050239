export const enrolledDevices = {
  title: 'Enrolled devices',
  description: 'Your team’s laptops and phones',
  keywords:
    'WARP, Cloudflare One client, Zero Trust, lost laptop, stolen phone, revoke a device, remove a device, serial number',
  summary_one: '{{count}} device',
  summary_other: '{{count}} devices',
  empty: {
    title: 'No devices',
    message:
      'A device appears here after someone signs in to your team in the Cloudflare One client.',
  },
  detailTitle: 'Device',
  unnamed: 'Unnamed device',
  lastSeen: 'Seen {{time}}',
  neverSeen: 'Never seen',
  sortByLastSeen: 'Last seen',
  statuses: { active: 'Active', idle: 'Idle', unregistered: 'Signed out' },
  explanations: {
    active:
      'While it is connected, it reaches your private networks and follows your web filtering rules.',
    idle: 'It hasn’t connected in the last 30 days, but it still can. Remove it if it is lost or retired.',
    unregistered: 'It can’t connect until someone enrolls it again.',
  },
  platforms: {
    mac: 'macOS',
    windows: 'Windows',
    linux: 'Linux',
    ios: 'iOS',
    android: 'Android',
    chromeos: 'ChromeOS',
  },
  enrollment: 'Enrollment',
  hardware: 'Hardware',
  fields: {
    user: 'Last used by',
    clientVersion: 'Client version',
    enrolled: 'Enrolled',
    system: 'System',
    model: 'Model',
    serialNumber: 'Serial number',
    macAddress: 'MAC address',
  },
  remove: {
    action: 'Remove device',
    title: 'Remove {{name}}?',
    message: 'It is disconnected from your team, and from your private networks.',
    warning: 'It can enroll again, unless your enrollment policy stops its user.',
    done: 'Device removed',
    activity: 'Remove device {{name}}',
  },
} as const;
