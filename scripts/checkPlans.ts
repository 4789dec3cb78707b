import { findFloorDefect, findRoomAt, measureRooms } from '@/domain/plan';
import { buildPlanSheet } from '@/rendering/drawing/sheet';
import { SHEET_TEXT } from '@/test/builders/drawingText';
import { findLabelOverlaps } from '@/test/drawingChecks';
import { loadReferenceFloors } from './referenceFloors';
import type { ReferenceFloor } from './referenceFloors';

/** In square metres. Smaller bounded faces are gaps between walls, and need not be rooms. */
const MIN_REQUIRED_AREA = 0.5;
/** In square metres. Covers the different ways to finish a corner. */
const AREA_TOLERANCE = 0.03;

function checkFloor({ floor, expectedRooms }: ReferenceFloor) {
  const defect = findFloorDefect(floor);
  const failures = defect ? [defect] : [];
  const unmatchedRooms = new Set(measureRooms(floor));
  let largestError = 0;

  for (const { interiorPoint, clearArea } of expectedRooms) {
    const room = findRoomAt(floor, interiorPoint);
    const isMatched = room !== null && unmatchedRooms.delete(room);
    if (clearArea < MIN_REQUIRED_AREA) continue;
    const location = `(${interiorPoint.x}, ${interiorPoint.y})`;
    if (!isMatched) {
      failures.push(`no room of its own at ${location}`);
      continue;
    }
    const error = Math.abs(room.area - clearArea);
    largestError = Math.max(largestError, error);
    if (error > AREA_TOLERANCE)
      failures.push(`room at ${location} has ${room.area} m², expected ${clearArea} m²`);
  }
  unmatchedRooms.forEach(({ area }) => failures.push(`unexpected room of ${area} m²`));
  const sheet = buildPlanSheet(floor, { text: SHEET_TEXT, showsFurniture: true, showsMark: true });
  if (sheet) failures.push(...findLabelOverlaps(sheet.drawing));
  return { failures, largestError };
}

function checkDirectory(directory: string): boolean {
  const referenceFloors = loadReferenceFloors(directory);
  let passedCount = 0;
  for (const referenceFloor of referenceFloors) {
    const { failures, largestError } = checkFloor(referenceFloor);
    const { name, floor } = referenceFloor;
    const status = failures.length === 0 ? 'ok  ' : 'FAIL';
    console.log(
      `${status} ${name}: ${floor.rooms.length} rooms, largest area error ${largestError.toFixed(4)} m²`,
    );
    failures.forEach((failure) => console.log(`     ${failure}`));
    if (failures.length === 0) passedCount++;
  }
  console.log(`${passedCount} of ${referenceFloors.length} floors match`);
  return passedCount > 0 && passedCount === referenceFloors.length;
}

const [directory] = process.argv.slice(2);
if (!directory) console.error('Usage: npm run check:plans -- DIRECTORY');
process.exitCode = directory && checkDirectory(directory) ? 0 : 1;
