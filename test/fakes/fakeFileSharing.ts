import type { FileSharing, OutgoingFile, PickedTextFile } from '@/services/export/types';

type FakeFileSharing = Omit<FileSharing, 'canSaveToFiles'> & {
  canSaveToFiles: boolean;
  sharedFiles: OutgoingFile[];
  savedPhotos: OutgoingFile[];
  savedFiles: OutgoingFile[];
  isPhotoPermissionGranted: boolean;
  /** The result of the next `pickTextFile`. */
  pickedFile: PickedTextFile;
  /** While set, every share, save and pick rejects with it. */
  error: Error | null;
};

export function createFakeFileSharing(): FakeFileSharing {
  function throwScriptedError(): void {
    if (fake.error) throw fake.error;
  }

  const fake: FakeFileSharing = {
    canSaveToFiles: false,
    sharedFiles: [],
    savedPhotos: [],
    savedFiles: [],
    isPhotoPermissionGranted: true,
    pickedFile: { status: 'cancelled' },
    error: null,
    async shareFile(file) {
      throwScriptedError();
      fake.sharedFiles.push(file);
    },
    async saveToPhotos(file) {
      throwScriptedError();
      if (!fake.isPhotoPermissionGranted) return 'permissionDenied';
      fake.savedPhotos.push(file);
      return 'saved';
    },
    async saveToFiles(file) {
      throwScriptedError();
      fake.savedFiles.push(file);
      return 'saved';
    },
    async pickTextFile() {
      throwScriptedError();
      return fake.pickedFile;
    },
    deleteTemporaryFiles: () => undefined,
  };
  return fake;
}
