import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, requireItem, requireResource } from '../../http/errors';
import { getPage, sendPage } from '../../http/pagination';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { getAccountItems } from '../../state/accountList';
import { removeListItem } from '../../state/removeListItem';
import { getTimestamp } from '../../state/timestamps';
import {
  addWorkerDeployment,
  releaseWorkerVersion,
  storedWorkers,
  type StoredWorker,
} from './workerFixtures';

const WORKERS_PATH = '/accounts/:accountId/workers/workers';
const WORKER_PATH = `${WORKERS_PATH}/:workerId`;
const SCRIPT_PATH = '/accounts/:accountId/workers/scripts/:scriptName';
const PAGE_OPTIONS = { defaultPageSize: 10, maxPageSize: 100 };
const MAX_DEPLOYABLE_VERSION_COUNT = 100;

const WORKER_NOT_FOUND = { code: 10007, message: 'This Worker does not exist on your account.' };
const WORKER_REFERENCED = {
  code: 10142,
  message: 'Cannot delete a Worker that other Workers reference.',
};
const VERSION_NOT_DEPLOYABLE = { code: 10210, message: 'The version cannot be deployed.' };
const SECRETS_CHANGED = {
  code: 10220,
  message: 'A secret has changed since this version was active.',
};
const LATEST_VERSION_NOT_DEPLOYED = {
  code: 10215,
  message: "Secret edit failed. The latest version of your Worker isn't currently deployed.",
};
const SECRET_NOT_FOUND = { code: 10056, message: 'Binding not found.' };

const updateSchema = z.strictObject({
  name: z.string(),
  logpush: z.boolean(),
  observability: z.looseObject({}),
  subdomain: z.looseObject({}),
  tags: z.array(z.string()),
  tail_consumers: z.array(z.looseObject({ name: z.string() })),
});
const deploymentSchema = z.object({
  strategy: z.literal('percentage'),
  annotations: z.object({ 'workers/message': z.string().max(1000) }).optional(),
  versions: z
    .array(z.object({ version_id: z.uuid(), percentage: z.number().min(0.01) }))
    .refine(
      shares => shares.reduce((sum, share) => sum + share.percentage, 0) === 100,
      'Percentages must add up to 100',
    ),
});
const schedulesSchema = z.array(
  z.looseObject({ cron: z.string().regex(/^(\S+ ){4}[^0\s]\S*$/, 'Invalid cron string') }),
);
const secretSchema = z.object({
  name: z.string().min(1),
  text: z.string().min(1),
  type: z.literal('secret_text'),
});

const requireRead = requirePermission('Workers Scripts Read');
const requireWrite = requirePermission('Workers Scripts Write');

/** `:workerId` is an id or a name, and `:scriptName` only a name. */
function requireWorker(context: ProviderContext): StoredWorker {
  const workerId = context.req.param('workerId');
  const name = context.req.param('scriptName') ?? workerId;
  return requireResource(
    getAccountItems(context, storedWorkers).find(
      ({ worker }) => worker.name === name || worker.id === workerId,
    ),
    WORKER_NOT_FOUND,
  );
}

function assertDeployable(
  { versions, deployments }: StoredWorker,
  versionId: string,
  isForced: boolean,
): void {
  const index = versions
    .slice(0, MAX_DEPLOYABLE_VERSION_COUNT)
    .findIndex(({ id }) => id === versionId);
  const liveIndex = versions.findIndex(({ id }) => id === deployments[0]?.versions[0]?.version_id);
  if (index < 0 || versions[index]?.migration_tag !== versions[liveIndex]?.migration_tag) {
    throw new ApiError(400, VERSION_NOT_DEPLOYABLE);
  }
  if (
    !isForced &&
    versions
      .slice(liveIndex, index)
      .some(({ annotations }) => annotations['workers/triggered_by'] === 'secret')
  ) {
    throw new ApiError(400, SECRETS_CHANGED);
  }
}

function replaceSecrets(stored: StoredWorker, secrets: StoredWorker['secrets']): void {
  if (stored.deployments[0]?.versions.some(share => share.version_id !== stored.versions[0]?.id)) {
    throw new ApiError(400, LATEST_VERSION_NOT_DEPLOYED);
  }
  stored.secrets = secrets;
  releaseWorkerVersion(stored);
}

