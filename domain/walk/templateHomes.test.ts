import { templates } from '@/content/templates';
import { getAngleDeg } from '../geometry/angle';
import { getMidpoint, offsetPoint, scaleVector } from '../geometry/vector';
import { findRoomAt, getOpeningShapes } from '../plan';
import type { Floor } from '../plan';
import type { OpeningShape } from '../plan/measurementTypes';
import { findStartWalker, getObstacles, isWalkablePosition, stepWalker } from '.';

/** Metres between the wall's face and the start of a walk through it. */
const APPROACH_DISTANCE = 0.3;

function canWalkThrough(floor: Floor, { wallShape, start, end }: OpeningShape, side: number): boolean {
  const direction = scaleVector(wallShape.normal, side);
  const position = offsetPoint(
    getMidpoint(start, end),
    direction,
    -wallShape.wall.thickness / 2 - APPROACH_DISTANCE,
  );
  const walker = { position, headingDeg: getAngleDeg(direction), pitchDeg: 0, speed: 0, turnSpeedDeg: 0 };
  return stepWalker(getObstacles(floor), walker, { x: 0, y: -1 }, 1).hasCrossedPassage;
}

describe.each(templates.map((template) => [template.id, template] as const))('%s', (_id, template) => {
  it('has a start position in every room', () => {
    const roomsWithoutStart = template.planJson.floors.flatMap((floor) =>
      floor.rooms.filter(({ id }) => {
        const { position } = findStartWalker(floor, id);
        return findRoomAt(floor, position)?.id !== id || !isWalkablePosition(floor, position);
      }),
    );

    expect(roomsWithoutStart).toEqual([]);
  });

  it('lets the walker through every door in both directions', () => {
    const blockedOpenings = template.planJson.floors.flatMap((floor) =>
      getOpeningShapes(floor)
        .filter((shape) => shape.opening.kind !== 'window' && shape.opening.sillHeight === 0)
        .filter((shape) => !canWalkThrough(floor, shape, 1) || !canWalkThrough(floor, shape, -1))
        .map(({ opening }) => opening),
    );

    expect(blockedOpenings).toEqual([]);
  });
});
