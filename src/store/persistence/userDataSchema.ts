import { z } from 'zod';

import type { Connection } from '../../core/connection/connection';
import { PURGE_MODES } from '../../core/purge/purgeRequest';
import type { Preferences } from '../preferences/preferencesSlice';

const connectionSchema = z.object({
  id: z.string(),
  label: z.string(),
  tokenRef: z.string(),
  tokenStatus: z.enum(['active', 'invalid', 'expired']),
  tokenKind: z.enum(['user', 'account']),
  tokenId: z.string().nullable(),
  tokenAccountId: z.string().nullable(),
  tokenExpiresAt: z.string().nullable(),
  createdAt: z.string(),
  lastAccountId: z.string().nullable(),
  manualZones: z.array(z.object({ id: z.string(), name: z.string(), accountId: z.string() })),
}) satisfies z.ZodType<Connection>;

const preferencesSchema = z.object({
  appLock: z.boolean(),
  screenProtection: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  notifyOnFailure: z.boolean(),
  notifyZoneStatus: z.boolean(),
  lastZoneTab: z.enum(['Dns', 'Analytics', 'Cache', 'Settings']),
}) satisfies z.ZodType<Preferences>;

const connectionChoicesSchema = z.object({
  recentZoneIds: z.array(z.string()),
  catalogZoneIds: z.record(z.string(), z.string()),
  zones: z.record(z.string(), z.object({})),
});

const savedPurgeSchema = z.object({
  id: z.string(),
  name: z.string(),
  request: z.object({ mode: z.enum(PURGE_MODES), targets: z.array(z.string()) }),
});

/** The defaults of a missing required slice would turn App Lock off or drop connections. */
export const userDataSchema = z.object({
  _persist: z.object({ version: z.number() }),
  connections: z.object({
    items: z.array(connectionSchema),
    activeConnectionId: z.string().nullable(),
  }),
  entitlement: z.object({ isPro: z.boolean(), exportsThisMonth: z.number() }),
  pins: z.object({ itemKeys: z.array(z.string()) }),
  preferences: preferencesSchema,
  savedPurges: z.object({ items: z.array(savedPurgeSchema) }).optional(),
  zoneChoices: z.record(z.string(), connectionChoicesSchema),
});
