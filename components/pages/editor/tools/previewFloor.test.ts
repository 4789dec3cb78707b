import { measureRooms } from '@/domain/plan';
import { addWallPath } from '@/test/builders/floors';
import { createToolDriver } from '@/test/builders/toolDriver';
import { buildLargeFloor, buildTypicalFloor } from '@/test/builders/workloads';

/** Presses the wall at y = 3, which runs the width of the floor, and previews it at `targetY`. */
function previewWallDrag(floor, targetY) {
  const driver = createToolDriver('select', floor);
  const session = driver.press([2, 2.95], [2, targetY]);
  return { driver, session, previewedFloor: driver.record.previews.at(-1).floors.moved };
}

function getFirstRoomArea(floor) {
  return measureRooms(floor).find(({ id }) => id === floor.rooms[0].id).area;
}

it('previews a small floor whole', () => {
  expect(previewWallDrag(buildTypicalFloor(), 3.55).previewedFloor.rooms).toHaveLength(12);
});

it('previews only the rooms on the canvas of a large floor', () => {
  expect(previewWallDrag(buildLargeFloor(), 3.55).previewedFloor.rooms).toHaveLength(24);
});

it('commits the drag to the whole floor', () => {
  const { driver, session } = previewWallDrag(buildLargeFloor(), 3.55);
  session.release();
  expect(driver.getAreas().filter((area) => area > 11)).toHaveLength(12);
});

it('stops the preview where a room out of sight stops the wall', () => {
  const partition = [
    [44, 3.75],
    [48, 3.75],
  ];
  const { previewedFloor } = previewWallDrag(addWallPath(buildLargeFloor(), partition), 4.15);
  expect(getFirstRoomArea(previewedFloor)).toBeCloseTo(3.85 * 3.35, 2);
});
