import type { MeshBuffer } from './meshBuffer';
import { getDarkening } from './meshBuilder';
import type { Finish, MeshBuilder } from './meshBuilder';
import type { Point3 } from './range';

type TubeStyle = Finish & {
  radius: number;
  /** Radius at the last point, for a taper. */
  endRadius?: number;
  segmentCount?: number;
  /** Leaves out the end caps, for ends that other parts hide. */
  isOpen?: boolean;
};

function normalizeVector(x: number, y: number, z: number): Point3 {
  const length = Math.sqrt(x * x + y * y + z * z);
  return [x / length, y / length, z / length];
}

function getDirection(from: Point3, to: Point3): Point3 {
  return normalizeVector(to[0] - from[0], to[1] - from[1], to[2] - from[2]);
}

/** Returns the tangent at a path point: the bisector of its two segments. */
function getTangent(path: readonly Point3[], index: number): Point3 {
  if (index === 0) return getDirection(path[0], path[1]);
  const before = getDirection(path[index - 1], path[index]);
  if (index === path.length - 1) return before;
  const after = getDirection(path[index], path[index + 1]);
  return normalizeVector(before[0] + after[0], before[1] + after[1], before[2] + after[2]);
}

/** Removes from `vector` its component along `tangent`, which carries a frame along the path untwisted. */
function projectAcross(vector: Point3, tangent: Point3): Point3 {
  const along = vector[0] * tangent[0] + vector[1] * tangent[1] + vector[2] * tangent[2];
  return normalizeVector(
    vector[0] - along * tangent[0],
    vector[1] - along * tangent[1],
    vector[2] - along * tangent[2],
  );
}

function addCap(
  buffer: MeshBuffer,
  ringStart: number,
  count: number,
  tangent: Point3,
  sign: number,
  brightness: number,
): void {
  const first = buffer.vertexCount;
  const { positions } = buffer;
  for (let index = 0; index < count; index++) {
    const source = (ringStart + (sign > 0 ? index : count - 1 - index)) * 3;
    buffer.addVertex(
      positions[source],
      positions[source + 1],
      positions[source + 2],
      sign * tangent[0],
      sign * tangent[1],
      sign * tangent[2],
      brightness,
    );
    if (index >= 2) buffer.addTriangle(first, first + index - 1, first + index);
  }
}

function addTubeAlong(mesh: MeshBuilder, path: readonly Point3[], style: TubeStyle): void {
  const { radius, endRadius = radius, segmentCount = 6 } = style;
  const buffer = mesh.beginPart(style);
  const heights = path.map((point) => point[1]);
  const top = Math.max(...heights);
  const darkeningPerMetre = getDarkening(style) / (top - Math.min(...heights) || 1);
  const stepCosine = Math.cos((2 * Math.PI) / segmentCount);
  const stepSine = Math.sin((2 * Math.PI) / segmentCount);

  let across: Point3 = Math.abs(getTangent(path, 0)[0]) < 0.9 ? [1, 0, 0] : [0, 1, 0];
  let previousFirst = 0;
  path.forEach((point, pointIndex) => {
    const tangent = getTangent(path, pointIndex);
    across = projectAcross(across, tangent);
    const sideX = tangent[1] * across[2] - tangent[2] * across[1];
    const sideY = tangent[2] * across[0] - tangent[0] * across[2];
    const sideZ = tangent[0] * across[1] - tangent[1] * across[0];
    const ringRadius = radius + ((endRadius - radius) * pointIndex) / (path.length - 1);
    const brightness = 1 - (top - point[1]) * darkeningPerMetre;
    const first = buffer.vertexCount;
    for (let index = 0, cosine = 1, sine = 0; index < segmentCount; index++) {
      const nx = across[0] * cosine + sideX * sine;
      const ny = across[1] * cosine + sideY * sine;
      const nz = across[2] * cosine + sideZ * sine;
      buffer.addVertex(
        point[0] + nx * ringRadius,
        point[1] + ny * ringRadius,
        point[2] + nz * ringRadius,
        nx,
        ny,
        nz,
        brightness,
      );
      const next = (index + 1) % segmentCount;
      if (pointIndex > 0)
        buffer.addQuad(previousFirst + index, previousFirst + next, first + next, first + index);
      const nextCosine = cosine * stepCosine - sine * stepSine;
      sine = sine * stepCosine + cosine * stepSine;
      cosine = nextCosine;
    }
    const isEnd = pointIndex === 0 || pointIndex === path.length - 1;
    if (isEnd && !style.isOpen)
      addCap(buffer, first, segmentCount, tangent, pointIndex === 0 ? -1 : 1, brightness);
    previousFirst = first;
  });
}

/** Adds a round tube along `path`, whose consecutive points must differ. */
export function addTube(mesh: MeshBuilder, part: TubeStyle & { path: readonly Point3[] }): void {
  addTubeAlong(mesh, part.path, part);
}

/** Adds a straight, optionally tapered cylinder in any direction. */
export function addCylinder(mesh: MeshBuilder, part: TubeStyle & { from: Point3; to: Point3 }): void {
  addTubeAlong(mesh, [part.from, part.to], part);
}
