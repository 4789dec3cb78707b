import { toRadians } from '@/domain/geometry/angle';
import type { MeshBuilder } from './meshBuilder';
import type { Point3 } from './range';

type Leaf = {
  base: Point3;
  /** Degrees from the front (+z) towards +x. */
  azimuth: number;
  /** Degrees above the horizontal at the base. */
  elevation: number;
  /** Degrees by which the tip bends down from `elevation`. */
  droop: number;
  length: number;
  width: number;
  color: string;
};

/** Half widths, as fractions of the width, of the two cross-sections between the base and the tip. */
const SECTION_WIDTHS = [0.5, 0.42];
const FOLD_HEIGHT = 0.3;
const UPPER_INDICES = [0, 1, 2, 0, 2, 3, 1, 4, 5, 1, 5, 2, 2, 5, 6, 2, 6, 3, 4, 7, 5, 5, 7, 6];
const BOTH_SIDES_INDICES = UPPER_INDICES.concat(UPPER_INDICES.slice().reverse());

/** Adds a folded, arching leaf of 16 triangles that shows from both sides. */
export function addLeaf(mesh: MeshBuilder, leaf: Leaf): void {
  const buffer = mesh.beginPart(leaf);
  buffer.addTriangles(BOTH_SIDES_INDICES, buffer.vertexCount);
  const outX = Math.sin(toRadians(leaf.azimuth));
  const outZ = Math.cos(toRadians(leaf.azimuth));
  const stepLength = leaf.length / 3;
  let x = leaf.base[0];
  let y = leaf.base[1];
  let z = leaf.base[2];
  buffer.addVertex(x, y, z, 0, 1, 0, 0.55);
  for (let step = 0; step < 3; step++) {
    const angle = toRadians(leaf.elevation - (leaf.droop * step) / 2);
    const rise = Math.sin(angle);
    const run = Math.cos(angle);
    x += outX * run * stepLength;
    y += rise * stepLength;
    z += outZ * run * stepLength;
    if (step === SECTION_WIDTHS.length) break;
    const half = SECTION_WIDTHS[step] * leaf.width;
    const fold = half * FOLD_HEIGHT;
    const edgeX = x - outX * rise * fold;
    const edgeY = y + run * fold;
    const edgeZ = z - outZ * rise * fold;
    buffer.addVertex(edgeX - outZ * half, edgeY, edgeZ + outX * half, outZ * 0.6, 0.8, -outX * 0.6, 1);
    buffer.addVertex(x, y, z, 0, 1, 0, 0.72);
    buffer.addVertex(edgeX + outZ * half, edgeY, edgeZ - outX * half, -outZ * 0.6, 0.8, outX * 0.6, 1);
  }
  buffer.addVertex(x, y, z, 0, 1, 0, 1);
}
