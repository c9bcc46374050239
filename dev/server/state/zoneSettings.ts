import { z } from 'zod';

import { defineCollection, type ProviderState } from './providerState';
import { HOUR_MS } from './timestamps';
import type { PlanId } from './zoneFixtures';
import { getZone, hasPlan } from './zones';

export interface ZoneSetting {
  id: string;
  value: unknown;
  /** Describes the zone's plan, not the token. */
  editable: boolean;
  modified_on: string | null;
}

interface SettingDefinition {
  valueSchema: z.ZodType;
  initialValue: unknown;
  minimumPlanId?: PlanId;
}

const DEVELOPMENT_MODE_DURATION_MS = 3 * HOUR_MS;

const toggleSchema = z.enum(['on', 'off']);
const INITIALLY_ON = { valueSchema: toggleSchema, initialValue: 'on' };
const INITIALLY_OFF = { valueSchema: toggleSchema, initialValue: 'off' };

const SETTING_DEFINITIONS: Record<string, SettingDefinition> = {
  '0rtt': INITIALLY_OFF,
  always_online: INITIALLY_OFF,
  always_use_https: INITIALLY_ON,
  automatic_https_rewrites: INITIALLY_ON,
  brotli: INITIALLY_ON,
  browser_cache_ttl: { valueSchema: z.int().min(0).max(31_536_000), initialValue: 14_400 },
  cache_level: {
    valueSchema: z.enum(['aggressive', 'basic', 'simplified']),
    initialValue: 'aggressive',
  },
  development_mode: INITIALLY_OFF,
  early_hints: INITIALLY_OFF,
  http2: { ...INITIALLY_ON, minimumPlanId: 'pro' },
  http3: INITIALLY_ON,
  ip_geolocation: INITIALLY_ON,
  ipv6: INITIALLY_ON,
  min_tls_version: { valueSchema: z.enum(['1.0', '1.1', '1.2', '1.3']), initialValue: '1.2' },
  opportunistic_onion: INITIALLY_ON,
  pseudo_ipv4: {
    valueSchema: z.enum(['off', 'add_header', 'overwrite_header']),
    initialValue: 'off',
  },
  rocket_loader: INITIALLY_OFF,
  security_header: {
    valueSchema: z.object({
      strict_transport_security: z.object({
        enabled: z.boolean(),
        max_age: z.int().min(0),
        include_subdomains: z.boolean(),
        preload: z.boolean(),
        nosniff: z.boolean(),
      }),
    }),
    initialValue: {
      strict_transport_security: {
        enabled: false,
        max_age: 0,
        include_subdomains: false,
        preload: false,
        nosniff: false,
      },
    },
  },
  security_level: {
    valueSchema: z.enum(['off', 'essentially_off', 'low', 'medium', 'high', 'under_attack']),
    initialValue: 'medium',
  },
  speed_brain: INITIALLY_OFF,
  ssl: { valueSchema: z.enum(['off', 'flexible', 'full', 'strict']), initialValue: 'strict' },
  websockets: INITIALLY_ON,
};

/** Keyed by zone id. */
export const zoneSettings = defineCollection((zoneId, state): ZoneSetting[] => {
  const zone = getZone(state, zoneId);
  return Object.entries(SETTING_DEFINITIONS).map(([id, definition]) => ({
    id,
    // Parsing copies an object value, so zones do not share it.
    value: definition.valueSchema.parse(definition.initialValue),
    editable: hasPlan(zone, definition.minimumPlanId ?? 'free'),
    modified_on: null,
  }));
});

export function getZoneSetting(
  state: ProviderState,
  zoneId: string,
  settingId: string,
): ZoneSetting {
  const setting = zoneSettings.get(state, zoneId).find(({ id }) => id === settingId);
  if (!setting) {
    throw new Error(`No zone setting has settingId "${settingId}".`);
  }
  return setting;
}

export function isValidSettingValue(settingId: string, value: unknown): boolean {
  return SETTING_DEFINITIONS[settingId]?.valueSchema.safeParse(value).success ?? false;
}

/** Returns the remaining seconds: negative after expiry, and 0 while the mode is off. */
export function getDevelopmentModeSeconds(state: ProviderState, zoneId: string): number {
  const setting = getZoneSetting(state, zoneId, 'development_mode');
  if (setting.value !== 'on') {
    return 0;
  }
  const elapsedMs = setting.modified_on === null ? 0 : Date.now() - Date.parse(setting.modified_on);
  return Math.ceil((DEVELOPMENT_MODE_DURATION_MS - elapsedMs) / 1000);
}
