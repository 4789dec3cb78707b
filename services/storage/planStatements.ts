import type { Floor, Plan } from '@/domain/plan/types';
import type { SqlValue } from './database';
import { FLOORS_TABLE, FLOOR_RECORD_TABLES, PLANS_TABLE } from './tables';
import type { Table } from './tables';

type Statement = { source: string; parameters: SqlValue[] };

type StoredRecord = { id: string; [column: string]: unknown };

/** Keeps a statement under SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 1000;

function toSqlValue(value: unknown): SqlValue {
  return Array.isArray(value) ? JSON.stringify(value) : (value as SqlValue);
}

function quoteColumns(columns: string[]): string {
  return columns.map((column) => `"${column}"`).join(', ');
}

function createBatchStatements(rows: SqlValue[][], getSource: (valueList: string) => string): Statement[] {
  const statements: Statement[] = [];
  for (let start = 0; start < rows.length; start += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + MAX_ROWS_PER_STATEMENT);
    const rowPlaceholder = `(${batch[0].map(() => '?').join(', ')})`;
    statements.push({
      source: getSource(batch.map(() => rowPlaceholder).join(', ')),
      parameters: batch.flat(),
    });
  }
  return statements;
}

/** Records are immutable, so an identical record at the same index is an unchanged row. */
function diffRecords(
  table: Table,
  savedRecords: StoredRecord[],
  records: StoredRecord[],
  parentKey?: { floorId: string },
): Statement[] {
  if (savedRecords === records) return [];
  const toValues = (record: StoredRecord, columns: string[]) => {
    const row: StoredRecord = { ...record, ...parentKey };
    return columns.map((column) => toSqlValue(row[column]));
  };

  const ids = new Set(records.map(({ id }) => id));
  const deletedKeys = savedRecords
    .filter(({ id }) => !ids.has(id))
    .map((record) => toValues(record, table.keyColumns));

  const recordColumns = [...table.keyColumns, ...table.valueColumns];
  const changedRows = records.flatMap((record, index) =>
    record === savedRecords[index] ? [] : [[...toValues(record, recordColumns), index]],
  );

  const keyList = quoteColumns(table.keyColumns);
  const columnList = quoteColumns([...recordColumns, 'sortIndex']);
  const assignments = [...table.valueColumns, 'sortIndex'].map(
    (column) => `"${column}" = excluded."${column}"`,
  );
  return [
    ...createBatchStatements(
      deletedKeys,
      (values) => `DELETE FROM ${table.name} WHERE (${keyList}) IN (VALUES ${values})`,
    ),
    ...createBatchStatements(
      changedRows,
      (values) =>
        `INSERT INTO ${table.name} (${columnList}) VALUES ${values} ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`,
    ),
  ];
}

function diffFloor(savedFloor: Floor | undefined, floor: Floor): Statement[] {
  return FLOOR_RECORD_TABLES.flatMap(([key, table]) =>
    diffRecords(table, savedFloor?.[key] ?? [], floor[key], { floorId: floor.id }),
  );
}

function diffPlan(savedPlan: Plan | undefined, plan: Plan): Statement[] {
  const savedFloors = savedPlan?.floors ?? [];
  return [
    ...diffRecords(FLOORS_TABLE, savedFloors, plan.floors),
    ...plan.floors.flatMap((floor) =>
      diffFloor(
        savedFloors.find(({ id }) => id === floor.id),
        floor,
      ),
    ),
  ];
}

/** Returns the statements that turn a database holding `savedPlans` into one holding `plans`. */
export function createSaveStatements(savedPlans: Plan[], plans: Plan[]): Statement[] {
  return [
    ...diffRecords(PLANS_TABLE, savedPlans, plans),
    ...plans.flatMap((plan) =>
      diffPlan(
        savedPlans.find(({ id }) => id === plan.id),
        plan,
      ),
    ),
  ];
}
