import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { excludeFromBackup } from '@/modules/device-privacy';
import type { Database } from './database';

const DATABASE_NAME = 'tapewalk.db';
/** expo-sqlite's default directory on both platforms, under the document directory. */
const DIRECTORY_NAME = 'SQLite';
/** The database file comes last: a new database must never find the old write-ahead log. */
const FILE_SUFFIXES = ['-wal', '-shm', ''];

function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

export const nativeDatabase: Database = {
  async open() {
    const directory = getDatabaseDirectory();
    directory.create({ idempotent: true });
    excludeFromBackup(directory.uri);
    return openDatabaseAsync(DATABASE_NAME);
  },

  async archive() {
    const archiveName = `kept-${Date.now()}-${DATABASE_NAME}`;
    for (const suffix of FILE_SUFFIXES) {
      const file = new File(getDatabaseDirectory(), `${DATABASE_NAME}${suffix}`);
      if (file.exists) file.rename(`${archiveName}${suffix}`);
    }
  },
};
