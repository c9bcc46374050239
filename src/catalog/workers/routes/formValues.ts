import { z } from 'zod';

import { parseRoutePattern, serializeRoutePattern } from '../../../core/workers/routePattern';
import { getTranslator } from '../../../i18n';
import type { WorkerRouteInput } from '../../../services/provider/workerRoutes';

const t = getTranslator('workerRoutes');

export interface RouteFormValues {
  pattern: string;
  action: 'run' | 'bypass';
  script: string;
}

/** Accepts `savedPattern` as it is: the provider allows more, such as a SaaS customer's hostname. */
export function createRouteSchema(
  zoneName: string | undefined,
  savedPattern: string | undefined,
): z.ZodType<RouteFormValues, RouteFormValues> {
  const patternSchema = z
    .string()
    .superRefine((text, context) => {
      const result = parseRoutePattern(text, zoneName);
      if (typeof result === 'string' && text !== savedPattern) {
        context.addIssue({
          code: 'custom',
          message: t(`form.errors.${result}`, { zoneName: zoneName ?? '' }),
        });
      }
    })
    .overwrite(text => {
      const result = parseRoutePattern(text);
      return typeof result === 'string' || text === savedPattern
        ? text
        : serializeRoutePattern(result);
    });
  return z
    .object({
      pattern: patternSchema,
      action: z.enum(['run', 'bypass']),
      script: z.string().trim(),
    })
    .refine(({ action, script }) => action === 'bypass' || script !== '', {
      path: ['script'],
      error: t('form.chooseWorker'),
    });
}

export function toFormValues({ pattern, script }: WorkerRouteInput): RouteFormValues {
  return { pattern, action: script ? 'run' : 'bypass', script: script ?? '' };
}

export function toRouteInput({ pattern, action, script }: RouteFormValues): WorkerRouteInput {
  return { pattern, script: action === 'run' ? script : undefined };
}
