import { Platform } from 'react-native';
import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import type { FileSharing } from '../services/appServices';
import { appLifecycle } from './appLifecycle';

// The cache directory is the only private path that react-native-share's FileProvider serves.
const OUTPUT_DIRECTORY = `${CachesDirectoryPath}/shared-files`;
const ACTIVITY_RESULT_TIMEOUT_MS = 1000;

interface ShareResult {
  success: boolean;
}

/**
 * On Android, react-native-share settles only for RESULT_OK and RESULT_CANCELED. The result arrives
 * before the app resumes, and only a receiving app can set another code, so a request that is still
 * pending after the resume was shared.
 */
function waitForActivityResult(request: Promise<ShareResult>): Promise<ShareResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: () => void;
  const unreportedResult = new Promise<ShareResult>(resolve => {
    unsubscribe = appLifecycle.subscribe(status => {
      clearTimeout(timer);
      if (status === 'active') {
        timer = setTimeout(() => resolve({ success: true }), ACTIVITY_RESULT_TIMEOUT_MS);
      }
    });
  });

  return Promise.race([request, unreportedResult]).finally(() => {
    clearTimeout(timer);
    unsubscribe();
  });
}

export const fileSharing: FileSharing = {
  // The file is not deleted here: on Android the receiving app can read it after `open` resolves.
  async shareFile({ fileName, mimeType, content }) {
    await mkdir(OUTPUT_DIRECTORY);
    await writeFile(`${OUTPUT_DIRECTORY}/${fileName}`, content, 'utf8');
    const request = Share.open({
      url: `file://${OUTPUT_DIRECTORY}/${encodeURIComponent(fileName)}`,
      type: mimeType,
      failOnCancel: false,
    });
    const { success } = await (Platform.OS === 'android'
      ? waitForActivityResult(request)
      : request);
    return success ? 'shared' : 'cancelled';
  },

  async deleteTemporaryFiles() {
    if (await exists(OUTPUT_DIRECTORY)) {
      await unlink(OUTPUT_DIRECTORY);
    }
  },
};
