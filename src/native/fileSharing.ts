import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import type { FileSharing } from '../services/appServices';

// The cache directory is the only private path that react-native-share's FileProvider serves.
const OUTPUT_DIRECTORY = `${CachesDirectoryPath}/shared-files`;

export const fileSharing: FileSharing = {
  // The file is not deleted here: on Android the receiving app can read it after `open` resolves.
  async shareFile({ fileName, mimeType, content }) {
    await mkdir(OUTPUT_DIRECTORY);
    await writeFile(`${OUTPUT_DIRECTORY}/${fileName}`, content, 'utf8');
    const { success } = await Share.open({
      url: `file://${OUTPUT_DIRECTORY}/${encodeURIComponent(fileName)}`,
      type: mimeType,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },

  async deleteTemporaryFiles() {
    if (await exists(OUTPUT_DIRECTORY)) {
      await unlink(OUTPUT_DIRECTORY);
    }
  },
};
