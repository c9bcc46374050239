import { z } from 'zod';

import { defineAccountResources } from '../../state/accountResources';
import { deriveId } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { getTimestamp } from '../../state/timestamps';
import { getZone } from '../../state/zones';

export const emailRuleSchema = z.looseObject({
  name: z.string().default(''),
  enabled: z.boolean().default(true),
  matchers: z
    .array(
      z.discriminatedUnion('type', [
        z.object({ type: z.literal('all') }),
        z.object({ type: z.literal('literal'), field: z.literal('to'), value: z.string().max(90) }),
      ]),
    )
    .min(1),
  actions: z
    .array(
      z.object({
        type: z.enum(['drop', 'forward', 'worker']),
        value: z.array(z.string()).max(1).optional(),
      }),
    )
    .length(1),
});

export type StoredEmailRule = z.infer<typeof emailRuleSchema> & { id: string };

function createRule(
  localPart: string,
  action: StoredEmailRule['actions'][number],
  enabled = true,
): StoredEmailRule {
  return {
    id: deriveId('emailRule', localPart),
    name: `Mail for ${localPart}`,
    enabled,
    priority: 0,
    matchers: [{ type: 'literal', field: 'to', value: `${localPart}@example.com` }],
    actions: [action],
  };
}

/** Keyed by zone id. */
export const emailRules = defineCollection((zoneId, state) =>
  getZone(state, zoneId).name === 'example.com'
    ? [
        createRule('hello', { type: 'forward', value: ['team@inbox.example'] }),
        createRule('billing', { type: 'forward', value: ['accounts@inbox.example'] }),
        createRule('jobs', { type: 'forward', value: ['team@inbox.example'] }, false),
        createRule('no-reply', { type: 'drop' }),
        createRule('support', { type: 'worker', value: ['ticket-intake'] }),
      ]
    : [],
);

export const catchAllRules = defineCollection((zoneId): StoredEmailRule => ({
  id: deriveId('catchAll', zoneId),
  name: '',
  enabled: false,
  matchers: [{ type: 'all' }],
  actions: [{ type: 'drop' }],
}));

export const emailRoutingSettings = defineCollection((zoneId, state) => {
  const { name } = getZone(state, zoneId);
  const enabled = name === 'example.com';
  return {
    id: deriveId('emailRouting', zoneId),
    name,
    enabled,
    status: enabled ? 'ready' : 'unconfigured',
  };
});

export const emailDestinations = defineAccountResources('destinationId', () =>
  ['team', 'accounts', 'press'].map(localPart => ({
    id: deriveId('emailDestination', localPart),
    email: `${localPart}@inbox.example`,
    created: getTimestamp({ days: -90 }),
    verified: localPart === 'press' ? null : getTimestamp({ days: -89 }),
  })),
);
