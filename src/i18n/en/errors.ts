export const errors = {
  offline: { title: 'You’re offline', message: 'Connect to the internet and try again.' },
  timeout: {
    title: 'Cloudflare took too long to answer',
    message: 'Check your connection and try again.',
  },
  connectionFailed: {
    title: 'Couldn’t reach Cloudflare',
    message: 'Check your connection and try again.',
  },
  serverError: {
    title: 'Cloudflare is having trouble',
    message: 'The problem is on their side. Try again in a moment.',
  },
  malformedResponse: {
    title: 'The answer was unreadable',
    message: 'A Wi-Fi sign-in page or a proxy may be in the way.',
  },
  rateLimited: {
    title: 'Provider is rate-limiting; retry in a minute',
    message: 'Too many requests reached Cloudflare in a short time.',
  },
  lockedOut: {
    title: 'Provider is rate-limiting; retry in a minute',
    message: 'Too many requests were refused. This can last a few minutes.',
  },
  tokenInvalid: {
    title: 'This token is invalid',
    message: 'Cloudflare doesn’t accept it. It may be incomplete, turned off or deleted.',
  },
  tokenExpired: {
    title: 'This token has expired',
    message: 'Extend it in the Cloudflare dashboard, or create a new one.',
  },
  tokenNotYetValid: {
    title: 'This token isn’t active yet',
    message: 'Its start date is in the future.',
  },
  tokenMissing: {
    title: 'The token is no longer on this device',
    message: 'Enter it again to continue.',
  },
  ipRestricted: {
    title: 'This token is limited to other IP addresses',
    message: 'Switch to an allowed network, or change the token’s IP address filter.',
  },
  userTokenRequired: {
    title: 'Needs a user token',
    message:
      'Cloudflare doesn’t offer this to account-owned tokens. Connect a token from My Profile › API Tokens.',
  },
  permissionDenied: {
    title: 'The token is missing a permission',
    message: 'Add it to the token in the Cloudflare dashboard.',
  },
  unauthorized: {
    title: 'Cloudflare refused the request',
    message: 'The token may be missing a permission, or may no longer be valid.',
  },
  notFound: { title: 'This no longer exists', message: 'It may have been removed somewhere else.' },
  notEnabled: {
    title: 'Not enabled',
    message: 'Turn this product on for the account in the Cloudflare dashboard, then check again.',
  },
  planRestricted: {
    title: 'Not on this plan',
    message: 'This needs a higher Cloudflare plan or an add-on.',
  },
  rejected: { title: 'Cloudflare didn’t accept this', message: 'It gave no reason.' },
  conflict: {
    title: 'This was changed somewhere else',
    message: 'Nothing was sent, so the newer version is untouched.',
  },
  changeBlocked: { title: 'Changes are off right now', message: 'Nothing was sent.' },
  storageFailed: {
    title: 'Couldn’t write to Activity',
    message: 'Nothing was sent. Free up space on this device and try again.',
  },
  unexpected: { title: 'Something went wrong', message: 'Try again.' },
  reasonNotStored: 'The reason isn’t kept, because it could repeat a private value.',
  outcomeUnknown: {
    title: 'The change may have been applied',
    message: '{{cause}}. Check the result before you try again.',
  },
  addPermission: 'Add {{path}} to the token in the Cloudflare dashboard.',
  code: 'Cloudflare code {{code}}',
  httpStatus: 'HTTP {{status}}',
  browserUnavailable: 'Couldn’t open a browser on this device',
  storageWriteFailed: 'Couldn’t save to this device. Free up some space.',
} as const;
