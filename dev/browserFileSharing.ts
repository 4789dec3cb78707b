import { FILE_TYPES } from '@/services/export/fileTypes';
import type { FileSharing, OutgoingFile, PickedTextFile } from '@/services/export/types';

/** Sharing and saving download the file, and picking opens the browser's file chooser. */
export function createBrowserFileSharing({ deniesPhotos }: { deniesPhotos: boolean }): FileSharing {
  const saveFile = async (file: OutgoingFile) => {
    downloadFile(file);
    return 'saved' as const;
  };
  return {
    canSaveToFiles: true,
    shareFile: async (file) => downloadFile(file),
    saveToPhotos: async (file) => (deniesPhotos ? 'permissionDenied' : saveFile(file)),
    saveToFiles: saveFile,
    pickTextFile,
    // Object URLs end with the page.
    deleteTemporaryFiles: () => undefined,
  };
}

function downloadFile(file: OutgoingFile): void {
  const link = document.createElement('a');
  link.download = file.fileName;
  link.href =
    file.type === 'png'
      ? file.uri
      : URL.createObjectURL(new Blob([file.text], { type: FILE_TYPES.json.mimeType }));
  link.click();
}

async function pickTextFile(maxByteCount: number): Promise<PickedTextFile> {
  const file = await openFileChooser();
  if (!file) return { status: 'cancelled' };
  if (file.size > maxByteCount) return { status: 'tooLarge' };
  return { status: 'picked', text: await file.text() };
}

function openFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}
