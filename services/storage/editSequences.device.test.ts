import fc from 'fast-check';
import type { Floor } from '@/domain/plan';
import { editFloor, redoEdit, undoEdit } from '@/services/redux/editThunks';
import { selectActiveFloor, selectPlan } from '@/services/redux/selectors';
import { savePlans } from '@/services/redux/storageThunks';
import { applyRandomEdit, editSequenceArbitrary } from '@/test/builders/editSequences';
import { buildFurnishedPlan } from '@/test/builders/plans';
import { createLoadedStore } from '@/test/createLoadedStore';
import { parsePlanFile, serializePlan } from '../export/planFile';

type Step = Awaited<ReturnType<typeof createLoadedStore>> & { previousFloor: Floor; floor: Floor };

beforeEach(() => jest.useFakeTimers());

/** Runs `check` after each accepted edit of seeded random sequences. */
function checkAfterEachEdit(check: (step: Step) => void | Promise<void>) {
  const property = fc.asyncProperty(editSequenceArbitrary, async (edits) => {
    const { store, services } = await createLoadedStore(buildFurnishedPlan());
    for (const edit of edits) {
      const previousFloor = selectActiveFloor(store.getState());
      store.dispatch(editFloor(previousFloor.id, 'editWall', (floor) => applyRandomEdit(floor, edit)));
      const floor = selectActiveFloor(store.getState());
      if (floor !== previousFloor) await check({ store, services, previousFloor, floor });
    }
  });
  return fc.assert(property, { seed: 7, numRuns: 25 });
}

it('undo and redo restore the floor exactly', () =>
  checkAfterEachEdit(({ store, previousFloor, floor }) => {
    store.dispatch(undoEdit());
    expect(selectActiveFloor(store.getState())).toBe(previousFloor);
    store.dispatch(redoEdit());
    expect(selectActiveFloor(store.getState())).toBe(floor);
  }));

it('saving and loading restore the plan exactly', () =>
  checkAfterEachEdit(async ({ store, services }) => {
    await store.dispatch(savePlans());
    const { store: restartedStore } = await createLoadedStore(undefined, services);
    // JSON drops the sign of a negative zero, as SQLite does.
    expect(restartedStore.getState().plan.plans).toEqual([
      JSON.parse(JSON.stringify(selectPlan(store.getState()))),
    ]);
  }));

it('a copy of the plan opens as a plan file', () =>
  checkAfterEachEdit(({ store }) => {
    expect(parsePlanFile(serializePlan(selectPlan(store.getState())))).toEqual({
      ok: true,
      plan: expect.anything(),
    });
  }));
