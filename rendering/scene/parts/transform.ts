import { toRadians } from '@/domain/geometry/angle';
import type { MeshBuffer } from './meshBuffer';
import type { Point3 } from './range';

/** Applied in the order scale, roll, pitch, yaw, position. Angles are in degrees. */
export type Transform = {
  /** Positive factors only: a reflection would reverse the winding. */
  scale?: Point3;
  /** About z; positive tips the top towards -x. */
  roll?: number;
  /** About x; positive tips the top towards the front (+z). */
  pitch?: number;
  /** About y; positive turns the front towards +x. */
  yaw?: number;
  position?: Point3;
};

/** Adjusts the normals from `firstVertex` on to a scaling of their positions. */
export function scaleNormals(
  buffer: MeshBuffer,
  firstVertex: number,
  [scaleX, scaleY, scaleZ]: Point3,
): void {
  const { normals } = buffer;
  for (let index = firstVertex * 3, end = buffer.vertexCount * 3; index < end; index += 3) {
    const nx = normals[index] / scaleX;
    const ny = normals[index + 1] / scaleY;
    const nz = normals[index + 2] / scaleZ;
    const length = Math.sqrt(nx * nx + ny * ny + nz * nz);
    normals[index] = nx / length;
    normals[index + 1] = ny / length;
    normals[index + 2] = nz / length;
  }
}

function scaleVertices(buffer: MeshBuffer, firstVertex: number, scale: Point3): void {
  const { positions } = buffer;
  const end = buffer.vertexCount * 3;
  for (let axis = 0; axis < 3; axis++) {
    const factor = scale[axis];
    for (let index = firstVertex * 3 + axis; index < end; index += 3) positions[index] *= factor;
  }
  scaleNormals(buffer, firstVertex, scale);
}

/** Rotates component `fromAxis` towards component `toAxis`. */
function rotateVertices(
  buffer: MeshBuffer,
  firstVertex: number,
  fromAxis: number,
  toAxis: number,
  degrees: number,
): void {
  const { positions, normals } = buffer;
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  const end = buffer.vertexCount * 3;
  for (let from = firstVertex * 3 + fromAxis, to = firstVertex * 3 + toAxis; from < end; from += 3, to += 3) {
    const positionU = positions[from];
    const positionV = positions[to];
    positions[from] = positionU * cosine - positionV * sine;
    positions[to] = positionU * sine + positionV * cosine;
    const normalU = normals[from];
    const normalV = normals[to];
    normals[from] = normalU * cosine - normalV * sine;
    normals[to] = normalU * sine + normalV * cosine;
  }
}

function translateVertices(buffer: MeshBuffer, firstVertex: number, offset: Point3): void {
  const { positions } = buffer;
  const end = buffer.vertexCount * 3;
  for (let axis = 0; axis < 3; axis++) {
    const distance = offset[axis];
    if (distance === 0) continue;
    for (let index = firstVertex * 3 + axis; index < end; index += 3) positions[index] += distance;
  }
}

/** Transforms in place the vertices of `buffer` from `firstVertex` on. */
export function transformVertices(buffer: MeshBuffer, firstVertex: number, transform: Transform): void {
  if (firstVertex === buffer.vertexCount) return;
  if (transform.scale) scaleVertices(buffer, firstVertex, transform.scale);
  if (transform.roll) rotateVertices(buffer, firstVertex, 0, 1, transform.roll);
  if (transform.pitch) rotateVertices(buffer, firstVertex, 1, 2, transform.pitch);
  if (transform.yaw) rotateVertices(buffer, firstVertex, 2, 0, transform.yaw);
  if (transform.position) translateVertices(buffer, firstVertex, transform.position);
}
