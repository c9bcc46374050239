import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';

import type { ChangeConfirmation, FormChange, MergeRemoteValues } from '../../../containers';
import { diffFieldValues } from '../../../core/change/fieldChanges';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import {
  createHealthCheck,
  deleteHealthCheck,
  getHealthCheck,
  updateHealthCheck,
  type HealthCheck,
} from '../../../services/provider/healthChecks';
import type { Change } from '../../../store/changes/change';
import { toCheckInput, toFormValues, type CheckFormValues } from './formValues';
import { describeCheck } from './presentation';
import { healthChecksQuery } from './queries';

const t = getTranslator('healthChecks');

const ACTION_ICONS = { suspend: Pause, resume: Play, remove: Trash2 };

const invalidates = [healthChecksQuery];

export function buildCreateChange({ zoneId }: ZoneScope, values: CheckFormValues): FormChange {
  return {
    summary: t('activity.create', { name: values.name }),
    invalidates,
    sendRequest: client => createHealthCheck(client, zoneId, toCheckInput(values)),
  };
}

export function buildUpdateChange(
  { zoneId }: ZoneScope,
  { id, name }: Pick<HealthCheck, 'id' | 'name'>,
  mergeRemoteValues: MergeRemoteValues<CheckFormValues>,
): FormChange {
  return {
    summary: t('activity.update', { name }),
    invalidates,
    async sendRequest(client) {
      const remoteCheck = await getHealthCheck(client, zoneId, id);
      const values = mergeRemoteValues(toFormValues(remoteCheck));
      return updateHealthCheck(client, zoneId, id, toCheckInput(values, remoteCheck));
    },
  };
}

function buildConfirmation(
  action: keyof typeof ACTION_ICONS,
  { name }: HealthCheck,
  change: Pick<Change, 'scope' | 'fieldChanges' | 'sendRequest'>,
): ChangeConfirmation {
  return {
    title: t(`${action}.title`, { name }),
    message: t(`${action}.message`),
    confirmLabel: t(`${action}.action`),
    successMessage: t(`${action}.done`),
    icon: ACTION_ICONS[action],
    isDestructive: action === 'remove',
    change: {
      ...change,
      permission: 'healthChecks.edit',
      summary: t(`${action}.activity`, { name }),
      invalidates,
    },
  };
}

export function buildSuspensionConfirmation(
  scope: ZoneScope,
  check: HealthCheck,
): ChangeConfirmation {
  const suspended = !check.suspended;
  return buildConfirmation(suspended ? 'suspend' : 'resume', check, {
    scope,
    async sendRequest(client) {
      const { name, address } = await getHealthCheck(client, scope.zoneId, check.id);
      return updateHealthCheck(client, scope.zoneId, check.id, { name, address, suspended });
    },
  });
}

export function buildDeleteConfirmation(scope: ZoneScope, check: HealthCheck): ChangeConfirmation {
  return buildConfirmation('remove', check, {
    scope,
    fieldChanges: diffFieldValues(describeCheck(toFormValues(check)), []),
    sendRequest: client => deleteHealthCheck(client, scope.zoneId, check.id),
  });
}
