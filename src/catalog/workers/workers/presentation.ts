import { extractHostname } from '../../../core/network/hostname';
import { getTranslator } from '../../../i18n';
import type { WorkerScript } from '../../../services/provider/workers';

const t = getTranslator('workers');

interface WorkerReference {
  name: string;
  description: string;
}

export function getWorkerAddresses({ references, subdomain }: WorkerScript): WorkerReference[] {
  const addresses: WorkerReference[] = (references?.domains ?? []).map(({ hostname }) => ({
    name: hostname,
    description: t('customDomain'),
  }));
  if (subdomain?.enabled && subdomain.url) {
    addresses.push({
      name: extractHostname(subdomain.url) ?? subdomain.url,
      description: t('fields.isPublic'),
    });
  }
  return addresses;
}

export function getWorkerDependents({ references }: WorkerScript): WorkerReference[] {
  const { queues, workers, durable_objects, dispatch_namespace_outbounds } = references ?? {};
  return [
    ...(queues ?? []).map(queue => ({
      name: queue.queue_name,
      description: t('references.queue'),
    })),
    ...(workers ?? []).map(({ name }) => ({ name, description: t('references.worker') })),
    ...(durable_objects ?? []).map(({ worker_name, namespace_name }) => ({
      name: worker_name,
      description: t('references.durableObject', { name: namespace_name }),
    })),
    ...(dispatch_namespace_outbounds ?? []).map(({ worker_name }) => ({
      name: worker_name,
      description: t('references.outbound'),
    })),
  ];
}

export function explainWorkerStatus(worker: WorkerScript): string {
  if (!worker.deployed_on) {
    return t('explanations.draft');
  }
  const [address] = getWorkerAddresses(worker);
  return address
    ? t('explanations.addressed', { address: address.name })
    : t('explanations.unaddressed');
}
