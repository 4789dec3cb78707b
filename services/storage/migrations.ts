import { runTransaction } from './database';
import type { SqlConnection } from './database';

/** `MIGRATIONS[n]` upgrades version n to n + 1. A released migration never changes. */
const MIGRATIONS = [
  `
  CREATE TABLE plans (
    id TEXT PRIMARY KEY NOT NULL, sortIndex INTEGER NOT NULL,
    name TEXT NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL,
    sourceTemplateId TEXT, thumbnailPath TEXT
  );
  CREATE TABLE floors (
    id TEXT PRIMARY KEY NOT NULL, sortIndex INTEGER NOT NULL,
    planId TEXT NOT NULL REFERENCES plans ON DELETE CASCADE,
    name TEXT NOT NULL, floorType TEXT NOT NULL, elevation REAL NOT NULL, wallHeight REAL NOT NULL
  );
  CREATE TABLE vertices (
    floorId TEXT NOT NULL REFERENCES floors ON DELETE CASCADE, id TEXT NOT NULL, sortIndex INTEGER NOT NULL,
    x REAL NOT NULL, y REAL NOT NULL,
    PRIMARY KEY (floorId, id)
  );
  CREATE TABLE walls (
    floorId TEXT NOT NULL REFERENCES floors ON DELETE CASCADE, id TEXT NOT NULL, sortIndex INTEGER NOT NULL,
    startVertexId TEXT NOT NULL, endVertexId TEXT NOT NULL, thickness REAL NOT NULL,
    materialInside TEXT NOT NULL, materialOutside TEXT NOT NULL,
    PRIMARY KEY (floorId, id)
  );
  CREATE TABLE rooms (
    floorId TEXT NOT NULL REFERENCES floors ON DELETE CASCADE, id TEXT NOT NULL, sortIndex INTEGER NOT NULL,
    name TEXT NOT NULL, roomType TEXT NOT NULL, ordinal INTEGER NOT NULL, kind TEXT NOT NULL,
    vertexIds TEXT NOT NULL, floorMaterial TEXT NOT NULL, area REAL NOT NULL,
    PRIMARY KEY (floorId, id)
  );
  CREATE TABLE openings (
    floorId TEXT NOT NULL REFERENCES floors ON DELETE CASCADE, id TEXT NOT NULL, sortIndex INTEGER NOT NULL,
    wallId TEXT NOT NULL, styleId TEXT NOT NULL, kind TEXT NOT NULL,
    "offset" REAL NOT NULL, width REAL NOT NULL, height REAL NOT NULL, sillHeight REAL NOT NULL,
    hingeSide TEXT NOT NULL, swingSide TEXT NOT NULL, swingLeafCount INTEGER NOT NULL, anchorEnd TEXT NOT NULL,
    PRIMARY KEY (floorId, id)
  );
  CREATE TABLE furnitureItems (
    floorId TEXT NOT NULL REFERENCES floors ON DELETE CASCADE, id TEXT NOT NULL, sortIndex INTEGER NOT NULL,
    catalogId TEXT NOT NULL, x REAL NOT NULL, y REAL NOT NULL, rotationDeg REAL NOT NULL,
    width REAL NOT NULL, depth REAL NOT NULL, height REAL NOT NULL, tint TEXT,
    mount TEXT NOT NULL, elevation REAL NOT NULL, overlapGroup TEXT NOT NULL,
    PRIMARY KEY (floorId, id)
  );
  CREATE TABLE lengthConstraints (
    floorId TEXT NOT NULL REFERENCES floors ON DELETE CASCADE, id TEXT NOT NULL, sortIndex INTEGER NOT NULL,
    startVertexId TEXT NOT NULL, endVertexId TEXT NOT NULL, length REAL NOT NULL,
    PRIMARY KEY (floorId, id)
  );
  `,
];

const DATABASE_VERSION = MIGRATIONS.length;

export class DatabaseTooNewError extends Error {
  constructor(version: number) {
    super(`Database user_version ${version} is newer than DATABASE_VERSION ${DATABASE_VERSION}`);
  }
}

/** Writes nothing to a database that is damaged or newer than the app. */
export async function prepareDatabase(connection: SqlConnection): Promise<void> {
  const [{ user_version: version }] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > DATABASE_VERSION) throw new DatabaseTooNewError(version);

  const [{ quick_check: integrity }] = await connection.getAllAsync<{ quick_check: string }>(
    'PRAGMA quick_check(1)',
  );
  if (integrity !== 'ok') throw new Error(`PRAGMA quick_check failed: ${integrity}`);

  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
  );
  for (let index = version; index < DATABASE_VERSION; index++) {
    await runTransaction(connection, () =>
      connection.execAsync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1}`),
    );
  }
}
