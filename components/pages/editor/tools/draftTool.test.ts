import { getConstraintSpans } from '@/domain/plan';
import { draftChanged, draftPointUndone, selectDraftError } from '@/services/redux/draftSlice';
import { buildPolygonFloor, buildRectangleFloor } from '@/test/builders/floors';
import { toCoordinates } from '@/test/builders/points';
import { createToolDriver } from '@/test/builders/toolDriver';
import { finishDraft } from './draftCompletion';
import { setDraftEdgeLength } from './draftEdits';
import type { DraftKind } from './draftEdits';

type Driver = ReturnType<typeof createToolDriver>;

function typeLength(driver: Driver, kind: DraftKind, length: number): void {
  const { floor, draft } = driver.getState();
  driver.store.dispatch(
    draftChanged(setDraftEdgeLength(floor, kind, draft, { edgeIndex: draft.points.length - 2, length })),
  );
}

function getLockedLengths(driver: Driver): number[] {
  return getConstraintSpans(driver.getState().floor).map(({ length }) => Number(length.toFixed(3)));
}

describe('the free-shape room tool', () => {
  it('closes an L-shaped room on its first point, as one undo step', () => {
    const driver = createToolDriver('freeRoom');
    driver.tap([0, 0], [4, 0.1], [4.1, 2], [2, 2.1], [1.9, 4], [0.1, 4.1], [0.2, 0.1]);
    expect([driver.getAreas(), driver.getUndoStepCount()]).toEqual([[12], 1]);
  });

  it('shares an out-of-square wall that its first edge runs along', () => {
    const floor = buildPolygonFloor([
      [0, 0],
      [4.62, 0],
      [4.55, 3.91],
      [0, 3.85],
    ]);
    const driver = createToolDriver('freeRoom', floor);
    driver.tap([0.8, 4], [3, 3.95], [3, 7], [0.8, 7], [0.8, 4]);
    expect(driver.getAreas()).toEqual([expect.closeTo(17.79, 2), expect.any(Number)]);
  });

  it('closes along an existing wall', () => {
    const driver = createToolDriver('freeRoom', buildRectangleFloor(4, 3));
    driver.tap([4.1, -0.1], [7.15, 0], [7.15, 3.1], [4, 3.1]);
    expect([driver.getAreas(), driver.getState().floor.walls.length]).toEqual([[12, 9], 7]);
  });

  it('stays open while it follows an existing wall', () => {
    const driver = createToolDriver('freeRoom', buildRectangleFloor(4, 3));
    driver.tap([4.2, 0], [4.2, 3]);
    expect(driver.getState().draft.points).toHaveLength(2);
  });

  it('locks a typed length', () => {
    const driver = createToolDriver('freeRoom');
    driver.tap([0, 0], [3, 0]);
    typeLength(driver, 'freeRoom', 3.47);
    driver.tap([3.5, 2], [0.1, 2], [0, 0]);
    expect([driver.getAreas(), getLockedLengths(driver)]).toEqual([[6.94], [3.47]]);
  });

  it('keeps a typed slanted edge in line with the wall that it was drawn to', () => {
    const driver = createToolDriver('freeRoom', buildRectangleFloor(4, 3));
    driver.tap([4.15, -0.15], [7.15, -0.15], [7.15, 2.1], [6.1, 3.05]);
    typeLength(driver, 'freeRoom', 1.62);
    driver.tap([4.1, 3]);
    expect([getLockedLengths(driver), driver.getState().floor.walls.length]).toEqual([[1.62], 8]);
  });

  it('discards the typed length of an undone point', () => {
    const driver = createToolDriver('freeRoom');
    driver.tap([0, 0], [3, 0]);
    typeLength(driver, 'freeRoom', 3.47);
    driver.store.dispatch(draftPointUndone());
    expect(driver.getState().draft).toEqual({ points: [{ x: 0, y: 0 }], lockedEdgeIndices: [] });
  });

  it('keeps a self-crossing shape open and gives the crossing', () => {
    const driver = createToolDriver('freeRoom');
    driver.tap([0, 0], [4, 0], [0, 4], [4, 4], [0, 0]);
    const position = selectDraftError(driver.store.getState())?.position;
    expect([driver.getState().draft.points.length, position && toCoordinates(position)]).toEqual([4, [2, 2]]);
  });

  it('moves an earlier point by dragging', () => {
    const driver = createToolDriver('freeRoom');
    driver.tap([0, 0], [4, 0], [4, 3]);
    driver.drag([4, 0], [5, 1]);
    expect(driver.getState().draft.points.map(toCoordinates)).toEqual([
      [0, 0],
      [5, 1],
      [4, 3],
    ]);
  });

  it('ignores a second tap on the last point', () => {
    const driver = createToolDriver('freeRoom');
    driver.tap([0, 0], [4, 0], [4.02, 0.02]);
    expect(driver.getState().draft.points).toHaveLength(2);
  });
});

describe('the wall tool', () => {
  it('adds a partition dragged from wall to wall', () => {
    const driver = createToolDriver('wall', buildRectangleFloor(5, 4));
    driver.drag([2.5, 0.1], [2.6, 3.9]);
    expect([driver.getAreas().length, driver.getUndoStepCount()]).toEqual([2, 1]);
  });

  it('measures a partition between the faces that it joins', () => {
    const driver = createToolDriver('wall', buildRectangleFloor(5, 4));
    driver.press([2.5, 0.1], [2.6, 3.9]).cancel();
    expect(driver.getPreviewTexts()).toContain('4.00 m');
  });

  it('shows a round length for a stub, and its distance from both corners', () => {
    const driver = createToolDriver('wall', buildRectangleFloor(5, 4));
    driver.press([2.1, 0], [2.1, 2.48]).cancel();
    expect(driver.getPreviewTexts()).toEqual(['2.50 m', '2.00 m', '2.85 m']);
  });

  it('adds a stub with a typed length', () => {
    const driver = createToolDriver('wall', buildRectangleFloor(5, 4));
    driver.tap([2.5, 0], [2.5, 2]);
    typeLength(driver, 'wall', 1.23);
    finishDraft(driver.createContext(), 'wall', driver.getState().draft);
    expect(getLockedLengths(driver)).toEqual([1.23]);
  });
});
