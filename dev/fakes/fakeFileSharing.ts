import type { FileSharing, SharedFile } from '../../src/services/appServices';
import { createObservable, type Observable } from './observable';

export const SHARE_OUTCOMES = ['shared', 'cancelled', 'failed'] as const;

interface FakeFileSharing extends FileSharing {
  outcome: Observable<(typeof SHARE_OUTCOMES)[number]>;
  sharedFiles: Observable<SharedFile[]>;
  temporaryFileCount: Observable<number>;
}

export function createFakeFileSharing(): FakeFileSharing {
  const outcome = createObservable<(typeof SHARE_OUTCOMES)[number]>('shared');
  const sharedFiles = createObservable<SharedFile[]>([]);
  const temporaryFileCount = createObservable(0);
  return {
    outcome,
    sharedFiles,
    temporaryFileCount,
    shareFile(file) {
      const result = outcome.get();
      temporaryFileCount.set(temporaryFileCount.get() + 1);
      if (result === 'failed') {
        return Promise.reject(new Error(`Injected failure while sharing "${file.fileName}"`));
      }
      if (result === 'shared') {
        sharedFiles.set([...sharedFiles.get(), file]);
      }
      return Promise.resolve(result);
    },
    deleteTemporaryFiles() {
      temporaryFileCount.set(0);
      return Promise.resolve();
    },
  };
}
