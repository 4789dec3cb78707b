import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { buildSync } from 'esbuild';
import type { Plan } from '@/domain/plan';
import { createNamedPlan } from '@/test/builders/plans';
import { buildTypicalFloor } from '@/test/builders/workloads';
import { createFakeDatabase } from '@/test/fakes/fakeDatabase';
import { setUpTemporaryDirectory } from '@/test/temporaryDirectory';
import { createPlanRepository } from './planRepository';
import type { PlanRepository } from './planRepository';

const KILL_COUNT = 200;
const TEST_TIMEOUT_MS = 600_000;

const resolvePath = setUpTemporaryDirectory();

async function runWithRepository<Result>(task: (plans: Plan[], repository: PlanRepository) => Result) {
  const database = createFakeDatabase(resolvePath('plans.db'));
  const repository = createPlanRepository(database);
  const result = await task(await repository.loadPlans(), repository);
  // The next process must be the only one that has the file open, as on a phone.
  database.close();
  return result;
}

/** Returns the last revision that the process reported as committed. */
async function killWhileSaving(delayMs: number): Promise<number> {
  const child = spawn(process.execPath, [resolvePath('saveUntilKilled.js'), resolvePath('plans.db')], {
    env: { NODE_ENV: 'test', NODE_PATH: path.resolve('node_modules') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  await once(child.stdout, 'data');
  await setTimeout(delayMs);
  child.kill('SIGKILL');
  await once(child, 'close');
  return Number(output.trim().split('\n').at(-1));
}

function collectRevisions([{ name, floors }]: Plan[]): number[] {
  const { rooms, furniture } = floors[0];
  const revisions = [name, ...rooms.map((room) => room.name), ...furniture.map((item) => item.rotationDeg)];
  return [...new Set(revisions.map(Number))];
}

it(
  'opens as the last committed save or the one in progress, after each of 200 kills',
  async () => {
    buildSync({
      entryPoints: ['test/processes/saveUntilKilled.ts'],
      outfile: resolvePath('saveUntilKilled.js'),
      bundle: true,
      platform: 'node',
      external: ['better-sqlite3'],
    });
    const plan = createNamedPlan([buildTypicalFloor()], '0');
    await runWithRepository((_plans, repository) => repository.savePlans(() => [plan]));

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      const committedRevision = await killWhileSaving(killIndex % 13);
      const revisions = await runWithRepository(collectRevisions);
      expect([[committedRevision], [committedRevision + 1]]).toContainEqual(revisions);
    }
  },
  TEST_TIMEOUT_MS,
);
