export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export type SqlConnection = {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
};

export type Database = {
  open(): Promise<SqlConnection>;
  /** Renames the closed database file and keeps it, so that the next `open` creates an empty one. */
  archive(): Promise<void>;
};

/**
 * expo-sqlite's own transaction helpers either open a second connection without foreign keys, or mask a
 * disk-full error with the failure of their rollback.
 */
export async function runTransaction(connection: SqlConnection, work: () => Promise<void>): Promise<void> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    await work();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // SQLite has already rolled back after some errors, including a full disk.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}
