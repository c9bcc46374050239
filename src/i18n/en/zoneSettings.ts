export const zoneSettings = {} as const;
