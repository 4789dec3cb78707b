import { openDatabaseAsync } from 'expo-sqlite';
import type { Database, SqlConnection } from '@/services/storage/database';

const DATABASE_NAME_KEY = 'devDatabaseName';

type BrowserDatabase = Database & {
  /** The app's open connection. A browser allows only one. */
  connection: SqlConnection | null;
};

/** The real expo-sqlite. A browser cannot rename its file, so archiving switches to a new name. */
export function createBrowserDatabase(): BrowserDatabase {
  const database: BrowserDatabase = {
    connection: null,
    async open() {
      database.connection = await openDatabaseAsync(localStorage.getItem(DATABASE_NAME_KEY) ?? 'tapewalk.db');
      return database.connection;
    },
    async archive() {
      localStorage.setItem(DATABASE_NAME_KEY, `tapewalk-${Date.now()}.db`);
    },
  };
  return database;
}
