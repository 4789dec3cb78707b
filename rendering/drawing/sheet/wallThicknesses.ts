import { roundToCentimetre } from '@/domain/geometry/centimetres';
import { areParallel } from '@/domain/geometry/direction';
import type { WallShape } from '@/domain/plan/measurementTypes';
import { groupBy } from '@/utils/groupBy';
import { sumValues } from '@/utils/numbers';
import type { FloorGeometry } from '../floorGeometry';
import { getWallRole, WALL_ROLES } from '../wallRole';
import type { WallRole } from '../wallRole';

type ThicknessGroup = { thickness: number; walls: WallShape[] };

type WallThicknesses = {
  /** For each role on the floor, the thickness of most of its length. */
  defaults: { role: WallRole; thickness: number }[];
  /** The other walls, in ascending order of thickness. */
  exceptions: ThicknessGroup[];
};

export function summarizeWallThicknesses(geometry: FloorGeometry): WallThicknesses {
  const wallsByRole = groupBy(geometry.wallShapes, (shape) => getWallRole(geometry, shape));
  const defaults: WallThicknesses['defaults'] = [];
  const otherWalls: WallShape[] = [];
  WALL_ROLES.forEach((role) => {
    const groups = groupByThickness(wallsByRole.get(role) ?? []).sort(
      (a, b) => getTotalLength(b) - getTotalLength(a),
    );
    if (groups.length > 0) defaults.push({ role, thickness: groups[0].thickness });
    groups.slice(1).forEach(({ walls }) => otherWalls.push(...walls));
  });
  return { defaults, exceptions: groupByThickness(otherWalls).sort((a, b) => a.thickness - b.thickness) };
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

/** Thicknesses that print alike share a group. */
function groupByThickness(shapes: WallShape[]): ThicknessGroup[] {
  const groups = groupBy(shapes, ({ wall }) => roundToCentimetre(wall.thickness));
  return Array.from(groups, ([thickness, walls]) => ({ thickness, walls }));
}

function getTotalLength({ walls }: ThicknessGroup): number {
  return sumValues(walls.map(({ length }) => length));
}
