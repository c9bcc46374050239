import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, AUTHENTICATION_ERROR } from '../../http/errors';
import { parseBody } from '../../http/validation';
import { hasPermission } from '../../state/tokens';
import { hasPlan, type Zone } from '../../state/zones';

const TARGET_MODES = ['files', 'hosts', 'prefixes', 'tags'] as const;
const MAX_PREFIX_SEPARATOR_COUNT = 31;

type TargetMode = (typeof TARGET_MODES)[number];

const MODE_REQUIRED = {
  code: 1012,
  message: 'Request must contain one of "purge_everything", "files", "tags", "hosts" or "prefixes"',
};
const MODES_COMBINED = {
  code: 1092,
  message:
    'Request cannot contain "purge_everything" and any of "files", "tags", "hosts" or "prefixes"',
};
export const PURGE_INCOMPLETE = { code: 1016, message: 'One or more items could not be purged' };

const fileWithHeadersSchema = z
  .strictObject({ url: z.string(), headers: z.record(z.string(), z.string()).optional() })
  .transform(({ url }) => url);
const targetsSchema = z.array(z.string()).min(1).optional();
const purgeSchema = z.strictObject({
  purge_everything: z.literal(true).optional(),
  files: z.array(z.string().or(fileWithHeadersSchema)).min(1).optional(),
  hosts: targetsSchema,
  prefixes: targetsSchema,
  tags: targetsSchema,
});

// A host outside the zone is accepted, because it can be a custom hostname of that zone.
function isValidTarget(mode: TargetMode, target: string): boolean {
  switch (mode) {
    case 'files':
      return /^https?:\/\/\S+$/i.test(target);
    case 'hosts':
      return /^[\w-]+(\.[\w-]+)+$/.test(target);
    case 'prefixes':
      return (
        /^[\w.-]+(:\d+)?(\/[^?#\s]*)?$/.test(target) &&
        target.split('/').length - 1 <= MAX_PREFIX_SEPARATOR_COUNT
      );
    case 'tags':
      return /^[!-~]{1,1024}$/.test(target) && !target.includes(',');
  }
}

function validateTargets(zone: Zone, mode: TargetMode, targets: string[]): void {
  const maxTargetCount = mode === 'files' && hasPlan(zone, 'enterprise') ? 500 : 100;
  if (targets.length > maxTargetCount) {
    const message = `Exceeded maximum amount of ${maxTargetCount} ${mode} on a single request`;
    throw new ApiError(400, { code: 1094, message });
  }
  const targetErrors = targets
    .filter(target => !isValidTarget(mode, target))
    .map(target => ({ code: 1012, message: `Invalid value in "${mode}": ${target}` }));
  if (targetErrors.length > 0) {
    throw new ApiError(200, ...targetErrors, PURGE_INCOMPLETE);
  }
}

async function handlePurge(context: ProviderContext): Promise<Response> {
  const { token, zone } = context.var;
  // Unlike other endpoints, purge reports a missing permission with 401.
  if (!hasPermission(token, 'Cache Purge')) {
    throw new ApiError(401, AUTHENTICATION_ERROR);
  }
  const body = await parseBody(context, purgeSchema, MODE_REQUIRED.code);
  if (Object.keys(body).length !== 1) {
    throw new ApiError(400, body.purge_everything ? MODES_COMBINED : MODE_REQUIRED);
  }
  for (const mode of TARGET_MODES) {
    validateTargets(zone, mode, body[mode] ?? []);
  }
  return sendResult(context, { id: zone.id });
}

export const purgeRoutes = createRouteApp();

purgeRoutes.post('/zones/:zoneId/purge_cache', handlePurge);
purgeRoutes.post('/zones/:zoneId/invalidate_cache', handlePurge);
