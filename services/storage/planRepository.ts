import pLimit from 'p-limit';
import type { Plan } from '@/domain/plan/types';
import { runTransaction } from './database';
import type { Database, SqlConnection } from './database';
import { prepareDatabase } from './migrations';
import { createSaveStatements } from './planStatements';
import { readPlans } from './readPlans';

export type PlanRepository = {
  /** Rejects when the database is unreadable or too new, and leaves it closed and unchanged. */
  loadPlans(): Promise<Plan[]>;
  /**
   * Makes the database hold exactly `getPlans()`, in one transaction. `getPlans` runs when the earlier saves
   * have finished, so a queued save never writes stale plans; `onSaved` runs before the next one starts.
   */
  savePlans(getPlans: () => Plan[], onSaved?: () => void): Promise<void>;
  /** Renames the database file and keeps it. */
  archiveDatabase(): Promise<void>;
};

/** One connection behind one queue. */
export function createPlanRepository(database: Database): PlanRepository {
  const enqueue = pLimit(1);
  let connection: SqlConnection | null = null;
  let savedPlans: Plan[] = [];

  async function closeConnection(): Promise<void> {
    const openConnection = connection;
    connection = null;
    await openConnection?.closeAsync();
  }

  async function loadPlans(): Promise<Plan[]> {
    try {
      connection ??= await database.open();
      await prepareDatabase(connection);
      savedPlans = await readPlans(connection);
      return savedPlans;
    } catch (error) {
      await closeConnection();
      throw error;
    }
  }

  async function writePlans(plans: Plan[]): Promise<void> {
    const statements = createSaveStatements(savedPlans, plans);
    if (statements.length === 0) return;
    const openConnection = connection;
    if (!openConnection) throw new Error('savePlans was called before loadPlans succeeded');
    await runTransaction(openConnection, async () => {
      for (const { source, parameters } of statements) await openConnection.runAsync(source, parameters);
    });
    savedPlans = plans;
  }

  return {
    loadPlans: () => enqueue(loadPlans),
    savePlans: (getPlans, onSaved) => enqueue(() => writePlans(getPlans()).then(onSaved)),
    archiveDatabase: () => enqueue(() => closeConnection().then(database.archive)),
  };
}
