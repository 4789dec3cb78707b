import { buildFurnishedPlan } from '@/test/builders/plans';
import { createLoadedStore } from '@/test/createLoadedStore';
import { floorEdited } from '../planSlice';
import type { EditKind } from '../planSlice';
import { activityOccurred, tutorialReset, tutorialVisibilityChanged } from '../settingsSlice';

beforeEach(() => jest.useFakeTimers());

async function startTutorial() {
  const plan = buildFurnishedPlan();
  const { store } = await createLoadedStore(plan);
  store.dispatch(tutorialVisibilityChanged(true));
  return {
    ...store,
    commitEdit: (editKind: EditKind) => store.dispatch(floorEdited({ floor: plan.floors[0], editKind })),
  };
}

it.each([
  ['drawRectangleRoom', 0],
  ['drawFreeRoom', 1],
  ['typeWallLength', 2],
  ['addOpening', 3],
  ['addFurniture', 4],
  ['rotateFurniture', 5],
  ['resizeFurniture', 5],
  ['moveFurniture', -1],
])('the %s edit ticks 2D task index %i', async (editKind, taskIndex) => {
  const { getState, commitEdit } = await startTutorial();
  commitEdit(editKind);
  expect(getState().settings.tutorial2d.indexOf(true)).toBe(taskIndex);
});

it('ticks a 3D task on its activity', async () => {
  const { dispatch, getState } = await startTutorial();
  dispatch(activityOccurred('passDoor'));
  expect(getState().settings.tutorial3d).toEqual([false, false, false, false, false, true]);
});

it('ticks nothing while the tutorial is dismissed', async () => {
  const { dispatch, getState, commitEdit } = await startTutorial();
  dispatch(tutorialVisibilityChanged(false));
  commitEdit('addOpening');
  expect(getState().settings.tutorial2d).not.toContain(true);
});

it('clears the ticks on reset', async () => {
  const { dispatch, getState, commitEdit } = await startTutorial();
  commitEdit('addOpening');
  dispatch(tutorialReset());
  expect(getState().settings.tutorial2d).not.toContain(true);
});
