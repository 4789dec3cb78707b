import type { MeshBuilder } from './meshBuilder';
import { getLength } from './range';
import type { Box, Range } from './range';
import { scaleNormals } from './transform';

function measureAxis(mesh: MeshBuilder, axis: number): Range {
  let min = Infinity;
  let max = -Infinity;
  for (const { positions, vertexCount } of mesh.buffers) {
    for (let index = axis, end = vertexCount * 3; index < end; index += 3) {
      const value = positions[index];
      if (value < min) min = value;
      if (value > max) max = value;
    }
  }
  return [min, max];
}

export function measureMesh(mesh: MeshBuilder): Box {
  return { x: measureAxis(mesh, 0), y: measureAxis(mesh, 1), z: measureAxis(mesh, 2) };
}

/** Below this relative scale, the change of the normals is invisible and not worth a square root each. */
const NORMAL_SCALE_TOLERANCE = 0.1;
/** Below this distance in metres, an axis is left as it is. */
const POSITION_TOLERANCE = 1e-5;

function mapAxis(mesh: MeshBuilder, axis: number, source: Range, target: Range): void {
  if (Math.abs(source[0] - target[0]) + Math.abs(source[1] - target[1]) < POSITION_TOLERANCE) return;
  const scale = getLength(target) / getLength(source);
  const offset = target[0] - source[0] * scale;
  for (const { positions, vertexCount } of mesh.buffers) {
    for (let index = axis, end = vertexCount * 3; index < end; index += 3) {
      positions[index] = positions[index] * scale + offset;
    }
  }
}

/** Scales and moves the whole mesh so that `source` lands on `target`. */
export function mapMesh(mesh: MeshBuilder, source: Box, target: Box): void {
  const scales = [source.x, source.y, source.z].map(
    (range, axis) => getLength([target.x, target.y, target.z][axis]) / getLength(range),
  );
  if (Math.max(...scales) / Math.min(...scales) > 1 + NORMAL_SCALE_TOLERANCE) {
    mesh.buffers.forEach((buffer) => scaleNormals(buffer, 0, [scales[0], scales[1], scales[2]]));
  }
  mapAxis(mesh, 0, source.x, target.x);
  mapAxis(mesh, 1, source.y, target.y);
  mapAxis(mesh, 2, source.z, target.z);
}
