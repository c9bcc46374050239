import { ZONE_IDS } from '../../fixtureIds';
import { defineAccountList } from '../../state/accountList';
import { deriveId, deriveUuid } from '../../state/ids';
import { getTimestamp } from '../../state/timestamps';

type Annotations = Partial<Record<'workers/message' | 'workers/triggered_by', string>>;

interface WorkerResource {
  id: string;
  name: string;
  created_on: string;
  updated_on: string;
  deployed_on: string | null;
  logpush: boolean;
  observability: object;
  subdomain: object;
  tags: string[];
  tail_consumers: { name: string }[];
  references: Record<
    'domains' | 'queues' | 'workers' | 'durable_objects' | 'dispatch_namespace_outbounds',
    object[]
  >;
}

interface WorkerVersion {
  id: string;
  number: number;
  created_on: string;
  annotations: Annotations;
  migration_tag?: string;
  urls: string[];
  bindings: object[];
}

interface WorkerDeployment {
  id: string;
  created_on: string;
  source: string;
  strategy: 'percentage';
  author_email: string;
  annotations: Annotations;
  versions: { version_id: string; percentage: number }[];
}

export interface StoredWorker {
  worker: WorkerResource;
  /** Newest first, like `deployments`. */
  versions: WorkerVersion[];
  deployments: WorkerDeployment[];
  schedules: { cron: string; created_on: string; modified_on: string }[];
  secrets: { name: string; type: string }[];
}

interface WorkerFixture {
  name: string;
  settings?: Partial<WorkerResource>;
  references?: Partial<WorkerResource['references']>;
  /** Oldest first. A release without a message is a change of secrets. */
  releases: [ageHours: number, message?: string][];
  /** The share of traffic that the newest release gets. */
  rolloutPercentage?: number;
  crons?: string[];
  secretNames?: string[];
}

export function addWorkerDeployment(
  stored: StoredWorker,
  fields: Pick<WorkerDeployment, 'versions' | 'annotations'> & Partial<WorkerDeployment>,
): WorkerDeployment {
  const deployment: WorkerDeployment = {
    id: deriveUuid('deployment', stored.worker.id, stored.deployments.length),
    created_on: getTimestamp(),
    source: 'wrangler',
    strategy: 'percentage',
    author_email: 'platform@example.com',
    ...fields,
  };
  stored.deployments.unshift(deployment);
  stored.worker.deployed_on = deployment.created_on;
  return deployment;
}

/** Creates and deploys a version. Without `message`, it records a change of secrets. */
export function releaseWorkerVersion(
  stored: StoredWorker,
  message?: string,
  createdOn = getTimestamp(),
): void {
  const number = stored.versions.length + 1;
  const id = deriveUuid('version', stored.worker.id, number);
  const annotations = {
    'workers/message': message,
    'workers/triggered_by': message ? 'upload' : 'secret',
  };
  const bindings = [
    { type: 'plain_text', name: 'ORIGIN', text: 'https://origin.internal.example' },
  ];
  stored.versions.unshift({ id, number, created_on: createdOn, annotations, urls: [], bindings });
  addWorkerDeployment(stored, {
    created_on: createdOn,
    annotations,
    versions: [{ version_id: id, percentage: 100 }],
  });
}

function createFixtures(): WorkerFixture[] {
  return [
    {
      name: 'booking-api',
      settings: { tags: ['production', 'bookings'] },
      references: {
        domains: [
          {
            id: deriveId('workerDomain'),
            hostname: 'book.example.com',
            certificate_id: deriveUuid('workerCertificate'),
            zone_id: ZONE_IDS.exampleCom,
            zone_name: 'example.com',
          },
        ],
      },
      releases: [
        [900, 'Add gift vouchers'],
        [410],
        [170, 'Cache availability lookups'],
        [52, 'Fix double bookings'],
        [3, 'New checkout flow'],
      ],
      crons: ['0 9 * * 2-6', '*/15 * * * *', '30 2 1 * *'],
      secretNames: ['MAILER_API_KEY', 'PAYMENTS_SECRET_KEY', 'SESSION_SIGNING_KEY'],
    },
    {
      name: 'image-resizer',
      settings: {
        subdomain: {
          enabled: true,
          previews_enabled: true,
          url: 'https://image-resizer.studio.workers.example',
        },
      },
      references: {
        workers: [{ id: deriveId('dependentWorker'), name: 'booking-api' }],
        queues: [
          {
            queue_id: deriveId('consumedQueue'),
            queue_consumer_id: deriveId('queueConsumer'),
            queue_name: 'thumbnail-jobs',
          },
        ],
      },
      releases: [
        [1500, 'Resize on the fly'],
        [300, 'Serve WebP'],
        [26, 'Serve AVIF'],
      ],
      rolloutPercentage: 10,
    },
    {
      name: 'mail-sender',
      releases: [
        [2100, 'Send confirmations'],
        [220, 'Add reminders'],
      ],
      crons: ['0 18 * * 6L'],
      secretNames: ['MAILER_API_KEY'],
    },
    {
      name: 'legacy-redirects',
      settings: { observability: { enabled: false } },
      releases: [[5200, 'Redirect the old blog']],
    },
    { name: 'price-experiment', releases: [] },
  ];
}

function createStoredWorker(accountId: string, fixture: WorkerFixture): StoredWorker {
  const { name, crons = [], secretNames = [], rolloutPercentage } = fixture;
  const createdOn = getTimestamp({ days: -240 });
  const stored: StoredWorker = {
    worker: {
      id: deriveId('worker', accountId, name),
      name,
      created_on: createdOn,
      updated_on: createdOn,
      deployed_on: null,
      logpush: false,
      observability: {
        enabled: true,
        head_sampling_rate: 1,
        logs: { enabled: true, head_sampling_rate: 1, invocation_logs: true },
      },
      subdomain: {
        enabled: false,
        previews_enabled: false,
        url: `https://${name}.studio.workers.example`,
      },
      tags: [],
      tail_consumers: [],
      references: {
        domains: [],
        queues: [],
        workers: [],
        durable_objects: [],
        dispatch_namespace_outbounds: [],
        ...fixture.references,
      },
      ...fixture.settings,
    },
    versions: [],
    deployments: [],
    schedules: crons.map(cron => ({ cron, created_on: createdOn, modified_on: createdOn })),
    secrets: secretNames.map(secretName => ({ name: secretName, type: 'secret_text' })),
  };
  for (const [ageHours, message] of fixture.releases) {
    releaseWorkerVersion(stored, message, getTimestamp({ hours: -ageHours }));
  }
  const [liveDeployment] = stored.deployments;
  if (liveDeployment && rolloutPercentage !== undefined) {
    liveDeployment.versions = stored.versions.slice(0, 2).map(({ id }, index) => ({
      version_id: id,
      percentage: index === 0 ? rolloutPercentage : 100 - rolloutPercentage,
    }));
  }
  return stored;
}

export const storedWorkers = defineAccountList(accountId =>
  createFixtures().map(fixture => createStoredWorker(accountId, fixture)),
);
