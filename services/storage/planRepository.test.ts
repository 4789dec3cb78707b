import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { deleteFloor, deleteRoom, duplicateFloor, reorderFloor, replaceFloor } from '@/domain/plan';
import type { Plan } from '@/domain/plan';
import { unwrapFloor } from '@/test/builders/floors';
import { buildFurnishedPlan, moveFirstItem } from '@/test/builders/plans';
import { buildLargeFloor, buildPlan } from '@/test/builders/workloads';
import { createFakeDatabase } from '@/test/fakes/fakeDatabase';
import { setUpTemporaryDirectory } from '@/test/temporaryDirectory';
import { isStorageFullError } from '@/utils/storageErrors';
import { DatabaseTooNewError } from './migrations';
import { createPlanRepository } from './planRepository';

const resolvePath = setUpTemporaryDirectory();

function createRepository() {
  const database = createFakeDatabase(resolvePath('plans.db'));
  return { database, repository: createPlanRepository(database) };
}

async function openWithPlan(plan: Plan) {
  const { database, repository } = createRepository();
  await repository.loadPlans();
  await repository.savePlans(() => [plan]);
  database.statements.length = 0;
  return { database, repository };
}

function reloadPlans() {
  return createRepository().repository.loadPlans();
}

function runSql(source: string) {
  const sqlite = new Sqlite(resolvePath('plans.db'));
  sqlite.exec(source);
  sqlite.close();
}

describe('saving', () => {
  it('loads no plans from a new database', async () => {
    expect(await reloadPlans()).toEqual([]);
  });

  it('restores a saved plan exactly', async () => {
    const plan = buildFurnishedPlan();
    await openWithPlan(plan);
    expect(await reloadPlans()).toEqual([plan]);
  });

  it('restores a name made of SQL as text', async () => {
    await openWithPlan(buildFurnishedPlan(`'); DROP TABLE plans; -- "é" 🏠`));
    expect((await reloadPlans())[0].name).toBe(`'); DROP TABLE plans; -- "é" 🏠`);
  });

  it('restores more rows than one statement holds', async () => {
    const floor = buildLargeFloor();
    const furniture = [1, 2, 3].flatMap((copy) =>
      floor.furniture.map((item) => ({ ...item, id: `${item.id}-${copy}` })),
    );
    await openWithPlan(buildPlan([{ ...floor, furniture }]));
    expect((await reloadPlans())[0].floors[0].furniture).toHaveLength(1800);
  });

  it.each<[string, (plan: Plan) => Plan]>([
    ['a moved item', (plan) => moveFirstItem(plan, 1.25)],
    ['reordered floors', (plan) => reorderFloor(plan, plan.floorOrder[0], 1)],
    ['a duplicated floor', (plan) => duplicateFloor(plan, plan.floorOrder[0])],
    ['a deleted floor', (plan) => deleteFloor(plan, plan.floorOrder[0])],
    [
      'a deleted room',
      (plan) =>
        replaceFloor(plan, unwrapFloor(deleteRoom(plan.floors[0], { roomId: plan.floors[0].rooms[0].id }))),
    ],
  ])('restores %s', async (_name, edit) => {
    const plan = buildFurnishedPlan();
    const { repository } = await openWithPlan(plan);
    const editedPlan = edit(plan);
    await repository.savePlans(() => [editedPlan]);
    expect(await reloadPlans()).toEqual([editedPlan]);
  });

  it('saves one moved item of 600 in five statements', async () => {
    const plan = buildPlan([buildLargeFloor()]);
    const { database, repository } = await openWithPlan(plan);
    await repository.savePlans(() => [moveFirstItem(plan, 1.25)]);
    expect(database.statements).toHaveLength(5);
  });

  it('writes nothing when nothing changed', async () => {
    const plan = buildFurnishedPlan();
    const { database, repository } = await openWithPlan(plan);
    await repository.savePlans(() => [plan]);
    expect(database.statements).toEqual([]);
  });

  it('leaves no rows of a deleted plan', async () => {
    const { repository } = await openWithPlan(buildFurnishedPlan());
    await repository.savePlans(() => []);
    expect(new Sqlite(resolvePath('plans.db')).prepare('SELECT * FROM walls').all()).toEqual([]);
  });
});

describe('a full disk', () => {
  async function failReplacement() {
    const oldPlan = buildFurnishedPlan();
    const newPlan = buildPlan([buildLargeFloor()]);
    const { database, repository } = await openWithPlan(oldPlan);
    database.exec('PRAGMA max_page_count = 1');
    const error = await repository.savePlans(() => [newPlan]).catch((reason) => reason);
    return { oldPlan, newPlan, database, repository, error };
  }

  it('rejects with a storage-full error', async () => {
    expect(isStorageFullError((await failReplacement()).error)).toBe(true);
  });

  it('keeps the plan that was being replaced', async () => {
    const { oldPlan } = await failReplacement();
    expect(await reloadPlans()).toEqual([oldPlan]);
  });

  it('saves everything once there is space again', async () => {
    const { newPlan, database, repository } = await failReplacement();
    database.exec('PRAGMA max_page_count = 100000');
    await repository.savePlans(() => [newPlan]);
    expect(await reloadPlans()).toEqual([newPlan]);
  });
});

describe('an unusable database', () => {
  it('is reported as too new when its version is higher', async () => {
    runSql('PRAGMA user_version = 99');
    await expect(reloadPlans()).rejects.toBeInstanceOf(DatabaseTooNewError);
  });

  it.each([
    ['too new', () => runSql('CREATE TABLE future (id); PRAGMA user_version = 99')],
    ['not SQLite', () => writeFileSync(resolvePath('plans.db'), 'not a database '.repeat(400))],
  ])('is left byte for byte when it is %s', async (_name, createFile) => {
    createFile();
    const originalBytes = readFileSync(resolvePath('plans.db'));
    const { repository } = createRepository();
    await Promise.allSettled([repository.loadPlans(), repository.savePlans(() => [buildFurnishedPlan()])]);
    expect(readFileSync(resolvePath('plans.db'))).toEqual(originalBytes);
  });

  it('is rejected when a row is invalid', async () => {
    await openWithPlan(buildFurnishedPlan());
    runSql(`UPDATE vertices SET x = 'left'`);
    await expect(reloadPlans()).rejects.toThrow('vertices');
  });

  it('is kept under another name when it is archived', async () => {
    runSql('PRAGMA user_version = 99');
    await createRepository().repository.archiveDatabase();
    expect([await reloadPlans(), existsSync(resolvePath('plans.db.kept'))]).toEqual([[], true]);
  });
});
