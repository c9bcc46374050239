import Eraser from 'lucide-react-native/icons/eraser';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';

import type { LucideIcon } from '../../../components';
import type { ChangeConfirmation, FormChange, MergeRemoteValues } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { ProviderClient } from '../../../services/provider/client';
import {
  createQueue,
  deleteQueue,
  getQueue,
  purgeQueue,
  updateQueueSettings,
  type Queue,
  type QueueTarget,
} from '../../../services/provider/queues';
import type { Change } from '../../../store/changes/change';
import { toFormValues, toQueueSettings, type QueueFormValues } from './formValues';
import { queueMetricsQuery, queuePurgeStatusQuery, queueQuery, queuesQuery } from './queries';

const t = getTranslator('queues');

export function buildQueueCreation(scope: AccountScope, values: QueueFormValues): FormChange {
  return {
    summary: t('activity.create', { name: values.name }),
    invalidates: [queuesQuery],
    sendRequest: client =>
      createQueue(client, scope, { queue_name: values.name, settings: toQueueSettings(values) }),
  };
}

export function buildQueueUpdate(
  scope: AccountScope,
  { queue_id, queue_name }: Queue,
  mergeRemoteValues: MergeRemoteValues<QueueFormValues>,
): FormChange {
  const target = { ...scope, queueId: queue_id };
  return {
    summary: t('activity.update', { name: queue_name }),
    invalidates: [queuesQuery, queueQuery],
    async sendRequest(client) {
      const queue = await getQueue(client, target);
      return updateQueueSettings(client, target, {
        ...queue.settings,
        ...toQueueSettings(mergeRemoteValues(toFormValues(queue))),
      });
    },
  };
}

interface QueueOperation extends Pick<Change, 'invalidates'> {
  icon: LucideIcon;
  destroysData?: boolean;
  sendRequest: (client: ProviderClient, target: QueueTarget) => Promise<unknown>;
}

const OPERATIONS: Record<'pause' | 'resume' | 'purge' | 'remove', QueueOperation> = {
  pause: {
    icon: Pause,
    invalidates: [queuesQuery, queueQuery],
    sendRequest: (client, target) => updateQueueSettings(client, target, { delivery_paused: true }),
  },
  resume: {
    icon: Play,
    invalidates: [queuesQuery, queueQuery],
    sendRequest: (client, target) =>
      updateQueueSettings(client, target, { delivery_paused: false }),
  },
  purge: {
    icon: Eraser,
    destroysData: true,
    invalidates: [queuePurgeStatusQuery, queueMetricsQuery],
    sendRequest: purgeQueue,
  },
  remove: {
    icon: Trash2,
    destroysData: true,
    invalidates: [queuesQuery],
    sendRequest: deleteQueue,
  },
};

export function buildQueueConfirmation(
  scope: AccountScope,
  { queue_id, queue_name: name }: Queue,
  operationName: keyof typeof OPERATIONS,
): ChangeConfirmation {
  const { icon, destroysData, invalidates, sendRequest } = OPERATIONS[operationName];
  return {
    title: t(`${operationName}.title`, { name }),
    message: t(`${operationName}.message`),
    confirmLabel: t(`${operationName}.action`),
    icon,
    isDestructive: destroysData,
    typedName: destroysData ? name : undefined,
    successMessage: t(`${operationName}.done`),
    change: {
      scope,
      permission: 'queues.edit',
      summary: t(`activity.${operationName}`, { name }),
      invalidates,
      sendRequest: client => sendRequest(client, { ...scope, queueId: queue_id }),
    },
  };
}
