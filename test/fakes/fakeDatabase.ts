import { existsSync, renameSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import type { Database, SqlConnection } from '@/services/storage/database';

type FakeDatabase = Database & {
  /** The source of every statement that wrote or opened a transaction. */
  statements: string[];
  /** Awaited before each write, to make a save slow or to make it fail. */
  beforeWrite: () => Promise<void>;
  /** Runs SQL on the open connection. */
  exec(source: string): void;
  close(): void;
};

/** Real SQLite behind expo-sqlite's interface. */
export function createFakeDatabase(filePath = ':memory:'): FakeDatabase {
  let sqlite: Sqlite.Database;

  const connection: SqlConnection = {
    async execAsync(source) {
      database.statements.push(source);
      sqlite.exec(source);
    },
    async runAsync(source, parameters) {
      await database.beforeWrite();
      database.statements.push(source);
      return sqlite.prepare(source).run(parameters);
    },
    getAllAsync: async (source) => sqlite.prepare<[], never>(source).all(),
    isInTransactionAsync: async () => sqlite.inTransaction,
    closeAsync: async () => database.close(),
  };

  const database: FakeDatabase = {
    statements: [],
    beforeWrite: async () => undefined,
    exec: (source) => void sqlite.exec(source),
    close: () => void sqlite.close(),
    async open() {
      // An in-memory database outlives the app, as a file would.
      if (filePath !== ':memory:' || !sqlite?.open) sqlite = new Sqlite(filePath);
      return connection;
    },
    async archive() {
      if (existsSync(filePath)) renameSync(filePath, `${filePath}.kept`);
    },
  };
  return database;
}
