import type { MeshBuffer } from './meshBuffer';
import { getDarkening } from './meshBuilder';
import type { Finish, MeshBuilder } from './meshBuilder';
import { limitCornerRadius, traceArc } from './outline';
import { computeShadedPoints } from './polyline';
import type { ShadedPoint } from './polyline';
import { getCenter, getLength } from './range';
import type { Box, Point2, Point3, Range } from './range';

/** A horizontal direction around the axis, and the corner of the core rectangle that it starts from. */
type Spoke = { signX: number; signZ: number; directionX: number; directionZ: number };

type Sweep = {
  center: Point3;
  /** Half extents of the rectangle that the profile runs around; both 0 for a surface of revolution. */
  coreX: number;
  coreZ: number;
  spokes: Spoke[];
  profile: readonly Point2[];
};

const circleSpokes: Spoke[][] = [];
const cornerSpokes: Spoke[][] = [];

function createSpoke(turns: number, signX: number, signZ: number): Spoke {
  return {
    signX,
    signZ,
    directionX: Math.sin(turns * 2 * Math.PI),
    directionZ: Math.cos(turns * 2 * Math.PI),
  };
}

function getCircleSpokes(count: number): Spoke[] {
  return (circleSpokes[count] ??= Array.from({ length: count }, (_, index) =>
    createSpoke(index / count, 0, 0),
  ));
}

function getCornerSpokes(segmentCount: number): Spoke[] {
  return (cornerSpokes[segmentCount] ??= [0, 1, 2, 3].flatMap((quadrant) =>
    Array.from({ length: segmentCount + 1 }, (_, index) =>
      createSpoke((quadrant + index / segmentCount) / 4, quadrant < 2 ? 1 : -1, quadrant % 3 === 0 ? 1 : -1),
    ),
  ));
}

function addRing(buffer: MeshBuffer, sweep: Sweep, point: ShadedPoint, brightness: number): void {
  const { spokes, center } = sweep;
  const { normalU, normalV } = point;
  // A negative radius shrinks the core, so that a deep inset keeps square corners.
  const radius = Math.max(point.u, 0);
  const coreX = Math.max(sweep.coreX + point.u - radius, 0);
  const coreZ = Math.max(sweep.coreZ + point.u - radius, 0);
  const centerX = center[0];
  const centerZ = center[2];
  const y = center[1] + point.v;
  for (let index = 0; index < spokes.length; index++) {
    const { signX, signZ, directionX, directionZ } = spokes[index];
    const x = centerX + signX * coreX + directionX * radius;
    const z = centerZ + signZ * coreZ + directionZ * radius;
    buffer.addVertex(x, y, z, directionX * normalU, normalV, directionZ * normalU, brightness);
  }
}

function addSweep(mesh: MeshBuilder, finish: Finish, sweep: Sweep): void {
  const buffer = mesh.beginPart(finish);
  const points = computeShadedPoints(sweep.profile, false);
  const heights = sweep.profile.map((point) => point[1]);
  const top = Math.max(...heights);
  const darkeningPerMetre = getDarkening(finish) / (top - Math.min(...heights) || 1);
  const count = sweep.spokes.length;
  const axisRadius = -Math.max(sweep.coreX, sweep.coreZ);

  let previousFirst = 0;
  points.forEach((point, pointIndex) => {
    const first = buffer.vertexCount;
    const brightness = 1 - (top - point.v) * darkeningPerMetre;
    const isOnAxis = point.u <= axisRadius;
    if (isOnAxis) {
      const { center } = sweep;
      buffer.addVertex(
        center[0],
        center[1] + point.v,
        center[2],
        0,
        point.normalV < 0 ? -1 : 1,
        0,
        brightness,
      );
    } else {
      addRing(buffer, sweep, point, brightness);
    }
    if (pointIndex > 0 && points[pointIndex - 1].startsEdge) {
      const wasOnAxis = first - previousFirst === 1;
      for (let index = count - 1, next = 0; next < count; index = next++) {
        if (wasOnAxis) buffer.addTriangle(previousFirst, first + next, first + index);
        else if (isOnAxis) buffer.addTriangle(previousFirst + index, previousFirst + next, first);
        else buffer.addQuad(previousFirst + index, previousFirst + next, first + next, first + index);
      }
    }
    previousFirst = first;
  });
}

type Lathe = Finish & {
  center?: Point3;
  /** `[radius, height]` pairs that run up the outside, then down any inside. Radius 0 closes the surface. */
  profile: readonly Point2[];
  segmentCount?: number;
};

const ORIGIN: Point3 = [0, 0, 0];

/** Adds a surface of revolution about a vertical axis through `center`. */
export function addLathe(mesh: MeshBuilder, part: Lathe): void {
  const spokes = getCircleSpokes(part.segmentCount ?? 12);
  addSweep(mesh, part, { center: part.center ?? ORIGIN, coreX: 0, coreZ: 0, spokes, profile: part.profile });
}

/** The inset that closes a shell at its centre. */
export const CENTER_INSET = 1000;

type Shell = Finish & {
  x: Range;
  z: Range;
  cornerRadius: number;
  /** `[inset, y]` pairs that run up the outside, then down any inside. */
  profile: readonly Point2[];
  /** Facets per corner. */
  segmentCount?: number;
};

/** Sweeps a profile around a rounded rectangle: table tops, basins, tubs and trays. */
export function addShell(mesh: MeshBuilder, part: Shell): void {
  const radius = limitCornerRadius(part.x, part.z, part.cornerRadius);
  addSweep(mesh, part, {
    center: [getCenter(part.x), 0, getCenter(part.z)],
    coreX: getLength(part.x) / 2 - radius,
    coreZ: getLength(part.z) / 2 - radius,
    spokes: getCornerSpokes(part.segmentCount ?? 3),
    profile: part.profile.map((point) => [radius - point[0], point[1]]),
  });
}

export function addEllipsoid(mesh: MeshBuilder, part: Box & Finish & { segmentCount?: number }): void {
  const { x, y, z, segmentCount = 8 } = part;
  const meridian = traceArc({
    center: [0, 0],
    radius: 0.5,
    angles: [-90, 90],
    segmentCount: segmentCount / 2,
  });
  const profile: Point2[] = [[0, -0.5], ...meridian.slice(1, -1), [0, 0.5]];
  const position: Point3 = [getCenter(x), getCenter(y), getCenter(z)];
  mesh.addTransformed({ scale: [getLength(x), getLength(y), getLength(z)], position }, () =>
    addSweep(mesh, part, {
      center: ORIGIN,
      coreX: 0,
      coreZ: 0,
      spokes: getCircleSpokes(segmentCount),
      profile,
    }),
  );
}
