import KeyRound from 'lucide-react-native/icons/key-round';
import Rocket from 'lucide-react-native/icons/rocket';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import type { LucideIcon, Status } from '../../../components';
import { getTranslator } from '../../../i18n';
import { formatUnknownValue } from '../../../i18n/format';
import type { WorkerDeployment, WorkerVersion } from '../../../services/provider/workerDeployments';

const t = getTranslator('workerDeployments');

const TRIGGERS = ['rollback', 'secret'] as const;
const SOURCES = ['wrangler', 'dash', 'api'] as const;
const TRIGGER_ICONS = { rollback: RotateCcw, secret: KeyRound, other: Rocket };
const STATE_TONES = { live: 'success', split: 'accent', replaced: 'neutral' } as const;
const SHORT_ID_LENGTH = 8;

export function formatVersion(versionId: string, versions: readonly WorkerVersion[] = []): string {
  const version = versions.find(({ id }) => id === versionId);
  return t('version', { name: version?.number ?? versionId.slice(0, SHORT_ID_LENGTH) });
}

/** "Version 12", or "Version 12 (10%), Version 11 (90%)" for a gradual deployment. */
export function formatDeployedVersions(
  deployment: WorkerDeployment,
  versions?: readonly WorkerVersion[],
): string {
  return (deployment.versions ?? [])
    .map(
      ({ version_id, percentage }) =>
        formatVersion(version_id, versions) + (percentage === 100 ? '' : ` (${percentage}%)`),
    )
    .join(', ');
}

export function formatSource({ source }: WorkerDeployment): string {
  const knownSource = SOURCES.find(name => name === source);
  return knownSource ? t(`sources.${knownSource}`) : formatUnknownValue(source);
}

export function describeWorkerDeployment(
  { annotations, versions }: WorkerDeployment,
  isLive: boolean,
): { title: string; icon: LucideIcon; status: Status; explanation: string } {
  const trigger = TRIGGERS.find(name => name === annotations?.['workers/triggered_by']) ?? 'other';
  const liveState = (versions ?? []).length > 1 ? 'split' : 'live';
  const state = isLive ? liveState : 'replaced';
  return {
    title: annotations?.['workers/message'] || t(`triggers.${trigger}`),
    icon: TRIGGER_ICONS[trigger],
    status: { label: t(`status.${state}`), tone: STATE_TONES[state] },
    explanation: t(`explanations.${state}`),
  };
}

/** Returns why `versionId` cannot be deployed, or `undefined` when it can. */
export function getRollbackBlocker(
  versionId: string,
  versions: readonly WorkerVersion[],
  liveDeployment: WorkerDeployment | undefined,
): string | undefined {
  const liveVersionIds = (liveDeployment?.versions ?? []).map(share => share.version_id);
  const version = versions.find(({ id }) => id === versionId);
  const liveVersion = versions.find(({ id }) => liveVersionIds.includes(id));
  if (version === undefined) {
    return t('unavailable.tooOld');
  }
  if (version === liveVersion && liveVersionIds.length === 1) {
    return t('unavailable.live');
  }
  const crossesMigration =
    liveVersion !== undefined &&
    (liveVersion.migration_tag ?? '') !== (version.migration_tag ?? '');
  return crossesMigration ? t('unavailable.migration') : undefined;
}
