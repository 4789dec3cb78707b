import { addFloor, setWallHeight } from '@/domain/plan';
import { buildFurnishedPlan, moveFirstItem } from '@/test/builders/plans';
import { createLoadedStore } from '@/test/createLoadedStore';
import { floorActivated } from './editorSlice';
import { editFloor, editPlan, redoEdit, undoEdit } from './editThunks';
import { planRenamed } from './planSlice';
import { selectActiveFloor, selectCanRedo, selectCanUndo, selectPlan } from './selectors';

beforeEach(() => jest.useFakeTimers());

async function setUpEditor() {
  const plan = buildFurnishedPlan();
  const { store } = await createLoadedStore(plan);
  return {
    plan,
    ...store,
    moveSofa: (x: number) => store.dispatch(editPlan((current) => moveFirstItem(current, x))),
    getSofaX: () => selectPlan(store.getState()).floors[0].furniture[0].x,
  };
}

it('keeps the last 50 steps', async () => {
  const { dispatch, moveSofa, getSofaX } = await setUpEditor();
  for (let step = 1; step <= 60; step++) moveSofa(step);
  for (let step = 1; step <= 60; step++) dispatch(undoEdit());
  expect(getSofaX()).toBe(10);
});

it('redoes an undone edit', async () => {
  const { dispatch, moveSofa, getSofaX } = await setUpEditor();
  moveSofa(1.2);
  dispatch(undoEdit());
  dispatch(redoEdit());
  expect(getSofaX()).toBe(1.2);
});

it('drops the redo steps after a new edit', async () => {
  const { dispatch, getState, moveSofa } = await setUpEditor();
  moveSofa(1.2);
  dispatch(undoEdit());
  moveSofa(1.3);
  expect(selectCanRedo(getState())).toBe(false);
});

it('records no step for a refused edit', async () => {
  const { plan, dispatch, getState } = await setUpEditor();
  dispatch(editFloor(plan.floorOrder[0], 'editFloor', (floor) => setWallHeight(floor, { wallHeight: 0.5 })));
  expect(selectCanUndo(getState())).toBe(false);
});

it('activates the floor that an undo changes', async () => {
  const { plan, dispatch, getState, moveSofa } = await setUpEditor();
  moveSofa(1.2);
  dispatch(floorActivated(plan.floorOrder[1]));
  dispatch(undoEdit());
  expect(selectActiveFloor(getState()).floorType).toBe('ground');
});

it('activates an added floor', async () => {
  const { dispatch, getState } = await setUpEditor();
  dispatch(editPlan(addFloor));
  expect(selectActiveFloor(getState()).floorType).toBe('second');
});

it('keeps a new plan name through an undo', async () => {
  const { plan, dispatch, getState, moveSofa } = await setUpEditor();
  moveSofa(1.2);
  dispatch(planRenamed({ planId: plan.id, name: 'Elm Road' }));
  dispatch(undoEdit());
  expect(selectPlan(getState()).name).toBe('Elm Road');
});
