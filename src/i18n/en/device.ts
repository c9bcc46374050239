export const device = {
  prompt: {
    unlock: 'Unlock Edgehelm',
    enable: 'Turn on App Lock',
    disable: 'Turn off App Lock',
  },
  unlockMethod: {
    faceId: 'Face ID or your passcode',
    touchId: 'Touch ID or your passcode',
    fingerprint: 'your fingerprint or screen lock',
    other: 'biometrics or your screen lock',
    none: 'your device’s passcode',
  },
  lock: {
    title: 'Edgehelm is locked',
    message: 'Unlock with {{method}}.',
    unlock: 'Unlock',
    retry: 'Try again',
    failed: 'Couldn’t confirm it’s you',
    failedHint:
      'After too many tries, wait a moment. If this device has no passcode, set one in its Settings first.',
  },
  settings: {
    security: 'Security',
    appLock: 'App Lock',
    appLockHint: 'Unlock with {{method}}',
    appLockUnavailable: 'First set up face or fingerprint unlock on this device',
    screenProtection: 'Screen protection',
    ios: {
      screenProtectionHint: 'Hides the app preview',
      securityNote:
        'App Lock asks at launch and after a minute away, and also hides the app preview. iOS doesn’t let apps block screenshots.',
    },
    android: {
      screenProtectionHint: 'Blocks screenshots and hides the app preview',
      securityNote:
        'App Lock asks at launch and after a minute away, and includes screen protection.',
    },
    screenProtectionFailed: 'Couldn’t block screenshots. Reopen Edgehelm to try again.',
    notifications: 'Notifications',
    notifyOnFailure: 'Failed changes',
    notifyOnFailureHint: 'As soon as one fails',
    notifyZoneStatus: 'Zone status',
    notifyZoneStatusHint: 'Checked on each refresh',
    notificationsNote: 'Edgehelm checks only while you use it. It doesn’t monitor your sites.',
    notificationsDenied: 'Notifications are off for Edgehelm',
    notificationsDeniedHint: 'Allow them in this device’s Settings to get these alerts.',
    openSystemSettings: 'Open Settings',
    systemSettingsUnavailable: 'Couldn’t open this device’s Settings',
  },
  alerts: {
    changeFailed: 'A change failed',
    changeUnconfirmed: 'A change wasn’t confirmed',
    titleWithZone: '{{title}} on {{zoneName}}',
    failureBody: '{{summary}}: {{cause}}',
    zoneStatusChanged: 'A zone’s status changed',
    zoneStatusBody: 'Its status changed from {{before}} to {{after}}.',
    redactedBody: 'Open Edgehelm to see the details.',
  },
  discardForRequest: {
    message: 'Opening this closes the form that you were editing. It has not been saved.',
    confirm: 'Discard and open',
  },
  storage: {
    title: 'Couldn’t read your data',
    message: 'Nothing was deleted. Try again, or restart this device. Reset only if neither helps.',
    retry: 'Try again',
    retryFailed: 'It still can’t be read.',
    reset: 'Reset Edgehelm',
    resetTitle: 'Reset Edgehelm?',
    resetMessage:
      'This deletes every connection, token, setting and activity entry from this device. Nothing changes at Cloudflare.',
    resetConfirm: 'Delete and reset',
    resetFailed: 'Couldn’t finish the reset. Restart this device and try again.',
  },
  activityRepair: {
    title: 'Repair Activity?',
    message:
      'Part of your activity log can’t be read, so changes are off. Repairing deletes that part. Your connections and the other entries stay.',
    confirm: 'Repair',
    cancel: 'Not now',
    succeeded: 'Activity repaired',
    failed: 'Couldn’t repair it. Restart this device and try again.',
  },
} as const;
