import type { PurgeOptions } from './purgeRequest';

/** The unsent input of one purge mode. */
export interface PurgeDraft {
  inputText: string;
  /** Hostnames outside the zone that the user kept as custom hostnames. */
  allowedHostnames: string[];
  options: PurgeOptions;
}

export const EMPTY_PURGE_DRAFT: PurgeDraft = { inputText: '', allowedHostnames: [], options: {} };
