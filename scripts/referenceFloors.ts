import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { FurnitureItem } from '@/domain/furniture/types';
import { getDistanceToSegment } from '@/domain/geometry/segment';
import { getDirection, offsetPoint } from '@/domain/geometry/vector';
import { addOpening, addWall, createFloor, getWallShapes } from '@/domain/plan';
import type { Floor, OpeningStyle } from '@/domain/plan';
import { createId } from '@/utils/createId';

const pointSchema = z.tuple([z.number(), z.number()]).transform(([x, y]) => ({ x, y }));

const referenceFileSchema = z.object({
  walls: z.array(z.object({ start: pointSchema, end: pointSchema, thickness: z.number() })),
  openings: z.array(
    z.object({
      wallIndex: z.number(),
      offset: z.number(),
      width: z.number(),
      kind: z.enum(['door', 'window', 'opening']),
    }),
  ),
  furniture: z.array(
    z.object({ center: pointSchema, width: z.number(), depth: z.number(), rotationDeg: z.number() }),
  ),
  expected: z.object({ rooms: z.array(z.object({ interiorPoint: pointSchema, clearArea: z.number() })) }),
});

type ReferenceFile = z.infer<typeof referenceFileSchema>;
type ReferenceOpening = ReferenceFile['openings'][number];

export type ReferenceFloor = {
  name: string;
  floor: Floor;
  expectedRooms: ReferenceFile['expected']['rooms'];
};

const STYLES: Record<ReferenceOpening['kind'], Omit<OpeningStyle, 'defaultWidth'>> = {
  door: { id: 'door-single', kind: 'door', defaultHeight: 2.04, sillHeight: 0, swingLeafCount: 1 },
  window: { id: 'window-double', kind: 'window', defaultHeight: 1.25, sillHeight: 0.9, swingLeafCount: 0 },
  opening: { id: 'opening-plain', kind: 'opening', defaultHeight: 2.1, sillHeight: 0, swingLeafCount: 0 },
};

/** The files give a footprint only, so every item is drawn as this entry. */
const FURNITURE_FIELDS = {
  catalogId: 'coffee-table',
  height: 0.6,
  tint: null,
  mount: 'floor',
  elevation: 0,
  overlapGroup: 'none',
} as const;

/** Builds a floor from each JSON file in `directory`. Furniture stays where the file has it, even in walls. */
export function loadReferenceFloors(directory: string): ReferenceFloor[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => {
      const file = referenceFileSchema.parse(
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
      );
      const name = path.basename(fileName, '.json');
      return { name, floor: buildFloor(name, file), expectedRooms: file.expected.rooms };
    });
}

function buildFloor(name: string, file: ReferenceFile): Floor {
  let floor = createFloor();
  file.walls.forEach((wall, index) => {
    const result = addWall(floor, wall);
    if (!result.ok) throw new Error(`${name}: addWall refused walls[${index}] with ${result.error.code}`);
    floor = result.floor;
  });
  for (const opening of file.openings)
    floor = addOpeningIfSpace(floor, file.walls[opening.wallIndex], opening);
  const furniture = file.furniture.map(({ center, ...footprint }): FurnitureItem => ({
    id: createId(),
    floorId: floor.id,
    ...center,
    ...footprint,
    ...FURNITURE_FIELDS,
  }));
  return { ...floor, furniture };
}

/** Some openings in the files overlap others. Those that find no space are left out. */
function addOpeningIfSpace(
  floor: Floor,
  { start, end }: ReferenceFile['walls'][number],
  opening: ReferenceOpening,
): Floor {
  const position = offsetPoint(start, getDirection(start, end), opening.offset + opening.width / 2);
  const [{ wall }] = [...getWallShapes(floor)].sort(
    (a, b) => getDistanceToSegment(position, a) - getDistanceToSegment(position, b),
  );
  const result = addOpening(floor, {
    wallId: wall.id,
    position,
    style: { ...STYLES[opening.kind], defaultWidth: opening.width },
  });
  return result.ok ? result.floor : floor;
}
