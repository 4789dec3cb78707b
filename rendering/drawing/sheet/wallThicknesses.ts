import { areParallel } from '@/domain/geometry/direction';
import type { WallShape } from '@/domain/plan/measurementTypes';
import { sumValues } from '@/utils/numbers';
import { isExteriorWall } from '../labels/createSpaces';

type WallThicknesses = {
  /** The thickness of most of the length of the outside walls and of the inside walls; null without any. */
  outside: number | null;
  inside: number | null;
  /** The other walls, by thickness in ascending order. */
  exceptions: { thickness: number; walls: WallShape[] }[];
};

const STEPS_PER_METRE = 100;

export function summarizeWallThicknesses(walls: WallShape[]): WallThicknesses {
  const outside = findDominantThickness(walls.filter(isExteriorWall));
  const inside = findDominantThickness(walls.filter((wall) => !isExteriorWall(wall)));
  const otherWalls = walls.filter(
    (wall) => getPrintedThickness(wall) !== (isExteriorWall(wall) ? outside : inside),
  );
  return { outside, inside, exceptions: groupByThickness(otherWalls) };
}

/** False when a longer one of `walls` continues `shape` in a straight line, so that one marker serves both. */
export function isLongestOfRun(shape: WallShape, walls: WallShape[]): boolean {
  const vertexIds = [shape.wall.startVertexId, shape.wall.endVertexId];
  return !walls.some(
    ({ wall, length, direction }) =>
      length > shape.length &&
      (vertexIds.includes(wall.startVertexId) || vertexIds.includes(wall.endVertexId)) &&
      areParallel(direction, shape.direction),
  );
}

function getPrintedThickness({ wall }: WallShape): number {
  return Math.round(wall.thickness * STEPS_PER_METRE) / STEPS_PER_METRE;
}

function groupByThickness(walls: WallShape[]): WallThicknesses['exceptions'] {
  const thicknesses = Array.from(new Set(walls.map(getPrintedThickness))).sort((a, b) => a - b);
  return thicknesses.map((thickness) => ({
    thickness,
    walls: walls.filter((wall) => getPrintedThickness(wall) === thickness),
  }));
}

function findDominantThickness(walls: WallShape[]): number | null {
  const getTotalLength = (group: { walls: WallShape[] }) =>
    sumValues(group.walls.map(({ length }) => length));
  return groupByThickness(walls).sort((a, b) => getTotalLength(b) - getTotalLength(a))[0]?.thickness ?? null;
}
