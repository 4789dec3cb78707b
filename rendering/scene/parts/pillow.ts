import type { MeshBuilder } from './meshBuilder';
import type { Transform } from './transform';

/** An upright pillow that faces the front; `position` is its centre. */
type Pillow = Omit<Transform, 'scale'> & {
  width: number;
  height?: number;
  thickness?: number;
  color: string;
};

type TemplateVertex = {
  x: number;
  y: number;
  z: number;
  nx: number;
  ny: number;
  nz: number;
  brightness: number;
};

const GRID_STEPS = [-1, -0.8, -0.32, 0.32, 0.8, 1];
/** How far the middle of each seam is pulled in, as a fraction of the half size. */
const SEAM_PINCH = 0.03;
const CORNER_ROUNDING = 0.09;

function createVertex(u: number, v: number, side: number): TemplateVertex {
  const fullness = ((1 - u * u) * (1 - v * v)) ** 0.5;
  const shrink = 1 - CORNER_ROUNDING * (u * v) ** 2;
  const normal = [u * 0.7, v * 0.7, side * (fullness + 0.45)];
  const length = Math.hypot(...normal);
  return {
    x: (u * shrink * (1 - SEAM_PINCH * (1 - v * v))) / 2,
    y: (v * shrink * (1 - SEAM_PINCH * (1 - u * u))) / 2,
    z: (side * fullness) / 2,
    nx: normal[0] / length,
    ny: normal[1] / length,
    nz: normal[2] / length,
    brightness: 0.8 + 0.12 * v + 0.14 * fullness,
  };
}

function createTemplate(): { vertices: TemplateVertex[]; indices: number[] } {
  const vertices: TemplateVertex[] = [];
  const indices: number[] = [];
  const rowLength = GRID_STEPS.length;
  for (const side of [1, -1]) {
    GRID_STEPS.forEach((v, row) =>
      GRID_STEPS.forEach((u, column) => {
        const last = vertices.push(createVertex(u * side, v, side)) - 1;
        if (row === 0 || column === 0) return;
        const [a, b, c, d] = [last - rowLength - 1, last - rowLength, last, last - 1];
        // Diagonals point to the corners, or a corner triangle would lie flat in the seam.
        const isRising = row <= rowLength / 2 === column <= rowLength / 2;
        indices.push(...(isRising ? [a, b, c, a, c, d] : [a, b, d, b, c, d]));
      }),
    );
  }
  return { vertices, indices };
}

let template: ReturnType<typeof createTemplate> | undefined;

/** Adds a plump pillow of 100 triangles with a seam around it. */
export function addPillow(mesh: MeshBuilder, pillow: Pillow): void {
  const { width, height = width, thickness = height * 0.48 } = pillow;
  const { vertices, indices } = (template ??= createTemplate());
  mesh.addTransformed(pillow, () => {
    const buffer = mesh.beginPart(pillow);
    buffer.addTriangles(indices, buffer.vertexCount);
    for (let index = 0; index < vertices.length; index++) {
      const { x, y, z, nx, ny, nz, brightness } = vertices[index];
      buffer.addVertex(x * width, y * height, z * thickness, nx, ny, nz, brightness);
    }
  });
}
