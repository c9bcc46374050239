import type { FormChange } from '../../../containers';
import { ProviderRequestError, toProviderError } from '../../../core/errors/providerError';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { WorkerTarget } from '../../../services/provider/workers';
import {
  deleteWorkerSecret,
  listWorkerSecrets,
  putWorkerSecret,
} from '../../../services/provider/workerSecrets';
import type { Change } from '../../../store/changes/change';
import { createFieldError } from '../../shared';
import { DEPLOYMENT_QUERIES } from '../deployments/queries';
import { workerSecretsQuery } from './queries';

const t = getTranslator('workerSecrets');

const UNDEPLOYED_VERSION_CODE = 10215;

// Each write creates and deploys a version.
const invalidates = [workerSecretsQuery, ...DEPLOYMENT_QUERIES];

function rethrowWithExplanation(caughtError: unknown): never {
  const error = toProviderError(caughtError);
  throw new ProviderRequestError(
    error.code === UNDEPLOYED_VERSION_CODE ? { ...error, message: t('undeployedVersion') } : error,
  );
}

export function buildSecretWrite(
  target: WorkerTarget,
  operation: 'create' | 'update',
  secret: { name: string; text: string },
): FormChange {
  return {
    summary: t(`activity.${operation}`, { name: secret.name, workerName: target.workerName }),
    invalidates,
    async sendRequest(client) {
      // The write is an upsert, so the provider would accept a duplicate name.
      const existingSecrets = operation === 'create' ? await listWorkerSecrets(client, target) : [];
      if (existingSecrets.some(({ name }) => name === secret.name)) {
        throw createFieldError('name', t('form.duplicate'));
      }
      return putWorkerSecret(client, target, secret).catch(rethrowWithExplanation);
    },
  };
}

export function buildSecretDeletion(scope: AccountScope, workerName: string, name: string): Change {
  return {
    scope,
    permission: 'workersScripts.edit',
    summary: t('activity.delete', { name, workerName }),
    invalidates,
    sendRequest: client =>
      deleteWorkerSecret(client, { ...scope, workerName }, name).catch(rethrowWithExplanation),
  };
}
