export const zeroTrust = {
  forever: 'Never expires',
  immediateExpiry: 'Sign in every time',
  sessionDuration: 'Stay signed in for',
} as const;
