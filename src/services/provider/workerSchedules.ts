import type { ProviderClient } from './client';
import { getScriptPath, type WorkerTarget } from './workers';

export interface WorkerSchedule {
  cron: string;
  created_on?: string | null;
  modified_on?: string | null;
}

export async function listWorkerSchedules(
  client: ProviderClient,
  target: WorkerTarget,
): Promise<WorkerSchedule[]> {
  const { schedules } = await client.get<{ schedules?: WorkerSchedule[] | null }>(
    `${getScriptPath(target)}/schedules`,
  );
  return schedules ?? [];
}

/** Deletes every schedule that `schedules` omits. */
export function replaceWorkerSchedules(
  client: ProviderClient,
  target: WorkerTarget,
  schedules: readonly WorkerSchedule[],
): Promise<unknown> {
  const body = schedules.map(({ created_on, modified_on, ...writableFields }) => writableFields);
  return client.put(`${getScriptPath(target)}/schedules`, body);
}
