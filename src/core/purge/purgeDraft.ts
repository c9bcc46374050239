import { isHostnameInZone } from '../network/hostname';
import { appendLines } from './editInputText';
import { getTargetHostnames, type PurgeOptions, type PurgeRequest } from './purgeRequest';

/** The unsent input of one purge mode. */
export interface PurgeDraft {
  inputText: string;
  /** Hostnames outside the zone that the user kept as custom hostnames. */
  allowedHostnames: string[];
  options: PurgeOptions;
}

export const EMPTY_PURGE_DRAFT: PurgeDraft = { inputText: '', allowedHostnames: [], options: {} };

/** Appends the targets of `request` to `draft`, and applies its options and custom hostnames. */
export function addRequestToDraft(
  draft: PurgeDraft,
  request: PurgeRequest,
  zoneName: string,
): PurgeDraft {
  const { mode, targets, ...options } = request;
  const customHostnames = getTargetHostnames(request).filter(
    hostname => !isHostnameInZone(hostname, zoneName),
  );
  return {
    inputText: appendLines(draft.inputText, targets),
    allowedHostnames: [...draft.allowedHostnames, ...customHostnames],
    options,
  };
}
