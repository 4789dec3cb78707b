import { getDarkening } from './meshBuilder';
import type { Finish, MeshBuilder } from './meshBuilder';
import { traceRectangle } from './outline';
import { getLength } from './range';
import type { Range } from './range';

type Rectangle = { x: Range; z: Range };

/** Outward `[x, z]` direction of the side that starts at each corner of `traceRectangle`. */
const SIDE_DIRECTIONS = [
  [0, -1],
  [1, 0],
  [0, 1],
  [-1, 0],
];

/** Adds the four sloping sides between two horizontal rectangles. */
export function addFrustum(
  mesh: MeshBuilder,
  part: Finish & { bottom: Rectangle; top: Rectangle; y: Range },
): void {
  const { y } = part;
  const buffer = mesh.beginPart(part);
  const bottom = traceRectangle(part.bottom.x, part.bottom.z);
  const top = traceRectangle(part.top.x, part.top.z);
  const dim = 1 - getDarkening(part);
  SIDE_DIRECTIONS.forEach(([outX, outZ], start) => {
    const end = (start + 1) % 4;
    const run = (bottom[start][0] - top[start][0]) * outX + (bottom[start][1] - top[start][1]) * outZ;
    const slant = Math.hypot(run, getLength(y));
    const [nx, ny, nz] = [(outX * getLength(y)) / slant, run / slant, (outZ * getLength(y)) / slant];
    const first = buffer.vertexCount;
    buffer.addVertex(bottom[end][0], y[0], bottom[end][1], nx, ny, nz, dim);
    buffer.addVertex(bottom[start][0], y[0], bottom[start][1], nx, ny, nz, dim);
    buffer.addVertex(top[start][0], y[1], top[start][1], nx, ny, nz, 1);
    buffer.addVertex(top[end][0], y[1], top[end][1], nx, ny, nz, 1);
    buffer.addQuad(first, first + 1, first + 2, first + 3);
  });
}
