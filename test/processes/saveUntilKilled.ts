import { writeSync } from 'node:fs';
import type { Plan } from '@/domain/plan';
import { createPlanRepository } from '@/services/storage/planRepository';
import { createFakeDatabase } from '../fakes/fakeDatabase';

const STDOUT = 1;

/** Writes `revision` into the plan's name and into every room and item, so that a partial save shows. */
function stampRevision(plan: Plan, revision: number): Plan {
  const floors = plan.floors.map((floor) => ({
    ...floor,
    rooms: floor.rooms.map((room) => ({ ...room, name: String(revision) })),
    furniture: floor.furniture.map((item) => ({ ...item, rotationDeg: revision })),
  }));
  return { ...plan, name: String(revision), floors };
}

/** Saves revision after revision, and prints each once it is committed, until the process is killed. */
async function saveUntilKilled(databasePath: string): Promise<void> {
  const repository = createPlanRepository(createFakeDatabase(databasePath));
  const [plan] = await repository.loadPlans();
  for (let revision = Number(plan.name) + 1; ; revision++) {
    await repository.savePlans(() => [stampRevision(plan, revision)]);
    writeSync(STDOUT, `${revision}\n`);
  }
}

void saveUntilKilled(process.argv[2]);
