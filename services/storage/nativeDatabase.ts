import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { excludeFromBackup } from '@/modules/device-privacy';
import type { Database } from './database';

const DATABASE_NAME = 'tapewalk.db';
/** expo-sqlite's default directory on both platforms, under the document directory. */
const DIRECTORY_NAME = 'SQLite';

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

  /** Renaming the directory keeps the file together with its write-ahead log, in one atomic step. */
  async archive() {
    getDatabaseDirectory().rename(`${DIRECTORY_NAME}-kept-${Date.now()}`);
  },
};
