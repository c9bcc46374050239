import { encodePath, type ProviderClient } from './client';
import { getScriptPath, type WorkerTarget } from './workers';

export interface WorkerSecret {
  name: string;
  type?: string | null;
}

function getSecretsPath(target: WorkerTarget): string {
  return `${getScriptPath(target)}/secrets`;
}

export async function listWorkerSecrets(
  client: ProviderClient,
  target: WorkerTarget,
): Promise<WorkerSecret[]> {
  const secrets = await client.get<WorkerSecret[] | null>(getSecretsPath(target));
  return (secrets ?? []).map(({ name, type }) => ({ name, type }));
}

/** Creates the secret, or replaces the one with the same name. */
export async function putWorkerSecret(
  client: ProviderClient,
  target: WorkerTarget,
  { name, text }: { name: string; text: string },
): Promise<void> {
  await client.put(getSecretsPath(target), { name, text, type: 'secret_text' });
}

export function deleteWorkerSecret(
  client: ProviderClient,
  target: WorkerTarget,
  secretName: string,
): Promise<unknown> {
  return client.delete(getSecretsPath(target) + encodePath`/${secretName}`, undefined, {
    url_encoded: true,
  });
}
