export const purge = {} as const;
