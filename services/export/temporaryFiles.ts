import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'exports';

/** Returns the location of `fileName` in the cache directory that holds every export file. */
export function getTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function deleteTemporaryFiles(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
