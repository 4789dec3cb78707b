import type { Plan } from '@/domain/plan/types';
import type { SqlConnection, SqlValue } from './database';
import { planSchema } from './planSchema';
import { FLOORS_TABLE, FLOOR_RECORD_TABLES, PLANS_TABLE } from './tables';
import type { Table } from './tables';

type Row = Record<string, SqlValue>;

function readRows(connection: SqlConnection, table: Table): Promise<Row[]> {
  return connection.getAllAsync<Row>(`SELECT * FROM ${table.name} ORDER BY sortIndex`);
}

function toRecord(row: Row): object {
  return typeof row.vertexIds === 'string' ? { ...row, vertexIds: JSON.parse(row.vertexIds) } : row;
}

/** Rejects when a row does not match its schema. */
export async function readPlans(connection: SqlConnection): Promise<Plan[]> {
  const [planRows, floorRows, ...recordRows] = await Promise.all(
    [PLANS_TABLE, FLOORS_TABLE, ...FLOOR_RECORD_TABLES.map(([, table]) => table)].map((table) =>
      readRows(connection, table),
    ),
  );

  function assembleFloor(floorRow: Row): object {
    const recordArrays = FLOOR_RECORD_TABLES.map(([key], tableIndex) => [
      key,
      recordRows[tableIndex].filter((row) => row.floorId === floorRow.id).map(toRecord),
    ]);
    return { ...floorRow, ...Object.fromEntries(recordArrays) };
  }

  return planRows.map((planRow) => {
    const ownFloorRows = floorRows.filter((floorRow) => floorRow.planId === planRow.id);
    return planSchema.parse({
      ...planRow,
      floorOrder: ownFloorRows.map(({ id }) => id),
      floors: ownFloorRows.map(assembleFloor),
    });
  });
}