export const workerScriptRoutes = createRouteApp();

workerScriptRoutes.get(WORKERS_PATH, requireRead, context =>
  sendPage(
    context,
    getAccountItems(context, storedWorkers).map(({ worker }) => worker),
    PAGE_OPTIONS,
  ),
);

workerScriptRoutes.get(WORKER_PATH, requireRead, context =>
  sendResult(context, requireWorker(context).worker),
);

workerScriptRoutes.patch(WORKER_PATH, requireWrite, async context => {
  const { worker } = requireWorker(context);
  const fields = await parseBody(context, updateSchema);
  return sendResult(
    context,
    Object.assign(worker, {
      ...fields,
      subdomain: { ...worker.subdomain, ...fields.subdomain },
      updated_on: getTimestamp(),
    }),
  );
});

workerScriptRoutes.delete(WORKER_PATH, requireWrite, context => {
  const stored = requireWorker(context);
  if (stored.worker.references.workers.length > 0 && context.req.query('force') !== 'true') {
    throw new ApiError(400, WORKER_REFERENCED);
  }
  removeListItem(getAccountItems(context, storedWorkers), stored);
  return sendResult(context, undefined);
});

workerScriptRoutes.get(`${WORKER_PATH}/versions`, requireRead, context =>
  sendPage(context, requireWorker(context).versions, PAGE_OPTIONS),
);

workerScriptRoutes.get(`${SCRIPT_PATH}/deployments`, requireRead, context => {
  const { items, resultInfo } = getPage(context, requireWorker(context).deployments, PAGE_OPTIONS);
  return sendResult(context, { deployments: items }, { resultInfo });
});

workerScriptRoutes.get(`${SCRIPT_PATH}/deployments/:deploymentId`, requireRead, context =>
  sendResult(
    context,
    requireItem(requireWorker(context).deployments, context.req.param('deploymentId')),
  ),
);

workerScriptRoutes.post(`${SCRIPT_PATH}/deployments`, requireWrite, async context => {
  const stored = requireWorker(context);
  const { versions, annotations } = await parseBody(context, deploymentSchema);
  for (const share of versions) {
    assertDeployable(stored, share.version_id, context.req.query('force') === 'true');
  }
  return sendResult(
    context,
    addWorkerDeployment(stored, {
      versions,
      source: 'api',
      annotations: { ...annotations, 'workers/triggered_by': 'rollback' },
    }),
  );
});

workerScriptRoutes.get(`${SCRIPT_PATH}/schedules`, requireRead, context =>
  sendResult(context, { schedules: requireWorker(context).schedules }),
);

workerScriptRoutes.put(`${SCRIPT_PATH}/schedules`, requireWrite, async context => {
  const stored = requireWorker(context);
  const schedules = await parseBody(context, schedulesSchema);
  stored.schedules = schedules.map(schedule => ({
    ...schedule,
    created_on: getTimestamp(),
    modified_on: getTimestamp(),
  }));
  return sendResult(context, { schedules: stored.schedules });
});

workerScriptRoutes.get(`${SCRIPT_PATH}/secrets`, requireRead, context =>
  sendResult(context, requireWorker(context).secrets),
);

workerScriptRoutes.put(`${SCRIPT_PATH}/secrets`, requireWrite, async context => {
  const stored = requireWorker(context);
  const { name, type } = await parseBody(context, secretSchema);
  replaceSecrets(stored, [
    ...stored.secrets.filter(secret => secret.name !== name),
    { name, type },
  ]);
  return sendResult(context, { name, type });
});

workerScriptRoutes.delete(`${SCRIPT_PATH}/secrets/:secretName`, requireWrite, context => {
  const stored = requireWorker(context);
  const deletedSecret = requireResource(
    stored.secrets.find(({ name }) => name === context.req.param('secretName')),
    SECRET_NOT_FOUND,
  );
  replaceSecrets(
    stored,
    stored.secrets.filter(secret => secret !== deletedSecret),
  );
  return sendResult(context, null);
});
