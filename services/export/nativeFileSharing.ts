import { Directory, File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { FILE_TYPES } from './fileTypes';
import { deleteFile, deleteTemporaryFiles, getTemporaryFile } from './temporaryFiles';
import type { FileSharing, OutgoingFile, PickedTextFile } from './types';

const IS_WRITE_ONLY = true;
const PICKER_CANCELLED_CODE = 'ERR_PICKER_CANCELLED';

export function createNativeFileSharing(): FileSharing {
  let pendingShare: Promise<void> | null = null;
  return {
    canSaveToFiles: Platform.OS === 'android',
    shareFile(file) {
      // Android rejects a second call while the share sheet is open.
      pendingShare ??= openShareSheet(file).finally(() => {
        pendingShare = null;
      });
      return pendingShare;
    },
    saveToPhotos,
    saveToFiles,
    pickTextFile,
    deleteTemporaryFiles,
  };
}

/** The copy stays until the next launch, because the receiving app may read it after the sheet closes. */
async function openShareSheet(file: OutgoingFile): Promise<void> {
  const copy = await writeNamedCopy(file);
  await shareAsync(copy.uri, FILE_TYPES[file.type]);
}

async function saveToPhotos(file: OutgoingFile): Promise<'saved' | 'permissionDenied'> {
  const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY);
  if (!granted) return 'permissionDenied';
  const { uri } = await writeNamedCopy(file);
  try {
    await Asset.create(uri);
  } finally {
    deleteFile(uri);
  }
  return 'saved';
}

async function saveToFiles(file: OutgoingFile): Promise<'saved' | 'cancelled'> {
  const directory = await pickDirectory();
  if (!directory) return 'cancelled';
  const content = file.type === 'png' ? await new File(file.uri).bytes() : file.text;
  // The document provider numbers the name when it is taken, so nothing is overwritten.
  const destination = directory.createFile(file.fileName, FILE_TYPES[file.type].mimeType);
  try {
    destination.write(content);
  } catch (error) {
    destination.delete();
    throw error;
  }
  return 'saved';
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === PICKER_CANCELLED_CODE) return null;
    throw error;
  }
}

async function pickTextFile(maxByteCount: number): Promise<PickedTextFile> {
  const picked = await File.pickFileAsync({ mimeTypes: '*/*' });
  if (picked.canceled) return { status: 'cancelled' };
  if (picked.result.size > maxByteCount) return { status: 'tooLarge' };
  return { status: 'picked', text: await picked.result.text() };
}

/** Share targets and the photo library take the name from the file itself. */
async function writeNamedCopy(file: OutgoingFile): Promise<File> {
  const copy = getTemporaryFile(file.fileName);
  if (file.type === 'png') await new File(file.uri).copy(copy, { overwrite: true });
  else copy.write(file.text);
  return copy;
}
