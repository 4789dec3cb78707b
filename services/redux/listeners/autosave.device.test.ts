import { buildFurnishedPlan, moveFirstItem } from '@/test/builders/plans';
import { createLoadedStore } from '@/test/createLoadedStore';
import { editPlan } from '../editThunks';
import { selectPlan } from '../selectors';
import { changePlanList, savePlans } from '../storageThunks';
import type { AppStore } from '../store';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function setUpAutosave() {
  const { store, services } = await createLoadedStore(buildFurnishedPlan());
  await jest.advanceTimersByTimeAsync(500);
  services.database.statements.length = 0;
  return {
    store,
    database: services.database,
    moveSofa: (x: number) => store.dispatch(editPlan((plan) => moveFirstItem(plan, x))),
    readStoredPlans: async () => (await createLoadedStore(undefined, services)).store.getState().plan.plans,
  };
}

async function rejectWithDiskFull() {
  throw new Error('database or disk is full');
}

it('waits 500 ms after the last edit', async () => {
  const { database, moveSofa } = await setUpAutosave();
  moveSofa(1.2);
  await jest.advanceTimersByTimeAsync(400);
  moveSofa(1.3);
  await jest.advanceTimersByTimeAsync(499);
  expect(database.statements).toEqual([]);
});

it('saves a burst of edits in one transaction', async () => {
  const { database, moveSofa } = await setUpAutosave();
  moveSofa(1.2);
  moveSofa(1.3);
  await jest.advanceTimersByTimeAsync(500);
  expect(database.statements.filter((source) => source === 'COMMIT')).toHaveLength(1);
});

it('saves an edit made during a slow save', async () => {
  const { database, moveSofa, readStoredPlans } = await setUpAutosave();
  database.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, 2000));
  moveSofa(1.2);
  await jest.advanceTimersByTimeAsync(1000);
  moveSofa(1.3);
  await jest.advanceTimersByTimeAsync(20_000);
  expect((await readStoredPlans())[0].floors[0].furniture[0].x).toBe(1.3);
});

describe('a failed save', () => {
  async function failSave() {
    const autosave = await setUpAutosave();
    autosave.database.beforeWrite = rejectWithDiskFull;
    autosave.moveSofa(1.2);
    await jest.advanceTimersByTimeAsync(500);
    autosave.database.beforeWrite = async () => undefined;
    return autosave;
  }

  it('is reported with its cause', async () => {
    const { store } = await failSave();
    expect(store.getState().storage.saveFailure).toBe('storageFull');
  });

  it('keeps the edit in memory', async () => {
    const { store } = await failSave();
    expect(selectPlan(store.getState()).floors[0].furniture[0].x).toBe(1.2);
  });

  it('is retried on the next edit', async () => {
    const { store, moveSofa } = await failSave();
    moveSofa(1.3);
    await jest.advanceTimersByTimeAsync(500);
    expect(store.getState().storage.saveFailure).toBeNull();
  });

  it('is written by Retry', async () => {
    const { store, readStoredPlans } = await failSave();
    await store.dispatch(savePlans());
    expect((await readStoredPlans())[0].floors[0].furniture[0].x).toBe(1.2);
  });
});

describe('replacing the plan', () => {
  function replacePlan(store: AppStore, name: string) {
    const removedPlanIds = store.getState().plan.plans.map(({ id }) => id);
    return store.dispatch(changePlanList({ addedPlan: buildFurnishedPlan(name), removedPlanIds }));
  }

  it('keeps the old plan in memory when the write fails', async () => {
    const { store, database } = await setUpAutosave();
    database.beforeWrite = rejectWithDiskFull;
    await replacePlan(store, 'New');
    expect(store.getState().plan.plans.map(({ name }) => name)).toEqual(['Maple Street']);
  });

  it('is not reverted by an autosave that was queued during it', async () => {
    const { store, database, moveSofa, readStoredPlans } = await setUpAutosave();
    database.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, 200));
    moveSofa(1.2);
    void replacePlan(store, 'New');
    await jest.advanceTimersByTimeAsync(20_000);
    expect((await readStoredPlans()).map(({ name }) => name)).toEqual(['New']);
  });

  it('ignores a second request while the first is being written', async () => {
    const { store } = await setUpAutosave();
    await Promise.all([replacePlan(store, 'First'), replacePlan(store, 'Second')]);
    expect(store.getState().plan.plans.map(({ name }) => name)).toEqual(['First']);
  });
});
